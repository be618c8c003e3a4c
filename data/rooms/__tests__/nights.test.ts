import { lodgedTrip } from '@/test/support/lodgedTrip';

import { planSeenIn } from '../../itinerary/planMoves';
import { tripOf } from '../../trips/trip';
import { nightsNeeded, roomLists } from '../beds';
import { nightsOf } from '../nights';
import { waitingFor, withoutRoom } from '../unhoused';
import { describeNights, describeRoomOn } from '../words';

let trip, mira, tom;
beforeEach(() => {
  trip = lodgedTrip();
  [mira, tom] = trip.addAll('Mira Tom');
  trip.addRooms('214');
  trip.putInRoom('214', mira, tom);
});

const nights = ({ id }, hotelId = trip.hotelId) =>
  describeNights(nightsOf(trip.records, id, hotelId));
const waiting = (hotelId) => waitingFor(trip.records, hotelId).map(({ name }) => name);

test('arriving early lengthens one stay, and the room’s', () => {
  trip.setNeeds(mira, { arrival: '2027-06-02' });
  expect([nights(mira), nights(tom)]).toEqual(['2–7 Jun · 5 nights', '3–7 Jun · 4 nights']);
  const [list] = roomLists(trip.records, trip.hotelId);
  expect(describeNights(nightsNeeded(trip.records, list))).toBe('2–7 Jun · 5 nights');
});

test('a stay has at least one night, near the trip', () => {
  expect(trip.setNeeds(mira, { departure: '2027-06-03' })).toEqual({
    refusal: 'Choose a day after Thu 3 Jun',
    field: 'departure',
  });
  expect(trip.addHotel('Far', '2026-06-03')).toEqual({
    refusal: 'Keep within 30 days of the trip',
    field: 'checkIn',
  });
});

test('a trip of one day has the night after it', () => {
  trip = lodgedTrip({ endDate: '2027-06-03' });
  expect(nights(trip.owner)).toBe('3–4 Jun · 1 night');
});

test('nights move with a trip that is postponed', () => {
  trip.setNeeds(mira, { arrival: '2027-06-02' });
  trip.editHotel(trip.hotelId, { checkOut: '2027-06-06' });
  trip.editTrip({ startDate: '2027-06-17', endDate: '2027-06-21' }, 'move');
  expect([nights(mira), nights(tom)]).toEqual(['16–20 Jun · 4 nights', '17–20 Jun · 3 nights']);
});

test('nights typed before a postponement was heard of move with it too', () => {
  const seen = planSeenIn(tripOf(trip.records));
  trip.editTrip({ startDate: '2027-06-17', endDate: '2027-06-21' }, 'move');
  trip.send('room.setNeeds', {
    id: mira.id,
    from: { arrival: null },
    to: { arrival: '2027-06-02' },
    seen,
  });
  trip.send('hotel.edit', {
    id: trip.hotelId,
    from: { checkOut: null },
    to: { checkOut: '2027-06-06' },
    seen,
  });
  const { id } = trip.send('hotel.add', {
    name: 'Nice',
    checkIn: '2027-06-06',
    checkOut: null,
    seen,
  });
  expect([nights(mira), nights(mira, id)]).toEqual(['16–20 Jun · 4 nights', '20–21 Jun · 1 night']);
});

test('someone who stays elsewhere is not waiting for a room', () => {
  trip.setNeeds(trip.owner, { staysElsewhere: true });
  expect(withoutRoom(trip.records).size).toBe(0);
  expect(trip.setNeeds(tom, { staysElsewhere: true }).refusal).toBe(
    'Take them out of Room 214 first',
  );
});

test.each([
  ['a move', (ola) => trip.putInRoom('215', ola)],
  ['standing in', (ola) => trip.send('member.replace', { memberId: tom.id, substitute: ola.id })],
  ['a merge', (ola) => trip.send('member.merge', { memberId: ola.id, otherId: tom.id })],
])('someone who gets a bed by %s no longer stays elsewhere', (_way, giveBed) => {
  const ola = trip.add('Ola');
  trip.addRooms('215');
  trip.setNeeds(ola, { staysElsewhere: true });
  giveBed(ola);
  expect(trip.records.roomNeeds[ola.id].staysElsewhere).toBe(false);
});

test('a hotel on the eve of the trip is not for everyone, and takes the early night of those in it', () => {
  const { id } = trip.addHotel('Airport', '2027-06-02', '2027-06-03');
  trip.addRooms('1', id);
  expect(waiting(id)).toEqual(['Niamh']);

  trip.setNeeds(mira, { arrival: '2027-06-02' });
  trip.putInRoom('1', mira);
  expect([nights(mira, id), nights(mira)]).toEqual(['2–3 Jun · 1 night', '3–7 Jun · 4 nights']);
});

test('someone who has the early night in the main hotel needs no other', () => {
  const { id } = trip.addHotel('Airport', '2027-06-02', '2027-06-03');
  trip.setNeeds(mira, { arrival: '2027-06-02' });
  expect([nights(mira), waiting(id)]).toEqual(['2–7 Jun · 5 nights', ['Niamh']]);
});

describe('on a trip that moves on to a second hotel', () => {
  let second;
  beforeEach(() => {
    trip.editHotel(trip.hotelId, { checkOut: '2027-06-05' });
    second = trip.addHotel('Negresco', '2027-06-05').id;
    trip.addRooms('9', second);
    trip.putInRoom('9', mira);
  });

  test('everyone needs a room in each, unless they have left by then', () => {
    expect(waiting(second)).toEqual(['Niamh', 'Tom']);
    trip.setNeeds(tom, { departure: '2027-06-05' });
    expect(waiting(second)).toEqual(['Niamh']);
  });

  test('extra nights fall at the ends', () => {
    trip.setNeeds(mira, { arrival: '2027-06-02', departure: '2027-06-09' });
    expect([nights(mira), nights(mira, second)]).toEqual([
      '2–5 Jun · 3 nights',
      '5–9 Jun · 4 nights',
    ]);
  });

  test('someone is looked for where they woke up', () => {
    expect(describeRoomOn(trip.records, mira.id, '2027-06-05')).toBe('Room 214, Rocher with Tom');
    expect(describeRoomOn(trip.records, mira.id, '2027-06-06')).toBe('Room 9, Negresco');
  });

  test('new dates cannot give someone two beds for one night', () => {
    expect(trip.editHotel(trip.hotelId, { checkOut: '2027-06-06' }).refusal).toMatch(
      /^Mira is at Negresco/,
    );
  });
});
