import { identity, noop, pickBy, range } from 'es-toolkit';

import { MAX_CALL_LENGTH, TOO_LARGE } from '@/data/frame/protocol';
import { MINUTE } from '@/data/time/instant';
import { inviteCodeOf, stageTrip } from '@/dev/samples/stage';
import { createServices } from '@/functions/src/createServices';
import { createEndpoints } from '@/functions/src/endpoints';
import { CALLS_PER_MINUTE } from '@/functions/src/limits/callsPerMinute';

import { MONACO, newId } from '../support/samples';
import { HUGE, oversized, partsOf, withPart, wronglyTyped } from '../support/spoiling';
import { callAs, refused } from './support/call';
import { setUpServer } from './support/server';
import { documentsIn, newcomer, storedTrip } from './support/trip';

jest.mock('@/functions/src/createServices');
jest.mock('firebase-functions/logger');

const server = setUpServer();
const DEVICE = { platform: 'ios', token: 'device-token' };

/** A sound call to each, by an admin of this trip. */
function callsTo({ tripId, owner }, code) {
  const mailing = { operationId: newId(), tripId, memberIds: [owner.memberId] };
  const operations = [{ id: newId(), name: 'invite.renew', input: {}, madeAt: server.time }];
  return {
    requestSignInCode: { email: owner.email },
    verifySignInCode: { email: owner.email, code: '123456' },
    registerDevice: DEVICE,
    unregisterDevice: DEVICE,
    exportAccount: null,
    deleteAccount: null,
    refreshAdvice: { tripId },
    refreshFlights: { tripId, legIds: [newId()] },
    runCommands: { tripId, sentAt: server.time, operations },
    joinTrip: { operationId: newId(), code },
    sendInvitations: mailing,
    sendItineraries: mailing,
  };
}

let endpoints, trip, calls;

beforeEach(async () => {
  createServices.mockReturnValue({ ...server.services, push: async () => undefined });
  endpoints = createEndpoints(server.services.now);
  trip = await storedTrip(server);
  calls = callsTo(trip, await inviteCodeOf(server.services, trip.tripId));
});

const errorFrom = (name, input, user = trip.owner) =>
  callAs(user, endpoints[name], input).then(noop, identity);

test('every callable is listed here, with input that it takes', async () => {
  const callables = pickBy(endpoints, ({ __endpoint }) => __endpoint.callableTrigger);
  expect(Object.keys(calls).sort()).toEqual(Object.keys(callables).sort());
  for (const [name, input] of Object.entries(calls)) {
    expect([name, (await errorFrom(name, input))?.code]).not.toEqual([name, 'invalid-argument']);
  }
});

test.each([
  ['missing', () => undefined],
  ['wrongly typed', wronglyTyped],
  ['oversized', (value) => oversized(value) ?? 'a'.repeat(HUGE)],
])('every callable refuses a call with any part %s', async (_, spoil) => {
  for (const [name, input] of Object.entries(calls)) {
    // A command's own input is refused by itself, so that the rest of its call can land.
    for (const { path, value } of partsOf(input).filter((part) => !part.path.includes('input'))) {
      const error = await errorFrom(name, withPart(input, path, spoil(value)));
      expect({ name, path, error }).toMatchObject({
        name,
        path,
        error: refused('invalid-argument'),
      });
    }
  }
  expect(await trip.log()).toHaveLength(1);
});

test('every callable refuses a request that is too large, even in a field that it ignores', async () => {
  const padding = 'a'.repeat(MAX_CALL_LENGTH);
  for (const [name, input] of Object.entries(calls)) {
    expect(await errorFrom(name, { ...input, padding })).toMatchObject(
      refused('invalid-argument', TOO_LARGE),
    );
  }
});

test('every callable stops one user’s flood for a minute, and nobody else’s calls', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  // With no verified address, each call is turned away before it reads anything.
  const codeFor = async (name, uid) => (await errorFrom(name, 0, { uid })).code;
  for (const name of Object.keys(calls)) {
    const codes = await Promise.all(range(CALLS_PER_MINUTE + 1).map(() => codeFor(name, 'tom')));
    expect(codes.indexOf('resource-exhausted')).toBe(CALLS_PER_MINUTE);
    expect(await codeFor(name, 'ola')).toBe(codes[0]);
    clock.mockReturnValue(Date.now() + MINUTE);
    expect(await codeFor(name, 'tom')).toBe(codes[0]);
  }
  clock.mockRestore();
});

test('the admin of one trip gets nowhere with the ids of another', async () => {
  const rival = await stageTrip(server.services, await newcomer(server, 'Rhys'), MONACO);
  const { runCommands, ...others } = pickBy(calls, (input) => input?.tripId);
  const asRival = (name, input) => callAs(rival.owner, endpoints[name], input);

  for (const [name, input] of Object.entries(others)) {
    await expect(asRival(name, input)).rejects.toThrow(/not on this trip|Only organisers/);
    if (!input.memberIds) continue;
    await expect(
      asRival(name, { ...input, operationId: newId(), tripId: rival.tripId }),
    ).rejects.toMatchObject(refused('failed-precondition'));
  }
  expect(await asRival('runCommands', runCommands)).toEqual([
    { status: 'refused', refusal: 'You are not on this trip' },
  ]);

  const copy = {
    ...runCommands.operations[0],
    name: 'trip.copy',
    input: { ...MONACO, fromTripId: trip.tripId, withPeople: true },
  };
  expect(
    await asRival('runCommands', { ...runCommands, tripId: copy.id, operations: [copy] }),
  ).toMatchObject([{ status: 'refused' }]);
  expect(await trip.log()).toHaveLength(1);
  expect(await documentsIn(server, 'deliveries')).toEqual([]);
});
