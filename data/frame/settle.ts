import { difference, isEqual, omit } from 'es-toolkit';

import { type Access, accessByUser } from '../people/access';
import { byTablesRead } from './byTablesRead';
import { listChangedRecords, listDeletedRecords } from './changedRecords';
import type { Drop, RecordDocument } from './copy';
import { type Key, memberKey } from './keys';
import { rulesFor } from './kinds';
import { recordAt, type RecordRef, type Table, type TripRecords } from './records';
import { type Distribution, getDistribution, redactRecord } from './redaction';

export type AccessChange = { uid: string; access: Access | undefined };

type Commit = { seq: number; operationId: string };
type DocumentRef = RecordRef & Pick<RecordDocument, 'recipientId'>;
type Version = Distribution & { record: Table[string] };

const hasSameFields = (a: Table[string], b: Table[string]): boolean =>
  a === b || isEqual(omit(a, ['seq', 'readers']), omit(b, ['seq', 'readers']));

const getStoredVersion = (record: Table[string], stored: TripRecords): Version => ({
  record,
  readers: record.readers ?? [],
  copies: rulesFor(record).redaction ? getDistribution(record, stored).copies : new Map(),
});

/** The entries of `next.copies` whose documents must be written. */
function getChangedCopies(previous: Version | undefined, next: Version): [string, string[]][] {
  // A drop for a removed key would otherwise outrank the copy of a member who later gains that key.
  if (!previous || !isEqual(previous.readers, next.readers)) return [...next.copies];

  return [...next.copies].filter(([recipientId, visibleIds]) => {
    const previousIds = previous.copies.get(recipientId);
    if (!previousIds) return true;
    if (previous.record === next.record && isEqual(previousIds, visibleIds)) return false;
    return !hasSameFields(
      redactRecord(previous.record, previousIds),
      redactRecord(next.record, visibleIds),
    );
  });
}

/**
 * The documents that turn `stored` into `decided`. Readers are computed here for every record, so
 * no command can omit them.
 */
export function diffRecords(
  stored: TripRecords,
  decided: TripRecords,
  commit: Commit,
): { documents: RecordDocument[]; deleted: DocumentRef[] } {
  const documents: RecordDocument[] = [];
  const deleted: DocumentRef[] = [];
  const dropsByReaders = new Map<string, Drop>();

  function addDrop({ kind, id }: RecordRef, readers: Key[]): void {
    if (readers.length === 0) return;
    const shared = dropsByReaders.get(readers.join());
    if (shared) return void shared.targets.push({ kind, id });
    const dropId = `${commit.seq}-${dropsByReaders.size}`;
    const first: Drop = { kind: 'drop', id: dropId, targets: [{ kind, id }] };
    dropsByReaders.set(readers.join(), first);
    documents.push({ ...first, ...commit, readers });
  }

  function deleteCopies({ kind, id }: RecordRef, recipientIds: string[]): void {
    for (const recipientId of recipientIds) {
      deleted.push({ kind, id, recipientId });
      addDrop({ kind, id }, [memberKey(recipientId)]);
    }
  }

  function writeChanges(previous: Version | undefined, next: Version): void {
    const { record, readers } = next;
    const recipientIds = [...next.copies.keys()];
    const changedCopies = getChangedCopies(previous, next);
    const removedIds = difference([...(previous?.copies.keys() ?? [])], recipientIds);
    const isUnchanged =
      previous && isEqual(previous.readers, readers) && hasSameFields(previous.record, record);
    if (isUnchanged && changedCopies.length + removedIds.length === 0) return;

    // The server reads every document, so the record's `seq` must keep up with its copies and drops.
    documents.push({ ...record, ...commit, readers });
    for (const [recipientId, visibleIds] of changedCopies) {
      const copy = redactRecord(record, visibleIds);
      documents.push({ ...copy, ...commit, readers: [memberKey(recipientId)], recipientId });
    }
    deleteCopies(record, removedIds);
    const currentKeys = [...readers, ...recipientIds.map(memberKey)];
    addDrop(record, difference(previous?.readers ?? [], currentKeys));
  }

  for (const record of listChangedRecords(stored, decided)) {
    const storedRecord = recordAt(stored, record);
    const previous = storedRecord && getStoredVersion(storedRecord, stored);
    writeChanges(previous, { record, ...getDistribution(record, decided) });
  }
  for (const record of listDeletedRecords(stored, decided)) {
    const { readers, copies } = getStoredVersion(record, stored);
    deleted.push(record);
    addDrop(record, readers);
    deleteCopies(record, [...copies.keys()]);
  }
  return { documents, deleted };
}

const getCachedAccess = byTablesRead(accessByUser);

export function accessBetween(stored: TripRecords, decided: TripRecords): AccessChange[] {
  const [before, after] = [getCachedAccess(stored), getCachedAccess(decided)];
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((uid) => !isEqual(before.get(uid), after.get(uid)))
    .map((uid) => ({ uid, access: after.get(uid) }));
}
