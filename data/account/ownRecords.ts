import { compact, union } from 'es-toolkit';

import { removing } from '../frame/handOver';
import { documentName } from '../frame/paths';
import { allRecords, type TripRecord, type TripRecords } from '../frame/records';
import type { Member } from '../people/records';
import { recordsSeenBy } from '../people/viewAs';

/** The records that a member may read and that are theirs, name them or were written by them. */
export function recordsAbout(member: Member, records: TripRecords): TripRecord[] {
  const { put, remove } = removing(records, [member.id]);
  const naming = new Set([...put, ...remove].map(documentName));
  const readable = allRecords(recordsSeenBy(member, records)).filter(
    (record) =>
      naming.has(documentName(record)) || ('createdBy' in record && record.createdBy === member.id),
  );
  return compact(union(readable, [records.emergency[member.id]]));
}
