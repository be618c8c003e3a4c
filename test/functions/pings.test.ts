import { paths } from '@/data/frame/paths';
import { DAY, MINUTE } from '@/data/time/instant';
import { pingAs } from '@/dev/samples/pings';
import { tick } from '@/functions/src/tick';
import { june } from '@/test/support/samples';

import { setUpServer } from './support/server';
import { documentsIn, storedTrip } from './support/trip';

const server = setUpServer();

let trip, mira, tom;
async function pingFrom(...members) {
  for (const member of members)
    await pingAs(server.services, trip.tripId, member, { lat: 43.7, lng: 7.4 });
}

beforeEach(async () => {
  trip = await storedTrip(server);
  [mira, tom] = await trip.bringIn('Mira', 'Tom');
  await pingFrom(mira, tom);
});

const pinged = async () =>
  (await documentsIn(server, paths.pings(trip.tripId))).map(({ memberId }) => memberId);

test.each([
  ['stops sharing', () => trip.send('location.share', { isOn: false }, { as: tom })],
  ['leaves', () => trip.send('member.leave', {}, { as: tom })],
  ['is removed', () => trip.send('member.remove', { memberIds: [tom.memberId] })],
])('a ping is deleted when its sender %s', async (_, change) => {
  await trip.send('member.setRole', { memberId: mira.memberId, role: 'coadmin' });
  await change();
  expect(await pinged()).toEqual([mira.memberId]);
});

test('a ping is deleted once it is 24 hours old', async () => {
  server.pass(MINUTE);
  await pingFrom(mira);
  server.pass(DAY - MINUTE);
  await tick(server.services);
  expect(await pinged()).toEqual([mira.memberId]);
});

test('all pings are deleted when the trip completes, and no more can be written', async () => {
  server.time = june(7, '23:59');
  await pingFrom(mira, tom);
  await tick(server.services);
  expect(await pinged()).toHaveLength(2);

  server.pass(MINUTE);
  await tick(server.services);
  expect(await pinged()).toEqual([]);
  expect(await documentsIn(server, paths.accessList(tom.uid))).toMatchObject([
    { sharesLocation: false },
  ]);
});
