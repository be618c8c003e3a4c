import { range } from 'es-toolkit';

import { tripOf } from '@/data/trips/trip';
import { setUpWorld } from '@/test/support/world';

const world = setUpWorld();

async function reopenOffline(phone) {
  await world.pass();
  phone.restart({ offline: true });
  await world.pass();
}

test('rows stay under 256 KB, even of three-byte characters', async () => {
  const { niamh, trip } = await world.party();
  for (let count = 0; count < 100; count++) await niamh.addItem(trip, { notes: '鈴'.repeat(2000) });
  await reopenOffline(niamh);

  const sizes = [...niamh.disk.rows.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(256_000);
  expect(Object.keys(niamh.state.trips[trip].copy.records.item)).toHaveLength(101);
});

test('an edit writes again only the table that it touched', async () => {
  const { niamh, tom, trip, race } = await world.party();
  const before = tom.disk.namesWith('/records/');
  await niamh.editItem(trip, race, { notes: 'Gate B' });
  await world.pass();

  const after = tom.disk.namesWith('/records/');
  expect(after).toHaveLength(before.length);
  expect(after.filter((name) => !before.includes(name))).toHaveLength(1);
});

test.each(range(7))('a save cut off after %i writes leaves one whole copy', async (writes) => {
  const { niamh, mira, trip, race } = await world.party();
  const before = mira.state.trips[trip].copy;
  await mira.editItem(trip, race, { notes: 'Gate B' });
  mira.disk.cutOffAfter(writes);
  await niamh.ask(trip, 'announcement.post', { body: 'New gate', urgent: false });
  await world.pass();
  const after = mira.state.trips[trip].copy;

  await reopenOffline(mira);
  expect([before, after]).toContainEqual(mira.state.trips[trip].copy);
  expect(mira.shown(trip).item[race].notes).toBe('Gate B');

  mira.line.set({ offline: false });
  await world.pass();
  expect(mira.state.trips[trip].copy).toEqual(after);
  expect(mira.disk.namesWith('/outbox/')).toEqual([]);
});

describe('a damaged copy', () => {
  test.each(['[{"kind":"it', '{}', '[null]'])(
    'with a row of %s opens as its cover, keeps the outbox and is loaded again',
    async (text) => {
      const { mira, tom, trip, race } = await world.party();
      mira.line.set({ offline: true });
      await mira.editItem(trip, race, { notes: 'Gate B' });
      mira.disk.rows.set(mira.disk.namesWith('/records/')[0], text);
      await reopenOffline(mira);
      expect(tripOf(mira.shown(trip)).name).toBe('Monaco weekend');
      expect(mira.state.trips[trip]).toMatchObject({ copyKeys: null, copy: { cursor: 0 } });

      mira.line.set({ offline: false });
      await reopenOffline(mira);
      for (const phone of [mira, tom]) expect(phone.shown(trip).item[race].notes).toBe('Gate B');
    },
  );

  test.each(['{"acc', '{"rows":{}}'])('with every row reading %s still starts', async (text) => {
    const { mira, trip, race } = await world.party();
    mira.line.set({ offline: true });
    await mira.editItem(trip, race, { notes: 'Gate B' });
    for (const name of mira.disk.namesWith('/users/')) mira.disk.rows.set(name, text);
    mira.restart({ offline: false });
    await world.pass();
    expect(mira.shown(trip).item[race].notes).toBe('Gate A');
    expect(mira.state.outbox).toMatchObject([{ status: 'refused' }]);
  });

  test('that cannot be read at all still starts', async () => {
    const { tom, trip, race } = await world.party();
    tom.disk.isReadable = false;
    tom.restart();
    await world.pass();
    expect(tom.shown(trip).item[race].title).toBe('Race');
  });

  test('of a trip that the user has since lost is erased too', async () => {
    const { niamh, tom, trip } = await world.party();
    tom.kill();
    tom.disk.rows.set(tom.disk.namesWith(`/trips/${trip}`)[0], '{"acc');
    await niamh.ask(trip, 'member.remove', { memberIds: [tom.memberId(trip)] });
    tom.restart();
    await world.pass();
    expect(tom.disk.namesWith(trip)).toEqual([]);
  });
});
