import { inviteOf } from '@/data/trips/trip';
import { newId, SUPPLIER } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

import { joinTrip } from '../tripRequests';

const world = setUpWorld();

const WORDS = ['Race', 'Hot lap', 'Surprise', ...Object.values(SUPPLIER)];

let niamh, mira, tom, trip, race, lap, surprise;
beforeEach(async () => {
  ({ niamh, mira, tom, trip, race } = await world.party());
  lap = await niamh.addItem(trip, { title: 'Hot lap', audience: [keyOf(tom)], ...SUPPLIER });
  surprise = await niamh.addItem(trip, { title: 'Surprise', state: 'draft', venueName: 'Yacht' });
  await edit(race, SUPPLIER);
});

const keyOf = (phone) => `member:${phone.memberId(trip)}`;
const savedOn = (phone) => WORDS.filter(phone.disk.holds);

async function edit(itemId, changes) {
  await niamh.editItem(trip, itemId, changes);
  await world.pass();
}

async function lateJoiner() {
  const ola = await world.phoneOf('Ola');
  await ola.dispatch(joinTrip(inviteOf(niamh.shown(trip)).code, newId()));
  await world.pass();
  return ola;
}

test('drafts and suppliers reach admins’ phones alone', () => {
  expect(savedOn(mira)).toEqual(WORDS);
  expect(savedOn(tom)).toEqual(['Race', 'Hot lap']);
});

test('a late joiner gets what is for everyone, and not even the news of anything else', async () => {
  await edit(lap, { venueName: 'Pit lane' });
  await niamh.ask(trip, 'item.tell', { itemId: lap });
  expect(savedOn(await lateJoiner())).toEqual(['Race']);
});

test.each([false, true])(
  'an item made a draft again leaves a phone (offline: %s)',
  async (offline) => {
    tom.line.set({ offline });
    await edit(race, { state: 'draft', notes: 'Second thoughts' });
    await edit(lap, { state: 'draft' });
    tom.line.set({ offline: false });
    await world.pass();
    expect([savedOn(tom), tom.disk.holds('Second thoughts')]).toEqual([[], false]);
    expect(savedOn(mira)).toEqual(WORDS);
  },
);

test('a draft arrives when published, with nothing of what it said before', async () => {
  await edit(surprise, { state: 'published', venueName: 'Terrace' });
  expect(tom.shown(trip).item[surprise].venueName).toBe('Terrace');
  expect(tom.disk.holds('Yacht')).toBe(false);
});

test('an item follows its audience from one phone to another', async () => {
  const ola = await lateJoiner();
  await edit(lap, { audience: [keyOf(ola)] });
  await edit(race, { audience: [keyOf(tom)] });
  expect([savedOn(tom), savedOn(ola), savedOn(mira)]).toEqual([['Race'], ['Hot lap'], WORDS]);
});

test('a demoted co-admin keeps only what is for them', async () => {
  await niamh.ask(trip, 'member.setRole', { memberId: mira.memberId(trip), role: 'traveller' });
  await world.pass();
  expect(savedOn(mira)).toEqual(['Race']);
});
