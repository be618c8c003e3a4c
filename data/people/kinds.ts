import { ADMINS, EVERYONE, type Key } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import type { TripRecords } from '../frame/records';
import type { Contact, Emergency, Member, Stay } from './records';

const personal = <R extends { id: string }>(readers: KindRules<R>['readers']): KindRules<R> => ({
  readers,
  without: (record, memberId) => (record.id === memberId ? null : record),
});

const everyoneOnceJoined = ({ id }: { id: string }, records: TripRecords): Key[] =>
  records.member[id]?.rsvp === 'joined' ? [EVERYONE] : [ADMINS];

export const peopleKinds = {
  member: personal<Member>(() => [EVERYONE]),
  contact: personal<Contact>(everyoneOnceJoined),
  stay: personal<Stay>(everyoneOnceJoined),
  emergency: personal<Emergency>(() => [ADMINS]),
};
