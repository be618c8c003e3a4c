/** @jest-environment ./test/support/zoneEnvironment.js */
import { isOutsideDates } from '@/data/itinerary/times';
import { titlesByDay } from '@/test/support/itinerary';
import { pureTrip } from '@/test/support/pureTrip';
import { at, june, MONACO, RACE } from '@/test/support/samples';
import { inEachPhoneZone } from '@/test/support/zones';

import { rescheduled } from '../rescheduling';
import { dayNumberOf } from '../status';
import { tripOf } from '../trip';

let trip;
beforeEach(() => (trip = pureTrip()));

const items = () => Object.values(trip.records.item);

inEachPhoneZone(() => {
  test('an item that is kept stays at its moment, and its day gets a new number', () => {
    trip.addItem();
    const { documents } = trip.editTrip({ startDate: '2027-06-02' }, 'keep');
    expect(documents).toMatchObject([{ kind: 'trip' }]);
    expect(items()).toMatchObject([{ startAt: at('2027-06-06T13:00Z') }]);
    expect(dayNumberOf(tripOf(trip.records), '2027-06-06')).toBe('Day 5 of 6');
  });

  test.each(['move', 'keep'])(
    'a shorter trip loses nothing, and counts what falls outside: %s',
    (fate) => {
      trip = pureTrip({ endDate: '2027-06-09' });
      for (const date of [7, 8, 9])
        trip.addItem({ title: `Golf ${date}`, startAt: june(date, '09:00') });
      const after = { ...MONACO, endDate: '2027-06-06' };
      const foreseen = rescheduled(trip.records.item, tripOf(trip.records), after, fate);
      expect(foreseen.filter((item) => isOutsideDates(after, item))).toMatchObject([
        { title: 'Golf 8' },
        { title: 'Golf 9' },
      ]);

      trip.editTrip(after, fate);
      expect(titlesByDay(trip.records)).toEqual({
        '2027-06-07': ['Golf 7'],
        '2027-06-08': ['Golf 8'],
        '2027-06-09': ['Golf 9'],
      });
    },
  );

  test.each([
    ['keeps its clock times', '2027-04-03', '15:00', '17:00', '14:00', '16:00'],
    ['goes forward with the clocks', '2027-03-28', '01:30', '04:00', '01:30', '03:00'],
    ['still ends after it starts', '2027-03-28', '01:30', '02:15', '01:30', '02:15'],
    ['takes the first of two times', '2027-10-31', '01:30', '04:00', '00:30', '04:00'],
  ])('a London fixture %s when the plan moves from 20 March to %s', (_, day, ...utc) => {
    trip = pureTrip({ timeZone: 'Europe/London', startDate: '2027-03-20', endDate: '2027-03-20' });
    trip.addItem({ startAt: at(`2027-03-20T${utc[0]}Z`), endAt: at(`2027-03-20T${utc[1]}Z`) });
    trip.editTrip({ startDate: day, endDate: day }, 'move');
    expect(items()).toMatchObject([
      { startAt: at(`${day}T${utc[2]}Z`), endAt: at(`${day}T${utc[3]}Z`) },
    ]);
  });

  test.each([
    ['move', '2027-06-06T11:00Z', { '2027-06-06': ['Dinner', 'Pit walk'] }],
    ['keep', '2027-06-06T18:00Z', { '2027-06-06': ['Pit walk'], '2027-06-07': ['Dinner'] }],
  ])(
    'in a new zone, "%s" puts dinner at %s, and an item with no time keeps its day',
    (fate, moment, days) => {
      const dinner = trip.addItem({ title: 'Dinner', startAt: june(6, '20:00') });
      trip.addItem({ title: 'Pit walk', timing: 'unknown', startAt: june(6, '23:59') });
      trip.editTrip({ timeZone: 'Asia/Tokyo' }, fate);
      expect(trip.records.item[dinner].startAt).toBe(at(moment));
      expect(titlesByDay(trip.records)).toEqual(days);
    },
  );
});

test('the second 02:30 stays the second in a zone with the same clocks', () => {
  trip = pureTrip({ startDate: '2027-10-30', endDate: '2027-10-31' });
  trip.addItem({ startAt: at('2027-10-31T01:30Z') });
  trip.editTrip({ timeZone: 'Europe/Rome' }, 'move');
  expect(items()).toMatchObject([{ startAt: at('2027-10-31T01:30Z') }]);
});

test('a dragged order moves along with its day', () => {
  trip.addItem();
  const itemId = trip.addItem({ title: 'Dinner', startAt: june(6, '20:00') });
  trip.run(trip.owner, 'item.place', { itemId, afterIds: [], day: '2027-06-06' });
  trip.editTrip({ startDate: '2027-06-10', endDate: '2027-06-14' }, 'move');
  expect(titlesByDay(trip.records)).toEqual({ '2027-06-13': ['Dinner', 'Race'] });
});

test('an item left outside can be edited, retimed and brought back, but not put further out', () => {
  const race = trip.addItem();
  trip.editTrip({ startDate: '2027-06-20', endDate: '2027-06-22' }, 'keep');
  const edited = { notes: 'Gate B', startAt: june(6, '16:00'), endAt: june(6, '18:00') };
  trip.editItem(race, edited);
  expect(items()).toMatchObject([edited]);
  expect(trip.editItem(race, { startAt: june(5, '16:00') }).field).toBe('startAt');
  trip.editItem(race, { startAt: june(21, '15:00'), endAt: null });
  expect(titlesByDay(trip.records)).toEqual({ '2027-06-21': [RACE.title] });
});
