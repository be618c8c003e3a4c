import { keyBy } from 'es-toolkit';

import { fillUp } from '@/test/support/bookings';
import { personNamed, pureTrip } from '@/test/support/pureTrip';

import { accessByUser } from '../../people/access';
import { findMemberByUid } from '../../people/members';

test('a newcomer joins as a traveller, with their profile split by who may read it', () => {
  const trip = pureTrip();
  const { id, documents } = trip.tryCode({ ...personNamed('Tom'), dietary: 'No nuts' });
  expect(documents).toMatchObject([
    { id, kind: 'member', name: 'Tom', role: 'traveller', rsvp: 'joined', readers: ['all'] },
    { id, kind: 'contact', email: 'tom@example.com', phoneE164: '+447400123456' },
    { id, kind: 'stay', dietary: 'No nuts' },
    { id, kind: 'emergency', name: 'Sam Okoro', readers: ['admins'] },
  ]);
});

test('an admin who enters the code keeps their role', () => {
  const trip = pureTrip();
  expect(trip.tryCode(trip.owner).documents).toEqual([]);
});

test('joining needs the right code and a profile', () => {
  const [trip, tom] = [pureTrip(), personNamed('Tom')];
  expect(trip.tryCode(tom, 'ZZZ999').refusal).toBe('Code invalid or expired');
  expect(trip.issue(tom, 'member.join', { code: 'ABC234' }).refusal).toContain('your profile');
});

test('the 500th member gets in and the 501st does not', () => {
  const trip = pureTrip();
  fillUp(trip, 499);
  expect(trip.tryCode(personNamed('Tom')).access).toHaveLength(1);
  expect(trip.tryCode(personNamed('Ola'))).toEqual({
    refusal: 'This trip is full: it already has 500 people',
  });
});

describe('who the code admits', () => {
  const [tom, mira] = ['Tom', 'Mira'].map(personNamed);
  let trip;
  const setDoor = (admits) => trip.run(trip.owner, 'door.set', { admits });
  const approve = (...people) =>
    trip.run(
      trip.owner,
      'joinRequest.approve',
      { uids: people.map(({ uid }) => uid) },
      { facts: keyBy(people, ({ uid }) => uid) },
    );
  const isIn = ({ uid }) => accessByUser(trip.records).has(uid);

  beforeEach(() => {
    trip = pureTrip();
    trip.add('Mira Holt', { email: mira.email });
  });

  test('only the roster, also after a new code', () => {
    setDoor('roster');
    trip.run(trip.owner, 'invite.renew', {}, { facts: 'NEW234' });
    expect(trip.tryCode(tom).refusal).toBe(
      'This trip is by invitation. Ask your organiser to add tom@example.com',
    );
    trip.tryCode(mira);
    expect([isIn(tom), isIn(mira)]).toEqual([false, true]);
  });

  test('a stranger waits once for approval, unseen by travellers, and the roster does not wait', () => {
    setDoor('approved');
    expect(trip.tryCode(tom).alerts).toMatchObject([{ memberIds: [trip.owner.id] }]);
    [tom, mira].forEach((person) => trip.tryCode(person));
    expect([isIn(tom), isIn(mira)]).toEqual([false, true]);
    expect(Object.values(trip.records.joinRequest)).toMatchObject([
      { name: 'Tom', readers: ['admins'] },
    ]);

    expect(approve(tom).deliveries).toMatchObject([{ recipients: [tom.email] }]);
    expect(findMemberByUid(trip.records, tom.uid)).toMatchObject({
      role: 'traveller',
      rsvp: 'joined',
    });
    expect(approve(tom).refusal).toBe('That request was withdrawn or already answered');
  });

  test('approval fits the trip’s size, and takes a row that was added meanwhile', () => {
    const ola = personNamed('Ola');
    setDoor('approved');
    [tom, ola].forEach((person) => trip.tryCode(person));
    const row = trip.add('Thomas', { email: tom.email });
    fillUp(trip);
    expect(approve(tom, ola).refusal).toContain('This trip is full');
    approve(tom);
    expect(trip.records.member[row.id].uid).toBe(tom.uid);
  });

  test('someone turned down cannot ask again, but someone who withdrew can', () => {
    setDoor('approved');
    trip.tryCode(tom);
    trip.run(tom, 'joinRequest.withdraw', {}, { facts: tom });
    expect(trip.records.joinRequest).toEqual({});
    trip.tryCode(tom);
    trip.run(trip.owner, 'joinRequest.turnDown', { uids: [tom.uid] });
    expect(trip.tryCode(tom).refusal).toBe('Code invalid or expired');
  });
});
