/** @jest-environment ./test/support/zoneEnvironment.js */
import { describeDay } from '@/data/trips/status';
import { tripOf } from '@/data/trips/trip';
import { pureTrip } from '@/test/support/pureTrip';
import { at, june, MONACO, RACE } from '@/test/support/samples';
import { inEachPhoneZone } from '@/test/support/zones';

import { itemCommands } from '../commands';
import { plannedDays } from '../days';
import { describeEntry, standingOf, tileOf } from '../entryWords';
import { findNextItem } from '../schedule';
import { describeLength } from '../words';

let trip;
beforeEach(() => (trip = pureTrip()));

const hotel = (title, startAt, endAt) => trip.addItem({ title, type: 'hotel', startAt, endAt });

/** Each day's rows, as they read. */
function rows() {
  const { item, member } = trip.records;
  const { timeZone } = tripOf(trip.records);
  const read = (entry) =>
    `${Object.values(tileOf(entry, timeZone)).join(' ')} ${entry.item.title}: ${describeEntry(entry, timeZone, member)}`;
  return Object.fromEntries(
    plannedDays(item, tripOf(trip.records)).map(({ day, entries }) => [day, entries.map(read)]),
  );
}

inEachPhoneZone(() => {
  test('a stay shows on each of its days, and is counted in nights', () => {
    const timeZone = 'America/Los_Angeles';
    trip = pureTrip({ timeZone, startDate: '2027-02-12', endDate: '2027-02-15' });
    const id = hotel('Biltmore', at('2027-02-12T00:00Z'), at('2027-02-15T19:00Z'));
    expect(rows()).toEqual({
      '2027-02-11': ['16:00 Biltmore: Check-in · 4 nights'],
      '2027-02-12': ['Night Biltmore: Night 2 of 4'],
      '2027-02-13': ['Night Biltmore: Night 3 of 4'],
      '2027-02-14': ['Night Biltmore: Night 4 of 4'],
      '2027-02-15': ['11:00 Biltmore: Check-out'],
    });
    expect(describeLength(trip.records.item[id], timeZone)).toBe('4 nights');
  });

  test.each(['11:30', '10:00'])(
    'a change of hotel reads: leave, the coach at %s, arrive',
    (time) => {
      hotel('B', june(5, '15:00'), june(7, '10:00'));
      trip.addItem({ title: 'Coach', type: 'transfer', startAt: june(5, time) });
      hotel('A', june(3, '15:00'), june(5, '10:00'));
      expect(rows()['2027-06-05']).toEqual([
        '10:00 A: Check-out',
        `${time} Coach: Transfer`,
        '15:00 B: Check-in · 2 nights',
      ]);
    },
  );

  test.each([
    [6, '01:30', 'Runs past midnight'],
    [6, '00:00', 'Match or event'],
    [7, '01:30', 'Runs until Mon 7 Jun'],
  ])('a party that ends on %i June at %s is listed once, as "%s"', (date, time, words) => {
    trip.addItem({ title: 'Party', startAt: june(5, '22:30'), endAt: june(date, time) });
    expect(rows()).toMatchObject({
      '2027-06-05': [`22:30 ${time} Party: ${words}`],
      '2027-06-06': [],
      '2027-06-07': [],
    });
  });

  test('a day says whose time it shows, unless that is the phone’s own', () => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    expect(describeDay(MONACO, '2027-06-06')).toBe('Day 4 of 5 · Monte Carlo time');
    expect(describeDay({ ...MONACO, timeZone }, '2027-06-06')).toBe('Day 4 of 5');
  });
});

describe('an item with no time yet', () => {
  const unknown = { ...RACE, title: 'Pit walk', timing: 'unknown', startAt: june(6, '23:59') };

  test('comes last in its day, while one pencilled in keeps its place', () => {
    trip.addItem(unknown);
    trip.addItem({ title: 'Dinner', type: 'meal', startAt: june(6, '20:00') });
    trip.addItem({ timing: 'pencilled' });
    expect(rows()['2027-06-06']).toEqual([
      '15:00 TBC Race: Match or event',
      '20:00 Dinner: Meal',
      'TBC Pit walk: Match or event',
    ]);
  });

  test('is never next or on now', () => {
    const id = trip.addItem(unknown);
    expect(findNextItem(Object.values(trip.records.item), june(6, '23:00'))).toBeUndefined();
    expect(standingOf(trip.records.item[id], MONACO.timeZone, unknown.startAt)).toBeUndefined();
  });

  test('waits in the outbox under its day alone', () => {
    const { typed } = itemCommands['item.add'].describe(trip.records, unknown);
    expect(typed).toContainEqual({ label: 'Starts', text: 'Sun 6 Jun' });
  });
});

test.each([
  [{}, '14:59', undefined],
  [{}, '15:00', 'On now'],
  [{}, '16:59', 'On now'],
  [{}, '17:00', undefined],
  [{ endAt: null }, '15:29', 'On now'],
  [{ endAt: null }, '15:30', undefined],
  [{ type: 'hotel' }, '16:00', undefined],
  [{ state: 'cancelled' }, '16:00', 'Cancelled'],
  [{ state: 'draft' }, '16:00', 'Draft'],
])('an item from 15:00 to 17:00 with %j is marked at %s as %s', (fields, time, standing) => {
  const id = trip.addItem({ endAt: june(6, '17:00'), ...fields });
  expect(standingOf(trip.records.item[id], MONACO.timeZone, june(6, time))).toBe(standing);
});

test('a row omits a venue name that repeats its title', () => {
  const stay = { type: 'hotel', startAt: june(3, '15:00'), endAt: june(5, '10:00') };
  trip.addItem({ ...stay, title: 'Biltmore', venueName: 'Biltmore' });
  expect(rows()['2027-06-03']).toEqual(['15:00 Biltmore: Check-in · 2 nights']);
});
