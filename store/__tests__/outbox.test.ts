import { range } from 'es-toolkit';

import { commands } from '@/data/frame/commands';
import { HOUR, MINUTE } from '@/data/time/instant';
import { setUpWorld } from '@/test/support/world';

import { discarded, retried } from '../outbox/outboxSlice';
import { tryAgainNow } from '../sync/connection';

const world = setUpWorld();

let niamh, mira, tom, trip, race;
beforeEach(async () => ({ niamh, mira, tom, trip, race } = await world.party()));
afterEach(() => jest.restoreAllMocks());

const notesOn = (phone) => phone.shown(trip).item[race].notes;
const titlesOn = (phone) => Object.values(phone.shown(trip).item).map(({ title }) => title);

test('edits made offline show at once, outlast a restart and land in order', async () => {
  mira.line.set({ offline: true });
  for (const gate of range(1, 61)) await mira.editItem(trip, race, { notes: `Gate ${gate}` });
  expect(notesOn(mira)).toBe('Gate 60');

  mira.restart();
  await world.pass();
  await mira.editItem(trip, race, { notes: `${notesOn(mira)}, north side` });
  mira.restart({ offline: false });
  await world.pass();
  expect(notesOn(tom)).toBe('Gate 60, north side');
  expect(mira.state.outbox).toEqual([]);
  expect(Object.values(mira.shown(trip).notice)).toMatchObject([{ topic: 'role' }]);
});

test('an add whose reply is lost lands once, with the edit queued behind it', async () => {
  mira.line.set({ losesReplies: true });
  const dinner = await mira.addItem(trip, { title: 'Dinner' });
  await world.pass();
  await mira.editItem(trip, dinner, { notes: 'Terrace' });
  await world.pass(HOUR);
  expect(mira.state.outbox).toMatchObject([{ status: 'waiting' }, { status: 'waiting' }]);

  mira.line.set({ losesReplies: false });
  await world.pass(MINUTE);
  expect(titlesOn(tom)).toEqual(['Race', 'Dinner']);
  expect(tom.shown(trip).item[dinner].notes).toBe('Terrace');
  expect(mira.state.outbox).toEqual([]);
  expect(Object.values(mira.shown(trip).notice)).toMatchObject([{ topic: 'role' }]);
});

test.each(['holdsReplies', 'holdsListeners'])(
  'nothing flickers on a line that %s',
  async (fault) => {
    const sights = [];
    mira.store.subscribe(() => notesOn(mira) !== sights.at(-1) && sights.push(notesOn(mira)));
    mira.line.set({ [fault]: true });
    await mira.editItem(trip, race, { notes: 'Gate B' });
    await world.pass();
    await mira.editItem(trip, race, { notes: 'Gate D' });
    await world.pass();
    expect(mira.state.outbox).toHaveLength(2);

    mira.line.set({ [fault]: false });
    await world.pass();
    expect(sights).toEqual(['Gate B', 'Gate D']);
    expect(mira.state.outbox).toEqual([]);
  },
);

test('an add that still awaits its reply does not bring back what was since deleted', async () => {
  mira.line.set({ holdsReplies: true });
  const dinner = await mira.addItem(trip, { title: 'Dinner' });
  await world.pass();
  await niamh.queue(trip, 'item.delete', { itemId: dinner });
  await world.pass();
  expect(titlesOn(mira)).toEqual(['Race']);
});

test('a change that lands at once is not replayed after a restart', async () => {
  const dinner = await mira.addItem(trip, { title: 'Dinner' });
  await world.pass();
  await niamh.queue(trip, 'item.delete', { itemId: dinner });
  await world.pass();

  mira.restart({ offline: true });
  await world.pass();
  expect(mira.state.outbox).toEqual([]);
  expect(titlesOn(mira)).toEqual(['Race']);
});

test('a change made during a slow save is kept by it', async () => {
  mira.line.set({ offline: true });
  await mira.editItem(trip, race, { notes: 'Gate B' });
  mira.disk.writeTime = 200;
  void mira.editItem(trip, race, { notes: 'Gate D' });
  mira.disk.cutOffAfter(2);
  await world.pass();

  mira.restart();
  await world.pass();
  expect(notesOn(mira)).toBe('Gate D');
});

test('nothing is sent before it is saved', async () => {
  mira.disk.cutOffAfter(0);
  void mira.editItem(trip, race, { notes: 'Gate B' });
  await world.pass(MINUTE);
  expect(notesOn(tom)).toBe('Gate A');
});

test('what the phone itself refuses is not queued', async () => {
  await expect(tom.addItem(trip)).rejects.toThrow('Only organisers can do that');
  await expect(mira.addItem(trip, { title: ' ' })).rejects.toMatchObject({ field: 'title' });
  expect([...tom.state.outbox, ...mira.state.outbox]).toEqual([]);
});

test('a refusal is kept with what was typed until it is discarded, and blocks nothing', async () => {
  mira.line.set({ offline: true });
  await mira.editItem(trip, race, { notes: 'Bring ear plugs' });
  await mira.addItem(trip, { title: 'Dinner' });
  await niamh.queue(trip, 'item.delete', { itemId: race });
  await world.pass();
  mira.line.set({ offline: false });
  await world.pass();
  mira.restart({ offline: true });
  await world.pass();

  expect(titlesOn(tom)).toEqual(['Dinner']);
  expect(mira.state.outbox).toMatchObject([
    {
      status: 'refused',
      reason: 'This item is no longer in the itinerary',
      description: { title: 'Edit Race', typed: [{ label: 'Notes', text: 'Bring ear plugs' }] },
    },
  ]);
  mira.dispatch(discarded(mira.state.outbox[0].operation.id));
  await world.pass();
  expect(mira.disk.holds('ear plugs')).toBe(false);
});

test('a change that keeps crashing the server is set aside alone, and can be retried', async () => {
  world.ledger.isUnfit = ({ documents }) => documents.some(({ title }) => title === 'Lunch');
  mira.line.set({ offline: true });
  for (const title of ['Brunch', 'Lunch', 'Dinner']) await mira.addItem(trip, { title });
  mira.line.set({ offline: false });
  await world.pass(MINUTE);
  expect(titlesOn(tom)).toEqual(['Race', 'Brunch', 'Dinner']);
  expect(titlesOn(mira)).toEqual(['Race', 'Brunch', 'Dinner']);
  expect(mira.state.outbox).toMatchObject([
    { status: 'setAside', description: { title: 'Add Lunch' } },
  ]);

  world.ledger.isUnfit = () => false;
  mira.dispatch(retried(mira.state.outbox[0].operation.id));
  await world.pass();
  expect(titlesOn(tom)).toContain('Lunch');
  expect(mira.state.outbox).toEqual([]);
});

test('a waiting change that crashes on the phone does not take the trip with it', async () => {
  mira.line.set({ offline: true });
  await mira.editItem(trip, race, { notes: 'Gate B' });
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(commands['item.edit'], 'decide').mockImplementation(() => {
    throw new Error('A fault in a new release');
  });
  mira.restart();
  await world.pass();
  expect(notesOn(mira)).toBe('Gate A');
  expect(mira.state.outbox).toHaveLength(1);
});

test('a sign of a connection during a send that then fails is not missed', async () => {
  mira.line.set({ losesReplies: true });
  await mira.editItem(trip, race, { notes: 'Gate B' });
  await world.pass(MINUTE);
  let fail;
  jest
    .spyOn(mira.backend, 'runCommands')
    .mockReturnValueOnce(new Promise((_resolve, reject) => (fail = reject)));
  await world.pass(MINUTE);

  mira.line.set({ losesReplies: false });
  mira.dispatch(tryAgainNow());
  fail(new Error('Timed out'));
  await world.pass();
  expect(mira.state.outbox).toEqual([]);
});
