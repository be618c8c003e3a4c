import { union, uniq } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import { EVERYONE, type Key, memberKey, opens } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { keysOf } from '../people/access';
import { wardsOf } from './parties';

/** For each key that a ward holds, the member keys of those wards' leads. */
export type CarersByKey = ReadonlyMap<Key, Key[]>;

export const getCarersByKey = byTables(
  ['companion', 'member', 'placing', 'holding', 'group', 'package'],
  (records): CarersByKey => {
    const carers = new Map<Key, Key[]>();
    for (const leadId of uniq(Object.values(records.companion).map((each) => each.leadId)).sort()) {
      for (const key of uniq(wardsOf(records, leadId).flatMap((ward) => keysOf(ward, records)))) {
        carers.set(key, [...(carers.get(key) ?? []), memberKey(leadId)]);
      }
    }
    carers.delete(EVERYONE);
    return carers;
  },
);

/** A lead reads whatever those in their care could, if they had a phone. */
export function withCarers(readers: Key[], carersByKey: CarersByKey): Key[] {
  if (!readers.some((key) => carersByKey.has(key))) return readers;
  const carerKeys = readers.flatMap((key) => carersByKey.get(key) ?? []);
  return union(readers, carerKeys);
}

/** One member's keys, with those of the people in their care. */
export const withWardKeys = (keys: Key[], records: TripRecords): Key[] => [
  ...keys,
  ...[...getCarersByKey(records)].flatMap(([key, carers]) => (opens(keys, carers) ? key : [])),
];
