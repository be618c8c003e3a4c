import { bookEverything, EVERYTHING, fillUp } from '@/test/support/bookings';
import { personNamed, pureTrip } from '@/test/support/pureTrip';

import { invitationsByAddress } from '../../joining/invitations';
import { noDetails } from '../details';
import { likelyDuplicates } from '../duplicates';
import { membersAmong } from '../members';
import { detailsOf } from '../person';
import { describeRemoval } from '../removal';

let trip;
beforeEach(() => {
  trip = pureTrip();
});

const run = (...order) => trip.run(trip.owner, ...order);
const merge = (one, other) => run('member.merge', { memberId: one.id, otherId: other.id });
const replace = ({ id }, substitute) => run('member.replace', { memberId: id, substitute });
const offers = () =>
  likelyDuplicates(trip.records).map(({ waiting, shared }) => `${waiting.name}: ${shared}`);

test('many are removed at once, from everything that the question named', () => {
  const [tom, ola] = [trip.join('Tom'), trip.add('Ola')];
  bookEverything(trip, tom);
  run('headcount.open', { label: 'Coach', audience: [tom.key, ola.key] });
  expect(describeRemoval(trip.records, membersAmong(trip.records, [tom.id, ola.id]))).toContain(
    'Takes 2 people off the roster, and out of 1 itinerary item, 1 flight, Room 214 and Coach A.',
  );
  expect(trip.remove(tom, trip.owner).refusal).toBe('The owner cannot be removed');
  trip.remove(tom, ola);
  expect(JSON.stringify(trip.records)).not.toMatch(new RegExp(`${tom.id}|${ola.id}`));
});

test('a like name or number is offered for merging, until the admin keeps both', () => {
  const [row] = [trip.add('O’Neill, ZOË'), trip.add('Zed', { phoneE164: '+442079460001' })];
  expect(offers()).toEqual([]);
  const zoe = trip.tryCode({
    ...personNamed('Zoe'),
    displayName: "Zoe O'Neill",
    phoneE164: '+442079460001',
  });
  trip.add('Her son', { email: 'zoe@example.com', phoneE164: '+442079460001' });
  expect(offers()).toEqual(['O’Neill, ZOË: name', 'Zed: number']);
  run('member.keepApart', { memberId: row.id, otherId: zoe.id });
  expect(offers()).toEqual(['Zed: number']);
});

test('whichever way round a merge is asked for, the one who joined stays and gets everything', () => {
  const [row, tom] = [
    trip.add('Thomas', { dietary: 'Halal', email: 'work@example.com' }),
    trip.join('Tom'),
  ];
  const holdings = bookEverything(trip, row);
  merge(row, tom);
  expect(holdings(tom)).toBe(EVERYTHING);
  expect(detailsOf(trip.records, trip.records.member[tom.id])).toMatchObject({
    name: 'Tom',
    email: tom.email,
    dietary: 'Halal',
  });
  expect(invitationsByAddress(trip.records).size).toBe(0);
  expect(merge(tom, trip.owner).refusal).toBe('Both have joined, so remove one instead');
});

test('a new substitute fits a full trip, and gets the places but no flight, detail or role', () => {
  const mira = trip.join('Mira', 'coadmin');
  const holdings = bookEverything(trip, mira);
  fillUp(trip);
  const details = { ...noDetails, name: 'Sam' };
  const sam = replace(mira, details);
  expect(sam.access).toEqual([{ uid: 'mira', access: undefined }]);
  expect(holdings(sam)).toBe('Room 214 · Coach A · Race');
  expect(trip.records.member[sam.id]).toMatchObject({ role: 'traveller', uid: null });
  expect(detailsOf(trip.records, trip.records.member[sam.id])).toEqual(details);
  expect(trip.tryCode(mira).refusal).toBe('Code invalid or expired');
});

test('a substitute from the roster must be coming, and nobody replaces the owner', () => {
  const [tom, ola, zoe] = [trip.join('Tom'), trip.add('Ola'), trip.add('Zoe')];
  const holdings = bookEverything(trip, ola);
  trip.decline(zoe);
  expect(replace(ola, zoe.id).refusal).toBe('Zoe has declined');
  expect(replace(trip.owner, tom.id).refusal).toBe('The owner cannot be replaced');
  replace(ola, tom.id);
  expect(holdings(tom)).toBe('Room 214 · Coach A · Race');
});

test('a row holds no role for whoever claims it, and a late decline does not undo a join', () => {
  const ola = trip.add('Ola', { email: 'ola@example.com' });
  expect(run('member.setRole', { memberId: ola.id, role: 'coadmin' }).refusal).toContain(
    'has joined',
  );
  trip.tryCode(personNamed('Ola'));
  expect(trip.decline(ola).refusal).toBe('Ola has already joined');
});
