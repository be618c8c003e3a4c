import { pureTrip } from '@/test/support/pureTrip';
import { june, MONACO, RACE } from '@/test/support/samples';

import { clashesOf, describeClashes } from '../clashes';

const LUNCH = { ...RACE, title: 'Lunch', startAt: june(6, '14:00'), endAt: june(6, '15:30') };

let trip, mira, tom, race;
beforeEach(() => {
  trip = pureTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  race = trip.addItem({ endAt: june(6, '17:00'), venueName: 'Café de Paris' });
});

const warningFor = (...items) =>
  describeClashes(
    items.flatMap((item) => clashesOf({ ...LUNCH, ...item }, trip.records)),
    MONACO.timeZone,
  );

test('a warning names the other item, how many people and from when', () => {
  expect(warningFor({})).toEqual({
    title: 'Clashes with Race',
    detail: '3 people are due in two places on Sun 6 Jun 15:00',
  });
});

test('only people in both items count', () => {
  trip.editItem(race, { audience: [mira.key] });
  expect(warningFor({ audience: [tom.key] })).toBeUndefined();
  expect(warningFor({ audience: [tom.key, mira.key] }).detail).toContain('1 person is due');
});

test.each([
  [
    'meets before the other ends',
    { meetAt: june(6, '16:45'), startAt: june(6, '18:00'), endAt: null },
  ],
  ['starts with the other and has no end', { startAt: RACE.startAt, endAt: null }],
  ['runs on from the night before', { startAt: june(5, '22:00') }],
  ['is a draft', { state: 'draft' }],
  ['is pencilled in', { timing: 'pencilled' }],
  ['is a transfer from the same venue', { type: 'transfer', venueName: 'Café de Paris' }],
])('an item clashes if it %s', (_, item) => {
  expect(warningFor(item).title).toBe('Clashes with Race');
});

test.each([
  ['ends as the other starts', { endAt: RACE.startAt }],
  ['starts as the other ends', { startAt: june(6, '17:00'), endAt: null }],
  ['is at the same venue', { venueName: 'cafe de paris' }],
])('an item does not clash if it %s', (_, item) => {
  expect(warningFor(item)).toBeUndefined();
});

test.each([{ type: 'hotel' }, { type: 'free' }, { state: 'cancelled' }])(
  'there is no clash when either item has %j',
  (fields) => {
    expect(warningFor(fields)).toBeUndefined();
    trip.editItem(race, fields);
    expect(warningFor({})).toBeUndefined();
  },
);

test('an item clashes neither with itself nor, having no time yet, with another such', () => {
  const unknown = { timing: 'unknown', startAt: june(6, '23:59'), endAt: null };
  trip.addItem(unknown);
  expect(warningFor({ id: race }, unknown)).toBeUndefined();
});

test('a repeat that clashes with the same thing each day names it once', () => {
  trip.addItem({ startAt: june(7, '15:00') });
  expect(warningFor({}, { startAt: june(7, '15:00'), endAt: null }).title).toBe(
    'Clashes with Race',
  );
});
