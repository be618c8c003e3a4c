import { sortBy } from 'es-toolkit';

import { setUpServer } from './support/server';
import { newInstance, storedTrip } from './support/trip';

const server = setUpServer();

test('of two admins who take a room’s last bed at once, one gets it and the other is told', async () => {
  const trip = await storedTrip(server);
  const [mira, tom] = await trip.bringIn('Mira', 'Tom');
  await trip.send('member.setRole', { memberId: mira.memberId, role: 'coadmin' });
  const { id: hotelId } = await trip.send('hotel.add', {
    name: 'Rocher',
    checkIn: null,
    checkOut: null,
  });
  const { id: roomId } = await trip.send('room.add', {
    hotelId,
    rooms: [{ number: '214', type: 'twin', capacity: 2 }],
  });
  const give = ({ memberId }, sender) =>
    trip.send('room.assign', { moves: [{ memberId, from: null, to: roomId }] }, sender);

  // Each has an instance of their own, which has seen that one bed is free.
  const senders = [trip.owner, mira].map((as) => ({ as, to: newInstance(server) }));
  for (const sender of senders) await give(tom, sender);
  const outcomes = await Promise.all(senders.map((sender) => give(sender.as, sender)));

  expect(sortBy(outcomes, ['status'])).toMatchObject([
    { status: 'done' },
    { status: 'refused', refusal: 'Room 214 is full' },
  ]);
  const winner = senders[outcomes.findIndex(({ status }) => status === 'done')].as;
  expect((await trip.all('bed')).map(({ memberId }) => memberId)).toEqual([
    tom.memberId,
    winner.memberId,
  ]);
});
