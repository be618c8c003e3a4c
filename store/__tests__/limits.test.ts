import { range } from 'es-toolkit';

import { Refused } from '@/api/failure';
import { TOO_LARGE, TOO_MANY_CALLS } from '@/data/frame/protocol';
import { noDetails } from '@/data/people/details';
import { MINUTE } from '@/data/time/instant';
import { MAX_RECORDS } from '@/functions/src/limits/tripSize';
import { createRunner } from '@/functions/src/runner/runner';
import { itemEdit } from '@/test/support/edits';
import { newId, RACE } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

const world = setUpWorld();

const wordy = (count) => ({
  people: range(count).map((index) => ({
    ...noDetails,
    name: `Guest ${index}`,
    notes: 'n'.repeat(1000),
  })),
});

test('an outbox too large for one call goes in several, and nothing is blamed', async () => {
  const { mira, trip } = await world.party();
  const runCommands = jest.spyOn(mira.backend, 'runCommands');
  mira.line.set({ offline: true });
  await mira.queue(trip, 'member.add', wordy(240));
  await mira.queue(trip, 'member.add', wordy(240));
  mira.line.set({ offline: false });
  await world.pass();

  expect(runCommands.mock.calls.map(([{ operations }]) => operations.length)).not.toContain(2);
  expect(mira.state.outbox).toEqual([]);
  expect(Object.keys(mira.shown(trip).member)).toHaveLength(483);
});

test('a change too large for the phone to read back is refused before it is saved', async () => {
  const { mira, trip } = await world.party();
  await expect(mira.queue(trip, 'member.add', wordy(490))).rejects.toThrow(TOO_LARGE);
  expect(mira.disk.namesWith('/outbox/')).toEqual([]);
});

test('a phone that is told to slow down keeps its changes waiting', async () => {
  const { mira, tom, trip, race } = await world.party();
  const runCommands = jest
    .spyOn(mira.backend, 'runCommands')
    .mockRejectedValue(new Refused(TOO_MANY_CALLS));
  await mira.editItem(trip, race, { notes: 'Gate B' });
  await world.pass(MINUTE);
  expect(mira.state.outbox).toMatchObject([{ status: 'waiting', crashes: 0 }]);

  runCommands.mockRestore();
  await world.pass(MINUTE);
  expect(tom.shown(trip).item[race].notes).toBe('Gate B');
});

test('a trip at its limit refuses to grow, but takes edits and deletions', async () => {
  const { niamh, mira, tom, trip, race } = await world.party();
  const edit = itemEdit(niamh.shown(trip), race, { notes: 'Gate B' });
  for (const phone of [niamh, mira, tom]) phone.kill();
  const { documents } = world.ledger.trip(trip);
  for (let index = documents.size; index < MAX_RECORDS; index++) {
    documents.set(`chase.${index}`, {
      kind: 'chase',
      id: String(index),
      seq: 1,
      readers: ['admins'],
    });
  }

  const sentAt = Date.now();
  const operations = [
    ['item.add', RACE],
    ['item.edit', edit],
    ['item.delete', { itemId: race }],
    ['item.add', RACE],
  ].map(([name, input]) => ({ id: newId(), name, input, madeAt: sentAt }));
  const [first, ...rest] = await createRunner(world.ledger, Date.now).runCall(
    { tripId: trip, sentAt, operations },
    niamh,
  );
  expect(first.refusal).toMatch('This trip cannot hold any more');
  expect(rest.map(({ status }) => status)).toEqual(['done', 'done', 'done']);
});
