import { sortBy } from 'es-toolkit';

import { answerAs } from '@/dev/samples/stage';
import { tick } from '@/functions/src/tick';

import { setUpServer } from './support/server';
import { documentsIn, storedTrip } from './support/trip';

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
  expect(await trip.all('headcountResult')).toMatchObject([
    { tally: { here: 2, away: 1, noAnswer: 1 }, silentIds: [zoe.memberId], seq: visibleAt + 1 },
  ]);
});
