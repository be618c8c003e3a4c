import { setUpWorld } from '@/test/support/world';

import { flightsChecked } from '../tripsSlice';

const world = setUpWorld();

test('a phone restarted offline still knows when each flight was last checked', async () => {
  const { tom, trip } = await world.party();
  tom.dispatch(flightsChecked({ tripId: trip, times: { out: 1, home: 2 } }));
  tom.dispatch(flightsChecked({ tripId: trip, times: { home: 3 } }));
  await world.pass();

  tom.restart({ offline: true });
  await world.pass();
  expect(tom.state.trips[trip].flightsCheckedAt).toEqual({ out: 1, home: 3 });
});
