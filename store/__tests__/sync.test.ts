import { MINUTE } from '@/data/time/instant';
import { inviteOf, tripOf } from '@/data/trips/trip';
import { setUpWorld } from '@/test/support/world';

import { selectIsConfirmedNonMember, selectIsStuck } from '../sync/connection';
import { tripOpened } from '../sync/syncSlice';

const world = setUpWorld();

test('reopening reads only what changed since the cursor', async () => {
  const { niamh, tom, trip, race } = await world.party();
  tom.kill();
  await niamh.editItem(trip, race, { notes: 'Gate B' });
  await world.pass();

  tom.backend.recordsRead = 0;
  tom.restart();
  await world.pass();
  expect(tom.shown(trip).item[race].notes).toBe('Gate B');
  expect(tom.backend.recordsRead).toBe(1);
});

test('what was deleted or hidden while a phone was away leaves it, storage included', async () => {
  const { niamh, tom, trip, race } = await world.party();
  const dinner = await niamh.addItem(trip, { title: 'Dinner' });
  await world.pass();
  tom.line.set({ offline: true });
  await niamh.queue(trip, 'item.delete', { itemId: race });
  await niamh.editItem(trip, dinner, { audience: [] });
  await world.pass();
  expect(tom.disk.holds('Dinner')).toBe(true);

  tom.line.set({ offline: false });
  await world.pass();
  expect(tom.shown(trip).item).toEqual({});
  expect(tom.disk.holds('Dinner')).toBe(false);
  expect(Object.keys(niamh.shown(trip).item)).toEqual([dinner]);
});

test('new keys swap the trip in whole, with no empty or partial trip between', async () => {
  const { niamh, tom, trip } = await world.party();
  const sights = new Set();
  tom.store.subscribe(() => {
    const { item, invite, emergency } = tom.shown(trip);
    sights.add([item, invite, emergency].map((table) => Object.keys(table).length).join());
  });
  await niamh.ask(trip, 'member.setRole', { memberId: tom.memberId(trip), role: 'coadmin' });
  await world.pass();
  expect([...sights]).toEqual(['1,0,0', '1,1,3']);
});

test('a demoted co-admin keeps nothing that only admins may read', async () => {
  const { niamh, mira, trip } = await world.party();
  const { code } = inviteOf(mira.shown(trip));
  await niamh.ask(trip, 'member.setRole', { memberId: mira.memberId(trip), role: 'traveller' });
  await world.pass();
  expect(mira.shown(trip).emergency).toEqual({});
  expect(mira.disk.holds(code)).toBe(false);
});

test('a refused listener erases nothing, and is tried again', async () => {
  const { niamh, tom, trip, race } = await world.party();
  tom.line.set({ refusesListeners: true });
  await niamh.editItem(trip, race, { notes: 'Gate B' });
  await world.pass(MINUTE);
  expect(tom.shown(trip).item[race].notes).toBe('Gate A');
  expect(tom.disk.holds('Gate A')).toBe(true);
  expect(selectIsStuck(tom.state, trip)).toBe(true);

  tom.line.set({ refusesListeners: false });
  await world.pass(MINUTE);
  expect(tom.shown(trip).item[race].notes).toBe('Gate B');
  expect(selectIsStuck(tom.state, trip)).toBe(false);
});

test('a listener that has recovered is not made to wait for its old failures', async () => {
  const { tom, trip } = await world.party();
  for (const [down, up] of [
    [MINUTE, MINUTE],
    [100, 1000],
  ]) {
    tom.line.set({ refusesListeners: true });
    await world.pass(down);
    tom.line.set({ refusesListeners: false });
    await world.pass(up);
  }
  expect(selectIsStuck(tom.state, trip)).toBe(false);
});

test('a finished trip costs one read until it is opened', async () => {
  const dates = { startDate: '2027-02-12', endDate: '2027-02-15' };
  const trip = await world.tripOf(await world.phoneOf('Niamh'), dates);
  const tablet = await world.phoneOf('Niamh');
  expect(tablet.backend.recordsRead).toBe(1);
  expect(tripOf(tablet.shown(trip)).status).toBe('completed');

  tablet.dispatch(tripOpened(trip));
  await world.pass();
  expect(Object.values(tablet.shown(trip).member)).toMatchObject([{ name: 'Niamh' }]);
});

describe('a link to a trip that is absent from the persisted trip list', () => {
  async function checkNonMemberAfterRestart(faults) {
    const { tom } = await world.party();
    tom.restart(faults);
    await world.pass();
    return selectIsConfirmedNonMember(tom.state, 'other-trip');
  }

  test('is rejected once the server has listed the trips', async () => {
    expect(await checkNonMemberAfterRestart({})).toBe(true);
  });

  test.each(['holdsListeners', 'offline'])('is not rejected while %s is set', async (fault) => {
    expect(await checkNonMemberAfterRestart({ [fault]: true })).toBe(false);
  });
});
