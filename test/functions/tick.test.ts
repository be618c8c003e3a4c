import { runnerFor } from '@/functions/src/runner/runnerFor';
import { tick } from '@/functions/src/tick';
import { at } from '@/test/support/samples';

import { setUpServer } from './support/server';
import { storedTrip } from './support/trip';

jest.mock('firebase-functions/logger');

const server = setUpServer();

const FIRST_MIDNIGHT = '2027-06-02T22:00Z';

/** Ticks on an instance that has no trip in memory, and gives the trips' statuses. */
async function tickAt(time, ...trips) {
  server.time = at(time);
  await tick({ ...server.services });
  return Promise.all(trips.map(async (trip) => (await trip.all('trip'))[0].status));
}

test('a trip starts and ends at its own midnights, once each', async () => {
  const trip = await storedTrip(server);
  expect(await tickAt('2027-06-02T21:59Z', trip)).toEqual(['planning']);
  await Promise.all([tickAt(FIRST_MIDNIGHT), tickAt(FIRST_MIDNIGHT)]);
  expect(await trip.all('trip')).toMatchObject([{ status: 'active' }]);
  expect(await tickAt('2027-06-07T21:59Z', trip)).toEqual(['active']);
  expect(await tickAt('2027-06-07T22:00Z', trip)).toEqual(['completed']);
  expect(await trip.log()).toHaveLength(3);
});

test('a trip that no tick saw start still ends', async () => {
  expect(await tickAt('2027-07-01', await storedTrip(server))).toEqual(['completed']);
});

test('one trip’s failure stops no other, and the next tick tries it again', async () => {
  const trips = [await storedTrip(server), await storedTrip(server)];
  const record = server.services.db.doc(`trips/${trips[0].tripId}/records/trip.trip`);
  await record.update({ timeZone: 'Europe/Atlantis' });
  expect(await tickAt(FIRST_MIDNIGHT, ...trips)).toEqual(['planning', 'active']);
  await record.update({ timeZone: 'Europe/Monaco' });
  expect(await tickAt(FIRST_MIDNIGHT, ...trips)).toEqual(['active', 'active']);
});

test('trips with nothing due are not read', async () => {
  const due = await storedTrip(server);
  await storedTrip(server, { startDate: '2027-10-09', endDate: '2027-10-10' });
  await storedTrip(server, { startDate: '2027-02-12', endDate: '2027-02-15' });
  const lookUps = jest.spyOn(server.services.db, 'getAll');
  await tickAt(FIRST_MIDNIGHT);
  expect(new Set(lookUps.mock.calls.map(([head]) => head.id))).toEqual(new Set([due.tripId]));

  lookUps.mockClear();
  await tickAt('2027-06-02T22:01Z');
  expect(lookUps).not.toHaveBeenCalled();
});

test('a count that was shut but whose result was never stored gets it', async () => {
  const trip = await storedTrip(server);
  await trip.bringIn('Tom');
  const { id: headcountId } = await trip.send('headcount.open', { label: 'Coach' });
  const close = { name: 'headcount.close', input: { headcountId } };
  await runnerFor(server.services).issue(trip.tripId, close, { user: trip.owner });
  expect(await trip.all('headcountResult')).toEqual([]);

  await tick(server.services);
  expect(await trip.all('headcountResult')).toMatchObject([{ tally: { noAnswer: 1 } }]);
});
