import { compact } from 'es-toolkit';

import {
  type Kind,
  listTable,
  recordKinds,
  type Table,
  type TripRecord,
  type TripRecords,
} from '../frame/records';

/** These only tell someone of a change, and are no change to them. */
const HEARSAY: Kind[] = ['notice', 'briefing', 'snooze', 'taking'];

type Pointers = Partial<Record<'id' | 'memberId' | 'itemId' | 'roomId', string>>;

/** The people and things that a record is about: a bed is about its sleeper and its room. */
function subjectIdsOf(record: TripRecord): string[] {
  const { id, memberId, itemId, roomId }: Pointers = record;
  return HEARSAY.includes(record.kind) ? [] : compact([id, memberId, itemId, roomId]);
}

/** Returns the records of `table` that `otherTable` lacks, or holds in another version. */
const listDifferingRecords = (table: Table, otherTable: Table): TripRecord[] =>
  listTable(table).filter((record) => record !== otherTable[record.id]);

/** Returns the subject ids of each record that is added, changed or removed in `after`. */
export function getChangedSubjectIds(before: TripRecords, after: TripRecords): ReadonlySet<string> {
  const changed = recordKinds
    .filter((kind) => before[kind] !== after[kind])
    .flatMap((kind) => [
      ...listDifferingRecords(before[kind], after[kind]),
      ...listDifferingRecords(after[kind], before[kind]),
    ]);
  const subjectIds = new Set<string>();
  for (const record of changed) {
    for (const id of subjectIdsOf(record)) subjectIds.add(id);
  }
  return subjectIds;
}
