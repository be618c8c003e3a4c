import { countBy, range } from 'es-toolkit';

import { DAY, HOUR } from '@/data/time/instant';
import { newId } from '@/test/support/samples';

import { callAs, refused } from './support/call';
import { setUpServer } from './support/server';
import { newcomer, newInstance, storedTrip } from './support/trip';

const server = setUpServer();

const INVALID = refused('failed-precondition', 'Code invalid or expired');

let trip, code, tom;
beforeEach(async () => {
  trip = await storedTrip(server);
  [[{ code }], tom] = await Promise.all([trip.all('invite'), newcomer(server, 'Tom')]);
});

const join = (user, typed = code, operationId = newId()) =>
  callAs(user, newInstance(server).joinTrip, { operationId, code: typed });

const roster = async () =>
  (await trip.all('member')).map(({ name, role }) => `${name}, ${role}`).sort();

async function renew(input = {}) {
  await trip.send('invite.renew', input);
  return (await trip.all('invite'))[0].code;
}

test('the server makes the code, without look-alike characters, for admins to read', async () => {
  expect(await renew({ code: 'HELLO1' })).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect(await trip.all('invite')).toMatchObject([{ readers: ['admins'] }]);
});

test('a code typed in lower case and with spaces works', async () => {
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}\n`.toLowerCase();
  expect(await join(tom, typed)).toEqual({ tripId: trip.tripId, visibleAt: 2 });
  expect(await roster()).toEqual(['Niamh, owner', 'Tom, traveller']);
});

test('a new code ends the old one', async () => {
  const renewed = await renew();
  await expect(join(tom)).rejects.toMatchObject(INVALID);
  expect((await join(tom, renewed)).tripId).toBe(trip.tripId);
});

test('a code lasts 14 days, and a new one starts afresh', async () => {
  const ola = await newcomer(server, 'Ola');
  server.pass(14 * DAY - 1);
  await join(tom);
  server.pass(1);
  await expect(join(ola)).rejects.toMatchObject(INVALID);
  await join(ola, await renew());
  expect(await roster()).toHaveLength(3);
});

test('joining at once and over again gives one membership, and uses up no guesses', async () => {
  await Promise.all(range(4).map(() => join(tom)));
  for (const id of range(8).map(newId)) await join(tom, code, id);
  expect(await roster()).toEqual(['Niamh, owner', 'Tom, traveller']);
});

test('a newcomer cannot take the id of a member', async () => {
  await expect(join(tom, code, trip.owner.memberId)).rejects.toMatchObject(
    refused('failed-precondition', 'someone else’s'),
  );
  expect(await roster()).toEqual(['Niamh, owner']);
});

test('a user gets ten wrong guesses an hour, also when they come together', async () => {
  const guesses = range(100_000, 100_025).map((guess) => join(tom, String(guess)));
  expect(countBy(await Promise.allSettled(guesses), ({ reason }) => reason.code)).toEqual({
    'failed-precondition': 10,
    'resource-exhausted': 15,
  });
  await expect(join(tom)).rejects.toMatchObject(refused('resource-exhausted'));
  await join(await newcomer(server, 'Ola'));

  server.pass(HOUR);
  await join(tom);
  expect(await roster()).toHaveLength(3);
});

test('a removed co-admin needs a new code, and comes back as a traveller', async () => {
  const memberId = newId();
  await join(tom, code, memberId);
  await trip.send('member.setRole', { memberId, role: 'coadmin' });
  await trip.send('member.remove', { memberIds: [memberId] });
  await expect(join(tom)).rejects.toMatchObject(INVALID);
  await join(tom, code, memberId);
  expect(await roster()).toEqual(['Niamh, owner']);

  await join(tom, await renew());
  expect(await roster()).toEqual(['Niamh, owner', 'Tom, traveller']);
});
