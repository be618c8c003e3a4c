import { itineraryKinds } from '../itinerary/kinds';
import { peopleKinds } from '../people/kinds';
import { tripKinds } from '../trips/kinds';
import { updateKinds } from '../updates/kinds';
import type { Key } from './keys';
import type { KindRules } from './kind';
import {
  allRecords,
  type Changes,
  type Kind,
  type RecordOf,
  type TripRecord,
  type TripRecords,
} from './records';

const kinds: { [K in Kind]: KindRules<RecordOf<K>> } = {
  ...tripKinds,
  ...peopleKinds,
  ...itineraryKinds,
  ...updateKinds,
};

const rulesFor = (record: TripRecord): KindRules<TripRecord> => kinds[record.kind];

export const readersOf = (record: TripRecord, records: TripRecords): Key[] =>
  rulesFor(record).readers(record, records);

/** Takes a member out of every record that is theirs or names them. */
export function withoutMember(records: TripRecords, memberId: string): Required<Changes> {
  const changes: Required<Changes> = { put: [], remove: [] };
  for (const record of allRecords(records)) {
    const left = rulesFor(record).without?.(record, memberId);
    if (left === null) changes.remove.push({ kind: record.kind, id: record.id });
    else if (left && left !== record) changes.put.push(left);
  }
  return changes;
}
