import { pureTrip } from '@/test/support/pureTrip';
import { june } from '@/test/support/samples';

import { DAY, HOUR, MINUTE } from '../../time/instant';
import { describeLocation, freshPings } from '../pings';

const HARBOUR = { lat: 43.735, lng: 7.425, accuracyM: 10 };

let trip, mira, tom;
beforeEach(() => {
  trip = pureTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
});

const share = (person, isOn = true) => trip.run(person, 'location.share', { isOn });
const pingOf = ({ id }, age, fix = {}) => ({
  ...HARBOUR,
  ...fix,
  memberId: id,
  at: trip.now - age,
});

test('sharing is off until chosen, and cannot start once the trip is over', () => {
  expect(trip.records.member[tom.id].shareLocation).toBe(false);
  expect(share(tom).access).toMatchObject([{ uid: 'tom', access: { sharesLocation: true } }]);
  trip.now = june(8, '00:00');
  expect(share(mira)).toEqual({ refusal: 'This trip has finished' });
});

test('a location shared with organisers alone is not shown to the group when the trip opens', () => {
  const setPrivacy = (privacy) => trip.run(trip.owner, 'booking.setPrivacy', { privacy });
  share(tom);
  setPrivacy('discreet');
  expect(trip.records.member[tom.id].shareLocation).toBe(true);
  setPrivacy('open');
  expect(trip.records.member[tom.id].shareLocation).toBe(false);
  expect(Object.values(trip.records.announcement)[0].body).toContain('Location sharing is off');
});

test('a ping is hidden at 24 hours, and as soon as its sender stops sharing', () => {
  [mira, tom].forEach((person) => share(person));
  const pings = [
    pingOf(mira, DAY - 1),
    pingOf(tom, DAY),
    pingOf(trip.owner, 0),
    pingOf({ id: 'gone' }, 0),
  ];
  expect(Object.keys(freshPings(pings, trip.records.member, trip.now))).toEqual([mira.id]);
});

test.each([
  [0, {}, 'Just now · near you'],
  [12 * MINUTE, { lat: 43.738 }, '12 min ago · 330 m from you'],
  [HOUR, { lat: 43.78, accuracyM: 2000 }, '1 h ago · 5 km from you · give or take 2 km'],
  [HOUR, { lat: -43.735, lng: -172.575 }, '1 h ago · 20,015 km from you'],
])('a location %i ms old at %j', (age, fix, words) => {
  expect(describeLocation({ ping: pingOf(tom, age, fix) }, pingOf(mira, 0), trip.now)).toBe(words);
});
