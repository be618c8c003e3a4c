import { range } from 'es-toolkit';

import { titlesByDay } from '@/test/support/itinerary';
import { pureTrip } from '@/test/support/pureTrip';
import { june } from '@/test/support/samples';

import { fieldsOf } from '../fields';
import { inOrder, isInTimeOrder } from '../order';

const day = '2027-06-05';

let trip, brunch, walk, lunch, dinner;
beforeEach(() => {
  trip = pureTrip();
  dinner = add('Dinner', '20:00');
  brunch = add('Brunch', '10:00');
  lunch = add('Lunch', '13:00');
  walk = add('Walk', '11:00');
});

const run = (name, input) => trip.run(trip.owner, name, input);
const add = (title, time) => trip.addItem({ title, startAt: june(5, time) });
const place = (itemId, ...afterIds) => run('item.place', { itemId, afterIds, day });
const order = (of = day) => titlesByDay(trip.records)[of].join(' ');

test('a drag writes only the item dragged', () => {
  expect(place(dinner, brunch).documents).toMatchObject([
    { id: dinner, startAt: june(5, '20:00') },
  ]);
  expect(order()).toBe('Brunch Dinner Walk Lunch');
});

test('items at one time stand in the order that they were added', () => {
  for (const title of ['A', 'B', 'C']) add(title, '11:00');
  expect(order()).toBe('Brunch Walk A B C Lunch Dinner');
});

test('a new or retimed item goes after the last that starts no later', () => {
  place(lunch);
  add('Coffee', '10:30');
  expect(order()).toBe('Lunch Brunch Coffee Walk Dinner');
  trip.editItem(brunch, { startAt: june(5, '12:00') });
  expect(order()).toBe('Lunch Coffee Walk Brunch Dinner');
  trip.editItem(dinner, { startAt: june(5, '08:00') });
  expect(order()).toBe('Dinner Lunch Coffee Walk Brunch');
});

test('an edit that leaves the start alone leaves the place alone', () => {
  place(dinner);
  trip.editItem(dinner, { notes: 'Terrace', endAt: june(5, '22:00') });
  expect(order()).toBe('Dinner Brunch Walk Lunch');
});

test('drags into one gap go on working when its numbers run out', () => {
  const writes = range(60).map((turn) => {
    const { documents } = place(turn % 2 ? walk : lunch, brunch);
    expect(order()).toBe(turn % 2 ? 'Brunch Walk Lunch Dinner' : 'Brunch Lunch Walk Dinner');
    return documents.length;
  });
  expect(Math.max(...writes)).toBeGreaterThan(1);
});

test('so do additions', () => {
  add('Photo', '11:01');
  const laps = range(40).map((number) => `Lap${number}`);
  for (const title of laps) add(title, '11:00');
  expect(order()).toBe(`Brunch Walk ${laps.join(' ')} Photo Lunch Dinner`);
});

test.each([
  ['deleted', (itemId) => run('item.delete', { itemId })],
  ['moved to another day', (itemId) => trip.editItem(itemId, { startAt: june(6, '11:00') })],
])('a drag under a neighbour since %s follows the nearest one left', (_, takeAway) => {
  takeAway(walk);
  place(dinner, brunch, walk);
  expect(order()).toBe('Brunch Dinner Lunch');
  takeAway(brunch);
  place(lunch, brunch);
  expect(order()).toBe('Lunch Dinner');
});

test('a drag does nothing to an item since deleted or moved to another day', () => {
  trip.addItem();
  trip.editItem(dinner, { startAt: june(6, '20:00') });
  run('item.delete', { itemId: lunch });
  expect([place(dinner, brunch).documents, place(lunch).documents]).toEqual([[], []]);
  expect(order('2027-06-06')).toBe('Race Dinner');
});

test('sorting by time keeps the dragged order of items at one time', () => {
  place(add('Photo', '11:00'));
  place(dinner);
  run('item.sortDay', { day });
  expect(order()).toBe('Brunch Photo Walk Lunch Dinner');
});

test('undoing a deletion puts the item back where it had been dragged', () => {
  place(dinner, brunch);
  const item = trip.records.item[dinner];
  run('item.delete', { itemId: dinner });
  run('item.restore', { itemId: dinner, fields: fieldsOf(item), sortIndex: item.sortIndex });
  expect(order()).toBe('Brunch Dinner Walk Lunch');
});

test('an item with no time is never out of order, and a sort leaves it where it was put', () => {
  const isSorted = () => isInTimeOrder(inOrder(Object.values(trip.records.item)));
  place(trip.addItem({ title: 'Laps', timing: 'unknown', startAt: june(5, '23:59') }), lunch);
  expect(isSorted()).toBe(true);

  place(walk);
  expect(isSorted()).toBe(false);
  run('item.sortDay', { day });
  expect(order()).toBe('Brunch Walk Lunch Laps Dinner');
});
