import { compact, union } from 'es-toolkit';

import { removing } from '../frame/handOver';
import { getDocumentName } from '../frame/paths';
import { listRecords, type TripRecord, type TripRecords } from '../frame/records';
import type { Member } from '../people/records';
import { getVisibleRecords } from '../people/viewAs';

const idsIn = (record: TripRecord): unknown[] =>
  Object.entries(record).flatMap(([field, value]) => (/Ids?$/.test(field) ? value : []));

/**
 * What a member may read that is theirs, names them or was written by them, with the things that
 * it points to, such as the room of their bed.
 */
export function recordsAbout(member: Member, records: TripRecords): TripRecord[] {
  const { put, remove } = removing(records, [member.id]);
  const naming = new Set([...put, ...remove].map(getDocumentName));
  const readable = listRecords(getVisibleRecords(member, records));
  const theirs = readable.filter(
    (record) =>
      naming.has(getDocumentName(record)) ||
      ('createdBy' in record && record.createdBy === member.id),
  );
  const pointedTo = new Set(theirs.flatMap(idsIn));
  const things = readable.filter(({ id }) => pointedTo.has(id) && !records.member[id]);

  return compact(union(theirs, [...things, records.emergency[member.id]]));
}
