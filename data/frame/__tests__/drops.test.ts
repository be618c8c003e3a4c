import { pureTrip } from '@/test/support/pureTrip';
import { RACE } from '@/test/support/samples';

import { catchUp, emptyCopy } from '../copy';
import { listRecords } from '../records';

let trip, mira, tom, itemId, atFirst;
beforeEach(() => {
  trip = pureTrip();
  [mira, tom, itemId] = [trip.join('Mira'), trip.join('Tom'), trip.addItem()];
  atFirst = listRecords(trip.records);
});

const commit = (name, input) => trip.run(trip.owner, name, { itemId, ...input }).documents;

const showTo = (...audience) =>
  commit('item.edit', { from: { audience: trip.records.item[itemId].audience }, to: { audience } });

const copyOf = (member, ...arrivals) =>
  [atFirst, ...arrivals].map((sent) => trip.readableBy(member, sent)).reduce(catchUp, emptyCopy);

const holders = (...arrivals) =>
  [trip.owner, mira, tom]
    .filter((member) => copyOf(member, ...arrivals).records.item[itemId])
    .map(({ uid }) => uid);

test('a deletion leaves a drop, which says nothing of what the record held', () => {
  const documents = commit('item.delete');
  expect(documents.map(({ targets }) => targets)).toEqual([[{ kind: 'item', id: itemId }]]);
  expect(holders(documents)).toEqual([]);
});

test('a narrower audience drops the record from those with no other key to it', () => {
  expect(holders(showTo(mira.key))).toEqual(['niamh', 'mira']);
});

test('a drop reaches only those who could read the record', () => {
  showTo(mira.key);
  expect(trip.readableBy(tom, commit('item.delete'))).toEqual([]);
});

test.each([
  ['shown again', () => [showTo(mira.key), showTo('all')]],
  [
    'restored',
    () => [commit('item.delete'), commit('item.restore', { fields: RACE, sortIndex: 0 })],
  ],
])('an old drop does not remove a record that was since %s', (_, makeCommits) => {
  const [gone, back] = makeCommits();
  expect(holders([...back, ...gone])).toEqual(['niamh', 'mira', 'tom']);
  expect(holders(gone, back, gone)).toEqual(['niamh', 'mira', 'tom']);
});

test('a kind of record that only a newer server knows is kept and dropped like any other', () => {
  const pass = { kind: 'pass', id: 'a', seq: 20, readers: ['all'] };
  const drop = { ...pass, kind: 'drop', seq: 21, targets: [pass] };
  expect(copyOf(tom, [pass]).records.pass).toEqual({ a: pass });
  expect(copyOf(tom, [pass], [drop]).records.pass).toEqual({});
});
