import { pickBy } from 'es-toolkit';
import { existsSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { personNamed, pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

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
trip.run(trip.owner, 'member.remove', { memberIds: [senders.removed.id] });

const id = newId();
/** Each area's rows: the command, who may send it, an input, and whether it works offline or archived. */
const RIGHTS = readdirSync('data')
  .map((area) => resolve('data', area, '__tests__/rights.ts'))
  .filter(existsSync)
  .flatMap((file) => require(file).default);

const namesMarked = (mark) => RIGHTS.filter((row) => row.includes(mark)).map(([name]) => name);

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
  expect(taken.map(([name]) => name)).toEqual(namesMarked('archived'));
});

test('only the commands that are meant to wait offline do', () => {
  const offline = Object.keys(pickBy(commands, ({ waitsOffline }) => waitsOffline));
  expect(offline.sort()).toEqual(namesMarked('offline').sort());
});

test.each(['item.launch', 'constructor'])('%s is no command', (name) => {
  expect(trip.run(trip.owner, name, {})).toEqual({ refusal: 'Update the app to do that' });
});
