import { groupBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import { byName, isAdmin, membersAmong } from '../people/members';
import type { Member } from '../people/records';
import { isCorporate } from './booking';
import type { Affiliation } from './records';

type Hostings = Pick<TripRecords, 'hosting' | 'booking' | 'member'>;

/** Until someone says otherwise, organisers are staff and the rest are guests. */
export const affiliationOf = (
  { affiliation, member }: Pick<TripRecords, 'affiliation' | 'member'>,
  id: string,
): Affiliation =>
  affiliation[id] ?? {
    kind: 'affiliation',
    id,
    isStaff: isAdmin(member[id]?.role ?? 'traveller'),
    company: '',
    jobTitle: '',
    costCentre: '',
    isVip: false,
    isOfficial: false,
    ownValue: null,
    edits: {},
  };

/** A trip that is made private keeps its hosts in store, and they see nothing. */
export const hostOf = (records: Hostings, guestId: string): Member | undefined =>
  isCorporate(records) ? records.member[records.hosting[guestId]?.hostId ?? ''] : undefined;

export const guestsByHost = byTables(['hosting', 'booking', 'member'], (records) => {
  const hosted = membersAmong(records, Object.keys(records.hosting));
  return groupBy(
    byName(hosted.filter(({ id }) => hostOf(records, id))),
    ({ id }) => records.hosting[id]?.hostId ?? '',
  );
});

export const guestsHostedBy = (records: Hostings, hostId: string): Member[] =>
  guestsByHost(records)[hostId] ?? [];
