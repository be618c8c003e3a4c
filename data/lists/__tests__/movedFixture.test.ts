import { june } from '@/test/support/samples';

import { from, POSTPONED, raceDay } from '../../sport/__tests__/raceDay';
import { describeLineChange } from '../sent/changes';
import { imprintOf } from '../sent/imprint';
import { changesSinceSent, outOfDateLists } from '../tables/lists';
import { cellsOf, listOf } from './importing';

let trip;
beforeEach(() => {
  trip = raceDay();
  markTransferListSent();
});

function markTransferListSent() {
  const list = listOf(trip, 'transfers');
  trip.send('list.markSent', { ...imprintOf(list.table(), trip.records), id: list.id });
}

test('the coach firm’s list has the new time of a transfer tied to a moved fixture', () => {
  trip.change(from(6, '17:00'));
  expect(cellsOf(trip, 'transfers')).toEqual([expect.arrayContaining(['Coaches', '13:20'])]);
});

test('a moved fixture makes the sent list out of date', () => {
  trip.change(from(6, '17:00'));
  expect(outOfDateLists(trip.records)).toHaveLength(1);
});

test('the changes since sent have the old and new times', () => {
  trip.change(from(6, '17:00'));
  expect(changesSinceSent(trip.records, listOf(trip, 'transfers'))).toMatchObject([
    { change: 'Changed', notes: ['Time: 11:20 → 13:20'] },
  ]);
});

test('each change names its transfer when the same people have several', () => {
  trip.tie('Return coaches', june(6, '18:00'), { type: 'transfer' });
  markTransferListSent();
  trip.change(from(6, '17:00'));
  const list = listOf(trip, 'transfers');
  const changes = changesSinceSent(trip.records, list);
  expect(changes.map((change) => describeLineChange(list.table(), change))).toEqual([
    'Transfer: Coaches\nTime: 11:20 → 13:20',
    'Transfer: Return coaches\nTime: 18:00 → 20:00',
  ]);
});

test('a postponed fixture drops its transfer from the sent list', () => {
  trip.change(POSTPONED);
  expect(changesSinceSent(trip.records, listOf(trip, 'transfers'))).toMatchObject([
    { change: 'Dropped' },
  ]);
});
