import { pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { groupKey } from '../../frame/keys';
import { applyChanges } from '../../frame/records';
import {
  currentAudience,
  describeAudience,
  listAudienceMembers,
  withoutPeople,
  withPeople,
} from '../audience';

const trip = pureTrip();
const [mira, tom, ola] = ['Mira', 'Tom', 'Ola'].map((name) => trip.join(name));
const [coachId, tableId] = [newId(), newId()];
const [coach, emptyTable] = [coachId, tableId].map(groupKey);
const roster = applyChanges(trip.records, {
  put: [
    { kind: 'group', id: coachId, name: 'Coach A', capacity: null },
    { kind: 'group', id: tableId, name: 'Table 4', capacity: 8 },
    ...[mira, tom].map(({ id }) => ({ kind: 'placing', id, groupIds: [coachId] })),
  ],
});

test('an audience is worded by its groups, and counts nobody twice', () => {
  expect(describeAudience([coach, mira.key], roster)).toBe('Coach A');
  expect(describeAudience([coach, ola.key], roster)).toBe('Coach A and 1 other');
  expect(describeAudience([mira.key, ola.key], roster)).toBe('2 people');
});

test('a group stays whole until one of its people is left out', () => {
  expect(withPeople([coach], [mira.id, ola.id], roster)).toEqual([coach, ola.key]);
  expect(withoutPeople([coach, ola.key], [ola.id], roster)).toEqual([coach]);
  expect(withoutPeople([coach], [mira.id], roster)).toEqual([tom.key]);
});

test('an empty group stays in an audience, and a deleted one does not', () => {
  expect(currentAudience([emptyTable, groupKey(newId())], roster)).toEqual([emptyTable]);
});

describe('listAudienceMembers', () => {
  const getMemberIds = (audience, records = roster) =>
    listAudienceMembers(audience, records).map(({ id }) => id);

  test('returns members in roster order, whatever the order of the keys', () => {
    expect(getMemberIds([ola.key, coach])).toEqual([mira.id, tom.id, ola.id]);
  });

  test('returns a member who holds two of the keys once', () => {
    expect(getMemberIds([coach, mira.key])).toEqual([mira.id, tom.id]);
  });

  test('omits a member who has declined', () => {
    const records = applyChanges(roster, { put: [{ ...roster.member[tom.id], rsvp: 'declined' }] });
    expect(getMemberIds([coach], records)).toEqual([mira.id]);
  });
});
