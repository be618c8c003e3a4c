import { runAs } from '@/dev/samples/stage';
import { runnerFor } from '@/functions/src/runner/runnerFor';

import { MONACO, newId, RACE } from '../support/samples';
import { setUpServer } from './support/server';
import { documentsIn, newcomer, storedTrip } from './support/trip';

const server = setUpServer();

test('the server reads a trip to copy only for one of its organisers', async () => {
  const trip = await storedTrip(server);
  const [tom] = await trip.bringIn('Tom');
  await trip.send('item.add', RACE);
  async function copyAs(person) {
    const tripId = newId();
    const input = { ...MONACO, fromTripId: trip.tripId, withPeople: true };
    await runAs(server.services, tripId, person, [{ name: 'trip.copy', input }]);
    return runnerFor(server.services).read(tripId);
  }

  for (const person of [tom, await newcomer(server, 'Ola')]) {
    await expect(copyAs(person)).rejects.toThrow('Only its organisers can copy a trip');
  }
  expect(Object.values((await copyAs(trip.owner)).item)).toMatchObject([{ title: 'Race', seq: 1 }]);
  expect(await documentsIn(server, `users/${tom.uid}/trips`)).toHaveLength(1);
});
