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
const OWNER = ['owner'];
const NO_PHONE = [];

const RIGHTS = [
  ['trip.create', Object.keys(senders), MONACO],
  ['trip.advance', NO_PHONE, {}],
  ['trip.edit', ADMINS, { from: {}, to: {}, items: 'keep' }],
  ['trip.archive', OWNER, {}],
  ['trip.restore', OWNER, {}],
  ['trip.handOver', OWNER, { memberId: id }],
  ['trip.delete', OWNER, {}],
  ['trip.erase', NO_PHONE, {}],
  ['invite.renew', ADMINS, {}],
  ['member.join', NO_PHONE, { code: 'ABC234' }],
  ['member.carryProfile', NO_PHONE, {}],
  ['member.setRole', ADMINS, { memberId: id, role: 'coadmin' }],
  ['member.remove', ADMINS, { memberId: id }],
  ['member.leave', [...ADMINS, 'traveller'], {}],
  ['item.add', ADMINS, RACE],
  ['item.edit', ADMINS, { itemId: id, from: {}, to: {} }],
  ['item.delete', ADMINS, { itemId: id }],
  ['item.restore', ADMINS, { itemId: id, fields: RACE, sortIndex: 0 }],
  ['item.repeat', ADMINS, { itemId: id, days: ['2027-06-04'], pass: null }],
  ['item.place', ADMINS, { itemId: id, afterIds: [], day: '2027-06-04' }],
  ['item.sortDay', ADMINS, { day: '2027-06-04' }],
  ['item.tell', ADMINS, { itemId: id }],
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

test('an archived trip refuses all but the commands on who holds it, and on their own details', () => {
  const archived = pureTrip();
  archived.run(archived.owner, 'trip.archive', {});
  const sender = { uid: archived.owner.uid, isServer: true };
  const taken = RIGHTS.filter(
    ([name, , input]) =>
      admit(archived.records, { id, name, input }, sender).refusal !== 'This trip is archived',
  );
  expect(taken.map(([name]) => name)).toEqual([
    'trip.archive',
    'trip.restore',
    'trip.handOver',
    'trip.delete',
    'trip.erase',
    'member.carryProfile',
    'member.leave',
    'headcount.storeResult',
  ]);
});

test('only edits to the trip and its itinerary wait offline', () => {
  const offline = Object.keys(pickBy(commands, ({ waitsOffline }) => waitsOffline));
  expect(offline).toEqual([
    'trip.edit',
    'item.add',
    'item.edit',
    'item.repeat',
    'item.delete',
    'item.restore',
    'item.place',
    'item.sortDay',
  ]);
});

test.each(['item.launch', 'constructor'])('%s is no command', (name) => {
  expect(trip.run(trip.owner, name, {})).toEqual({ refusal: 'Update the app to do that' });
});
