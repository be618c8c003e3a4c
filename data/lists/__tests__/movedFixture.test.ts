import { june } from '@/test/support/samples';

import { groupKey } from '../../frame/keys';
import { from, POSTPONED, raceDay } from '../../sport/__tests__/raceDay';
import { findNamed } from '../../text/sameName';
import { describeLineChange } from '../sent/changes';
import { imprintOf } from '../sent/imprint';
import { changesSinceSent, outOfDateLists } from '../tables/lists';
import { cellsOf, listOf } from './importing';

let trip;
beforeEach(() => {
  trip = raceDay();
  markListSent('transfers');
});

function markListSent(type) {
  const list = listOf(trip, type);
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
  markListSent('transfers');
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

describe('the coach list', () => {
  const addCoach = (name, { id }) =>
    trip.send('group.add', { name, capacity: 49, standsAlone: false, memberIds: [id] });

  beforeEach(() => {
    addCoach('Coach A', trip.mira);
    addCoach('Coach B', trip.tom);
    markListSent('coaches');
  });

  test('has each coach’s transfers above its passengers', () => {
    expect(cellsOf(trip, 'coaches')).toEqual([
      ['Coaches', 'Coach A', '11:20', '6 Jun 2027', ''],
      ['Mira', 'Coach A', '', '', ''],
      ['Coaches', 'Coach B', '11:20', '6 Jun 2027', ''],
      ['Tom', 'Coach B', '', '', ''],
    ]);
  });

  test('has a transfer for one coach under that coach only', () => {
    const coachB = findNamed(Object.values(trip.records.group), 'Coach B');
    trip.tie('Late run', june(6, '19:00'), { type: 'transfer', audience: [groupKey(coachB.id)] });
    expect(cellsOf(trip, 'coaches').filter(([name]) => name === 'Late run')).toEqual([
      ['Late run', 'Coach B', '19:00', '6 Jun 2027', ''],
    ]);
  });

  test('counts only passengers in its totals', () => {
    expect(listOf(trip, 'coaches').table().totals).toEqual([
      { label: 'Coach A', value: 1 },
      { label: 'Coach B', value: 1 },
    ]);
  });

  test('has one change for each coach after the fixture moves', () => {
    trip.change(from(6, '17:00'));
    const list = listOf(trip, 'coaches');
    const changes = changesSinceSent(trip.records, list);
    expect(changes.map((change) => describeLineChange(list.table(), change))).toEqual([
      'Coach: Coach A\nTime: 11:20 → 13:20',
      'Coach: Coach B\nTime: 11:20 → 13:20',
    ]);
  });
});
