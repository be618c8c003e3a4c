import { pureTrip } from '@/test/support/pureTrip';
import { june } from '@/test/support/samples';

import { keysOf } from '../../people/access';
import { tripOf } from '../../trips/trip';
import { nextVisit, ownVisits } from '../visits';

const trip = pureTrip();
const tom = trip.join('Tom');
const at = (venueName, startAt, more = {}) => trip.addItem({ venueName, startAt, ...more });
at('Hotel', june(5, '15:00'), { type: 'hotel', endAt: june(7, '10:00') });
at('Circuit', june(6, '15:00'));
at('Paddock', june(6, '11:00'), { audience: [tom.key] });
at('Yacht', june(6, '09:00'), { state: 'cancelled' });
at('Casino', june(6, '10:00'), { state: 'draft' });
at('', june(6, '08:00'));

const daysOf = ({ id }) =>
  ownVisits(trip.records, keysOf(trip.records.member[id], trip.records), tripOf(trip.records));

test('an admin’s venues are their own, by day, with a hotel on each day of the stay', () => {
  expect(
    daysOf(trip.owner).map(({ day, visits }) => [day, ...visits.map(({ venue }) => venue.name)]),
  ).toEqual([
    ['2027-06-05', 'Hotel'],
    ['2027-06-06', 'Circuit', 'Hotel'],
    ['2027-06-07', 'Hotel'],
  ]);
});

test('the next venue is each person’s own', () => {
  const nextFor = (person, now) => nextVisit(daysOf(person), now)?.venue.name;
  expect([trip.owner, tom].map((person) => nextFor(person, june(6, '07:00')))).toEqual([
    'Circuit',
    'Paddock',
  ]);
  expect(nextFor(tom, june(8, '07:00'))).toBeUndefined();
});
