import { DAY, HOUR, MINUTE } from '@/data/time/instant';
import { timelineOf } from '@/data/updates/timeline';
import { at } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

const world = setUpWorld();

const lossesIn = (records) => timelineOf(records).flatMap(({ lost }) => lost ?? []);

test.each([
  { earlyError: DAY, lateError: 0, firstBack: 'mira' },
  { earlyError: DAY, lateError: 0, firstBack: 'niamh' },
  { earlyError: 0, lateError: -DAY, firstBack: 'mira' },
  { earlyError: 0, lateError: -DAY, firstBack: 'niamh' },
])('the edit really made last wins: %j', async ({ earlyError, lateError, firstBack }) => {
  const party = await world.party();
  const { niamh, mira, tom, trip, race } = party;
  for (const [phone, clockError, notes] of [
    [mira, earlyError, 'Gate B'],
    [niamh, lateError, 'Gate D'],
  ]) {
    phone.clockError = clockError;
    phone.line.set({ offline: true });
    await phone.editItem(trip, race, { notes });
    await world.pass(MINUTE);
  }
  for (const phone of [party[firstBack], mira, niamh]) {
    phone.line.set({ offline: false });
    await world.pass();
  }

  for (const phone of [niamh, mira, tom]) expect(phone.shown(trip).item[race].notes).toBe('Gate D');
  expect(lossesIn(mira.shown(trip))).toEqual([{ notes: 'Gate B' }]);
  expect(lossesIn(niamh.shown(trip))).toEqual([]);
});

test('two edits queued in the same millisecond keep their order through a restart, with no conflict', async () => {
  const { niamh, tom, trip, race } = await world.party();
  jest.setSystemTime(at('2027-06-05T09:00:00.000Z'));
  niamh.line.set({ offline: true });
  for (const notes of ['Gate B', 'Gate D']) await niamh.editItem(trip, race, { notes });
  expect(niamh.state.outbox.map(({ operation }) => operation.madeAt)).toEqual([
    Date.now(),
    Date.now(),
  ]);
  niamh.restart({ offline: false });
  await world.pass();

  expect(tom.shown(trip).item[race].notes).toBe('Gate D');
  expect(niamh.state.outbox).toEqual([]);
  expect(niamh.shown(trip).notice).toEqual({});
});

test('a clock set back between two edits changes neither their order nor dates one ahead', async () => {
  const { mira, tom, trip, race } = await world.party();
  mira.line.set({ offline: true });
  await mira.editItem(trip, race, { notes: 'Gate B' });
  mira.clockError = -HOUR;
  await mira.editItem(trip, race, { notes: 'Gate D' });
  await world.pass(MINUTE);
  mira.restart({ offline: false });
  await world.pass();

  const { notes, updatedAt } = tom.shown(trip).item[race];
  expect(notes).toBe('Gate D');
  expect(updatedAt).toBeLessThanOrEqual(Date.now());
});

test('an editor whose first waiting edit loses and whose second wins is not told of a loss', async () => {
  const { niamh, mira, tom, trip, race } = await world.party();
  mira.line.set({ offline: true });
  for (const [gate, phone] of Object.entries({ B: mira, C: niamh, D: mira })) {
    await phone.editItem(trip, race, { notes: `Gate ${gate}` });
    await world.pass(MINUTE);
  }
  mira.line.set({ offline: false });
  await world.pass();

  expect(tom.shown(trip).item[race].notes).toBe('Gate D');
  expect(lossesIn(mira.shown(trip))).toEqual([]);
  expect(lossesIn(niamh.shown(trip))).toEqual([{ notes: 'Gate C' }]);
});
