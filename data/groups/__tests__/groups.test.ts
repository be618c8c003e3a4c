import { range } from 'es-toolkit';

import { lodgedTrip } from '@/test/support/lodgedTrip';
import { newId, RACE } from '@/test/support/samples';

import { merging, replacing } from '../../frame/handOver';
import { groupKey } from '../../frame/keys';
import { applyChanges } from '../../frame/records';
import { keptForItsPeople } from '../dissolving';
import { describeGroups } from '../groups';
import { changingPlaces, groupMovesBack, joining } from '../placing';

let trip, mira, tom;
beforeEach(() => {
  trip = lodgedTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  trip.addGroup('Coach A', [mira], { capacity: 1 });
  trip.addGroup('Coach B', [tom]);
  trip.addGroup('Golfers', [mira]);
});

const groups = ({ id }, records = trip.records) => describeGroups(records, id);
const keyOf = (name) => groupKey(trip.group(name).id);
const titlesSeenBy = (member) =>
  trip.readableBy(member, trip.records.item).map(({ title }) => title);

test('joining one coach leaves the other, and the itinerary follows', () => {
  trip.addItem({ title: 'Early coach', audience: [keyOf('Coach A')] });
  trip.addItem({ title: 'Late coach', audience: [keyOf('Coach B')] });
  trip.putInGroup('Coach B', mira);
  expect(groups(mira)).toBe('Coach B · Golfers');
  expect(titlesSeenBy(mira)).toEqual(['Late coach']);
});

test('a group can stand outside its series, and rejoins it only if nobody is then in two', () => {
  trip.addGroup('Coach 2', [mira], { standsAlone: true });
  expect(groups(mira)).toBe('Coach 2 · Coach A · Golfers');
  expect(trip.editGroup('Coach 2', { standsAlone: false }).refusal).toBe('Mira is also in Coach A');
});

test('no group is over its capacity', () => {
  expect(trip.putInGroup('Coach A', tom).refusal).toBe('Coach A takes 1, and that would make 2');
  expect(trip.addGroup('Pair', [mira, tom], { capacity: 1 }).refusal).toMatch(/^Pair takes 1/);
  trip.putInGroup('Golfers', tom);
  expect(trip.editGroup('Golfers', { capacity: 1 }).field).toBe('capacity');
  expect(groups(tom)).toBe('Coach B · Golfers');
});

test('two people change places on a full coach, and change back on Undo', () => {
  const moves = changingPlaces(trip.records, trip.group('Coach A').id, [tom.id], mira.id);
  const back = groupMovesBack(trip.records, moves);
  trip.send('group.place', { moves });
  expect([groups(mira), groups(tom)]).toEqual(['Coach B · Golfers', 'Coach A']);
  trip.send('group.place', { moves: back });
  expect([groups(mira), groups(tom)]).toEqual(['Coach A · Golfers', 'Coach B']);
});

test('no two groups have one name', () => {
  const refused = { refusal: 'There is already a group called Coach A', field: 'name' };
  expect(trip.addGroup(' coach  a')).toEqual(refused);
  expect(trip.editGroup('Golfers', { name: 'COACH A' })).toEqual(refused);
});

test('nobody is in more groups than a query can name', () => {
  for (const number of range(24)) trip.addGroup(`Club ${number}`, [tom], { standsAlone: true });
  expect(trip.putInGroup('Golfers', tom).refusal).toBe('Tom can be in at most 25 groups');
});

test.each([merging, replacing])('%p puts the heir on one coach: the leaver’s', (step) => {
  expect(groups(tom, applyChanges(trip.records, step(trip.records, mira.id, tom.id)))).toBe(
    'Coach A · Golfers',
  );
});

test('a deleted group’s people keep its items, and nothing names it', () => {
  const { id } = trip.group('Coach A');
  const itemId = trip.addItem({ audience: [keyOf('Coach A'), keyOf('Coach B')] });
  trip.send('group.delete', { id });

  expect(trip.records.item[itemId].audience).toEqual([keyOf('Coach B'), mira.key]);
  expect(JSON.stringify(trip.records)).not.toContain(id);
  expect(trip.send('group.place', { moves: joining(id, [tom.id]) }).refusal).toBe(
    'That group has been deleted',
  );
});

test('every kind with an audience is kept for a deleted group’s people', () => {
  const put = ['announcement', 'headcount'].map((kind) => ({
    kind,
    id: newId(),
    audience: [keyOf('Golfers')],
  }));
  expect(keptForItsPeople(applyChanges(trip.records, { put }), keyOf('Golfers'))).toMatchObject(
    put.map(({ kind }) => ({ kind, audience: [mira.key] })),
  );
});

test('an item that waited offline for a group that has gone is refused, not left with nobody', () => {
  const audience = [keyOf('Golfers')];
  const itemId = trip.addItem();
  trip.send('group.delete', { id: trip.group('Golfers').id });
  expect(trip.send('item.add', { ...RACE, audience }).field).toBe('audience');
  expect(trip.editItem(itemId, { audience }).field).toBe('audience');
});
