import { memberKey, opens } from '../frame/keys';
import { readersOf } from '../frame/kinds';
import { listRecords, applyChanges, noRecords, type TripRecords } from '../frame/records';
import { getDistribution, getVisibleIds, redactRecord } from '../frame/redaction';
import { keysOf } from './access';
import type { Member } from './records';

/** The part of an admin's records that reaches one member, by the very rules that the server uses. */
export function getVisibleRecords(member: Member, records: TripRecords): TripRecords {
  const keys = keysOf(member, records);
  const visibleIds = getVisibleIds(member, records);
  return applyChanges(noRecords, {
    put: listRecords(records)
      .filter((record) => opens(keys, readersOf(record, records)))
      .map((record) =>
        opens(keys, getDistribution(record, records).readers)
          ? record
          : { ...redactRecord(record, visibleIds), readers: [memberKey(member.id)] },
      ),
  });
}
