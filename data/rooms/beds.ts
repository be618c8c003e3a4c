import { groupBy, keyBy, mapValues, sortBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import { byName } from '../people/members';
import type { Member } from '../people/records';
import { bedsOf, hotelNights, type Lodgings, type Nights, nightsOf } from './nights';
import type { Room } from './records';

export type RoomList = { room: Room; people: Member[] };

const sleepersByRoom = byTables(['bed', 'member'], ({ bed, member }) =>
  mapValues(
    groupBy(Object.values(bed), ({ roomId }) => roomId),
    (beds) => byName(beds.flatMap(({ memberId }) => member[memberId] ?? [])),
  ),
);

export const sleepersIn = (records: Pick<Lodgings, 'bed' | 'member'>, roomId: string): Member[] =>
  sleepersByRoom(records)[roomId] ?? [];

const roomIndex = byTables(['room', 'bed', 'member'], (records) => {
  const inOrder = byName(
    Object.values(records.room).map((each) => ({
      id: each.id,
      name: each.number || `~${each.serial}`,
      each,
    })),
  ).map(({ id, each }): RoomList => ({
    room: each,
    people: sleepersIn(records, id),
  }));
  return {
    byId: keyBy(inOrder, (list) => list.room.id),
    byHotel: groupBy(inOrder, (list) => list.room.hotelId),
  };
});

/** A hotel's rooms with their people: by number, and then those that have none yet. */
export const roomLists = (records: Lodgings, hotelId: string): RoomList[] =>
  roomIndex(records).byHotel[hotelId] ?? [];

export const roomListOf = (records: Lodgings, roomId: string): RoomList | undefined =>
  roomIndex(records).byId[roomId];

export const freeBeds = ({ room, people }: RoomList): number => room.capacity - people.length;

/** In the order that they are stayed in. */
export const roomsOf = (records: Lodgings, memberId: string): Room[] =>
  sortBy(bedsOf(records, memberId), [({ hotelId }) => hotelNights(records, hotelId).from]).flatMap(
    ({ roomId }) => records.room[roomId] ?? [],
  );

export const roomMates = (records: Lodgings, roomId: string, memberId: string): Member[] =>
  sleepersIn(records, roomId).filter(({ id }) => id !== memberId);

/** From its first arrival to its last departure. Nothing for a room that nobody sleeps in. */
export function nightsNeeded(records: Lodgings, { room, people }: RoomList): Nights | undefined {
  const days = people
    .map(({ id }) => nightsOf(records, id, room.hotelId))
    .flatMap(({ from, to }) => (from < to ? [from, to] : []))
    .sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to && { from, to };
}
