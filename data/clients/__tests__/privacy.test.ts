import { difference, uniq } from 'es-toolkit';

import { clientsTrip } from '@/test/support/clientsTrip';
import { flown } from '@/test/support/flights';
import { pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { catchUp, emptyCopy } from '../../frame/copy';
import { listRecords } from '../../frame/records';
import { invitationsByAddress } from '../../joining/invitations';
import { getRosterFilters } from '../../people/roster';
import { bookingOf } from '../booking';

let trip, mira, tom, ola, hana, ivan;

beforeEach(() => {
  trip = clientsTrip();
  [mira, tom, ola, hana, ivan] = ['Mira', 'Tom', 'Ola', 'Hana', 'Ivan'].map((name) =>
    trip.join(name),
  );
  trip.addRooms('1-2');
  trip.putInRoom('1', mira, tom);
  trip.addGroup('Coach A', [mira, ola]);
  trip.addPackage('Gold', 9, [mira, ola]);
  trip.hold({ seats: 'Row A, seats 1-9' });
  trip.seatEveryone();
  trip.answer(mira, trip.ask().id, mira, 'M');
});

function hosted() {
  trip.makeCorporate();
  trip.affiliate(mira, { isVip: true, costCentre: 'CC-77', ownValue: 123456 });
  [hana, ivan].forEach((person) => trip.affiliate(person, { isStaff: true }));
  trip.host(hana, mira);
}

test('an open trip shares contact details, room and diet', () => {
  expect(trip.heldOf(mira, ola)).toEqual([
    'bed',
    'contact',
    'holding',
    'member',
    'placing',
    'stay',
  ]);
});

test('a discreet one leaves names, room-mates and the organisers’ numbers', () => {
  trip.setPrivacy('discreet');
  expect(trip.heldOf(mira, ola)).toEqual(['member']);
  expect(trip.heldOf(mira, tom)).toEqual(['bed', 'member']);
  expect(trip.heldOf(trip.owner, ola)).toEqual(['contact', 'member']);
});

test('a discreet trip gives a traveller no roster filter by diet, group or package', () => {
  const getFilterLabels = () =>
    getRosterFilters(trip.getSyncedRecords(ola), false).map(({ label }) => label);
  const openLabels = getFilterLabels();
  trip.setPrivacy('discreet');
  expect(difference(openLabels, getFilterLabels())).toEqual(['Diets', 'Coach A', 'Gold']);
});

test('the switch takes details off a phone that holds them', () => {
  const before = catchUp(emptyCopy, trip.readableBy(ola, listRecords(trip.records)));
  const { records } = catchUp(before, trip.readableBy(ola, trip.setPrivacy('discreet').documents));
  expect(Object.keys(before.records.contact)).toHaveLength(6);
  expect(Object.keys(records.contact).sort()).toEqual([trip.owner.id, ola.id].sort());
  expect([records.bed, Object.keys(records.stay)]).toEqual([{}, [ola.id]]);
});

test('a corporate trip starts discreet, and people are told if it is opened', () => {
  expect(bookingOf(pureTrip({ organisation: 'Northgate' }).records)).toMatchObject({
    clientType: 'corporate',
    privacy: 'discreet',
  });
  trip.makeCorporate();
  expect(trip.heldOf(mira, ola)).toEqual(['member']);
  trip.setPrivacy('open');
  expect(trip.reaching(ola)).toContain('This trip is now open');
});

test('a host holds their guest’s details and nobody else’s, and no value or answer', () => {
  hosted();
  expect(trip.heldOf(mira, hana)).toEqual(['bed', 'contact', 'hosting', 'member', 'pass', 'stay']);
  expect(trip.heldOf(tom, hana)).toEqual(['member']);
  expect(trip.reaching(hana)).not.toMatch(/CC-77|ownValue/);
});

/** The kinds of record synced to `reader` that contain `member.id` in any field, `readers` included. */
const getKindsContaining = (member, reader) =>
  uniq(
    listRecords(trip.getSyncedRecords(reader))
      .filter((record) => JSON.stringify(record).includes(member.id))
      .map(({ kind }) => kind),
  ).sort();

function assignSharedHost() {
  trip.host(hana, ola);
  return hana.id;
}

function addSharedFlight() {
  const flight = { number: 'BA342', date: '2027-06-03', direction: 'in', typed: {} };
  trip.send('leg.add', { ...flight, memberIds: [mira.id, ola.id] });
  return Object.keys(trip.records.leg)[0];
}

describe.each([
  ['host', 'contact', assignSharedHost],
  ['question', 'question', () => trip.ask({ audience: [mira.key, ola.key] }).id],
  ['transfer', 'item', () => trip.addItem({ type: 'transfer', audience: [mira.key, ola.key] })],
  [
    'tour',
    'experience',
    () => trip.addExperience({ places: 4 }, { audience: [mira.key, ola.key] }),
  ],
  ['flight', 'leg', addSharedFlight],
])('of two guests who share a %s', (_, kind, addSharedRecord) => {
  let recordId;
  beforeEach(() => {
    hosted();
    recordId = addSharedRecord();
  });

  test(`each receives the ${kind} record`, () => {
    expect(trip.getSyncedRecords(mira)[kind][recordId]).toBeDefined();
    expect(trip.getSyncedRecords(ola)[kind][recordId]).toBeDefined();
  });

  test('one receives the other’s id only in the member record', () => {
    expect(getKindsContaining(mira, ola)).toEqual(['member']);
  });
});

test('a guest’s bed does not expose their host and room-mate to each other', () => {
  hosted();
  expect(getKindsContaining(tom, hana)).toEqual(['member']);
  expect(getKindsContaining(hana, tom)).toEqual(['member']);
});

test.each([
  ['partner', false],
  ['child', true],
])('a room shared with a lead’s %s does not expose the lead', (_, isChild) => {
  trip.setPrivacy('discreet');
  trip.putInRoom('2', ola, trip.addToParty(tom, 'Leo', isChild));
  expect(getKindsContaining(tom, ola)).toEqual(['member']);
});

test('a room shared with another party’s child does not expose the child', () => {
  trip.setPrivacy('discreet');
  const leo = trip.addToParty(tom, 'Leo', true);
  trip.putInRoom('2', ola, leo);
  expect(getKindsContaining(leo, ola)).toEqual([]);
});

describe('a child’s package and group', () => {
  let leo;
  beforeEach(() => {
    trip.setPrivacy('discreet');
    leo = trip.addToParty(tom, 'Leo', true);
    const packageId = trip.addPackage('Junior', 9, [leo, ivan]);
    trip.addGroup('Mascots', [leo, ivan]);
    trip.addExperience({ places: 4 }, { audience: [`package:${packageId}`] });
  });

  test('are synced to the lead', () => {
    expect(trip.reaching(tom)).toMatch(/Mascots[^]*Garage tour[^]*Junior/);
  });

  test('expose neither the child nor the lead to their other members', () => {
    expect(getKindsContaining(leo, ivan)).toEqual([]);
    expect(getKindsContaining(tom, ivan)).toEqual(['member']);
  });
});

test('the lead of a host with no account does not receive that host’s guests', () => {
  hosted();
  const jo = trip.addToParty(ola, 'Jo', false);
  trip.affiliate(jo, { isStaff: true });
  trip.host(jo, mira);
  expect(trip.records.hosting[mira.id].hostId).toBe(jo.id);
  expect(getKindsContaining(mira, ola)).toEqual(['member']);
});

test('a guest can reach their host, and never sees a VIP mark', () => {
  hosted();
  expect(trip.heldOf(hana, mira)).toEqual(['contact', 'member']);
  expect(trip.heldOf(hana, tom)).toEqual(['member']);
  expect(trip.reaching(mira)).not.toContain('isVip');
});

test.each([
  ['another host takes over', () => trip.host(ivan, mira)],
  ['the guest becomes staff', () => trip.affiliate(mira, { isStaff: true })],
  [
    'the trip is made private',
    () => trip.send('booking.edit', { from: {}, to: { clientType: 'private' } }),
  ],
])('a host loses it all when %s', (_when, change) => {
  hosted();
  expect(change().access).toContainEqual({
    uid: hana.uid,
    access: expect.objectContaining({ guestIds: [] }),
  });
  expect([trip.heldOf(mira, hana), trip.heldOf(hana, mira)]).toEqual([['member'], ['member']]);
  expect(trip.records.briefing[hana.id]).toBeUndefined();
});

test('a host hears of a landing and a tick without holding the flight or the roll call', () => {
  hosted();
  const typed = flown('LHR NCE', '3 08:00', '3 10:05');
  trip.send('leg.add', {
    number: 'BA342',
    date: '2027-06-03',
    direction: 'in',
    memberIds: [mira.id, ola.id],
    typed,
  });
  const headcountId = newId();
  trip.send('headcount.callRoll', { id: headcountId, label: 'Coach' });
  trip.send('headcount.mark', {
    headcountId,
    memberId: mira.id,
    presence: 'excused',
    reason: 'Migraine',
  });

  expect(trip.records.briefing[hana.id].guests).toMatchObject([
    {
      memberId: mira.id,
      landing: { at: typed.schedArr },
      count: { label: 'Coach', mark: { presence: 'excused' } },
    },
  ]);
  expect(trip.reaching(hana)).not.toMatch(/travellerIds|counterIds|Migraine/);
});

test('only staff host, and the role does not pass to a substitute', () => {
  hosted();
  expect(trip.host(tom, ola).refusal).toBe('Tom is a guest, and only staff can host');
  expect(trip.affiliate(hana, { isStaff: false }).field).toBe('isStaff');
  trip.send('member.replace', { memberId: hana.id, substitute: ivan.id });
  expect(trip.heldOf(mira, ivan)).toEqual(['member']);
});

test('an invitation names the organisation and says how private the trip is', () => {
  trip.makeCorporate();
  const { id } = trip.add('Zoe', { email: 'zoe@example.com' });
  const { deliveries } = trip.issue(trip.owner, 'invitation.send', { memberIds: [id], appUrl: '' });
  expect(deliveries[0].body).toContain('Niamh of Northgate has a place for you');
  expect(invitationsByAddress(trip.records).get('zoe@example.com')).toMatchObject({
    organisation: 'Northgate',
    privacy: 'discreet',
  });
});
