import { range } from 'es-toolkit';

import { pureTrip } from '@/test/support/pureTrip';
import { at, newId, RACE } from '@/test/support/samples';

import { itineraryCommands, MAX_ITEMS } from '../commands';
import { nextItem, plannedDays } from '../schedule';

let trip, itemId;
beforeEach(() => {
  trip = pureTrip();
  itemId = trip.addItem();
});

const run = (name, input) => trip.run(trip.owner, name, input);

test('items are listed by the trip’s days, in order of time', () => {
  trip.addItem({ title: 'Nightcap', startAt: at('2027-06-05T22:30Z') });
  trip.addItem({ title: 'Brunch', startAt: at('2027-06-05T08:00Z') });
  expect(plannedDays(trip.records.item, 'Europe/Monaco')).toMatchObject([
    { day: '2027-06-05', items: [{ title: 'Brunch' }] },
    { day: '2027-06-06', items: [{ title: 'Nightcap' }, { title: 'Race' }] },
  ]);
  expect(nextItem(trip.records.item, at('2027-06-05T08:01Z')).title).toBe('Nightcap');
});

test.each([
  ['startAt', at('2027-06-01T21:59Z')],
  ['startAt', at('2027-06-08T22:00Z')],
  ['endAt', RACE.startAt],
  ['title', ''],
  ['type', 'picnic'],
  ['audience', ['everybody']],
])('a %s of %j is refused, whether added or edited in', (field, value) => {
  const to = { [field]: value };
  expect(run('item.add', { ...RACE, ...to }).field).toBe(field);
  expect(run('item.edit', { itemId, from: RACE, to }).field).toBe(field);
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

  run('item.restore', { itemId, fields: RACE });
  run('item.edit', edit);
  run('item.restore', { itemId, fields: RACE });
  expect(Object.values(trip.records.item)).toMatchObject([{ id: itemId, notes: 'Gate B' }]);
});

test('a restored item may lie outside the dates, but may not end before it starts', () => {
  const restore = (times) =>
    run('item.restore', { itemId: newId(), fields: { ...RACE, ...times } });
  expect(restore({ startAt: at('2027-07-01') }).documents).toHaveLength(1);
  expect(restore({ endAt: RACE.startAt - 1 }).refusal).toBe('It must end after it starts');
});

test('a full itinerary takes no more', () => {
  const item = { ...range(MAX_ITEMS).map(() => RACE) };
  expect(itineraryCommands['item.add'].decide({ ...trip.records, item }, RACE, { newId })).toEqual({
    refusal: 'An itinerary holds at most 2,000 items',
  });
});
