import { uniq } from 'es-toolkit';

import { pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { listRecords } from '../records';

let trip, mira, tom;
beforeEach(() => {
  trip = pureTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
});

const kindsReadBy = (member) =>
  uniq(trip.readableBy(member, listRecords(trip.records)).map(({ kind }) => kind));

test('the invite code and emergency contacts reach admins only', () => {
  expect(kindsReadBy(tom)).toEqual(['trip', 'member', 'contact', 'stay']);
  expect(kindsReadBy(trip.owner)).toEqual(expect.arrayContaining(['invite', 'emergency']));
});

test('an item for chosen people reaches them and the admins', () => {
  const itemId = trip.addItem({ audience: [mira.key, mira.key, `member:${newId()}`] });
  expect(trip.records.item[itemId].readers).toEqual(['admins', mira.key]);
});

test('an input cannot name its own readers, id or kind', () => {
  const id = trip.addItem({ audience: [], readers: ['all'], id: 'trip', kind: 'trip' });
  expect(trip.records.item).toMatchObject({ [id]: { kind: 'item', readers: ['admins'] } });
});

test('a change of role changes that member’s keys, and nobody else’s', () => {
  const setRole = (role) => trip.run(trip.owner, 'member.setRole', { memberId: tom.id, role });
  expect(setRole('coadmin').access).toMatchObject([
    { uid: 'tom', access: { memberId: tom.id, role: 'coadmin', keys: ['all', tom.key, 'admins'] } },
  ]);
  expect(setRole('traveller').access).toMatchObject([{ access: { keys: ['all', tom.key] } }]);
});
