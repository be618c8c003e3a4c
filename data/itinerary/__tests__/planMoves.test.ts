import { itemEdit } from '@/test/support/edits';
import { titlesByDay } from '@/test/support/itinerary';
import { pureTrip } from '@/test/support/pureTrip';
import { at, june, RACE } from '@/test/support/samples';

import { MINUTE } from '../../time/instant';
import { tripOf } from '../../trips/trip';
import { fieldsOf } from '../fields';
import { planSeenIn } from '../planMoves';

let trip, race, dinner, before;
beforeEach(() => {
  trip = pureTrip();
  race = trip.addItem();
  dinner = trip.addItem({ title: 'Dinner', startAt: june(6, '20:00') });
  before = trip.records;
});

const A_WEEK_ON = { startDate: '2027-06-10', endDate: '2027-06-14' };
const LUNCH = { ...RACE, title: 'Lunch', meetAt: june(6, '11:45'), startAt: june(6, '12:00') };

/** As sent by a phone that has heard nothing since the test began. */
const late = (name, input) =>
  trip.run(
    trip.owner,
    name,
    { ...input, seen: planSeenIn(tripOf(before)) },
    { madeAt: trip.now + MINUTE },
  );
const lateLunch = () => {
  const { id } = late('item.add', LUNCH);
  return trip.records.item[id];
};

describe('after two moves that put the plan a week on', () => {
  beforeEach(() => {
    trip.editTrip({ startDate: '2027-06-04', endDate: '2027-06-08' });
    trip.editTrip(A_WEEK_ON);
  });

  test('an item added for the old dates goes along', () => {
    expect(lateLunch()).toMatchObject({ meetAt: june(13, '11:45'), startAt: june(13, '12:00') });
    expect(titlesByDay(trip.records)).toEqual({ '2027-06-13': ['Lunch', 'Race', 'Dinner'] });
  });

  test('a new time does not take its item back to the old day', () => {
    late(
      'item.edit',
      itemEdit(before, race, { startAt: june(6, '16:00'), endAt: june(6, '18:00') }),
    );
    expect(trip.records.item[race]).toMatchObject({
      startAt: june(13, '16:00'),
      endAt: june(13, '18:00'),
    });
  });

  test('a repeat falls on the same day of the trip', () => {
    late('item.repeat', { itemId: dinner, days: ['2027-06-04'], pass: null });
    expect(titlesByDay(trip.records)['2027-06-11']).toEqual(['Dinner']);
  });

  test('a deletion is undone on the new day, in the old place', () => {
    late('item.delete', { itemId: dinner });
    late('item.restore', {
      ...before.item[dinner],
      itemId: dinner,
      fields: fieldsOf(before.item[dinner]),
    });
    expect(titlesByDay(trip.records)).toEqual({ '2027-06-13': ['Race', 'Dinner'] });
  });

  test('a drag and a sort find their day', () => {
    late('item.place', { itemId: dinner, afterIds: [], day: '2027-06-06' });
    expect(titlesByDay(trip.records)).toEqual({ '2027-06-13': ['Dinner', 'Race'] });
    late('item.sortDay', { day: '2027-06-06' });
    expect(titlesByDay(trip.records)).toEqual({ '2027-06-13': ['Race', 'Dinner'] });
  });
});

test.each([
  [{ startDate: '2027-06-02' }, 'keep', '2027-06-06T10:00Z'],
  [{ timeZone: 'Asia/Tokyo' }, 'keep', '2027-06-06T10:00Z'],
  [{ timeZone: 'Asia/Tokyo' }, 'move', '2027-06-06T03:00Z'],
  [{ startDate: '2027-11-04', endDate: '2027-11-08' }, 'move', '2027-11-07T11:00Z'],
])('a late item shares the fate of the rest: %j, %s', (changes, fate, moment) => {
  trip.editTrip(changes, fate);
  expect(lateLunch().startAt).toBe(at(moment));
});
