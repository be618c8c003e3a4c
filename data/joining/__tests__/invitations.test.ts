import { bookEverything, EVERYTHING, fillUp } from '@/test/support/bookings';
import { personNamed, pureTrip } from '@/test/support/pureTrip';
import { june, MONACO, newId } from '@/test/support/samples';

import { EVERYONE } from '../../frame/keys';
import { listAudienceMembers } from '../../people/audience';
import { invitationsByAddress, openInvitations } from '../invitations';

const mira = { ...personNamed('Mira'), email: 'mira.holt@example.com', phoneE164: '' };
const CLOSED = 'This invitation is no longer open';

let trip, row, holdings;
beforeEach(() => {
  trip = pureTrip();
  row = trip.add('Mira Holt', {
    email: 'Mira.Holt@Example.com',
    phoneE164: '+442079460001',
    notes: 'Owes a deposit',
  });
  holdings = bookEverything(trip, row);
});

const answer = (person, { id }, rsvp) =>
  trip.run(person, 'invitation.answer', { memberId: id, rsvp }, { facts: person });
const invitation = () => invitationsByAddress(trip.records).get(mira.email);
const send = (sender, ...rows) =>
  trip.issue(sender, 'invitation.send', {
    memberIds: rows.map(({ id }) => id),
    appUrl: 'https://trips.example',
  });

test.each([
  ['the code', () => trip.tryCode(mira)],
  ['accepting', () => answer(mira, row, 'joined')],
])('by %s she becomes her row, with its room and flight, even when the trip is full', (_, join) => {
  fillUp(trip);
  expect(join().access).toMatchObject([
    { uid: 'mira', access: { memberId: row.id, role: 'traveller' } },
  ]);
  expect(Object.keys(trip.records.member)).toHaveLength(500);
  expect(holdings(row)).toBe(EVERYTHING);
  expect(trip.records.contact[row.id].phoneE164).toBe('+442079460001');
  expect(invitation()).toBeUndefined();
});

test('an invitation tells of the trip and her name, and nothing else that the admins hold', () => {
  expect(invitation()).toEqual({
    email: mira.email,
    trip: MONACO,
    organiser: 'Niamh',
    organisation: '',
    privacy: 'open',
    rows: [{ id: row.id, name: 'Mira Holt', rsvp: 'invited' }],
    hasAsked: false,
  });
});

test('nobody else can answer for her, or tell her row from one that does not exist', () => {
  const tom = personNamed('Tom');
  const replies = [
    answer(tom, row, 'joined'),
    answer(tom, row, 'declined'),
    answer(tom, { id: newId() }, 'joined'),
  ];
  expect(replies).toEqual(Array(3).fill({ refusal: CLOSED }));
});

test('a matching name and number claim nothing', () => {
  trip.tryCode({ ...personNamed('Other'), displayName: 'Mira Holt', phoneE164: '+442079460001' });
  expect(trip.records.member[row.id].uid).toBeNull();
});

test('declining frees everything and leaves Trips, and the code still brings her back', () => {
  answer(mira, row, 'declined');
  expect(holdings(row)).toBe('');
  expect(listAudienceMembers([EVERYONE], trip.records)).toHaveLength(1);
  expect(openInvitations([invitation()], trip.now)).toEqual([]);
  trip.tryCode(mira);
  expect(trip.records.member[row.id].rsvp).toBe('joined');
});

test('of several rows with her address she chooses one, and only one', () => {
  const ben = trip.add('Ben Holt', { email: mira.email });
  expect(trip.tryCode(mira).documents).toEqual([]);
  expect(invitation().rows.map(({ name }) => name)).toEqual(['Ben Holt', 'Mira Holt']);
  answer(mira, row, 'joined');
  expect(answer(mira, ben, 'joined').refusal).toBe(CLOSED);
});

test('once removed she cannot come back as another row, until an admin adds her again', () => {
  const ben = trip.add('Ben Holt', { email: mira.email });
  answer(mira, row, 'joined');
  trip.remove(row);
  trip.run(trip.owner, 'invite.renew', {}, { facts: 'NEW234' });
  expect(answer(mira, ben, 'joined').refusal).toBe(CLOSED);
  expect(answer(mira, trip.add('Mira', { email: mira.email }), 'joined').access).toHaveLength(1);
});

test('removing a row bars its address, but not while another row has it', () => {
  trip.remove(trip.add('Ben Holt', { email: mira.email }));
  expect(invitation().rows).toHaveLength(1);
  trip.remove(row);
  expect(trip.tryCode(mira).refusal).toBe('Code invalid or expired');
  expect(JSON.stringify(trip.records)).not.toContain(mira.email);
});

test('an invitation ends with the trip, or when it is archived', () => {
  expect(openInvitations([invitation()], trip.now)).toHaveLength(1);
  expect(openInvitations([invitation()], june(8, '00:00'))).toEqual([]);
  trip.run(trip.owner, 'trip.archive', {});
  expect(invitation()).toBeUndefined();
});

test('an address gets one mail, then reminders, and those who have answered get none', () => {
  const [ben, ola, zoe] = [
    ['Ben', mira.email],
    ['Ola', 'ola@example.com'],
    ['Zoe', 'zoe@example.com'],
  ].map(([name, email]) => trip.add(name, { email }));
  trip.decline(zoe);
  const [first] = send(trip.owner, row, ben, zoe, trip.owner, trip.add('No address')).deliveries;
  expect(first).toMatchObject({
    recipients: [mira.email],
    title: 'You are invited to Monaco weekend',
  });
  expect(first.body).toMatch(/^Niamh has a place.*https:\/\/trips\.example.*ABC234$/s);

  expect(send(trip.owner, row, ola).deliveries).toMatchObject([
    { recipients: [ola.email] },
    { recipients: [mira.email], title: 'Reminder: you are invited to Monaco weekend' },
  ]);
});

test('a traveller sends no invitations', () => {
  expect(send(trip.join('Tom'), row)).toEqual({ refusal: 'Only organisers can do that' });
});
