import { mapValues, pick } from 'es-toolkit';

import { lodgedTrip } from '@/test/support/lodgedTrip';
import { inEitherOrder } from '@/test/support/rivals';

import { merging, replacing } from '../../frame/handOver';
import { applyChanges } from '../../frame/records';
import { freeBeds, roomLists } from '../beds';
import { bedMovesBack, sleepersSeen, swapInto } from '../moves';
import { withoutRoom } from '../unhoused';
import { describeRoom } from '../words';

let trip, mira, tom, ola;
beforeEach(() => {
  trip = lodgedTrip();
  [mira, tom, ola] = trip.addAll('Mira Tom Ola');
  trip.addRooms('214, 215, 305 triple');
});

const assign = (moves) => trip.send('room.assign', { moves });

test('declining and removal free beds with no second step', () => {
  trip.putInRoom('305', mira, tom, ola);
  trip.decline(tom);
  trip.remove(ola);

  expect(trip.sleepersIn('305')).toEqual(['Mira']);
  expect(roomLists(trip.records, trip.hotelId).map(freeBeds)).toEqual([2, 2, 2]);
  expect([...withoutRoom(trip.records)]).toEqual([trip.owner.id]);
  expect(trip.putInRoom('305', tom).refusal).toBe('Tom is not coming');
  expect(trip.putInRoom('305', ola).refusal).toBe('That person is no longer on this trip');
});

test('nobody gets a room-mate whom the admin did not see', () => {
  const [, { moves }] = trip.roomMove('214', mira);
  const sleeperIds = sleepersSeen(trip.records, moves);
  trip.putInRoom('214', tom);
  expect(trip.send('room.assign', { moves, sleeperIds }).refusal).toBe(
    'Tom has since been given Room 214',
  );

  trip.send('room.assign', { moves, sleeperIds: sleepersSeen(trip.records, moves) });
  expect(trip.sleepersIn('214')).toEqual(['Mira', 'Tom']);
});

describe('with 214 full', () => {
  beforeEach(() => {
    trip.putInRoom('214', mira, tom);
    trip.putInRoom('305', ola);
  });

  test('nobody moves in, and it cannot shrink', () => {
    expect(trip.putInRoom('214', ola).refusal).toBe('Room 214 is full');
    expect(trip.send(...trip.roomEdit('214', { capacity: 1 }))).toEqual({
      refusal: 'Room 214 has 2 people in it. Move someone out first.',
      field: 'capacity',
    });
    expect([trip.sleepersIn('214'), trip.sleepersIn('305')]).toEqual([['Mira', 'Tom'], ['Ola']]);
  });

  test('several people move together or not at all', () => {
    expect(trip.putInRoom('215', mira, tom, ola).refusal).toBe('Room 215 has only 2 free beds');
    expect(trip.sleepersIn('215')).toEqual([]);
  });

  test('two people swap, and swap back on Undo', () => {
    const moves = swapInto(trip.records, trip.room('214'), ola.id, tom.id);
    assign(moves);
    expect([trip.sleepersIn('214'), trip.sleepersIn('305')]).toEqual([['Mira', 'Ola'], ['Tom']]);
    assign(bedMovesBack(moves));
    expect([trip.sleepersIn('214'), trip.sleepersIn('305')]).toEqual([['Mira', 'Tom'], ['Ola']]);
  });

  test('a swap with someone who has no room leaves the sleeper with none', () => {
    assign(swapInto(trip.records, trip.room('214'), trip.owner.id, tom.id));
    expect([...withoutRoom(trip.records)]).toEqual([tom.id]);
  });

  test('a room is deleted only over the heads of those whom the admin saw in it', () => {
    const remove = (...seen) =>
      trip.send('room.delete', { ids: [trip.room('214').id], sleeperIds: seen });
    expect(remove(mira.id).refusal).toBe('Tom has since been given Room 214');

    const late = trip.roomMove('214', ola);
    remove(mira.id, tom.id);
    expect(trip.send(...late).refusal).toBe('That room has been deleted');
    expect(Object.values(trip.records.bed)).toMatchObject([{ memberId: ola.id }]);
  });

  test('a hotel takes its rooms and beds with it', () => {
    trip.send('hotel.delete', { id: trip.hotelId });
    expect(pick(trip.records, ['hotel', 'room', 'bed'])).toEqual({ hotel: {}, room: {}, bed: {} });
    expect(withoutRoom(trip.records).size).toBe(0);
  });

  test('a bed in another hotel on the same nights frees this one', () => {
    trip.addRooms('7', trip.addHotel('Mirabeau').id);
    trip.putInRoom('7', tom);
    expect(describeRoom(trip.records, tom.id)).toBe('Room 7, Mirabeau');
    expect(trip.sleepersIn('214')).toEqual(['Mira']);
  });

  test.each([merging, replacing])('%p leaves the heir one bed a night: the leaver’s', (step) => {
    trip.addRooms('1', trip.addHotel('Airport', '2027-06-02', '2027-06-03').id);
    trip.putInRoom('1', ola);
    const after = (heir) => applyChanges(trip.records, step(trip.records, mira.id, heir.id));

    expect(describeRoom(after(ola), ola.id)).toBe('Room 1, Airport · Room 214, Rocher');
    expect(describeRoom(after(tom), tom.id)).toBe('Room 214, Rocher');
  });
});

test('a merge passes wishes on, but never a wish to share with oneself', () => {
  trip.setNeeds(mira, { shareWith: [tom.id, ola.id] });
  trip.setNeeds(tom, { shareWith: [mira.id] });
  trip.setNeeds(ola, { shareWith: [mira.id] });
  const after = (step) =>
    mapValues(
      applyChanges(trip.records, step(trip.records, mira.id, tom.id)).roomNeeds,
      ({ shareWith }) => shareWith,
    );

  expect(after(merging)).toEqual({ [tom.id]: [ola.id], [ola.id]: [tom.id] });
  expect(after(replacing)).toEqual({ [tom.id]: [], [ola.id]: [] });
});

inEitherOrder((race) => {
  test('of two rooms given to one person, the later stands and the other admin is told', () => {
    const told = race(trip, trip.roomMove('214', tom), trip.roomMove('305', tom));
    expect(describeRoom(trip.records, tom.id)).toBe('Room 305');
    expect(told).toMatchObject([{ to: 'Mira' }]);
  });

  test('of two numbers for one room, the later stands, and edits to other fields both land', () => {
    const told = race(
      trip,
      trip.roomEdit('214', { number: '1', type: 'double' }),
      trip.roomEdit('214', { number: '2' }),
    );
    expect(trip.room('2').type).toBe('double');
    expect(told).toEqual([{ to: 'Mira', lost: { number: '1' } }]);
  });
});
