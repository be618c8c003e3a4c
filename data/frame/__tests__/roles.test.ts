import { pickBy } from 'es-toolkit';

import { personNamed, pureTrip } from '@/test/support/pureTrip';
import { MONACO, newId, RACE } from '@/test/support/samples';

import { admit } from '../admit';
import { commands } from '../commands';
import { isRefusal } from '../refusal';

const trip = pureTrip();
const senders = {
  owner: trip.owner,
  coadmin: trip.join('Mira', 'coadmin'),
  traveller: trip.join('Tom'),
  removed: trip.join('Zoe', 'coadmin'),
  stranger: personNamed('Ola'),
};
trip.run(trip.owner, 'member.remove', { memberId: senders.removed.id });

const id = newId();
const ADMINS = ['owner', 'coadmin'];
const NO_PHONE = [];

const RIGHTS = [
  ['trip.create', Object.keys(senders), MONACO],
  ['trip.advance', NO_PHONE, {}],
  ['invite.renew', ADMINS, {}],
  ['member.join', NO_PHONE, { code: 'ABC234' }],
  ['member.carryProfile', NO_PHONE, {}],
  ['member.setRole', ADMINS, { memberId: id, role: 'coadmin' }],
  ['member.remove', ADMINS, { memberId: id }],
  ['item.add', ADMINS, RACE],
  ['item.edit', ADMINS, { itemId: id, from: {}, to: {} }],
  ['item.delete', ADMINS, { itemId: id }],
  ['item.restore', ADMINS, { itemId: id, fields: RACE }],
  ['announcement.post', ADMINS, { body: 'Coach at 9', urgent: false }],
  ['headcount.open', ADMINS, { label: 'Coach' }],
  ['headcount.close', ADMINS, { headcountId: id }],
  ['headcount.storeResult', NO_PHONE, { headcountId: id }],
];

test('every command has its rights listed here', () => {
  expect(RIGHTS.map(([name]) => name).sort()).toEqual(Object.keys(commands).sort());
});

test.each(RIGHTS)('%s may be sent by %j', (name, allowed, input) => {
  const maySend = ({ uid }) => !isRefusal(admit(trip.records, { id, name, input }, { uid }));
  expect(Object.keys(pickBy(senders, maySend))).toEqual(allowed);
});

test('only edits to the itinerary wait offline', () => {
  const offline = Object.keys(pickBy(commands, ({ waitsOffline }) => waitsOffline));
  expect(offline).toEqual(['item.add', 'item.edit', 'item.delete', 'item.restore']);
});

test.each(['item.launch', 'constructor'])('%s is no command', (name) => {
  expect(trip.run(trip.owner, name, {})).toEqual({ refusal: 'Update the app to do that' });
});
