import { itemEdit } from '@/test/support/edits';
import { titlesByDay } from '@/test/support/itinerary';
import { pureTrip } from '@/test/support/pureTrip';
import { at, june, SUPPLIER } from '@/test/support/samples';

import { calendarOf } from '../../itinerary/calendar';
import { standingOf } from '../../itinerary/entryWords';
import { remindersFor } from '../../itinerary/reminders';
import { keysOf } from '../../people/access';
import { MINUTE } from '../../time/instant';
import { tripOf } from '../../trips/trip';
import { followersOf } from '../fixtures/fixtures';
import { BACK_ON, from, POSTPONED, raceDay } from './raceDay';

test('tied items keep their gap, with their ends and meetings, and nothing else moves', () => {
  const trip = raceDay();
  const walk = trip.addItem({ title: 'Walk', type: 'free', startAt: june(6, '13:00') });

  trip.change(from(6, '17:30'));

  expect(trip.records.item[trip.coaches]).toMatchObject({
    startAt: june(6, '13:50'),
    meetAt: june(6, '13:35'),
  });
  expect(trip.records.item[trip.lunch]).toMatchObject({
    startAt: june(6, '15:00'),
    endAt: june(6, '16:30'),
  });
  expect(trip.startOf(walk)).toBe('Sun 6 Jun 13:00');
  expect(titlesByDay(trip.records)).toEqual({ '2027-06-06': ['Walk', 'Coaches', 'Lunch', 'Race'] });
});

test('an unticked item stays, and follows the next move from where it is', () => {
  const trip = raceDay();

  trip.change(from(7, '15:00'), { stayIds: [trip.lunch] });
  expect([trip.coaches, trip.lunch].map(trip.startOf)).toEqual([
    'Mon 7 Jun 11:20',
    'Sun 6 Jun 12:30',
  ]);

  trip.change(from(7, '16:00'));
  expect(trip.startOf(trip.lunch)).toBe('Sun 6 Jun 13:30');
});

test('a follower keeps its supplier, which stays with admins', () => {
  const trip = raceDay();
  trip.editItem(trip.coaches, SUPPLIER);

  const { documents } = trip.change(from(6, '16:00'));

  expect(trip.records.supplier[trip.coaches]).toMatchObject(SUPPLIER);
  expect(JSON.stringify(trip.readableBy(trip.tom, documents))).not.toContain('RC-4471');
});

test('reminders and the calendar follow, gates included', () => {
  const trip = raceDay();
  const keys = keysOf(trip.records.member[trip.tom.id], trip.records);
  const reminders = () =>
    remindersFor(trip.records, keys)
      .map(({ at }) => at)
      .sort();

  trip.change(from(6, '17:30'));
  expect(reminders()).toEqual([june(6, '13:05'), june(6, '17:00')]);
  const calendar = calendarOf(
    't',
    tripOf(trip.records),
    Object.values(trip.records.item),
    trip.now,
  );
  expect(calendar).toContain('DTSTART:20270606T115000Z');
  expect(calendar).toContain('Gates open 15:20');

  trip.change(POSTPONED);
  expect(reminders()).toEqual([]);
});

test('nothing moves if a tied item would leave the trip’s dates, until it is unticked', () => {
  const trip = raceDay();
  const party = trip.tie('Party', june(6, '22:30'));

  expect(trip.change(from(8, '18:00'))).toEqual({
    refusal: 'Party would fall outside the trip’s dates',
  });
  expect(trip.startOf(trip.coaches)).toBe('Sun 6 Jun 11:20');

  trip.change(from(8, '18:00'), { stayIds: [party] });
  expect(trip.startOf(trip.coaches)).toBe('Tue 8 Jun 14:20');
});

test('a move across a change of the clocks keeps each time on the clock', () => {
  const trip = pureTrip({
    timeZone: 'Europe/London',
    startDate: '2027-03-19',
    endDate: '2027-04-04',
  });
  const fixtureId = trip.addItem({ startAt: at('2027-03-20T15:00Z') });
  const coaches = trip.addItem({ type: 'transfer', startAt: at('2027-03-20T11:20Z'), fixtureId });

  trip.editItem(fixtureId, { startAt: at('2027-04-03T14:00Z') });

  expect(trip.records.item[coaches].startAt).toBe(at('2027-04-03T10:20Z'));
});

test.each([
  ['move', ['Sun 13 Jun 15:00', 'Sun 13 Jun 11:20']],
  ['keep', ['Sun 6 Jun 15:00', 'Sun 6 Jun 11:20']],
])('new dates for the trip that %s its items keep the gap', (fate, starts) => {
  const trip = raceDay();
  trip.editTrip({ startDate: '2027-06-10', endDate: '2027-06-14' }, fate);

  expect([trip.race, trip.coaches].map(trip.startOf)).toEqual(starts);
});

test.each([
  ['later', MINUTE, '17:00', 'Sun 6 Jun 13:20'],
  ['earlier', -MINUTE, '17:00', 'Sun 6 Jun 12:20'],
  ['identical', MINUTE, '16:00', 'Sun 6 Jun 12:20'],
])(
  'after a second admin’s %s move, the day is with the start that stands',
  (_, after, time, start) => {
    const trip = raceDay();
    const ola = trip.join('Ola', 'coadmin');
    const theirs = itemEdit(trip.records, trip.race, from(6, time));

    trip.change(from(6, '16:00'));
    trip.run(ola, 'item.edit', theirs, { madeAt: trip.now + after });

    expect(trip.startOf(trip.coaches)).toBe(start);
  },
);

test('a time typed offline for the old start loses to the move, and its author is told', () => {
  const trip = raceDay();
  const ola = trip.join('Ola', 'coadmin');
  const [theirs, madeAt] = [
    itemEdit(trip.records, trip.coaches, { startAt: june(6, '11:30') }),
    trip.now,
  ];

  trip.change(from(6, '17:30'));
  trip.run(ola, 'item.edit', theirs, { madeAt });

  expect(trip.startOf(trip.coaches)).toBe('Sun 6 Jun 13:50');
  expect(trip.readableBy(ola, trip.records.notice).map(({ topic }) => topic)).toContain(
    'overruled',
  );
});

test('an item with no time follows only a change of day', () => {
  const trip = raceDay();
  const drinks = trip.tie('Drinks', june(6, '23:59'), { timing: 'unknown' });

  trip.change(from(6, '17:30'));
  expect(trip.startOf(drinks)).toBe('Sun 6 Jun 23:59');
  trip.change(from(7, '10:00'));
  expect(trip.startOf(drinks)).toBe('Mon 7 Jun 23:59');
});

test('a fixture cannot lose the time that its items are measured from', () => {
  expect(raceDay().change({ timing: 'unknown', startAt: june(6, '23:59'), endAt: null })).toEqual({
    refusal: 'Pencil in a time, since 2 items are tied to it',
    field: 'startAt',
  });
});

test('postponing takes the day off, and a new date brings back only what went with it', () => {
  const trip = raceDay();
  const boat = trip.tie('Boat', june(6, '18:00'), { state: 'cancelled' });
  const surprise = trip.tie('Surprise', june(6, '19:00'), { state: 'draft' });
  const standings = () =>
    [trip.coaches, trip.lunch, boat, surprise].map((id) =>
      standingOf(trip.records.item[id], 'Europe/Monaco', trip.now),
    );

  trip.change(POSTPONED, { stayIds: [trip.lunch] });
  expect(standings()).toEqual(['Postponed', undefined, 'Cancelled', 'Draft']);

  trip.change({ isPostponed: false }, { stayIds: [trip.lunch] });
  expect(standings()).toEqual(['Cancelled', undefined, 'Cancelled', 'Draft']);

  trip.change({ ...BACK_ON, ...from(7, '15:00') });
  expect(standings()).toEqual(['Changed', 'Changed', 'Cancelled', 'Draft']);
  expect(trip.startOf(surprise)).toBe('Mon 7 Jun 19:00');
});

test('a repeat of a tied item is not tied', () => {
  const trip = raceDay();
  trip.send('item.repeat', { itemId: trip.coaches, days: ['2027-06-04'], pass: null });

  expect(followersOf(trip.records, trip.race).map(({ id }) => id)).toEqual([
    trip.coaches,
    trip.lunch,
  ]);
});
