import { range } from 'es-toolkit';

import { readersOf } from '@/data/frame/kinds';
import { paths } from '@/data/frame/paths';
import { applyChanges, noRecords } from '@/data/frame/records';
import { accessByUser } from '@/data/people/access';
import { newMember, withProfile } from '@/data/people/person';
import { answerAs } from '@/dev/samples/stage';
import { firestoreLedger } from '@/functions/src/runner/firestoreLedger';
import { createRunner } from '@/functions/src/runner/runner';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import { tick } from '@/functions/src/tick';
import { personNamed } from '@/test/support/pureTrip';
import { MONACO, newId, RACE, SUPPLIER } from '@/test/support/samples';

import { documentsHolding } from './support/search';
import { setUpServer } from './support/server';
import { newInstance, storedTrip } from './support/trip';

jest.mock('firebase-functions/logger');

const server = setUpServer();

const NOT_ON_IT = 'You are not on this trip';

let db, trip, mira, tom;
beforeEach(async () => {
  ({ db } = server.services);
  trip = await storedTrip(server);
  const { tripId } = trip;
  [mira, tom] = await trip.bringIn('Mira', 'Tom');
  await trip.send('member.setRole', { memberId: mira.memberId, role: 'coadmin' });
  await trip.send('item.add', { ...RACE, ...SUPPLIER });
  await trip.send('invite.renew', {});
  await trip.send('announcement.post', { body: 'Coach at 9', urgent: true });
  const { id: headcountId } = await trip.send('headcount.open', { label: 'Coach' });
  await answerAs(server.services, { tripId, headcountId }, [tom], 'here');
  await db.doc(paths.seen(tripId, tom.uid)).set({ memberId: tom.memberId, upTo: 5 });
});

const tracesOf = ({ tripId }) => documentsHolding(db, tripId);

/** Deletes the trip on a server that dies at that batch of the erasing. */
async function deleteCutOffAt(step) {
  const batch = db.batch.bind(db);
  let made = 0;
  const batches = jest.spyOn(db, 'batch').mockImplementation(() => {
    if (made++ === step) throw new Error('The instance was shut down');
    return batch();
  });
  expect((await trip.send('trip.delete', {})).status).toBe('done');
  batches.mockRestore();
}

async function warmInstance() {
  const to = newInstance(server);
  await trip.send('item.add', RACE, { to });
  return to;
}

test('co-admins and travellers are refused the owner’s commands', async () => {
  const before = await trip.log();
  for (const name of ['trip.archive', 'trip.restore', 'trip.handOver', 'trip.delete']) {
    for (const as of [mira, tom]) {
      const { refusal } = await trip.send(name, { memberId: as.memberId }, { as });
      expect(refusal).toBe('Only the owner can do that');
    }
  }
  expect((await trip.send('trip.erase', {})).refusal).toBe('The app cannot do that');
  expect(await trip.log()).toEqual(before);
});

test('deleting leaves nothing of the trip anywhere, and all of another', async () => {
  const other = await storedTrip(server);
  const ofOther = await tracesOf(other);
  const collections = new Set((await tracesOf(trip)).map((path) => path.split('/').at(-2)));
  expect(collections).toEqual(
    new Set([
      'trips',
      'records',
      'log',
      'operations',
      'answers',
      'seen',
      'deliveries',
      'inviteCodes',
    ]),
  );

  const { id, status } = await trip.send('trip.delete', {});
  expect(status).toBe('done');
  await trip.send('trip.delete', {}, { id });
  expect(await tracesOf(trip)).toEqual([]);
  expect(await tracesOf(other)).toEqual(ofOther);
});

test.each([1, 3, 5])(
  'erasing that is cut off at batch %i has ended all access, and the tick finishes it',
  async (step) => {
    await deleteCutOffAt(step);
    const left = await tracesOf(trip);
    expect(left).toContain(paths.trip(trip.tripId));
    expect(left.filter((path) => path.startsWith('users/'))).toEqual([]);

    await tick({ ...server.services });
    expect(await tracesOf(trip)).toEqual([]);
  },
);

test('a full trip of 500 goes too', async () => {
  // Written directly, since 497 joins take a commit each.
  const put = range(497).flatMap((number) => {
    const person = personNamed(`Guest${number}`);
    return withProfile(noRecords, newMember(newId(), person, 'traveller'), person);
  });
  const [guests, batch] = [applyChanges(noRecords, { put }), db.batch()];
  for (const record of put) {
    batch.set(db.doc(paths.record(trip.tripId, record)), {
      ...record,
      seq: 1,
      readers: readersOf(record, guests),
    });
  }
  for (const [uid, access] of accessByUser(guests))
    batch.set(db.doc(paths.access(uid, trip.tripId)), access);
  await batch.commit();
  expect(await trip.all('member')).toHaveLength(500);

  await trip.send('trip.delete', {}, { to: newInstance(server) });
  expect(await tracesOf(trip)).toEqual([]);
});

describe('another instance that holds the trip in memory', () => {
  test('brings none of it back', async () => {
    const to = await warmInstance();
    await trip.send('trip.delete', {});
    expect((await trip.send('item.add', RACE, { to })).refusal).toBe(NOT_ON_IT);
    const carry = { name: 'member.carryProfile', input: {} };
    await runnerFor(server.services).issue(trip.tripId, carry, { user: tom });
    expect(await tracesOf(trip)).toEqual([]);
  });

  test('cannot restore it when it is half erased', async () => {
    const to = await warmInstance();
    await deleteCutOffAt(5);
    expect((await trip.send('trip.restore', {}, { to })).refusal).toBe(NOT_ON_IT);
    await tick(server.services);
    expect(await tracesOf(trip)).toEqual([]);
  });

  test('does not take a new trip of the same id for it', async () => {
    const to = await warmInstance();
    const { length } = await trip.log();
    await trip.send('trip.delete', {});
    server.pass(1000);
    await trip.send('trip.create', MONACO);
    for (const number of range(length))
      await trip.send('item.add', { ...RACE, title: `Lap ${number}` });
    expect((await trip.send('item.add', RACE, { as: mira, to })).refusal).toBe(NOT_ON_IT);
  });

  test.each([
    ['a change', 'erased', RACE],
    ['a change', 'half erased', RACE],
    ['a refusal', 'erased', { ...RACE, title: '' }],
  ])(
    'stores nothing of %s that it decided just before the trip was %s',
    async (_, extent, input) => {
      const ledger = firestoreLedger(server.services);
      const commit = jest.fn(ledger.commit).mockImplementationOnce(async (...decided) => {
        await (extent === 'erased' ? trip.send('trip.delete', {}) : deleteCutOffAt(5));
        return ledger.commit(...decided);
      });
      const slow = createRunner({ ...ledger, commit }, server.services.now);
      const { refusal } = await slow.issue(
        trip.tripId,
        { name: 'item.add', input },
        { user: mira },
      );
      expect(refusal).toBe(NOT_ON_IT);
      await tick(server.services);
      expect(await tracesOf(trip)).toEqual([]);
    },
  );
});
