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
  phone.dispatch(updatesRead({ tripId: trip, upTo }));
  await world.pass();
}

const markers = () => [tom, tablet].map(({ state }) => state.trips[trip].seenUpTo);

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
  expect(world.ledger.trip(trip).seen.get(tom.uid)).toBe(5);
});
