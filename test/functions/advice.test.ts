import { noop } from 'es-toolkit';

import { DAY, HOUR, MINUTE } from '@/data/time/instant';
import { refreshAdvice } from '@/functions/src/advice/refresh';
import { tick } from '@/functions/src/tick';

import { refused } from './support/call';
import { setUpServer } from './support/server';
import { newcomer, storedTrip } from './support/trip';

jest.mock('firebase-functions/logger');

const server = setUpServer();
const CALM = { summary: 'No warnings.', source: 'FCDO', updatedAt: '2027-03-01T09:00:00Z' };

let trip, lookUp;
beforeEach(async () => {
  lookUp = jest.fn(async () => CALM);
  server.services.advice = async () => ({ lookUp });
  trip = await storedTrip(server);
});

const open = (user = trip.owner) => refreshAdvice(server.services, trip.tripId, user);

async function asksAfter(milliseconds) {
  lookUp.mockClear();
  server.pass(milliseconds);
  await tick(server.services);
  return lookUp.mock.calls.length;
}

test('advice is cached for 24 hours, and is only for members', async () => {
  await expect(open(await newcomer(server, 'Ola'))).rejects.toMatchObject(
    refused('permission-denied'),
  );
  await open();
  server.pass(DAY - 1);
  await open();
  expect(lookUp.mock.calls).toEqual([['MC', expect.anything()]]);
  server.pass(1);
  await open();
  expect(lookUp).toHaveBeenCalledTimes(2);
});

test.each([
  ['fails', () => Promise.reject(new Error('Down'))],
  ['never answers', () => new Promise(noop)],
  ['gives no date', async () => ({ ...CALM, updatedAt: 'soon' })],
  ['gives a link that is not https', async () => ({ ...CALM, url: 'javascript:alert(1)' })],
])('a source that %s leaves the cached copy and its fetch date', async (_, answer) => {
  await open();
  const cached = await trip.all('advice');
  lookUp.mockImplementation(answer);
  server.pass(DAY);
  await expect(open()).rejects.toMatchObject(refused('unavailable'));
  expect(await trip.all('advice')).toEqual(cached);
});

test('the server looks daily by itself, hourly after a failure, and not once the trip is over', async () => {
  expect([await asksAfter(0), await asksAfter(DAY - 1)]).toEqual([1, 0]);
  lookUp.mockRejectedValue(new Error('Down'));
  expect([await asksAfter(1), await asksAfter(MINUTE)]).toEqual([1, 0]);

  lookUp.mockResolvedValue({ ...CALM, summary: 'Rail strike.' });
  expect(await asksAfter(HOUR)).toBe(1);
  expect(await trip.all('notice')).toMatchObject([
    { memberId: trip.owner.memberId, excerpt: 'Rail strike.' },
  ]);

  await asksAfter(200 * DAY);
  expect(await asksAfter(2 * DAY)).toBe(0);
});
