import { pickBy, range } from 'es-toolkit';

import { lodgedTrip } from '@/test/support/lodgedTrip';

import { noDetails } from '../../people/details';
import { getMemberNames } from '../../people/memberNames';
import { doubtsAbout, movesFor, proposeFill } from '../fill';
import { withoutRoom } from '../unhoused';

let trip, ada, ben, cy, di;
beforeEach(() => {
  trip = lodgedTrip();
  trip.setNeeds(trip.owner, { staysElsewhere: true });
  [ada, ben, cy, di] = trip.addAll('Ada Ben Cy Di');
});

const wish = (person, others, wishedType = null) =>
  trip.setNeeds(person, { shareWith: others.map(({ id }) => id), wishedType });
const formatNames = (ids) => getMemberNames(trip.records, ids).sort().join(' ');

/** Saves the proposal, and gives who is then in each room that it used. */
function fill(options) {
  const { fillings, leftOut } = proposeFill(trip.records, {
    hotelId: trip.hotelId,
    pairsStrangers: false,
    ...options,
  });
  const doubts = fillings.flatMap((filling) => doubtsAbout(trip.records, filling));
  expect(trip.send('room.assign', { moves: movesFor(fillings) }).refusal).toBeUndefined();
  return {
    ...Object.fromEntries(
      fillings.map(({ room }) => [room.number, trip.sleepersIn(room.number).join(' ')]),
    ),
    ...pickBy({ leftOut: leftOut.map(formatNames), doubts }, (list) => list.length > 0),
  };
}

test('wishes are honoured, and strangers are left out before they are paired', () => {
  trip.addRooms('101-102');
  wish(ada, [di]);
  expect(fill()).toEqual({ 101: 'Ada Di', 102: 'Ben', leftOut: ['Cy'] });
  expect(fill({ pairsStrangers: true })).toEqual({ 102: 'Ben Cy' });
});

test('a couple get the double and colleagues the twin', () => {
  trip.addRooms('214 double, 215 twin');
  wish(ada, [ben]);
  wish(cy, [di], 'double');
  expect(fill()).toEqual({ 214: 'Cy Di', 215: 'Ada Ben' });
});

test('one bed for two is pointed out, and never given to those who asked for a twin', () => {
  trip.addRooms('101-102 doubles');
  wish(ada, [ben], 'twin');
  wish(cy, [di]);
  expect(fill()).toEqual({ 101: 'Cy Di', doubts: ['One bed'], leftOut: ['Ada Ben'] });
});

test('a stranger joins no double, no party, and nobody who wants to be alone', () => {
  const [eve] = trip.addAll('Eve');
  trip.addRooms('101 double, 102 twin, 103 triple');
  wish(ada, [ben]);
  wish(eve, [], 'single');
  trip.putInRoom('103', ada, ben);
  trip.putInRoom('102', eve);
  expect(fill({ pairsStrangers: true })).toEqual({ 101: 'Cy', leftOut: ['Di'] });
});

test('a wish that is not returned parts no pair, and is pointed out', () => {
  trip.addRooms('101 triple, 102 single');
  wish(ada, [ben]);
  wish(ben, [cy]);
  wish(cy, [ben]);
  expect(fill()).toEqual({
    101: 'Ben Cy',
    102: 'Ada',
    doubts: ['Asked to share with Ben'],
    leftOut: ['Di'],
  });
});

test('someone joins the person they asked for, who is not moved', () => {
  trip.addRooms('101-102');
  trip.putInRoom('102', ben);
  wish(ben, [di]);
  expect(fill({ only: [di.id, cy.id] })).toEqual({ 101: 'Cy', 102: 'Ben Di' });
});

test('nobody who asked for a twin joins a friend in a double', () => {
  trip.addRooms('101 double');
  trip.putInRoom('101', ben);
  wish(ada, [ben], 'twin');
  expect(fill({ only: [ada.id] })).toEqual({ leftOut: ['Ada'] });
});

test('a family takes the large room before a single traveller can', () => {
  trip.addRooms('101 family, 102 suite, 103 single');
  wish(ben, [cy, di]);
  expect(fill()).toEqual({ 101: 'Ben Cy Di', 103: 'Ada' });
});

test('room-mates share again at the next hotel, with a bed each if that is what they had', () => {
  trip.editHotel(trip.hotelId, { checkOut: '2027-06-05' });
  const { id: hotelId } = trip.addHotel('Negresco', '2027-06-05');
  trip.addRooms('101 double, 102 twin');
  trip.addRooms('201 twin, 202 double', hotelId);
  trip.putInRoom('101', ada, di);
  trip.putInRoom('102', ben, cy);
  expect(fill({ hotelId })).toEqual({ 201: 'Ben Cy', 202: 'Ada Di' });
});

test('a full trip is housed in one command', () => {
  trip.send('member.add', {
    people: range(495).map((n) => ({ ...noDetails, name: `Guest ${n}` })),
  });
  trip.addRooms('1-250');
  expect(Object.keys(fill({ pairsStrangers: true }))).toHaveLength(250);
  expect(withoutRoom(trip.records).size).toBe(0);
});
