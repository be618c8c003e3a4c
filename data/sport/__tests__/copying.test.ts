import { flown, flyingTrip } from '@/test/support/flights';
import { lodgedTrip } from '@/test/support/lodgedTrip';
import { personNamed } from '@/test/support/pureTrip';
import { at, june, MONACO, newId, PLANNING_TIME, SUPPLIER } from '@/test/support/samples';

import { admit } from '../../frame/admit';
import { applyChanges, noRecords } from '../../frame/records';
import { isRefusal } from '../../frame/refusal';
import { accessByUser } from '../../people/access';
import { byName } from '../../people/members';
import { detailsOf, ownFields } from '../../people/person';
import { inviteOf } from '../../trips/trip';
import { followersOf } from '../fixtures/fixtures';

const WINTER = { startDate: '2027-12-02', endDate: '2027-12-06' };

function lastTime() {
  const trip = lodgedTrip();
  const [mira, tom] = [trip.join('Mira', 'coadmin'), trip.add('Tom', { dietary: 'Vegan' })];
  trip.decline(trip.add('Ola'));
  trip.editHotel(trip.hotelId, { checkIn: '2027-06-04' });
  trip.addRooms('214');
  trip.putInRoom('214', mira, tom);
  const coach = trip.addGroup('Coach A', [mira, tom]).id;
  const race = trip.addItem({ organiserIds: [mira.id] });
  trip.addItem({
    title: 'Coach',
    type: 'transfer',
    startAt: june(6, '11:20'),
    fixtureId: race,
    audience: [`group:${coach}`, trip.owner.key],
    ...SUPPLIER,
  });
  trip.addItem({
    title: 'Boat',
    type: 'experience',
    startAt: june(4, '10:00'),
    state: 'cancelled',
  });
  trip.send('announcement.post', { body: 'Welcome', urgent: false });
  return Object.assign(trip, { mira, tom, race });
}

function copyOf({ records }, person, changes) {
  const input = { ...MONACO, ...WINTER, fromTripId: newId(), withPeople: true, ...changes };
  const operation = { id: newId(), name: 'trip.copy', input, madeAt: PLANNING_TIME };
  const decision = admit(noRecords, operation, { uid: person.uid }).decide({
    now: PLANNING_TIME,
    seq: 1,
    facts: [records, person, 'NEW234'],
  });
  return isRefusal(decision) ? decision : applyChanges(noRecords, decision);
}

test('the plan keeps its days, clock times and ties, and what was for last time only is gone', () => {
  const trip = lastTime();
  const copy = copyOf(trip, trip.mira);

  expect(copy.item[trip.race]).toMatchObject({
    startAt: at('2027-12-05T14:00Z'),
    timing: 'pencilled',
    organiserIds: [],
  });
  expect(followersOf(copy, trip.race)).toMatchObject([{ startAt: at('2027-12-05T10:20Z') }]);
  expect(Object.values(copy.item).find(({ title }) => title === 'Boat').state).toBe('draft');
  expect(Object.values(copy.supplier)).toMatchObject([{ ...SUPPLIER, bookingReference: '' }]);
  expect(Object.values(copy.hotel)).toMatchObject([{ checkIn: '2027-12-03', checkOut: null }]);
  expect(Object.values(copy.room)).toMatchObject([{ number: '', type: 'twin' }]);
  expect([copy.announcement, copy.notice]).toEqual([{}, {}]);
  expect(inviteOf(copy).code).toBe('NEW234');
});

test('people come with their places, but no role, account or profile of anyone else’s', () => {
  const trip = lastTime();
  const copy = copyOf(trip, trip.mira);

  expect(byName(Object.values(copy.member))).toMatchObject([
    { name: 'Mira', role: 'owner', rsvp: 'joined', uid: 'mira' },
    { name: 'Niamh', role: 'traveller', rsvp: 'invited', uid: null },
    { name: 'Tom', role: 'traveller', rsvp: 'invited', uid: null },
  ]);
  expect([...accessByUser(copy).keys()]).toEqual(['mira']);
  expect(detailsOf(copy, copy.member[trip.owner.id])).toMatchObject({
    email: 'niamh@example.com',
    emergencyName: '',
  });
  expect(ownFields(copy, copy.member[trip.owner.id])).toEqual([]);
  expect(copy.stay[trip.tom.id].dietary).toBe('Vegan');
  expect(Object.values(copy.bed).map(({ memberId }) => memberId)).toEqual([
    trip.mira.id,
    trip.tom.id,
  ]);
  expect(Object.keys(copy.placing)).toEqual([trip.mira.id, trip.tom.id]);
});

test('without its people, the groups and rooms stand empty and nothing names anyone', () => {
  const trip = lastTime();
  const copy = copyOf(trip, trip.mira, { withPeople: false });

  expect(Object.values(copy.group)).toMatchObject([{ name: 'Coach A' }]);
  expect([copy.bed, copy.placing]).toEqual([{}, {}]);
  expect(JSON.stringify(copy)).not.toMatch(
    new RegExp(`${trip.owner.id}|${trip.tom.id}|niamh|Vegan`, 'i'),
  );
});

test('packages and experiences come along, and seats and places do not', () => {
  const trip = lastTime();
  const gold = trip.send('package.add', { name: 'Gold', includes: '', bought: 2 }).id;
  trip.send('package.give', { moves: [{ memberId: trip.tom.id, packageId: gold }] });
  const tour = trip.addItem({ title: 'Tour', type: 'experience' });
  trip.send('experience.edit', { id: tour, from: {}, to: { places: 8 } });
  trip.send('place.give', { itemId: tour, memberIds: [trip.tom.id], mayWait: false });
  const seats = { area: '', gate: '', block: 'K', row: '1', first: 1, last: 8, packageId: null };
  trip.send('allotment.add', { itemId: trip.race, admission: 'seats', allotments: [seats] });
  expect(
    [trip.records.claim, trip.records.allotment].map((table) => Object.keys(table).length),
  ).toEqual([1, 1]);

  const copy = copyOf(trip, trip.owner);

  expect(copy.package[gold]).toMatchObject({ name: 'Gold', bought: 2 });
  expect(copy.holding[trip.tom.id].packageId).toBe(gold);
  expect(copy.experience[tour]).toMatchObject({ places: 8, taken: 0 });
  expect([copy.claim, copy.allotment]).toEqual([{}, {}]);

  trip.send('item.delete', { itemId: tour });
  expect(copyOf(trip, trip.owner).experience).toEqual({});
});

test('flights stay behind with their transfers', () => {
  const trip = flyingTrip();
  trip.addLeg('BA342', trip.guests(2), flown('LHR NCE', '3 09:00', '3 11:00'));
  trip.planTransfers('arrival');
  trip.editItem(Object.keys(trip.records.item)[0], SUPPLIER);

  const { leg, item, supplier } = copyOf(trip, trip.owner);

  expect([leg, item, supplier]).toEqual([{}, {}, {}]);
});

test('only an organiser can copy a trip, and only to dates that hold its plan', () => {
  const trip = lastTime();

  for (const person of [trip.join('Zoe'), personNamed('Stranger')]) {
    expect(copyOf(trip, person)).toEqual({ refusal: 'Only its organisers can copy a trip' });
  }
  expect(copyOf(trip, trip.owner, { endDate: '2027-12-05' })).toMatchObject({ field: 'endDate' });
});
