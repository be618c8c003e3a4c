import { difference, isEqual } from 'es-toolkit';

import { type Access, accessByUser } from '../people/access';
import type { Drop, RecordDocument } from './copy';
import type { Key } from './keys';
import { readersOf } from './kinds';
import { allRecords, recordAt, type RecordRef, type TripRecords } from './records';

export type AccessChange = { uid: string; access: Access | undefined };

type Commit = { seq: number; operationId: string };

/**
 * The documents that turn the stored records into the decided ones. Readers are worked out here
 * for every record, so no command can forget them.
 */
export function documentsBetween(
  stored: TripRecords,
  decided: TripRecords,
  commit: Commit,
): { documents: RecordDocument[]; deleted: RecordRef[] } {
  const documents: RecordDocument[] = [];
  const dropsByReaders = new Map<string, Drop>();

  function drop({ kind, id }: RecordRef, readers: Key[]): void {
    if (readers.length === 0) return;
    const shared = dropsByReaders.get(readers.join());
    if (shared) return void shared.targets.push({ kind, id });
    const dropId = `${commit.seq}-${dropsByReaders.size}`;
    const first: Drop = { kind: 'drop', id: dropId, targets: [{ kind, id }] };
    dropsByReaders.set(readers.join(), first);
    documents.push({ ...first, ...commit, readers });
  }

  for (const record of allRecords(decided)) {
    const old = recordAt(stored, record);
    const readers = readersOf(record, decided);
    const isSame =
      record === old
        ? isEqual(readers, old.readers)
        : isEqual({ ...record, readers, seq: old?.seq }, old);
    if (isSame) continue;
    documents.push({ ...record, ...commit, readers });
    drop(record, difference(old?.readers ?? [], readers));
  }
  const deleted = allRecords(stored).filter((old) => !recordAt(decided, old));
  for (const old of deleted) drop(old, old.readers ?? []);
  return { documents, deleted };
}

export function accessBetween(stored: TripRecords, decided: TripRecords): AccessChange[] {
  const [before, after] = [accessByUser(stored), accessByUser(decided)];
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((uid) => !isEqual(before.get(uid), after.get(uid)))
    .map((uid) => ({ uid, access: after.get(uid) }));
}
