import { hospitalityTrip } from '@/test/support/hospitalityTrip';

import { editBetween } from '../../frame/edit';
import { fieldsOf } from '../../itinerary/fields';
import { seatMovesBack, swappingSeats } from '../assigning';
import { passesOf } from '../passes';

let trip, mira, tom, ola, allotmentId;
beforeEach(() => {
  trip = hospitalityTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  allotmentId = trip.hold({ seats: 'Block 7B, row A, seats 1-3', gate: 'Gate 14' }).id;
  trip.seatEveryone();
  ola = trip.add('Ola');
  trip.send('pass.setReferences', {
    allotmentId,
    number: 1,
    references: ['REF-1', 'REF-2', 'REF-3'],
  });
});

const give = ({ id }, number, held = allotmentId) =>
  trip.assign([{ memberId: id, seat: { allotmentId: held, number } }]);
const handOver = (person, passId = trip.passOf(person).id) =>
  trip.send('pass.handOver', { passId, memberId: person.id, isHandedOver: true });
const edit = (to) =>
  trip.send('allotment.edit', {
    id: allotmentId,
    ...editBetween(trip.records.allotment[allotmentId], to),
  });

test('a pass reaches only its holder and the admins, with only its own reference', () => {
  expect(trip.passOf(mira)).toMatchObject({
    gate: '14',
    block: '7B',
    readers: ['admins', mira.key],
  });
  expect(trip.reaching(mira).match(/REF-\d/g)).toEqual(['REF-1']);
});

test('no seat goes to two people, and nobody holds two', () => {
  expect(give(ola, 1).refusal).toBe('Block 7B, row A, seat 1 has gone to Mira');
  expect(give(ola, 4).refusal).toBe('Those seats are no longer held');
  const seat = { allotmentId, number: 3 };
  expect(trip.assign([ola, tom].map(({ id }) => ({ memberId: id, seat }))).refusal).toContain(
    'gone to Ola',
  );

  give(mira, 3);
  expect(trip.seating()).toEqual(['A2 Tom', 'A3 Mira']);
});

test('no seat is held twice, however it is typed, though another stand has its own', () => {
  expect(trip.hold({ seats: 'block 7b row a seats 3-9', area: 'West' })).toEqual({
    refusal: expect.stringMatching(/seat 3 would be held twice/),
    field: 'seats',
  });
  edit({ area: 'East' });
  expect(trip.hold({ seats: 'block 7b row a seats 3-9', area: 'West' }).refusal).toBeUndefined();
  expect(edit({ area: 'west' }).refusal).toContain('held twice');
});

test('two admins who give a suite’s same place both succeed, until it is full', () => {
  const suite = trip.hold({ admission: 'suite', area: 'Suite 4', places: '2' }).id;
  const refusals = [mira, tom, ola].map((person) => give(person, 1, suite).refusal);
  expect(refusals).toEqual([undefined, undefined, 'Suite 4 is full']);
});

test('in a swap the reference stays with the seat, and Undo brings back the handed-over mark', () => {
  handOver(mira);
  const { id: firstSeat } = trip.passOf(mira);
  const moves = swappingSeats(trip.records, trip.passOf(mira), tom.id);
  const back = seatMovesBack(trip.records, trip.raceId, moves);

  const { documents } = trip.assign(moves);
  expect(trip.passOf(tom)).toMatchObject({ number: 1, reference: 'REF-1', isHandedOver: false });
  expect(trip.readableBy(mira, documents).find(({ kind }) => kind === 'drop').targets).toEqual([
    { kind: 'pass', id: firstSeat },
  ]);
  expect(handOver(mira, firstSeat).refusal).toBe('That pass is no longer with Mira');

  trip.assign(back);
  expect(trip.passOf(mira)).toMatchObject({ number: 1, isHandedOver: true });
});

test('removing someone frees their seat, with its reference', () => {
  trip.remove(mira);
  give(ola, 1);
  expect(trip.passOf(ola).reference).toBe('REF-1');
});

test('a substitute inherits the seat in place of their own, and is still owed the paper', () => {
  handOver(mira);
  trip.send('member.replace', { memberId: mira.id, substitute: tom.id });
  expect(trip.seating()).toEqual(['A1 Tom']);
  expect(trip.passOf(tom)).toMatchObject({ isHandedOver: false, readers: ['admins', tom.key] });
});

test('two rows that are one person end with one pass, still handed over', () => {
  give(ola, 3);
  handOver(ola);
  trip.send('member.merge', { memberId: tom.id, otherId: ola.id });
  expect(trip.seating()).toEqual(['A1 Mira', 'A3 Tom']);
  expect(trip.passOf(tom).isHandedOver).toBe(true);
});

test('a new gate reaches the passes, and a range cannot shrink from under one', () => {
  edit({ gate: '9' });
  expect(trip.passOf(tom).gate).toBe('9');
  expect(edit({ last: 1 }).refusal).toBe('Move Tom, or take back their pass, first');
});

test('passes leave their phones with a deleted fixture, and come back with Undo', () => {
  const item = trip.records.item[trip.raceId];
  trip.send('item.delete', { itemId: item.id });
  expect(passesOf(trip.records, mira.id)).toEqual([]);
  expect(trip.reaching(mira)).not.toContain('REF-1');
  trip.send('item.restore', { itemId: item.id, fields: fieldsOf(item), sortIndex: item.sortIndex });
  expect(trip.reaching(mira)).toContain('REF-1');
});

test('a fixture with seats cannot become another type of item', () => {
  expect(trip.editItem(trip.raceId, { type: 'meal' })).toEqual({
    refusal: 'Seats are held for it. Delete those first.',
    field: 'type',
  });
});
