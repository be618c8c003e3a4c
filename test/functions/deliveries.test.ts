import { range } from 'es-toolkit';

import { DAY, HOUR, MINUTE, SECOND } from '@/data/time/instant';
import { claimDelivery, LEASE } from '@/functions/src/deliveries/claim';
import { queueDeliveries } from '@/functions/src/deliveries/queueDeliveries';
import { retryDeliveries } from '@/functions/src/deliveries/retryDeliveries';
import { deliveryTrigger } from '@/functions/src/deliveries/trigger';

import { setUpServer } from './support/server';

jest.mock('firebase-functions/logger');

const server = setUpServer();

const PARTY = ['ana@example.com', 'ben@example.com', 'cat@example.com'];
const [ANA, BEN, CAT] = PARTY;
const WORDS = { title: 'Coach moved', body: 'It now leaves from the side door.' };
const MAIL = { channel: 'mail', recipients: PARTY, ...WORDS, urgent: true };
const PUSH = { ...MAIL, channel: 'push', recipients: ['u1', 'u2'] };

const guests = (count) => range(count).map((number) => `guest${number}@example.com`);
const mailed = () => server.mails.map(({ to }) => to);
const stored = async (ref) => (await ref.get()).data();
const trigger = (ref) => deliveryTrigger(server.services).run({ document: ref.path });

async function queue(...deliveries) {
  const { db, now } = server.services;
  const batch = db.batch();
  queueDeliveries(db, batch, 'dublin', deliveries, now());
  await batch.commit();
  return db.collection('deliveries').listDocuments();
}

async function retryAfter(milliseconds) {
  server.pass(milliseconds);
  await retryDeliveries(server.services);
}

/** Mail to these addresses fails until they are taken out of the set that is returned. */
function failMailTo(addresses, onFailure = () => {}) {
  const failing = new Set(addresses);
  server.services.mail = async () => ({
    async send(mail) {
      if (!failing.has(mail.to)) return void server.mails.push(mail);
      onFailure();
      throw new Error('Mailbox unavailable');
    },
  });
  return failing;
}

test('mail goes to each recipient separately and once', async () => {
  const [ref] = await queue({ ...MAIL, recipients: [...PARTY, ANA] });
  await trigger(ref);
  expect(server.mails).toEqual(PARTY.map((to) => ({ to, subject: WORDS.title, text: WORDS.body })));
  expect(await stored(ref)).toMatchObject({ status: 'sent', sent: PARTY, unsent: [] });
});

test('a push keeps its urgency', async () => {
  await trigger(...(await queue(PUSH)));
  expect(server.pushes).toEqual([
    { userIds: ['u1'], ...WORDS, urgent: true },
    { userIds: ['u2'], ...WORDS, urgent: true },
  ]);
});

test('with no provider, a push is skipped and not sent', async () => {
  server.services.push = async () => undefined;
  const [ref] = await queue(PUSH);
  await trigger(ref);
  expect(await stored(ref)).toMatchObject({ status: 'skipped', sent: [] });
});

test('a message for no one is not stored', async () => {
  expect(await queue({ ...MAIL, recipients: [] })).toEqual([]);
});

test('repeated triggers and retries send nothing twice', async () => {
  const [ref] = await queue(MAIL);
  await Promise.all(range(5).flatMap(() => [trigger(ref), retryAfter(0)]));
  await retryAfter(HOUR);
  await trigger(ref);
  expect(mailed()).toEqual(PARTY);
});

test('a trigger sends at once when its clock is behind', async () => {
  const [ref] = await queue(MAIL);
  server.pass(-SECOND);
  await trigger(ref);
  expect(mailed()).toEqual(PARTY);
});

test('one bad address stops no other, and alone is tried again', async () => {
  const failing = failMailTo([ANA]);
  const [ref] = await queue(MAIL);
  await trigger(ref);
  expect(await stored(ref)).toMatchObject({ status: 'pending', sent: [BEN, CAT], unsent: [ANA] });

  failing.clear();
  await retryAfter(MINUTE);
  expect(mailed()).toEqual([BEN, CAT, ANA]);
  expect(await stored(ref)).toMatchObject({ status: 'sent', unsent: [] });
});

test('retries back off, and end after six hours', async () => {
  const start = server.time;
  const minutesTried = [];
  failMailTo([ANA], () => minutesTried.push((server.time - start) / MINUTE));
  const [ref] = await queue(MAIL);
  await trigger(ref);
  while (server.time < start + 6.5 * HOUR) await retryAfter(MINUTE);
  await retryAfter(DAY);

  expect(minutesTried).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183, 243, 303]);
  expect(await stored(ref)).toMatchObject({ status: 'abandoned', unsent: [ANA] });
});

test('a crashed sender is taken over when its lease ends, from where it stopped', async () => {
  const [ref] = await queue(MAIL);
  const crashed = await claimDelivery(ref, server.time);
  await crashed.record({ sent: [ANA], unsent: [BEN, CAT] });

  await retryAfter(LEASE - 1);
  await trigger(ref);
  expect(mailed()).toEqual([]);

  await retryAfter(1);
  expect(mailed()).toEqual([BEN, CAT]);
  await expect(crashed.record({ sent: [] })).rejects.toThrow('FAILED_PRECONDITION');
});

test('slow failures end an attempt in time, and wait their turn in the next', async () => {
  const recipients = guests(30);
  failMailTo(recipients.slice(0, 20), () => server.pass(20 * SECOND));
  await trigger(...(await queue({ ...MAIL, recipients })));
  expect(mailed()).toEqual([]);

  await retryAfter(MINUTE);
  expect(mailed()).toEqual(recipients.slice(20));
});

test('a provider that will not load stops no other delivery', async () => {
  server.services.push = () => Promise.reject(new Error('Cannot find module'));
  await queue(PUSH, MAIL);
  await retryAfter(MINUTE);
  expect(mailed()).toEqual(PARTY);
});

test('one trigger reaches 500 people', async () => {
  const [ref] = await queue({ ...MAIL, recipients: guests(500) });
  await trigger(ref);
  expect(mailed()).toEqual(guests(500));
  expect(await stored(ref)).toMatchObject({ status: 'sent', sent: guests(500), attempts: 1 });
});
