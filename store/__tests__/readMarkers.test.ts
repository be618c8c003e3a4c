import { MINUTE } from '@/data/time/instant';
import { setUpWorld } from '@/test/support/world';

import { updatesRead } from '../tripsSlice';

const world = setUpWorld();

let tom, tablet, trip;
beforeEach(async () => {
  ({ tom, trip } = await world.party());
  tablet = await world.phoneOf('Tom');
});

async function read(phone, upTo) {
  phone.dispatch(updatesRead({ tripId: trip, seen: { upTo, ids: [`news${upTo}`] } }));
  await world.pass();
}

const markers = () => [tom, tablet].map(({ state }) => state.trips[trip].seen.upTo);

test('what is read on one device is read on the other', async () => {
  await read(tom, 4);
  expect(markers()).toEqual([4, 4]);
});

test.each([
  { offline: 5, online: 3 },
  { offline: 3, online: 5 },
])('the furthest marker wins, across a restart: %j', async ({ offline, online }) => {
  tom.line.set({ offline: true });
  await read(tom, offline);
  await read(tablet, online);
  tom.restart({ offline: false });
  await world.pass(MINUTE);

  expect(markers()).toEqual([5, 5]);
  const { upTo, ids } = world.ledger.trip(trip).seen.get(tom.uid);
  expect([upTo, ids.toSorted()]).toEqual([5, ['news3', 'news5']]);
});

test('a marker left under an earlier member id is moved to the present one', async () => {
  const { seen } = world.ledger.trip(trip);
  seen.set(tom.uid, { memberId: 'gone', upTo: 4, ids: [] });
  tom.restart();
  await world.pass(MINUTE);
  expect(seen.get(tom.uid)).toEqual({ memberId: tom.memberId(trip), upTo: 4, ids: [] });
});
