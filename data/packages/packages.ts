import { groupBy, sortBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import { getParticipants } from '../people/participants';
import type { Member } from '../people/records';
import type { Package } from './records';

export type PackageList = Package & { people: Member[] };

type Holdings = Pick<TripRecords, 'package' | 'holding'>;

export const packagesInOrder = (records: Holdings): Package[] =>
  sortBy(Object.values(records.package), ['rank']);

export const packageOf = (records: Holdings, memberId: string): Package | undefined =>
  records.package[records.holding[memberId]?.packageId ?? ''];

/** Every package in its order, with its people by name. */
export const packageLists = byTables(['holding', 'package', 'member'], (records): PackageList[] => {
  const holders = groupBy(
    getParticipants(records),
    ({ id }) => records.holding[id]?.packageId ?? '',
  );
  return packagesInOrder(records).map((each) => ({ ...each, people: holders[each.id] ?? [] }));
});

/** Nobody, on a trip that has no packages. */
export const withoutPackage = (records: TripRecords): Member[] =>
  packageLists(records).length === 0
    ? []
    : getParticipants(records).filter(({ id }) => !records.holding[id]);
