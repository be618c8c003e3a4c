import { range } from 'es-toolkit';

import { memberKey } from '@/data/frame/keys';
import { describeGroups } from '@/data/groups/groups';
import { noDetails } from '@/data/people/details';
import { MAX_MEMBERS } from '@/data/people/members';
import { describeRoom } from '@/data/rooms/words';
import { dotted } from '@/data/text/join';

/** Gives someone room 214, a flight, a coach and an item, and returns a reader of who holds each. */
export function bookEverything(trip, { id: memberId, key }) {
  const run = (...order) => trip.run(trip.owner, ...order).id;
  const memberIds = [memberId];
  const hotelId = run('hotel.add', { name: 'Rocher', checkIn: null, checkOut: null });
  const to = run('room.add', { hotelId, rooms: [{ number: '214', type: 'twin', capacity: 2 }] });
  run('room.assign', { moves: [{ memberId, from: null, to }] });
  run('leg.add', { number: 'BA342', date: '2027-06-03', direction: 'in', memberIds, typed: {} });
  run('group.add', { name: 'Coach A', capacity: 49, standsAlone: false, memberIds });
  const itemId = trip.addItem({ audience: [key] });

  return ({ id }) =>
    dotted(
      describeRoom(trip.records, id),
      describeGroups(trip.records, id),
      trip.records.item[itemId].audience.includes(memberKey(id)) && 'Race',
      Object.values(trip.records.leg).some(({ travellerIds }) => travellerIds.includes(id)) &&
        'BA342',
    );
}

export const EVERYTHING = 'Room 214 · Coach A · Race · BA342';

export const crowd = (count) =>
  range(count).map((index) => ({ ...noDetails, name: `Guest ${index}` }));

export const fillUp = (trip, size = MAX_MEMBERS) =>
  trip.run(trip.owner, 'member.add', {
    people: crowd(size - Object.keys(trip.records.member).length),
  });
