import type { Person } from '../account/profile';
import type { Changes, TripRecord, TripRecords } from '../frame/records';
import { newMember, withProfile } from '../people/person';
import { doorAfter } from './door';
import type { JoinRequest } from './records';

export const requestsBy = (
  { joinRequest }: TripRecords,
  uids: (string | undefined)[],
): JoinRequest[] => Object.values(joinRequest).filter(({ uid }) => uids.includes(uid));

/** Makes someone the member with this id, which may be a row that waited for them. */
export const entering = (records: TripRecords, memberId: string, person: Person): TripRecord[] =>
  withProfile(records, newMember(memberId, person, 'traveller'), person);

/** One person's entry, which also ends any request of theirs and any bar on them. */
export const admitting = (records: TripRecords, memberId: string, person: Person): Changes => ({
  put: [...entering(records, memberId, person), ...doorAfter(records, { welcome: [person.email] })],
  remove: requestsBy(records, [person.uid]),
});
