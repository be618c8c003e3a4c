import { chunk, range, without } from 'es-toolkit';

import { hospitalityTrip } from '@/test/support/hospitalityTrip';

import { noDetails } from '../../people/details';
import { seatChoices } from '../choices';
import { doubtAbout } from '../tiers';

let trip, ann, bob, cat, dan, eve, fay;
beforeEach(() => {
  trip = hospitalityTrip();
  [ann, bob, cat, dan, eve, fay] = trip.addAll('Ann Bob Cat Dan Eve Fay');
  trip.addRooms('1-3');
});

test('each package gets its own seats, and room-mates sit side by side', () => {
  const platinum = trip.addPackage('Platinum', 1, [bob]);
  const gold = trip.addPackage('Gold', 5, [ann, cat, dan, eve, fay]);
  trip.putInRoom('1', ann, fay);
  trip.putInRoom('2', cat, eve);
  trip.hold({ admission: 'suite', area: 'Suite', places: '4', packageId: platinum });
  trip.hold({ seats: 'Row A, seats 1-3\nRow B, seats 1-2', packageId: gold });

  expect(trip.plan()).toMatchObject({ apartIds: [], leftOutIds: [] });
  trip.seatEveryone();
  expect(trip.seating()).toEqual(['A1 Cat', 'A2 Eve', 'A3 Dan', 'B1 Ann', 'B2 Fay', 'Suite1 Bob']);
});

test('nobody is put in another package’s seats, and short open seats go to package holders first', () => {
  const platinum = trip.addPackage('Platinum', 1, [ann]);
  trip.addPackage('Gold', 2, [eve, fay]);
  trip.hold({ admission: 'suite', area: 'Suite', places: '9', packageId: platinum });
  trip.hold({ seats: 'Row A, seats 1-3' });

  expect(trip.plan().leftOutIds).toEqual([cat.id, dan.id]);
});

test('a latecomer sits next to their room-mate, and nobody else moves', () => {
  trip.putInRoom('1', ann, fay);
  const allotmentId = trip.hold({ seats: 'Row A, seats 1-9' }).id;
  trip.assign([{ memberId: ann.id, seat: { allotmentId, number: 9 } }]);
  expect(seatChoices(trip.records, trip.records.item[trip.raceId], fay.id)[0]).toMatchObject({
    title: 'Row A, seat 8',
    isSuggested: true,
  });

  trip.seatEveryone();
  expect(trip.seating()).toEqual(['A1 Bob', 'A2 Cat', 'A3 Dan', 'A4 Eve', 'A8 Fay', 'A9 Ann']);
});

test('room-mates who cannot sit together still get passes, and the admin is told', () => {
  for (const [index, pair] of chunk([ann, bob, cat, dan, eve, fay], 2).entries())
    trip.putInRoom(String(index + 1), ...pair);
  trip.hold({ seats: 'Rows A-B, seats 1-3' });

  expect(trip.plan()).toMatchObject({ apartIds: [eve.id, fay.id], leftOutIds: [] });
});

test('starting again moves an upgraded guest, but nobody who has been handed their ticket', () => {
  const [platinum, gold] = [trip.addPackage('Platinum', 2), trip.addPackage('Gold', 2, [ann, bob])];
  trip.hold({ admission: 'suite', area: 'Suite', places: '2', packageId: platinum });
  trip.hold({ seats: 'Row A, seats 1-2', packageId: gold });
  trip.seatEveryone();
  trip.send('pass.handOver', { passId: trip.passOf(bob).id, memberId: bob.id, isHandedOver: true });
  trip.givePackage(platinum, ann, bob);

  expect(trip.plan().moves).toEqual([]);
  trip.seatEveryone(true);
  expect(trip.seating()).toEqual(['A2 Bob', 'Suite1 Ann']);
  expect(doubtAbout(trip.records, trip.records.item[trip.raceId], trip.passOf(bob))).toBe(
    'Platinum package',
  );
});

test('a full trip is seated with every pair together', () => {
  trip.send('member.add', {
    people: range(492).map((index) => ({ ...noDetails, name: `Guest ${index}` })),
  });
  trip.addRooms('246 twins');
  const guests = without(Object.keys(trip.records.member), trip.owner.id);
  const roomIds = Object.keys(trip.records.room);
  trip.send('room.assign', {
    moves: guests.map((memberId, index) => ({ memberId, from: null, to: roomIds[index % 249] })),
  });
  trip.hold({ seats: 'Rows 1-21, seats 1-25' });
  trip.seatEveryone();

  for (const [index, id] of guests.slice(0, 249).entries()) {
    const [one, other] = [id, guests[index + 249]].map((each) => trip.passOf({ id: each }));
    expect([one.row, Math.abs(one.number - other.number)]).toEqual([other.row, 1]);
  }
});
