import { toPackage } from '@/data/packages/giving';
import { noDetails } from '@/data/people/details';

import { flown } from '../flights';
import { june, newId, RACE, userNamed } from '../samples';

/**
 * Makes a trip of at least three people one step from full in every way. `send` runs a command as
 * the owner, and gives the trip's records after it.
 */
export async function furnish(send) {
  const { member } = await send('member.add', {
    people: ['Zoe', 'Ben', 'Cara', 'Tom'].map((name) => ({
      ...noDetails,
      name,
      email: userNamed(name).email,
    })),
  });
  const [ownerId, ...guests] = Object.keys(member);
  const [first, last] = [guests.slice(0, 2), guests.slice(-2)];
  const made = async (kind, ...order) => Object.keys((await send(...order))[kind]).at(-1);

  await send('booking.edit', {
    from: { clientType: 'private', organisation: '' },
    to: { clientType: 'corporate', organisation: 'Halden' },
  });
  for (const [name, memberIds] of [
    ['Coach A', first],
    ['Coach B', last],
  ]) {
    await send('group.add', { name, capacity: 3, standsAlone: false, memberIds });
  }

  const hotelId = await made('hotel', 'hotel.add', {
    name: 'Rocher',
    checkIn: null,
    checkOut: null,
  });
  const rooms = ['101', '102'].map((number) => ({ number, type: 'twin', capacity: 2 }));
  const roomIds = Object.keys((await send('room.add', { hotelId, rooms })).room);
  await send('room.assign', {
    moves: [guests[1], ...last].map((memberId, index) => ({
      memberId,
      from: null,
      to: roomIds[index % 2],
    })),
  });

  const packageId = await made('package', 'package.add', { name: 'Gold', includes: '', bought: 3 });
  await send('package.give', { moves: toPackage(packageId, [guests[1], last[1]]) });

  const raceId = await made('item', 'item.add', RACE);
  await send('item.add', {
    ...RACE,
    title: 'Coach',
    type: 'transfer',
    startAt: june(6, '12:00'),
    fixtureId: raceId,
  });
  const row = { area: '', gate: '', block: '7', row: 'A', first: 1, last: 3, packageId };
  const allotmentId = await made('allotment', 'allotment.add', {
    itemId: raceId,
    admission: 'seats',
    allotments: [row],
  });
  await send('pass.assign', {
    itemId: raceId,
    moves: [guests[1], last[1]].map((memberId, index) => ({
      memberId,
      seat: { allotmentId, number: index + 1 },
    })),
  });

  for (const [title, memberIds] of [
    ['Garage tour', [...last, guests[1]]],
    ['Hot laps', [last[0]]],
  ]) {
    const itemId = await made('item', 'item.add', { ...RACE, title, type: 'experience' });
    await send('experience.edit', { id: itemId, from: {}, to: { places: 2, isClaimable: true } });
    await send('place.give', { itemId, memberIds, mayWait: true });
  }

  for (const [number, memberIds] of [
    ['BA1', [ownerId, ...first]],
    ['BA2', last],
  ]) {
    await send('leg.add', {
      number,
      date: '2027-06-03',
      direction: 'in',
      memberIds,
      typed: flown('LHR NCE', '3 08:00', '3 10:05'),
    });
  }
  await send('question.ask', {
    text: 'Shirt size?',
    form: 'text',
    choices: '',
    audience: ['all'],
    dueOn: '2027-06-01',
  });
  await send('headcount.callRoll', { id: newId(), label: 'Lobby' });
}
