import { sortBy } from 'es-toolkit';

import type { Instant } from '@/data/time/instant';

import type { OutboxEntry } from '../state';
import { parseRow, rowNames, type Rows } from './rows';

/** The name alone says which trip to warn of, should the row be damaged. */
export const entryRowName = (uid: string, { tripId, operation }: OutboxEntry): string =>
  `${rowNames.outbox(uid)}${tripId}/${operation.id}`;

function damagedEntry(rowName: string, madeAt: Instant): OutboxEntry {
  const [tripId = '', id = ''] = rowName.split('/').slice(-2);
  return {
    tripId,
    operation: { id, name: '', input: null, madeAt },
    turn: 0,
    description: { title: 'A change that was waiting', typed: [] },
    status: 'refused',
    reason: 'It was damaged on this phone. Check what you last changed.',
    crashes: 0,
    hasLanded: false,
  };
}

export const readOutbox = (uid: string, rows: Rows, now: Instant): OutboxEntry[] =>
  sortBy(
    [...rows]
      .filter(([name]) => name.startsWith(rowNames.outbox(uid)))
      .map(([name, text]) => parseRow<OutboxEntry>(text, 'operation') ?? damagedEntry(name, now)),
    ['turn'],
  );
