import { compact, countBy, range } from 'es-toolkit';

import { DAY } from '@/data/time/instant';
import { addPeople } from '@/dev/samples/stage';
import { spendToday } from '@/functions/src/limits/spendToday';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import { tripEndpoints } from '@/functions/src/trips/endpoints';
import { MAILS_PER_DAY } from '@/functions/src/trips/mailMembers';

import { crowd } from '../support/bookings';
import { newId } from '../support/samples';
import { callAs, refused } from './support/call';
import { setUpServer } from './support/server';
import { documentsIn, newcomer, newInstance, storedTrip } from './support/trip';

const server = setUpServer();

let trip, code;
beforeEach(async () => {
  trip = await storedTrip(server);
  [{ code }] = await trip.all('invite');
});

const join = (user, instance = newInstance(server)) =>
  callAs(user, instance.joinTrip, { operationId: newId(), code });
const invite = (memberIds, user = trip.owner) =>
  callAs(user, newInstance(server).sendInvitations, {
    operationId: newId(),
    tripId: trip.tripId,
    memberIds,
  });
const invited = async () =>
  (await documentsIn(server, 'invitations')).map(({ email }) => email).sort();

/** Creates an instance whose runner throws, as it does when it cannot commit. */
function createFailingInstance() {
  const services = { ...server.services };
  jest.spyOn(runnerFor(services), 'issue').mockRejectedValue(new Error('Commit failed'));
  return tripEndpoints(services);
}

test('of twelve who arrive together for the last three places, nine are told that the trip is full', async () => {
  await trip.send('member.add', { people: crowd(496) });
  const instances = range(3).map(() => newInstance(server));
  const users = await Promise.all(range(12).map((index) => newcomer(server, `Late${index}`)));
  const results = await Promise.allSettled(
    users.map((user, index) => join(user, instances[index % 3])),
  );
  expect(countBy(results, ({ reason }) => reason?.message ?? 'in')).toEqual({
    in: 3,
    'This trip is full: it already has 500 people': 9,
  });
  expect(await trip.all('member')).toHaveLength(500);
});

test('invitations follow the roster, and go with the trip', async () => {
  const [memberId] = await addPeople(server.services, trip, [
    { name: 'Tom', email: 'tim@example.com' },
    { name: 'Ola', email: 'ola@example.com' },
  ]);
  await trip.send('member.edit', {
    memberId,
    from: { email: 'tim@example.com' },
    to: { email: 'tom@example.com' },
  });
  expect(await invited()).toEqual(['ola@example.com', 'tom@example.com']);
  await join(await newcomer(server, 'Tom'));
  await trip.send('door.set', { admits: 'approved' });
  expect((await join(await newcomer(server, 'Zoe'))).invitation).toMatchObject({
    hasAsked: true,
    rows: [],
  });
  expect(await invited()).toEqual(['ola@example.com', 'zoe@example.com']);
  await trip.send('trip.delete', {});
  expect(await invited()).toEqual([]);
});

test('an admin sends 2,000 invitations a day, also in calls that arrive together', async () => {
  const people = crowd(499).map((person, index) => ({
    ...person,
    email: `guest${index}@example.com`,
  }));
  const memberIds = await addPeople(server.services, trip, people);
  const instance = newInstance({ services: { ...server.services, now: () => server.pass(1) } });
  const inviteAll = () =>
    callAs(trip.owner, instance.sendInvitations, {
      operationId: newId(),
      tripId: trip.tripId,
      memberIds,
    });
  const results = await Promise.allSettled(range(5).map(inviteAll));
  expect(compact(results.map(({ reason }) => reason))).toMatchObject([
    refused('resource-exhausted', '2,000 invitations a day'),
  ]);
  expect((await documentsIn(server, 'deliveries')).flatMap(({ unsent }) => unsent)).toHaveLength(
    4 * 499,
  );

  // A refused call costs nothing, so the day's last four still go.
  await expect(invite([trip.owner.memberId])).rejects.toMatchObject(refused('failed-precondition'));
  await invite(memberIds.slice(0, 4));
  const itinerary = callAs(trip.owner, instance.sendItineraries, {
    operationId: newId(),
    tripId: trip.tripId,
    memberIds: memberIds.slice(0, 1),
  });
  await expect(itinerary).rejects.toMatchObject(
    refused('resource-exhausted', '2,000 e-mails a day'),
  );
  await expect(invite(memberIds.slice(0, 1))).rejects.toMatchObject(refused('resource-exhausted'));
  server.pass(DAY);
  await invite(memberIds.slice(0, 1));
});

describe('with one e-mail left for the day', () => {
  let call;
  const sendInvitation = (instance = newInstance(server)) =>
    callAs(trip.owner, instance.sendInvitations, call);

  beforeEach(async () => {
    const people = [{ name: 'Tom', email: 'tom@example.com' }];
    const memberIds = await addPeople(server.services, trip, people);
    call = { operationId: newId(), tripId: trip.tripId, memberIds };
    const allowance = { name: `mails:${trip.owner.email}`, limit: MAILS_PER_DAY };
    await spendToday(server.services, allowance, MAILS_PER_DAY - 1);
  });

  test('a retry after a lost response gets the first result', async () => {
    const firstResult = await sendInvitation();
    await expect(sendInvitation()).resolves.toEqual(firstResult);
  });

  test('a call that throws is refunded', async () => {
    await expect(sendInvitation(createFailingInstance())).rejects.toThrow('Commit failed');
    await sendInvitation();
    expect(await documentsIn(server, 'deliveries')).toHaveLength(1);
  });
});

test('a join that throws does not count as a wrong code', async () => {
  const user = await newcomer(server, 'Tom');
  for (let attempt = 0; attempt < 10; attempt++) {
    await expect(join(user, createFailingInstance())).rejects.toThrow('Commit failed');
  }
  await expect(join(user)).resolves.toMatchObject({ tripId: trip.tripId });
});
