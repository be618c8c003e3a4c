import { commands } from '@/data/frame/commands';
import { HOUR } from '@/data/time/instant';
import { memoryLedger } from '@/test/support/memoryLedger';
import {
  MONACO,
  newId,
  PLANNING_TIME,
  profileNamed,
  RACE,
  userNamed,
} from '@/test/support/samples';

import { createRunner } from '../runner';

jest.mock('firebase-functions/logger');

const [niamh, ola] = ['Niamh', 'Ola'].map(userNamed);
const tripId = newId();

let ledger, runner;

const operation = (name, input) => ({ id: newId(), name, input, madeAt: PLANNING_TIME });
const add = (title) => operation('item.add', { ...RACE, title });
const send = (operations, user = niamh) =>
  runner.runCall({ tripId, sentAt: PLANNING_TIME, operations }, user);
const statusesOf = async (operations) => (await send(operations)).map(({ status }) => status);
const newCommits = () => ledger.trip(tripId).commits.slice(1);

beforeEach(async () => {
  ledger = memoryLedger();
  runner = createRunner(ledger, () => PLANNING_TIME);
  ledger.profiles.set(niamh.uid, profileNamed('Niamh'));
  await send([operation('trip.create', MONACO)]);
});
afterEach(() => jest.restoreAllMocks());

test('a call’s operations build on each other in one commit, and a refusal stops none', async () => {
  const first = add('Brunch');
  const rename = operation('item.edit', { itemId: first.id, from: {}, to: { title: 'Lunch' } });
  expect(await statusesOf([first, add(''), rename])).toEqual(['done', 'refused', 'done']);
  expect(newCommits()).toMatchObject([
    {
      documents: [{ id: first.id, title: 'Lunch', seq: 2 }],
      log: { aboutIds: [first.id], operations: [{ name: 'item.add' }, { name: 'item.edit' }] },
    },
  ]);
});

test('a crash keeps what came before it, and leaves what came after undecided', async () => {
  jest.spyOn(commands['item.delete'], 'decide').mockImplementationOnce(() => {
    throw new Error('A fault');
  });
  const operations = [add('Brunch'), operation('item.delete', { itemId: newId() }), add('Dinner')];
  expect(await statusesOf(operations)).toEqual(['done', 'crashed']);
  expect(await statusesOf(operations)).toEqual(['done', 'done', 'done']);
  expect(newCommits()).toMatchObject([
    { documents: [{ title: 'Brunch' }] },
    { documents: [{ title: 'Dinner' }] },
  ]);
});

test('a record whose readers cannot be worked out is a crash, not a failed call', async () => {
  jest.spyOn(commands['item.add'], 'decide').mockReturnValue({ put: [{ kind: 'item', id: 'a' }] });
  expect(await statusesOf([add('Brunch')])).toEqual(['crashed']);
  expect(newCommits()).toEqual([]);
});

test('an operation that changes nothing makes no commit', async () => {
  const outcomes = await send([operation('item.delete', { itemId: newId() })]);
  expect(outcomes).toEqual([{ status: 'done', visibleAt: 0 }]);
  expect(newCommits()).toEqual([]);
});

test('an operation is never dated in the future', async () => {
  await send([{ ...add('Brunch'), madeAt: PLANNING_TIME + HOUR }]);
  expect(newCommits()).toMatchObject([{ documents: [{ updatedAt: PLANNING_TIME }] }]);
});

test('a warm trip’s records are not read again', async () => {
  const read = jest.spyOn(ledger, 'documentsAfter');
  expect(await statusesOf([add('Brunch')])).toEqual(['done']);
  expect(read).not.toHaveBeenCalled();
});

test('calls in one instance queue, so that none has to be decided twice', async () => {
  const commit = jest.spyOn(ledger, 'commit');
  await Promise.all(['Brunch', 'Lunch', 'Dinner'].map((title) => send([add(title)])));
  expect(commit).toHaveBeenCalledTimes(3);
});

test('an outsider’s call leaves nothing in the trip', async () => {
  expect(await send([add('Brunch')], ola)).toMatchObject([{ refusal: 'You are not on this trip' }]);
  expect(ledger.trip(tripId).receipts.size).toBe(1);
});
