import { range } from 'es-toolkit';

import { MINUTE, SECOND } from '@/data/time/instant';
import { june, newId } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

import { signOut } from '../accountRequests';
import { nudged } from '../sync/syncSlice';
import { askAfterOutbox } from '../tripRequests';

const world = setUpWorld();

const FOR_THE_RACE = {
  at: june(6, '14:30'),
  title: 'Race',
  body: 'Starts 15:00',
  path: expect.any(String),
};

let niamh, mira, tom, trip, race;
beforeEach(async () => {
  ({ niamh, mira, tom, trip, race } = await world.party());
  await settle();
});

const settle = () => world.pass(3 * SECOND);
const edit = (changes) => niamh.editItem(trip, race, changes).then(settle);

async function reopenAt(time) {
  jest.setSystemTime(time);
  tom.restart();
  await settle();
}

test('a reminder comes half an hour before people are due, and follows edits', async () => {
  expect(tom.reminders).toEqual([FOR_THE_RACE]);
  await edit({ meetAt: june(6, '14:00'), meetPoint: 'Lobby', timing: 'pencilled' });
  expect(tom.reminders).toEqual([
    {
      at: june(6, '13:30'),
      title: 'Race',
      body: 'Meet 14:00 · Lobby · time to be confirmed',
      path: `trips/${trip}/items/${race}`,
    },
  ]);
});

test('an admin’s own reminders follow an edit that is still unsent', async () => {
  niamh.line.set({ offline: true });
  await edit({ startAt: june(6, '16:00') });
  expect(niamh.reminders).toMatchObject([{ at: june(6, '15:30') }]);
});

test('a cancelled boat trip reminds nobody, and its people are told once that it is off', async () => {
  await edit({ state: 'draft' });
  const itemId = await niamh.addItem(trip, { title: 'Boat trip', startAt: june(5, '18:00') });
  await reopenAt(june(5, '12:00'));
  expect(tom.reminders).toMatchObject([{ at: june(5, '17:30') }]);

  const tell = (phone) =>
    phone.dispatch(askAfterOutbox(trip, { name: 'item.tell', input: { itemId } }, newId()));
  await niamh.editItem(trip, itemId, { state: 'cancelled' });
  await tell(niamh);
  await tell(mira);
  await settle();

  expect([niamh, mira, tom].flatMap(({ reminders }) => reminders)).toEqual([]);
  const body = 'Boat trip (Sat 5 Jun) is cancelled.';
  expect(world.ledger.trip(trip).commits.flatMap(({ deliveries }) => deliveries)).toMatchObject([
    { channel: 'push', recipients: [mira.uid, tom.uid], body },
    { channel: 'mail', recipients: [mira.email, tom.email], body },
  ]);
});

test.each([
  ['the item is deleted', () => niamh.queue(trip, 'item.delete', { itemId: race })],
  ['it becomes a draft', () => edit({ state: 'draft' })],
  ['its time becomes unknown', () => edit({ timing: 'unknown', startAt: june(6, '23:59') })],
  ['it becomes free time', () => edit({ type: 'free' })],
  ['they leave its audience', () => edit({ audience: [`member:${tom.memberId(trip)}`] })],
  ['the trip is archived', () => niamh.ask(trip, 'trip.archive', {})],
  ['the trip is deleted', () => niamh.ask(trip, 'trip.delete', {})],
  [
    'they are removed',
    () => niamh.ask(trip, 'member.remove', { memberIds: [mira.memberId(trip)] }),
  ],
  ['they leave', () => mira.ask(trip, 'member.leave', {})],
  ['they sign out', () => mira.dispatch(signOut())],
])('even an admin’s reminder goes when %s', async (_, happen) => {
  expect(mira.reminders).toEqual([FOR_THE_RACE]);
  await happen();
  await settle();
  expect(mira.reminders).toEqual([]);
});

test('a check-in has a reminder only if the group meets for it', async () => {
  await edit({ type: 'hotel' });
  expect(tom.reminders).toEqual([]);
  await edit({ meetAt: june(6, '14:45') });
  expect(tom.reminders).toMatchObject([{ at: june(6, '14:15') }]);
});

test.each([
  ['on the day after the trip', '2027-06-05'],
  ['that the dates have left behind', '2027-06-03'],
])('the reminder for an item %s still follows it', async (_, endDate) => {
  await niamh.editTrip(trip, { endDate });
  await reopenAt(june(6, '08:00'));
  await edit({ startAt: june(6, '12:00') });
  expect(tom.reminders).toMatchObject([{ at: june(6, '11:30') }]);
});

test('the soonest 60 of all trips are set, and the rest as those pass', async () => {
  const other = await world.tripOf(niamh, { travellers: [tom] });
  for (const number of range(60)) {
    await niamh.addItem(other, {
      title: `Lap ${number}`,
      startAt: june(5, '10:00') + number * MINUTE,
    });
  }
  await settle();
  const titles = () => tom.reminders.map(({ title }) => title);
  expect(titles()).toEqual(range(60).map((number) => `Lap ${number}`));

  jest.setSystemTime(june(5, '09:30'));
  tom.dispatch(nudged());
  await settle();
  expect(titles()).toEqual([...range(1, 60).map((number) => `Lap ${number}`), 'Race']);
});
