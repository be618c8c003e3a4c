import { hospitalityTrip } from '@/test/support/hospitalityTrip';

import { listRecords } from '../../frame/records';
import { timedWork } from '../../frame/timedWork';
import { imprintOf } from '../../lists/sent/imprint';
import { passLists } from '../../lists/tables/stay';
import { fieldsOf } from '../fields';
import { PURGE_DELAY } from '../purge';

let trip, mira;
beforeEach(() => {
  trip = hospitalityTrip();
  mira = trip.join('Mira');
  trip.hold({ seats: 'Row A, seats 1-2' });
  trip.seatEveryone();
});

const getScheduledPurges = () =>
  timedWork(trip.records).filter(({ name }) => name === 'item.purge');

const getStoredKinds = (itemId) =>
  listRecords(trip.records)
    .filter((record) => record.kind !== 'notice' && [record.id, record.itemId].includes(itemId))
    .map(({ kind }) => kind)
    .sort();

function runPurgeAfter(delay, itemId) {
  trip.now += delay;
  trip.issue(undefined, 'item.purge', { itemId });
}

test('deleting a fixture with seats schedules a purge', () => {
  trip.send('item.delete', { itemId: trip.raceId });
  expect(getScheduledPurges()).toMatchObject([
    { input: { itemId: trip.raceId }, dueAt: trip.now + PURGE_DELAY },
  ]);
});

test('deleting an item with no dependent records schedules no purge', () => {
  trip.send('item.delete', { itemId: trip.addItem({ type: 'meal' }) });
  expect(getScheduledPurges()).toEqual([]);
});

test('a purge removes a deleted fixture’s allotments and passes', () => {
  trip.send('item.delete', { itemId: trip.raceId });
  runPurgeAfter(PURGE_DELAY, trip.raceId);
  expect(getStoredKinds(trip.raceId)).toEqual([]);
});

test('a purge removes a deleted experience’s limit and claims', () => {
  const itemId = trip.addExperience({ places: 1 });
  trip.claim(itemId, mira);
  trip.send('item.delete', { itemId });
  runPurgeAfter(PURGE_DELAY, itemId);
  expect(getStoredKinds(itemId)).toEqual([]);
});

test('a purge removes nothing before PURGE_DELAY has elapsed', () => {
  trip.send('item.delete', { itemId: trip.raceId });
  runPurgeAfter(PURGE_DELAY - 1, trip.raceId);
  expect(getStoredKinds(trip.raceId)).toEqual(['allotment', 'itemTombstone', 'pass']);
});

test('restoring the item cancels the purge', () => {
  const item = trip.records.item[trip.raceId];
  trip.send('item.delete', { itemId: item.id });
  trip.send('item.restore', { itemId: item.id, fields: fieldsOf(item), sortIndex: item.sortIndex });
  runPurgeAfter(PURGE_DELAY, item.id);
  expect(getStoredKinds(item.id)).toEqual(['allotment', 'item', 'pass']);
});

test('a purge runs on an archived trip, so it does not stay due', () => {
  trip.send('item.delete', { itemId: trip.raceId });
  trip.send('trip.archive', {});
  runPurgeAfter(PURGE_DELAY, trip.raceId);
  expect(getScheduledPurges()).toEqual([]);
});

test('a purge erases a removed member’s name that only the sent pass list retained', () => {
  const [passList] = passLists(trip.records);
  trip.send('list.markSent', { ...imprintOf(passList.table(), trip.records), id: passList.id });
  trip.remove(mira);
  trip.send('item.delete', { itemId: trip.raceId });
  runPurgeAfter(PURGE_DELAY, trip.raceId);
  expect(trip.records.leaver).toEqual({});
});
