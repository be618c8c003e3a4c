import { countBy, difference, identity, intersection, keyBy, negate, omit } from 'es-toolkit';
import * as fc from 'fast-check';

import { commands } from '@/data/frame/commands';
import { getDocumentName } from '@/data/frame/paths';
import { listRecords } from '@/data/frame/records';
import { MINUTE, SECOND } from '@/data/time/instant';
import { isOver } from '@/data/trips/status';
import { tripOf } from '@/data/trips/trip';
import { histories, play } from '@/test/support/histories/history';
import { GOOD_LINE } from '@/test/support/histories/mishaps';
import { setUpWorld } from '@/test/support/world';

import { tasks, tripOpened } from '../sync/syncSlice';

const RUNS = Number(process.env.AWAYSIDE_HISTORIES ?? 25);
const SEED = Number(process.env.AWAYSIDE_SEED ?? 2027);

// Ids are counted out, so that a history plays the same way each time.
jest.mock('node:crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  const ids = { made: 0 };
  return { ...crypto, ids, randomUUID: () => crypto.hash('md5', String(ids.made++)) };
});

jest.mock('firebase-functions/logger', () => ({ error: (...report) => console.error(...report) }));

const world = setUpWorld();

const MUST_REACH = [
  ...['room', 'group', 'package', 'allotment', 'experience'].map((kind) => `a newly full ${kind}`),
  'a last place lost to a rival',
  'a changed waiting list',
  'a conflict',
  'a repeat',
  'a refusal at once',
  'a refusal after waiting',
  'a race between instances',
  'a phone that lost the trip',
  'member.merge',
  'member.replace',
  'member.setRole',
  'list.import',
];

function expectShowsWhatItMayRead(phone, tripId) {
  const access = world.ledger.accessOf(phone.uid).get(tripId);
  expect(phone.state.trips[tripId]?.access).toEqual(access);
  if (!access) return expect(phone.disk.rowsOfTrip(tripId)).toEqual([]);

  const readable = [...world.ledger.trip(tripId).documents.values()]
    .filter(
      ({ kind, readers }) => kind !== 'drop' && readers.some((key) => access.keys.includes(key)),
    )
    .map((document) => omit(document, ['operationId', 'recipientId']));
  expect(keyBy(listRecords(phone.shown(tripId)), getDocumentName)).toEqual(
    keyBy(readable, getDocumentName),
  );
}

function expectLandedOrExplained({ id, name, phone }, tripId, note) {
  const hasLanded = world.ledger.trip(tripId).receipts.get(id)?.verdict.status === 'done';
  const entry = phone.state.outbox.find(({ operation }) => operation.id === id);
  if (!entry) return expect({ name, hasLanded }).toEqual({ name, hasLanded: true });

  note('a refusal after waiting');
  expect(entry).toMatchObject({ status: 'refused', reason: expect.stringMatching(/\w/) });
  // Someone who is put off the trip cannot learn what became of their last call.
  if (hasLanded) expect(entry.reason).toBe('You are no longer on this trip');
}

function expectOutboxOrderKept(phone, sent, tripId) {
  const queuedIds = sent
    .filter((command) => command.phone === phone && commands[command.name].waitsOffline)
    .map(({ id }) => id);
  const decidedIds = [...world.ledger.trip(tripId).receipts.keys()];
  expect(intersection(decidedIds, queuedIds)).toEqual(intersection(queuedIds, decidedIds));
}

async function expectAllIsWell({ phones, server, sent, tripId }, note) {
  for (const phone of phones) phone.line.set(GOOD_LINE);
  await world.pass();
  for (const phone of phones) phone.dispatch(tripOpened(tripId));
  await world.pass(MINUTE);

  expect(server.faults.slice(0, 1)).toEqual([]);
  for (const command of sent) expectLandedOrExplained(command, tripId, note);
  for (const phone of phones) expectOutboxOrderKept(phone, sent, tripId);
  for (const phone of phones) expectShowsWhatItMayRead(phone, tripId);
  if (phones.some(({ state }) => state.session.account.departures.length > 0))
    note('a phone that lost the trip');

  // A full phone gives up a trip that its clock says is over, and warns of any other.
  const hasGivenUp = ({ state, disk, clockError }) =>
    state.sync.failing[tasks.saving] ||
    (disk.quota < Infinity && isOver(tripOf(server.records), Date.now() + clockError));
  const unwarned = phones.filter(negate(hasGivenUp));
  for (const phone of unwarned) phone.restart({ offline: true });
  await world.pass(0);
  for (const phone of unwarned) expectShowsWhatItMayRead(phone, tripId);
}

afterEach(() => jest.restoreAllMocks());

test(
  `in ${RUNS} random histories, every phone ends up right and no command goes astray`,
  async () => {
    const crashes = [];
    jest
      .spyOn(console, 'error')
      .mockImplementation((words, error) => crashes.push(`${words}: ${error?.stack}`));
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const reached = [];

    const property = fc.asyncProperty(histories, fc.context(), async (steps, context) => {
      jest.requireMock('node:crypto').ids.made = 0;
      crashes.length = 0;
      jest.clearAllMocks();
      const states = new Set();
      const note = (state) => states.add(state);

      const scene = await play(world, steps, note);
      scene.story.forEach((line) => context.log(line));
      await expectAllIsWell(scene, note).finally(() => expect(crashes.slice(0, 1)).toEqual([]));
      reached.push(...states);
    });
    await fc.assert(property, {
      numRuns: RUNS,
      seed: SEED,
      unbiased: true,
      includeErrorInReport: true,
    });

    if (process.env.AWAYSIDE_HISTORIES) console.table(countBy(reached.sort(), identity));
    expect(difference(MUST_REACH, reached)).toEqual([]);
  },
  Math.max(5 * MINUTE, RUNS * 5 * SECOND),
);
