import { flown, flyingTrip, idsOf, when } from '@/test/support/flights';

import { freeing, merging, replacing } from '../../frame/handOver';
import { applyChanges } from '../../frame/records';
import { describeNotice } from '../../notices/describe';
import { HOUR, MINUTE } from '../../time/instant';
import { boardOf } from '../boards';
import { noFacts } from '../facts';
import { journeysOf, legsInOrder, withNoFlight } from '../journeys';
import { journeyWords, legName, operatorWords, statusWords } from '../words';

const MORNING = flown('LHR NCE', '3 08:00', '3 10:05');

test('one flight, however it is typed, is one leg with everyone on it', () => {
  const trip = flyingTrip();
  const guests = trip.guests(3);
  trip.addLeg('ba 283', [guests[0]], MORNING);
  trip.addLeg(' Ba283 ', guests.slice(0, 2), noFacts);
  trip.addLeg('BA0283', [guests[2]]);
  expect(Object.values(trip.records.leg)).toMatchObject([
    { number: 'BA283', travellerIds: idsOf(guests), typed: MORNING },
  ]);

  expect(trip.addLeg('BA283', guests).documents).toEqual([]);
  trip.addLeg('BA283', [], {}, { date: '2027-06-04' });
  expect(Object.values(trip.records.leg)).toHaveLength(2);
});

test('two phones that add one flight give it the same id', () => {
  const [mine, yours] = [flyingTrip(), flyingTrip()];
  mine.addLeg('BA283', []);
  yours.addLeg('ba 283', [], MORNING);
  expect(mine.leg('BA283').id).toBe(yours.leg('BA283').id);
});

test('two sectors of one number are two legs, and each gets its own status', () => {
  const trip = flyingTrip();
  const [first, second] = [
    flown('SYD SIN', '3 02:00', '3 10:00'),
    flown('SIN LHR', '3 12:00', '4 01:00'),
  ];
  for (const { origin } of [first, second]) trip.addLeg('QF1', [], { origin });
  expect(trip.addLeg('QF1', [])).toMatchObject({ field: 'origin' });

  trip.report('QF1', first, { ...second, status: 'cancelled' });
  expect(legsInOrder(trip.records).map(statusWords)).toEqual(['Scheduled', 'Cancelled']);
});

test('a traveller can read only their own legs, and loses one that they are taken off', () => {
  const trip = flyingTrip();
  const [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  trip.addLeg('BA283', [mira]);
  trip.addLeg('AF11', [tom]);
  const legId = trip.leg('BA283').id;
  trip.send('leg.markMet', { legId, side: 'arrival', memberIds: [mira.id], isMet: true });
  trip.send('ownWay.set', { memberIds: [tom.id], way: 'home', isOwnWay: true });
  const readBy = (person) =>
    ['leg', 'met', 'ownWay'].flatMap((kind) => trip.readableBy(person, trip.records[kind]));

  expect(readBy(mira)).toMatchObject([{ number: 'BA283' }]);
  expect(readBy(trip.owner)).toHaveLength(4);
  const { documents } = trip.send('leg.setPeople', { legId, add: [], remove: [mira.id] });
  expect(trip.readableBy(mira, documents)).toMatchObject([
    { kind: 'drop', targets: [{ id: legId }] },
  ]);
});

test('a seat passes on in a merge, but not to a substitute', () => {
  const trip = flyingTrip();
  const [mira, tom] = trip.guests(2);
  trip.addLeg('BA283', [mira]);
  const aboardAfter = (step, ...people) =>
    Object.values(applyChanges(trip.records, step(trip.records, ...people)).leg)[0].travellerIds;

  expect(aboardAfter(merging, mira.id, tom.id)).toEqual([tom.id]);
  expect(aboardAfter(replacing, mira.id, tom.id)).toEqual([]);
  expect(aboardAfter(freeing, [mira.id])).toEqual([]);
  trip.remove(mira);
  trip.addLeg('BA283', [mira]);
  expect(trip.leg('BA283').travellerIds).toEqual([]);
});

test('of two admins who type one fact, the later wins and the other is told', () => {
  const trip = flyingTrip();
  const mira = trip.join('Mira', 'coadmin');
  trip.addLeg('BA283', [], MORNING);
  trip.now += HOUR;
  trip.type('BA283', { schedDep: when('3 08:20') });
  const edit = {
    legId: trip.leg('BA283').id,
    from: { schedDep: MORNING.schedDep },
    to: { schedDep: when('3 08:10'), depTerminal: '5' },
  };
  trip.run(mira, 'leg.edit', edit, { madeAt: trip.now - MINUTE });

  expect(trip.leg('BA283').typed).toMatchObject({ schedDep: when('3 08:20'), depTerminal: '5' });
  const notice = Object.values(trip.records.notice).find(({ topic }) => topic === 'overruled');
  expect(describeNotice(notice, trip.records).typed).toEqual([
    { label: 'Leaves', text: 'Thu 3 Jun 07:10' },
  ]);
});

describe('the arrivals board', () => {
  const board = (trip, side = 'arrival') =>
    boardOf(trip.records, side).map(({ legs, passengers }) => [legs[0].number, passengers.length]);

  test('has one arrival for a codeshare, while each guest keeps the number booked', () => {
    const trip = flyingTrip();
    trip.addLeg('AA6901', trip.guests(3));
    trip.addLeg('BA283', trip.guests(5));
    trip.report('AA6901', { ...MORNING, operatedBy: 'BA283' });
    trip.report('BA283', MORNING);
    expect(board(trip)).toEqual([['BA283', 8]]);
    expect([legName, operatorWords].map((word) => word(trip.leg('AA6901')))).toEqual([
      'AA 6901',
      'Flown as BA 283',
    ]);
  });

  test('is in landing order, and the rest have no flight unless they make their own way', () => {
    const trip = flyingTrip();
    trip.addLeg('EK77', trip.guests(6), flown('DXB NCE', '3 07:00', '3 15:40'));
    trip.addLeg('BA283', trip.guests(11), MORNING);
    const rest = trip.guests(3);
    trip.send('ownWay.set', { memberIds: [trip.owner.id], way: 'in', isOwnWay: true });
    const lacking = (way) =>
      withNoFlight(trip.records).flatMap(({ member, missing }) =>
        missing.includes(way) ? member.id : [],
      );

    expect(board(trip)).toEqual([
      ['BA283', 11],
      ['EK77', 6],
    ]);
    expect(lacking('in')).toEqual(idsOf(rest));
    expect(lacking('home')).toHaveLength(21);
  });

  test('leaves out a change of planes, which reads as one journey', () => {
    const trip = flyingTrip();
    const guests = trip.guests(1);
    const home = { date: '2027-06-07', direction: 'home' };
    trip.addLeg('BA283', guests, MORNING);
    trip.addLeg('BA1', guests, flown('EDI LHR', '3 05:00', '3 06:30'));
    trip.addLeg('BA284', guests, flown('NCE LHR', '7 11:00', '7 13:00'), home);
    trip.addLeg('BA2', guests, flown('LHR EDI', '7 15:00', '7 16:30'), home);

    expect(journeysOf(trip.records, guests[0].id).map(journeyWords)).toEqual([
      'Edinburgh to Nice, via London',
      'Nice to Edinburgh, via London',
    ]);
    expect([board(trip), board(trip, 'departure')]).toEqual([[['BA283', 1]], [['BA284', 1]]]);
  });
});
