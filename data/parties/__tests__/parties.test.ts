import { clientsTrip } from '@/test/support/clientsTrip';
import { personNamed } from '@/test/support/pureTrip';

import { deliveriesFor } from '../../frame/delivery';
import { groupKey } from '../../frame/keys';
import { proposeSplit } from '../../groups/split';
import { ownItems } from '../../itinerary/schedule';
import { invitationsByAddress } from '../../joining/invitations';
import { accessByUser, keysOf } from '../../people/access';
import { describeRemoval } from '../../people/removal';
import { getVisibleRecords } from '../../people/viewAs';
import { proposeFill } from '../../rooms/fill';
import { timelineOf } from '../../updates/timeline';
import { partedIn } from '../checks';
import { whoToCall } from '../parties';
import { describeChildrenLeft } from '../settling';
import { travellingAlike } from '../travel';

let trip, mira, tom, jo, leo, ava;

beforeEach(() => {
  trip = clientsTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  jo = trip.addToParty(mira, 'Jo', false, { email: 'jo@example.com' });
  leo = trip.addToParty(mira, 'Leo', true, {
    dietary: 'Nut allergy',
    phoneE164: '+442079460001',
    email: 'leo@example.com',
  });
  ava = trip.addToParty(mira, 'Ava', true);
});

const leadOf = ({ id }) => trip.records.companion[id]?.leadId;
const memberOf = ({ id }) => trip.records.member[id];
const namesOf = (ids) =>
  ids
    .map((id) => trip.records.member[id].name)
    .sort()
    .join();
const fill = () => proposeFill(trip.records, { hotelId: trip.hotelId, pairsStrangers: true });

test('nothing of a child reaches another traveller, even a room-mate on an open trip', () => {
  trip.addRooms('1');
  trip.putInRoom('1', leo, tom);
  trip.addGroup('Coach A', [leo, tom]);
  trip.addPackage('Gold', 2, [leo, tom]);
  expect(trip.heldOf(leo, tom)).toEqual([]);
  expect(trip.heldOf(leo, mira)).toEqual([
    'bed',
    'companion',
    'contact',
    'emergency',
    'holding',
    'member',
    'placing',
    'stay',
  ]);
  expect(partedIn(trip.records, memberOf(leo))).toEqual(['Room 1']);
});

test('a child’s adult is the one called, and nobody can claim a child’s place', () => {
  expect(whoToCall(trip.records, memberOf(leo)).id).toBe(mira.id);
  expect([...invitationsByAddress(trip.records).keys()]).toEqual(['jo@example.com']);
});

test('a lead has the party’s items and flights, and hears its news once', () => {
  const club = trip.addGroup('Juniors', [leo]).id;
  const itemId = trip.addItem({ title: 'Karting', audience: [groupKey(club)] });
  trip.send('leg.add', {
    number: 'BA342',
    date: '2027-06-03',
    direction: 'in',
    memberIds: [leo.id, ava.id],
    typed: {},
  });
  const [legId] = Object.keys(trip.records.leg);
  const { alerts } = trip.send('leg.edit', { legId, from: {}, to: { status: 'cancelled' } });

  const held = getVisibleRecords(memberOf(mira), trip.records);
  expect(ownItems(held, keysOf(memberOf(mira), held)).map(({ id }) => id)).toContain(itemId);
  expect(travellingAlike(held, memberOf(mira))).toEqual([[memberOf(ava), memberOf(leo)]]);
  expect(timelineOf(held)).toMatchObject([{ topic: 'flight' }]);
  expect(deliveriesFor(alerts[0], trip.records)[0]).toMatchObject({
    channel: 'push',
    recipients: [mira.uid],
  });
  expect(trip.reaching(tom)).not.toMatch(/Karting|BA342/);
});

test('only their lead fills in their details, and not their address', () => {
  const edit = (sender, to) =>
    trip.run(sender, 'party.editDetails', { memberId: ava.id, from: {}, to });
  edit(mira, { dietary: 'Coeliac' });
  expect(edit(tom, { dietary: 'None' }).refusal).toBe('Only organisers can do that');
  expect(edit(mira, { email: 'friend@example.com' }).refusal).toBe('Only organisers can do that');
  expect(trip.records.stay[ava.id].dietary).toBe('Coeliac');
});

test('a partner who joins stays in the party, and looks after themself', () => {
  trip.setPrivacy('discreet');
  trip.tryCode(personNamed('Jo'));
  expect(trip.heldOf(jo, mira)).toEqual(['companion', 'member']);
  expect(Object.keys(accessByUser(trip.records).get(mira.uid).wards).sort()).toEqual(
    [ava.id, leo.id].sort(),
  );
});

describe('staying together', () => {
  test('they get the family room', () => {
    trip.addRooms('1 family, 2 twins');
    expect(fill().fillings.map(({ newcomers }) => namesOf(newcomers))).toContain('Ava,Jo,Leo,Mira');
  });

  test('in twins, each child has one of their adults', () => {
    trip.addRooms('1-3');
    expect(
      fill()
        .fillings.map(({ newcomers }) => namesOf(newcomers))
        .sort(),
    ).toEqual(['Ava,Mira', 'Jo,Leo', 'Niamh,Tom']);
  });

  test('a party is split across twins once another has the only family room', () => {
    trip.addToParty(tom, 'Ana', false);
    trip.addToParty(tom, 'Max', true);
    trip.addRooms('1 family, 3 twins');
    const occupantNames = fill().fillings.map(({ newcomers }) => namesOf(newcomers));
    expect(occupantNames.sort()).toEqual(['Ana', 'Ava,Jo,Leo,Mira', 'Max,Tom', 'Niamh']);
  });

  test('a child is never put alone or with a stranger', () => {
    trip.remove(jo, tom);
    trip.addRooms('1-3');
    expect(fill().leftOut).toEqual([[leo.id]]);
  });

  test('they share a coach and sit in a row', () => {
    trip.addAll('Ben Kai Lou');
    const coaches = proposeSplit(trip.records, {
      word: 'Coach',
      places: 5,
      audience: ['all'],
      dealsAfresh: true,
    });
    expect(coaches.find(({ memberIds }) => memberIds.includes(mira.id)).memberIds).toEqual(
      expect.arrayContaining([jo.id, leo.id, ava.id]),
    );

    trip.hold({ seats: 'Row A, seats 1-9' });
    trip.seatEveryone();
    const seats = [mira, jo, leo, ava].map((person) => trip.passOf(person).number);
    expect(Math.max(...seats) - Math.min(...seats)).toBe(3);
  });
});

describe('a child always has a named adult', () => {
  const goings = [
    ['is removed', () => trip.remove(mira)],
    ['leaves', () => trip.run(mira, 'member.leave', {})],
    ['is replaced', () => trip.send('member.replace', { memberId: mira.id, substitute: tom.id })],
  ];

  test.each(goings)('the other adult takes over when the lead %s', (_how, go) => {
    expect(describeChildrenLeft(trip.records, [memberOf(mira)])).toBe(
      'Jo becomes the named adult of Ava and Leo.',
    );
    go();
    expect([jo, leo, ava].map(leadOf)).toEqual([undefined, jo.id, jo.id]);
  });

  test.each(goings)('with no other adult, the children go too when the lead %s', (_how, go) => {
    trip.decline(jo);
    expect(describeRemoval(trip.records, [memberOf(mira)])).toContain(
      'The same goes for Ava and Leo',
    );
    go();
    expect(JSON.stringify(trip.records)).not.toMatch(new RegExp(`${leo.id}|${mira.id}`));
  });

  test('they decline with their only adult, and cannot come back before them', () => {
    trip.remove(mira);
    trip.addGroup('Coach A', [leo]);
    trip.decline(jo);
    expect([memberOf(leo).rsvp, trip.records.placing[leo.id]]).toEqual(['declined', undefined]);
    expect(trip.send('member.setRsvp', { memberId: leo.id, rsvp: 'invited' }).refusal).toBe(
      'A child needs a named adult, and Jo is not coming',
    );
  });

  test('a merge passes the party on, and leaves nobody leading themself', () => {
    trip.send('member.merge', { memberId: jo.id, otherId: mira.id });
    expect([mira, leo].map(leadOf)).toEqual([undefined, mira.id]);

    const row = trip.add('Thomas');
    trip.place(row, leo, true);
    trip.send('member.merge', { memberId: row.id, otherId: tom.id });
    expect(leadOf(leo)).toBe(tom.id);
  });

  test('a child cannot be let go, lead, or become an account', () => {
    expect(trip.send('party.release', { memberId: leo.id }).refusal).toContain(
      'A child needs a named adult',
    );
    expect(trip.place(leo, tom).refusal).toBe('Leo is in someone else’s party');
    expect(trip.place(mira, tom, true).field).toBe('isChild');
    expect(trip.send('member.merge', { memberId: leo.id, otherId: tom.id }).refusal).toBe(
      'Leo is a child, and Tom is not',
    );
  });
});
