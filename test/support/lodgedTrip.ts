import { editBetween } from '@/data/frame/edit';
import { joining } from '@/data/groups/placing';
import { roomListOf } from '@/data/rooms/beds';
import { readRooms } from '@/data/rooms/bulk';
import { movesInto } from '@/data/rooms/moves';
import { needsOf } from '@/data/rooms/nights';
import { findNamed } from '@/data/text/sameName';

import { pureTrip } from './pureTrip';

/** A `pureTrip` with a hotel, and the gestures of the rooms and groups screens. */
export function lodgedTrip(fields) {
  const trip = pureTrip(fields);
  const send = (...order) => trip.run(trip.owner, ...order);
  const idsOf = (people) => people.map(({ id }) => id);
  const edit = (record, changes) => ({ id: record.id, ...editBetween(record, changes) });
  const addHotel = (name, checkIn = null, checkOut = null) =>
    send('hotel.add', { name, checkIn, checkOut });
  const hotelId = addHotel('Rocher').id;
  const room = (number) => Object.values(trip.records.room).find((each) => each.number === number);
  const group = (name) => findNamed(Object.values(trip.records.group), name);

  return Object.assign(trip, {
    send,
    hotelId,
    addHotel,
    room,
    group,
    addAll: (names) => names.split(' ').map((name) => trip.add(name)),
    editHotel: (id, changes) => send('hotel.edit', edit(trip.records.hotel[id], changes)),
    addRooms: (text, inHotel = hotelId) =>
      send('room.add', { hotelId: inHotel, rooms: readRooms(text, { type: 'twin', capacity: 2 }) }),
    roomEdit: (number, changes) => ['room.edit', { edits: [edit(room(number), changes)] }],
    roomMove: (number, ...people) => [
      'room.assign',
      { moves: movesInto(trip.records, room(number), idsOf(people)) },
    ],
    putInRoom: (...move) => send(...trip.roomMove(...move)),
    sleepersIn: (number) =>
      roomListOf(trip.records, room(number).id).people.map(({ name }) => name),
    setNeeds: ({ id }, changes, sender = trip.owner) =>
      trip.run(sender, 'room.setNeeds', edit(needsOf(trip.records, id), changes)),
    addGroup: (name, people = [], more) =>
      send('group.add', {
        name,
        capacity: null,
        standsAlone: false,
        memberIds: idsOf(people),
        ...more,
      }),
    editGroup: (name, changes) => send('group.edit', edit(group(name), changes)),
    putInGroup: (name, ...people) =>
      send('group.place', { moves: joining(group(name).id, idsOf(people)) }),
  });
}
