import { keyBy, range, sortBy, uniq } from 'es-toolkit';

import { paths } from '@/data/frame/paths';
import { MAX_MEMBERS } from '@/data/people/members';
import { MINUTE } from '@/data/time/instant';
import { describeChase } from '@/data/updates/chasing';
import { linesFor, rollOf, tallyOf } from '@/data/updates/roll';
import { addPeople, answerAs } from '@/dev/samples/stage';
import { tick } from '@/functions/src/tick';

import { newId } from '../support/samples';
import { answerByRules } from './support/answerByRules';
import { setUpServer } from './support/server';
import { documentsIn, storedTrip } from './support/trip';

jest.mock('firebase-functions/logger');

const server = setUpServer();

test('an urgent announcement queues one push and one mail, however often it is sent', async () => {
  const trip = await storedTrip(server);
  const [tom] = await trip.bringIn('Tom');
  await trip.send('announcement.post', { body: 'Dinner at 8', urgent: false });
  const urgent = { body: 'Coach moved', urgent: true };
  const { id } = await trip.send('announcement.post', urgent);
  await trip.send('announcement.post', urgent, { id });

  expect(sortBy(await documentsIn(server, 'deliveries'), ['channel'])).toMatchObject([
    { channel: 'mail', unsent: ['tom@example.com'], ...urgent },
    { channel: 'push', unsent: [tom.uid], ...urgent },
  ]);
  await tick(server.services);
  expect(server.pushes).toEqual([
    { userIds: [tom.uid], title: 'Urgent: Monaco weekend', ...urgent },
  ]);
});

test('closing a count shuts it, and then stores its result', async () => {
  const trip = await storedTrip(server);
  const [mira, tom, ola, zoe] = await trip.bringIn('Mira', 'Tom', 'Ola', 'Zoe');
  const { id: headcountId } = await trip.send('headcount.open', { label: 'Coach' });
  const count = { tripId: trip.tripId, headcountId };
  await answerAs(server.services, count, [mira, tom], 'here');
  await answerAs(server.services, count, [ola], 'away');
  const { visibleAt } = await trip.send('headcount.close', { headcountId });

  expect(await trip.all('headcount')).toMatchObject([{ closedAt: server.time, seq: visibleAt }]);
  const [result] = await trip.all('headcountResult');
  expect(result).toMatchObject({ tally: { here: 2, away: 1, noAnswer: 1 }, seq: visibleAt + 1 });
  expect(result.missingIds.toSorted()).toEqual([ola.memberId, zoe.memberId].sort());
});

test(
  'a full trip answering at once gives the exact count, live and once closed',
  async () => {
    const { services } = server;
    const trip = await storedTrip(server);
    const memberIds = await addPeople(
      services,
      trip,
      range(MAX_MEMBERS - 1).map((number) => ({ name: `Guest ${number}` })),
    );
    const { id: headcountId } = await trip.send('headcount.open', { label: 'Stadium' });
    const count = { tripId: trip.tripId, headcountId };
    const members = keyBy(await trip.all('member'), ({ id }) => id);
    // The 500th answer is from someone who has since been removed.
    const answerers = [...memberIds, newId()].map((memberId) => ({
      uid: `u${memberId}`,
      memberId,
    }));
    const batch = services.db.batch();
    for (const { uid, memberId } of answerers.slice(0, -1))
      batch.set(services.db.doc(paths.access(uid, trip.tripId)), { memberId, keys: ['all'] });
    await batch.commit();
    const exact = { here: 449, away: 50, excused: 0, noAnswer: 0 };

    const heard = new Promise((resolve) => {
      const stop = services.db
        .collection(paths.answers(trip.tripId, headcountId))
        .onSnapshot(({ docs }) => {
          if (docs.length < memberIds.length) return;
          stop();
          resolve(docs.map((answer) => answer.data()));
        });
    });
    const verdicts = await Promise.all(
      answerers.map((person, index) =>
        answerByRules(services, count, person, index < 50 ? 'away' : 'here'),
      ),
    );
    expect(verdicts).toEqual([...memberIds.map(() => 'allowed'), 'refused']);
    const lines = linesFor(
      memberIds.map((id) => members[id]),
      await heard,
    );
    expect(tallyOf(rollOf(lines, members))).toEqual(exact);

    await trip.send('headcount.close', { headcountId });
    expect(await trip.all('headcountResult')).toMatchObject([{ tally: exact }]);
  },
  5 * MINUTE,
);

test('with no push provider, a chase and a reminder go by e-mail to just those concerned', async () => {
  server.services.push = async () => undefined;
  const trip = await storedTrip(server);
  const [mira, tom] = await trip.bringIn('Mira', 'Tom');
  const { id: headcountId } = await trip.send('headcount.open', { label: 'Coach' });
  await answerAs(server.services, { tripId: trip.tripId, headcountId }, [mira], 'here');
  const { id: announcementId, visibleAt: upTo } = await trip.send('announcement.post', {
    body: '<b>Now</b>',
    urgent: false,
  });
  await server.services.db
    .doc(paths.seen(trip.tripId, tom.uid))
    .set({ memberId: tom.memberId, upTo, ids: [] });

  await trip.send('headcount.chase', { headcountId });
  await trip.send('announcement.remind', { announcementId });
  await tick(server.services);

  expect(sortBy(server.mails, ['to'])).toEqual([
    {
      to: mira.email,
      subject: 'Reminder: Monaco weekend',
      text: expect.stringMatching(
        /^<b>Now<\/b>\n\nOpen in Awayside: .*trips\/\w+\?section=updates$/,
      ),
    },
    {
      to: tom.email,
      subject: 'We are waiting for you: Monaco weekend',
      text: expect.stringContaining('Coach'),
    },
  ]);
  expect((await trip.all('chase')).map(describeChase)).toEqual(
    Array(2).fill('Sent by e-mail to 1 person'),
  );
});

async function stubRegisteredUsers(filterRegisteredUsers) {
  const push = await server.services.push();
  server.services.push = async () => ({ ...push, filterRegisteredUsers });
}

async function openAndChaseHeadcount(trip) {
  const { id: headcountId } = await trip.send('headcount.open', { label: 'Coach' });
  await trip.send('headcount.chase', { headcountId });
  await tick(server.services);
}

test('a member with no registered device is chased by e-mail', async () => {
  const trip = await storedTrip(server);
  const [mira, tom] = await trip.bringIn('Mira', 'Tom');
  await stubRegisteredUsers(async () => [mira.uid]);
  await openAndChaseHeadcount(trip);

  expect(server.mails).toMatchObject([{ to: tom.email }]);
  expect(await trip.all('chase')).toMatchObject([{ pushed: 1, mailed: 1 }]);
});

test('a chase goes by e-mail if the push provider fails', async () => {
  const trip = await storedTrip(server);
  const [mira] = await trip.bringIn('Mira');
  await stubRegisteredUsers(() => Promise.reject(new Error('Service unavailable')));
  await openAndChaseHeadcount(trip);

  expect(server.mails).toMatchObject([{ to: mira.email }]);
  expect(await trip.all('chase')).toMatchObject([{ pushed: 0, mailed: 1 }]);
});

test('someone who has turned headcount pushes off is chased by e-mail, and it says so', async () => {
  const trip = await storedTrip(server);
  const [mira, tom] = await trip.bringIn('Mira', 'Tom');
  await addPeople(server.services, trip, [{ name: 'Jonah' }]);
  await server.services.db.doc(paths.notifications(tom.uid)).set({ muted: ['headcounts'] });
  await openAndChaseHeadcount(trip);

  expect(uniq(server.pushes.flatMap(({ userIds }) => userIds))).toEqual([mira.uid]);
  expect(server.mails).toMatchObject([{ to: tom.email }]);
  expect(await trip.all('chase')).toMatchObject([{ pushed: 1, mailed: 1, missed: 1 }]);
});
