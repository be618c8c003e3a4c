import { pick } from 'es-toolkit';

import { crowd } from '@/test/support/bookings';
import { personNamed, pureTrip } from '@/test/support/pureTrip';

import { listRecords } from '../../frame/records';
import { refusalFor } from '../../frame/refusal';
import { describeNotice } from '../../notices/describe';
import { noDetails, personFormSchema } from '../details';
import { detailsOf } from '../person';

const SECRETS = {
  email: 'ola@example.com',
  phoneE164: '+442079460001',
  dietary: 'Coeliac',
  emergencyName: 'Jo Quinn',
  emergencyPhoneE164: '+442079460002',
  notes: 'Owes a deposit',
};

let trip, tom, ola;
beforeEach(() => {
  trip = pureTrip();
  [tom, ola] = [trip.join('Tom'), trip.add('Ola', SECRETS)];
});

const held = ({ id }) => detailsOf(trip.records, trip.records.member[id]);
const edit = (person, to, { by = trip.owner, from = held(person), madeAt = trip.now } = {}) =>
  trip.run(
    by,
    'member.edit',
    { memberId: person.id, from: pick(from, Object.keys(to)), to },
    { madeAt },
  );
const carry = (changes) =>
  trip.issue(tom, 'member.carryProfile', {}, { facts: { ...tom, ...changes } });
const seenBy = (person) => JSON.stringify(trip.readableBy(person, listRecords(trip.records)));

test('of someone who has not joined, a traveller gets only the name and RSVP', () => {
  expect(held(ola)).toEqual({ name: 'Ola', ...SECRETS });
  expect(
    trip.readableBy(tom, listRecords(trip.records)).filter(({ id }) => id === ola.id),
  ).toMatchObject([{ kind: 'member', name: 'Ola', rsvp: 'invited' }]);
});

test('when she joins, the emergency contact and the notes stay with the admins', () => {
  trip.tryCode({ ...personNamed('Ola'), emergencyName: '', emergencyPhoneE164: '' });
  expect(held(ola).emergencyName).toBe('Jo Quinn');
  expect(seenBy(tom)).toContain('Coeliac');
  expect(seenBy(tom) + seenBy(ola)).not.toMatch(/Jo Quinn|deposit/);
});

test.each([
  ['12', 'GB', undefined],
  ['+07400123456', 'GB', undefined],
  ['07400 123456', 'GB', '+447400123456'],
  ['06 12 34 56 78', 'FR', '+33612345678'],
  ['+44 7400 123456', 'FR', '+447400123456'],
])('the form reads %s in %s as %s', (phoneE164, country, stored) => {
  const { data, error } = personFormSchema.safeParse({
    ...noDetails,
    name: 'Sam',
    phoneE164,
    country,
  });
  expect(data?.phoneE164 ?? refusalFor(error)).toEqual(
    stored ?? { refusal: 'Check phone number', field: 'phoneE164' },
  );
});

test('a list lands whole or not at all', () => {
  const add = (people) => trip.run(trip.owner, 'member.add', { people }).refusal;
  expect(add([...crowd(2), { ...noDetails, name: 'Sam', email: 'sam@' }])).toBe(
    'Check e-mail address',
  );
  expect(add(crowd(499))).toBe('That is 2 people too many: a trip takes 500');
  expect(add(crowd(497))).toBeUndefined();
  expect(add(crowd(1))).toBe('This trip is full: it already has 500 people');
});

test('an admin fills in what a profile leaves blank, and changes nothing that it gives', () => {
  edit(tom, { dietary: 'Halal', notes: 'Speaker' });
  for (const to of [
    { name: 'T' },
    { email: 'x@example.com' },
    { phoneE164: '' },
    { emergencyName: 'X' },
  ]) {
    expect(edit(tom, to).refusal).toContain('only they can change it');
  }
  carry({ phoneE164: '' });
  expect(held(tom)).toMatchObject({ dietary: 'Halal', phoneE164: tom.phoneE164, notes: 'Speaker' });
  carry({ dietary: 'Vegan' });
  expect(held(tom).dietary).toBe('Vegan');
});

describe('two admins edit one person', () => {
  let mira;
  beforeEach(() => {
    mira = trip.join('Mira', 'coadmin');
    const from = held(ola);
    edit(ola, { emergencyName: 'Later' }, { from, madeAt: trip.now + 2 });
    edit(
      ola,
      { emergencyName: 'Earlier', dietary: 'Vegan' },
      { by: mira, from, madeAt: trip.now + 1 },
    );
  });

  test('different fields both land, and on one the later wins', () => {
    expect(held(ola)).toMatchObject({ emergencyName: 'Later', dietary: 'Vegan' });
    expect(
      describeNotice(trip.readableBy(mira, trip.records.notice).at(-1), trip.records),
    ).toMatchObject({
      title: 'Updated by someone else',
      typed: [{ label: 'Emergency contact', text: 'Earlier' }],
    });
  });

  test.each([
    [
      'the loser is demoted',
      () => trip.run(trip.owner, 'member.setRole', { memberId: mira.id, role: 'traveller' }),
    ],
    ['the person is removed', () => trip.remove(ola)],
  ])('what was lost comes off the phone when %s', (_, step) => {
    step();
    expect(seenBy(mira)).not.toContain('Earlier');
  });
});
