import { noop, once } from 'es-toolkit';

import { HOUR, MINUTE } from '@/data/time/instant';
import { createSmtpSender } from '@/functions/src/providers/smtp';
import { firestoreLedger } from '@/functions/src/runner/firestoreLedger';
import { createRunner } from '@/functions/src/runner/runner';
import { requestCode } from '@/functions/src/sign-in/requestCode';
import { tick } from '@/functions/src/tick';

import { newId } from '../support/samples';
import { callAs, refused } from './support/call';
import { setUpServer } from './support/server';
import { startSmtpServer } from './support/smtpServer';
import { newInstance, storedTrip } from './support/trip';

jest.mock('firebase-functions/logger');

const server = setUpServer();
const URGENT = { body: 'Use the side door', urgent: true };

let trip, tom;

beforeEach(async () => {
  trip = await storedTrip(server);
  [tom] = await trip.bringIn('Tom');
});

async function tickAfter(milliseconds) {
  server.pass(milliseconds);
  await tick({ ...server.services });
}

/** Runs a call on an instance that stops for good just before or just after its nth commit. */
function stopDuring(call, when, nth) {
  const ledger = firestoreLedger(server.services);
  let commits = 0;
  return new Promise((stopped) => {
    async function commit(...writes) {
      if (++commits < nth) return ledger.commit(...writes);
      if (when === 'after') await ledger.commit(...writes);
      stopped();
      return new Promise(noop);
    }
    void createRunner({ ...ledger, commit }, server.services.now).runCall(call, trip.owner);
  });
}

describe.each([
  ['before', 1],
  ['after', 1],
  ['after', 2],
])('the functions stop %s commit %i of a call that posts news and closes a count', (when, nth) => {
  test('sent again, it lands once and whole', async () => {
    const { id: headcountId } = await trip.send('headcount.open', { label: 'Coach' });
    const operations = [
      ['announcement.post', URGENT],
      ['headcount.mark', { headcountId, memberId: tom.memberId, presence: 'here' }],
      ['headcount.close', { headcountId }],
    ].map(([name, input]) => ({ id: newId(), name, input, madeAt: server.time }));
    const call = { tripId: trip.tripId, sentAt: server.time, operations };

    await stopDuring(call, when, nth);
    expect(await trip.all('announcement')).toHaveLength(when === 'before' ? 0 : 1);
    const outcomes = await callAs(trip.owner, newInstance(server).runCommands, call);
    await tickAfter(MINUTE);

    expect(outcomes.map(({ status }) => status)).toEqual(['done', 'done', 'done']);
    expect(await trip.all('announcement')).toMatchObject([URGENT]);
    expect(await trip.all('headcountResult')).toMatchObject([{ tally: { here: 1, noAnswer: 0 } }]);
    expect(server.mails).toMatchObject([{ to: tom.email }]);
  });
});

describe('with the SMTP server dead', () => {
  const sendThrough = ({ url }) =>
    (server.services.mail = once(async () => createSmtpSender(url, 'trips@example.com')));
  let smtp;

  beforeEach(async () => {
    smtp = await startSmtpServer();
    smtp.isDown = true;
    sendThrough(smtp);
  });
  afterEach(() => smtp.stop());

  test('someone signing in is told, and gets a code once it is back', async () => {
    await expect(requestCode(server.services, tom)).rejects.toMatchObject(
      refused('unavailable', 'We could not send your code'),
    );
    smtp.isDown = false;
    await requestCode(server.services, tom);
    expect(smtp.seen.mails).toMatchObject([{ recipients: [tom.email] }]);
  });

  test('urgent news is posted and pushed, and mailed once when it is back', async () => {
    expect(await trip.send('announcement.post', URGENT)).toMatchObject({ status: 'done' });
    await tickAfter(MINUTE);
    expect(server.pushes).toMatchObject([{ userIds: [tom.uid] }]);
    expect(smtp.seen.mails).toEqual([]);

    smtp.isDown = false;
    await tickAfter(HOUR);
    await tickAfter(HOUR);
    expect(smtp.seen.mails).toMatchObject([
      { recipients: [tom.email], text: expect.stringContaining(URGENT.body) },
    ]);
    expect(server.pushes).toHaveLength(1);
  });
});

test('with the push sender failing, urgent news is posted and mailed, and pushed once when it is back', async () => {
  const { push } = server.services;
  server.services.push = async () => ({
    send: () => Promise.reject(new Error('Service unavailable')),
  });
  expect(await trip.send('announcement.post', URGENT)).toMatchObject({ status: 'done' });
  await tickAfter(MINUTE);
  expect(server.mails).toMatchObject([{ to: tom.email }]);

  server.services.push = push;
  await tickAfter(HOUR);
  await tickAfter(HOUR);
  expect(server.pushes).toMatchObject([{ userIds: [tom.uid], ...URGENT }]);
  expect(server.mails).toHaveLength(1);
});
