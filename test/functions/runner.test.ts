import { range, sortBy } from 'es-toolkit';

import { newId, RACE } from '@/test/support/samples';

import { callAs, refused } from './support/call';
import { setUpServer } from './support/server';
import { documentsIn, newcomer, newInstance, storedTrip } from './support/trip';

const server = setUpServer();

let trip;
beforeEach(async () => (trip = await storedTrip(server)));

test('two instances that share a trip see each other’s changes, drops included', async () => {
  const [one, other] = range(2).map(() => ({ to: newInstance(server) }));
  const { id: itemId } = await trip.send('item.add', RACE, one);
  const edit = (to, instance) => trip.send('item.edit', { itemId, from: RACE, to }, instance);
  await edit({ notes: 'Gate B' }, other);
  await edit({ dressCode: 'Jackets' }, one);
  expect(await trip.all('item')).toMatchObject([{ notes: 'Gate B', dressCode: 'Jackets', seq: 4 }]);

  await trip.send('item.delete', { itemId }, other);
  expect((await edit({ notes: 'Gate D' }, one)).refusal).toContain('no longer in the itinerary');
  const stored = await documentsIn(server, `trips/${trip.tripId}/records`);
  expect(stored.filter(({ seq }) => seq > 1)).toMatchObject([{ kind: 'drop', readers: ['all'] }]);
});

test('a call from a deleted account is refused before its membership is erased', async () => {
  await server.services.db.doc(`deletedAccounts/${trip.owner.uid}`).set({});

  await expect(trip.send('item.add', RACE)).rejects.toMatchObject(
    refused('unauthenticated', 'deleted'),
  );
  expect(await trip.all('item')).toEqual([]);
});

test('an instance obeys at once a removal that another made', async () => {
  const [mira] = await trip.bringIn('Mira');
  const { memberId, uid } = mira;
  const fromMira = { as: mira, to: newInstance(server) };
  await trip.send('member.setRole', { memberId, role: 'coadmin' });
  expect(await documentsIn(server, `users/${uid}/trips`)).toMatchObject([{ role: 'coadmin' }]);
  expect((await trip.send('item.add', RACE, fromMira)).status).toBe('done');

  await trip.send('member.remove', { memberIds: [memberId] });
  expect((await trip.send('item.add', RACE, fromMira)).refusal).toBe('You are not on this trip');
  expect(await documentsIn(server, `users/${uid}/trips`)).toEqual([]);
});

test('50 writers at once, on ten instances, all land with a number each', async () => {
  const instances = range(10).map(() => newInstance(server));
  const outcomes = await Promise.all(
    range(50).map((number) => trip.send('item.add', RACE, { to: instances[number % 10] })),
  );
  expect(sortBy(outcomes, ['visibleAt']).map(({ visibleAt }) => visibleAt)).toEqual(range(2, 52));
  expect(await trip.all('item')).toHaveLength(50);
  expect(await trip.log()).toHaveLength(51);
});

test('an operation repeated, at once or much later, lands once and gets its first answer', async () => {
  const id = newId();
  const add = () => trip.send('item.add', RACE, { id, to: newInstance(server) });
  const answer = { id, status: 'done', visibleAt: 2 };
  expect(await Promise.all([add(), add(), add()])).toEqual([answer, answer, answer]);

  await trip.send('item.delete', { itemId: id });
  expect(await add()).toEqual(answer);
  expect(await trip.all('item')).toEqual([]);
});

test('a refused operation stays refused when repeated', async () => {
  const [tom] = await trip.bringIn('Tom');
  const first = await trip.send('item.add', RACE, { as: tom });
  await trip.send('member.setRole', { memberId: tom.memberId, role: 'coadmin' });
  const again = await trip.send('item.add', RACE, { as: tom, id: first.id });
  expect(again.refusal).toBe('Only organisers can do that');
});

test('a phone cannot send the server’s own commands, even with the right code', async () => {
  const [{ code }] = await trip.all('invite');
  const outcomes = await Promise.all([
    trip.send('member.join', { code }, { as: await newcomer(server, 'Ola') }),
    trip.send('member.carryProfile', {}),
    trip.send('trip.advance', {}),
    trip.send('headcount.storeResult', { headcountId: newId() }),
  ]);
  for (const { refusal } of outcomes) expect(refusal).toBe('The app cannot do that');
  expect(await trip.log()).toHaveLength(1);
});

test('malformed input is refused, and changes nothing', async () => {
  for (const [name, input] of [
    ['item.add', null],
    ['item.add', { ...RACE, startAt: '15:00' }],
    ['item.add', { ...RACE, audience: [['all']] }],
    ['item.delete', { itemId: '../trip' }],
    ['item.restore', { itemId: '__proto__', fields: RACE, sortIndex: 0 }],
    ['toString', {}],
  ]) {
    expect((await trip.send(name, input)).status).toBe('refused');
  }
  expect(await trip.log()).toHaveLength(1);
});

test('a malformed call is refused whole', async () => {
  const operation = { id: newId(), name: 'item.add', input: RACE, madeAt: server.time };
  const sound = { tripId: trip.tripId, sentAt: server.time, operations: [operation] };
  for (const fault of [
    { tripId: `${trip.tripId}/records/x` },
    { sentAt: -1 },
    { operations: [] },
    { operations: [{ ...operation, id: 'trip' }] },
    { operations: range(51).map(() => operation) },
  ]) {
    const call = callAs(trip.owner, newInstance(server).runCommands, { ...sound, ...fault });
    await expect(call).rejects.toMatchObject(refused('invalid-argument'));
  }
});
