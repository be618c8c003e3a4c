import { groupBy, keyBy, sortBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import { byName } from '../people/members';
import type { Member } from '../people/records';
import { bedsOf, hotelNights, type Lodgings, type Nights, nightsOf } from './nights';
import type { Room } from './records';

export type RoomList = { room: Room; people: Member[] };

const roomIndex = byTables(['bed', 'room', 'member'], ({ bed, room, member }) => {
  const beds = groupBy(Object.values(bed), ({ roomId }) => roomId);
  const inOrder = byName(
    Object.values(room).map((each) => ({
      id: each.id,
      name: each.number || `~${each.serial}`,
      each,
    })),
  ).map(({ id, each }): RoomList => ({
    room: each,
    people: byName((beds[id] ?? []).flatMap(({ memberId }) => member[memberId] ?? [])),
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
  roomListOf(records, roomId)?.people.filter(({ id }) => id !== memberId) ?? [];

/** From its first arrival to its last departure. Nothing for a room that nobody sleeps in. */
export function nightsNeeded(records: Lodgings, { room, people }: RoomList): Nights | undefined {
  const days = people
    .map(({ id }) => nightsOf(records, id, room.hotelId))
    .flatMap(({ from, to }) => (from < to ? [from, to] : []))
    .sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to && { from, to };
}
