import { lodgedTrip } from '@/test/support/lodgedTrip';
import { newId } from '@/test/support/samples';

import { listRecords } from '../../frame/records';
import { bedsOf } from '../nights';

let trip, mira, tom, ola;
beforeEach(() => {
  trip = lodgedTrip();
  [mira, tom, ola] = [trip.join('Mira'), trip.join('Tom'), trip.add('Ola')];
  trip.addRooms('214, 215');
  trip.putInRoom('214', mira, ola);
});

const bedsSeenBy = (member) =>
  trip.readableBy(member, trip.records.bed).map(({ memberId }) => memberId);

test('until someone joins, only their room-mates know where they sleep', () => {
  expect(bedsSeenBy(mira)).toEqual([mira.id, ola.id]);
  expect(bedsSeenBy(tom)).toEqual([mira.id]);
});

test('a room-mate learns of that one bed, and of nothing else that is theirs', () => {
  trip.addRooms('1', trip.addHotel('Airport', '2027-06-02', '2027-06-03').id);
  trip.putInRoom('1', ola);
  trip.setNeeds(ola, { arrival: '2027-06-02', shareWith: [tom.id] });
  trip.addGroup('Coach A', [mira, ola]);
  trip.send('member.edit', { memberId: ola.id, from: {}, to: { dietary: 'Vegan', notes: 'VIP' } });

  const aboutOla = (reader) =>
    trip
      .readableBy(reader, listRecords(trip.records))
      .filter((record) => JSON.stringify(record).includes(ola.id));
  expect(aboutOla(trip.owner)).toHaveLength(9);
  expect(aboutOla(mira)).toMatchObject([
    { kind: 'member', name: 'Ola', rsvp: 'invited' },
    { kind: 'bed', roomId: trip.room('214').id },
  ]);
});

test('someone who moves out stops knowing it', () => {
  const [{ id }] = bedsOf(trip.records, ola.id);
  const { documents } = trip.putInRoom('215', mira);
  expect(bedsSeenBy(mira)).toEqual([mira.id]);
  expect(trip.readableBy(mira, documents).flatMap(({ targets = [] }) => targets)).toContainEqual({
    kind: 'bed',
    id,
  });
});

test('nights and wishes reach only that person and the admins', () => {
  trip.setNeeds(tom, { shareWith: [mira.id, tom.id, newId()] }, tom);
  expect(trip.records.roomNeeds[tom.id]).toMatchObject({
    shareWith: [mira.id],
    readers: ['admins', tom.key],
  });
});

test('a traveller sets neither their own nights nor another’s wish', () => {
  const refused = { refusal: 'Only organisers can do that' };
  expect(trip.setNeeds(tom, { arrival: '2027-06-01' }, tom)).toEqual(refused);
  expect(trip.setNeeds(mira, { shareWith: [tom.id] }, tom)).toEqual(refused);
});
