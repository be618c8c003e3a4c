import { compact, zipObject } from 'es-toolkit';

import { lodgedTrip } from '@/test/support/lodgedTrip';

import { roomLists } from '../beds';
import { readRooms } from '../bulk';
import { sortNumbers } from '../numbers';
import { describeRoomMix, roomName } from '../words';

const read = (text) => readRooms(text, { type: 'twin', capacity: 2 });

test.each([
  ['20 twins', '20 twins', ''],
  ['120 Twins', '120 twins', ''],
  ['1 single, 2 x double and 3 family rooms', '1 single, 2 doubles and 3 family rooms', ''],
  ['12 twin', '12 twins', ''],
  ['20 rooms', '20 twins', ''],
  ['401-403', '3 twins', '401 402 403'],
  ['Rooms 401 – 402 doubles', '2 doubles', '401 402'],
  ['singles: 8 to 10', '3 singles', '8 9 10'],
  ['0412; 098-100', '4 twins', '0412 098 099 100'],
  ['401 402 405', '3 twins', '401 402 405'],
  ['B1-B3\n7a', '4 twins', 'B1 B2 B3 7a'],
  ['412 double, Suite 9', '1 double and 1 suite', '412 9'],
])('%j is %s', (text, mix, numbers) => {
  expect(describeRoomMix(read(text))).toBe(mix);
  expect(compact(read(text).map(({ number }) => number)).join(' ')).toBe(numbers);
});

test.each([
  [' ', /^Say which rooms/],
  ['twins', /is not clear/],
  ['20 yurts', /“20 yurts” is not clear/],
  ['-3 twins', /is not clear/],
  ['2.5 twins', /is not clear/],
  ['0 twins', /at least one/],
  ['420-401', /lower number first/],
  ['1-999999', /at most 500/],
  ['99999999999 twins', /at most 500/],
  ['300 twins, 300 singles', /at most 500/],
])('%j is refused', (text, refusal) => expect(read(text).refusal).toMatch(refusal));

test('a double and a twin both sleep two, and the hotel’s list tells them apart', () => {
  const trip = lodgedTrip();
  trip.addRooms('1 single, 215 twin, 214 double, 99');
  expect(
    roomLists(trip.records, trip.hotelId).map(({ room }) => [
      roomName(room),
      room.type,
      room.capacity,
    ]),
  ).toEqual([
    ['Room 99', 'twin', 2],
    ['Room 214', 'double', 2],
    ['Room 215', 'twin', 2],
    ['Single #1', 'single', 1],
  ]);
});

test('a hotel has one room of each number, and a trip one hotel of each name', () => {
  const trip = lodgedTrip();
  trip.addRooms('401-402, 7a');
  expect(trip.addRooms('402-405').refusal).toBe('There is already a room 402');
  expect(trip.send(...trip.roomEdit('401', { number: '7A' })).field).toBe('number');
  expect(trip.addHotel(' rocher ').field).toBe('name');
  expect(trip.addRooms('402', trip.addHotel('Mirabeau').id).refusal).toBeUndefined();
});

test.each([0, 7, 1.5])('no room sleeps %d', (capacity) => {
  const trip = lodgedTrip();
  const rooms = [{ number: '', type: 'twin', capacity }];
  expect(trip.send('room.add', { hotelId: trip.hotelId, rooms }).refusal).toBe(
    'A room sleeps 1 to 6',
  );
});

describe('numbers typed down a list', () => {
  function type(numbers) {
    const trip = lodgedTrip();
    trip.addRooms('401, 402, 2 twins');
    const rooms = Object.values(trip.records.room);
    const { edits, faults } = sortNumbers(
      rooms,
      zipObject(
        rooms.map(({ id }) => id),
        numbers,
      ),
    );
    trip.send('room.edit', { edits });
    return rooms.map(({ id }) => faults[id] ?? trip.records.room[id].number);
  }

  test('can be exchanged', () =>
    expect(type(['402', '401', ' 403', ''])).toEqual(['402', '401', '403', '']));

  test('are saved, but for those that repeat or depend on one that does', () => {
    expect(type(['402', '402', '401', '404'])).toEqual([
      'There is already a room 402',
      '402',
      'There is already a room 401',
      '404',
    ]);
  });
});
