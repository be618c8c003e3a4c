import { range } from 'es-toolkit';

import { titlesByDay } from '@/test/support/itinerary';
import { pureTrip } from '@/test/support/pureTrip';
import { at, newId, RACE, SUPPLIER } from '@/test/support/samples';

import { itemCommands } from '../commands';
import { MAX_ITEMS } from '../saving';
import { findNextItem } from '../schedule';

const OUTSIDE = 'Choose a day from Wed 2 Jun to Tue 8 Jun';

let trip, itemId;
beforeEach(() => {
  trip = pureTrip();
  itemId = trip.addItem();
});

const run = (name, input) => trip.run(trip.owner, name, input);

test('items are listed by the trip’s days, in order of time', () => {
  trip.addItem({ title: 'Nightcap', startAt: at('2027-06-05T22:30Z') });
  trip.addItem({ title: 'Brunch', startAt: at('2027-06-05T08:00Z') });
  expect(titlesByDay(trip.records)).toEqual({
    '2027-06-05': ['Brunch'],
    '2027-06-06': ['Nightcap', 'Race'],
  });
  expect(findNextItem(Object.values(trip.records.item), at('2027-06-05T08:01Z')).title).toBe(
    'Nightcap',
  );
});

test.each([
  ['startAt', OUTSIDE, at('2027-06-01T21:59Z')],
  ['startAt', OUTSIDE, at('2027-06-08T22:00Z')],
  ['endAt', OUTSIDE, at('2027-06-08T22:00Z')],
  ['endAt', 'It must end after it starts', RACE.startAt],
  ['meetAt', 'Meet in the 12 hours before it starts', at('2027-06-06T13:01Z')],
  ['meetAt', 'Meet in the 12 hours before it starts', at('2027-06-06T00:59Z')],
  ['title', 'Give it a title', ' '],
  ['title', 'Keep this to 100 characters', 'x'.repeat(101)],
  ['notes', 'Keep this to 2,000 characters', 'x'.repeat(2001)],
  ...['venueName', 'meetPoint', 'dressCode', 'supplierName'].map((field) => [
    field,
    'Keep this to 120 characters',
    'x'.repeat(121),
  ]),
  ['bookingReference', 'Keep this to 60 characters', 'x'.repeat(61)],
  ['supplierPhone', 'Check phone number', '12'],
  ['place', 'Put the pin on the map', { lat: 43.7, lng: 187.4 }],
  ['type', 'Choose a type', 'picnic'],
  ['state', expect.any(String), 'secret'],
  ['audience', expect.any(String), ['everybody']],
])('a bad %s is refused at that field, whether added or edited in: %s', (field, refusal, value) => {
  const to = { [field]: value };
  expect(run('item.add', { ...RACE, ...to })).toEqual({ field, refusal });
  expect(run('item.edit', { itemId, from: RACE, to })).toEqual({ field, refusal });
});

test('text may reach its limit', () => {
  const longest = { title: 'x'.repeat(100), notes: 'x'.repeat(2000) };
  trip.editItem(itemId, longest);
  expect(trip.records.item[itemId]).toMatchObject(longest);
});

test('a supplier is stored only while it says something, and goes with its item', () => {
  trip.editItem(itemId, { supplierName: 'Riviera Coaches' });
  expect(trip.records.supplier[itemId].supplierName).toBe('Riviera Coaches');
  trip.editItem(itemId, { supplierName: '' });
  expect(trip.records.supplier).toEqual({});
  trip.editItem(itemId, SUPPLIER);
  run('item.delete', { itemId });
  expect(trip.records.supplier).toEqual({});
});

test.each(['2027-06-01T22:00Z', '2027-06-08T21:59Z'])('%s is within a day of the trip', (time) => {
  const added = trip.addItem({ startAt: at(time) });
  expect(trip.records.item[added].startAt).toBe(at(time));
});

test('a deleted item takes no edits until it is restored under the same id', () => {
  const edit = { itemId, from: { notes: 'Gate A' }, to: { notes: 'Gate B' } };
  run('item.delete', { itemId });
  expect(run('item.delete', { itemId }).documents).toEqual([]);
  expect(run('item.edit', edit)).toEqual({ refusal: 'This item is no longer in the itinerary' });

  run('item.restore', { itemId, fields: RACE, sortIndex: 0 });
  run('item.edit', edit);
  run('item.restore', { itemId, fields: RACE, sortIndex: 0 });
  expect(Object.values(trip.records.item)).toMatchObject([{ id: itemId, notes: 'Gate B' }]);
});

test('a restored item may lie outside the dates, but may not end before it starts or last for months', () => {
  const restore = (times) =>
    run('item.restore', { itemId: newId(), fields: { ...RACE, ...times }, sortIndex: 0 });
  expect(restore({ startAt: at('2027-07-01') }).documents).toHaveLength(1);
  expect(restore({ endAt: RACE.startAt - 1 }).refusal).toBe('It must end after it starts');
  expect(restore({ endAt: at('2027-09-01') }).refusal).toBe('It can last at most 62 days');
});

test.each([
  ['item.add', RACE],
  ['item.repeat', { itemId: '0', days: ['2027-06-04'], pass: null }],
  ['item.restore', { itemId: newId(), fields: RACE, sortIndex: 0 }],
])('a full itinerary takes no more by %s', (name, input) => {
  const item = { ...range(MAX_ITEMS).map(() => RACE) };
  expect(itemCommands[name].decide({ ...trip.records, item }, input, { newId })).toEqual({
    refusal: 'An itinerary holds at most 2,000 items',
  });
});

test('a repeat of a postponed item is published and not postponed', () => {
  trip.editItem(itemId, { state: 'cancelled', isPostponed: true });
  const { id } = run('item.repeat', { itemId, days: ['2027-06-04'], pass: null });
  expect(trip.records.item[id]).toMatchObject({ state: 'published', isPostponed: false });
});
