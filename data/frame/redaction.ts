import { isEqual, partition } from 'es-toolkit';

import { getCarersByKey } from '../parties/care';
import { type Parties, selfAndWards } from '../parties/parties';
import { keysOf, rosterTables } from '../people/access';
import type { Member } from '../people/records';
import { hasTheApp } from '../updates/recipients';
import { byTables } from './byTables';
import { ADMINS, isMemberKey, type Key, opens } from './keys';
import { readersOf, rulesFor } from './kinds';
import type { TripRecord, TripRecords } from './records';

// Rules cannot hide a field, so a document exposes `readers` to each of its readers. Where that
// would leak member ids, the record is closed to those members and each gets a redacted copy.

export type Distribution = {
  /** The keys that open the unredacted record. */
  readers: Key[];
  /** By recipient's member id, the member ids that their redacted copy may contain. */
  copies: Map<string, string[]>;
};

type Recipient = { id: string; keys: Key[]; visibleIds: string[] };

export const getVisibleIds = (member: Member, records: Parties): string[] =>
  selfAndWards(records, member).map(({ id }) => id);

const getRecipientsByKey = byTables([...rosterTables, 'companion'], (records) => {
  const recipientsByKey: Partial<Record<Key, Recipient[]>> = {};
  for (const member of Object.values(records.member).filter(hasTheApp)) {
    const visibleIds = getVisibleIds(member, records);
    const recipient = { id: member.id, keys: keysOf(member, records), visibleIds };
    for (const key of recipient.keys) (recipientsByKey[key] ??= []).push(recipient);
  }
  return recipientsByKey;
});

export const redactRecord = (record: TripRecord, visibleIds: string[]): TripRecord =>
  rulesFor(record).redaction?.redactFields?.(record, visibleIds) ?? record;

export function getDistribution(
  record: TripRecord,
  records: TripRecords,
  carersByKey = getCarersByKey(records),
): Distribution {
  const allReaders = readersOf(record, records, carersByKey);
  const copies: Distribution['copies'] = new Map();
  const isShared = allReaders.filter((key) => key !== ADMINS).length > 1;
  if (!isShared || !rulesFor(record).redaction?.isRequired(record, records))
    return { readers: allReaders, copies };

  // A group or package key identifies nobody, so it still opens a record with nothing to redact.
  const hasMemberIds = !isEqual(redactRecord(record, []), record);
  const [readers, redactedKeys] = partition(allReaders, (key) =>
    hasMemberIds ? key === ADMINS : !isMemberKey(key),
  );
  const recipientsByKey = getRecipientsByKey(records);
  for (const key of redactedKeys) {
    for (const { id, keys, visibleIds } of recipientsByKey[key] ?? []) {
      if (!opens(keys, readers)) copies.set(id, visibleIds);
    }
  }
  return { readers, copies };
}
