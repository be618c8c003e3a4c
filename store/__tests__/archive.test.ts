import { inviteOf, tripOf } from '@/data/trips/trip';
import { newId, profileNamed, userNamed } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

import { answerHeadcount } from '../headcountRequests';
import { joinTrip } from '../tripRequests';

const world = setUpWorld();

let niamh, mira, tom, trip, race;
beforeEach(async () => ({ niamh, mira, tom, trip, race } = await world.party()));

const asOwner = (name) => niamh.ask(trip, name, {}).then(() => world.pass());
const statusOn = (phone) => tripOf(phone.shown(trip)).status;

test('an archived trip can be read, but not edited or joined', async () => {
  await asOwner('trip.archive');
  expect(tom.shown(trip).item[race].title).toBe('Race');
  await expect(mira.editItem(trip, race, { notes: 'Gate B' })).rejects.toThrow(
    'This trip is archived',
  );
  const ola = await world.phoneOf('Ola');
  const joining = ola.dispatch(joinTrip(inviteOf(niamh.shown(trip)).code, newId()));
  await expect(joining).rejects.toThrow('This trip is archived');
});

test('an edit that was waiting offline is refused, and keeps what was typed', async () => {
  mira.line.set({ offline: true });
  await mira.editItem(trip, race, { notes: 'Gate B' });
  await asOwner('trip.archive');
  mira.line.set({ offline: false });
  await world.pass();
  expect(mira.shown(trip).item[race].notes).toBe('Gate A');
  expect(mira.state.outbox).toMatchObject([
    { reason: 'This trip is archived', description: { typed: [{ text: 'Gate B' }] } },
  ]);
});

test('archiving closes an open headcount and keeps its result', async () => {
  const headcountId = await niamh.ask(trip, 'headcount.open', { label: 'Coach' });
  await tom.dispatch(answerHeadcount({ tripId: trip, headcountId }, 'here'));
  await asOwner('trip.archive');
  expect(mira.shown(trip).headcountResult[headcountId].tally).toEqual({
    here: 1,
    away: 0,
    excused: 0,
    noAnswer: 1,
  });
});

test('a restored trip reaches a phone that had stopped listening, and so do its changes', async () => {
  await asOwner('trip.archive');
  const listeners = jest.spyOn(tom.backend, 'watchRecords');
  tom.restart();
  await world.pass();
  expect(listeners).not.toHaveBeenCalled();

  await asOwner('trip.restore');
  await mira.editItem(trip, race, { title: 'Grand Prix' });
  await world.pass(3000);
  expect(statusOn(tom)).toBe('planning');
  expect(tom.reminders).toMatchObject([{ title: 'Grand Prix' }]);
});

test('the card of a finished trip follows its archiving and restoring', async () => {
  trip = await world.tripOf(niamh, {
    travellers: [tom],
    startDate: '2027-02-12',
    endDate: '2027-02-15',
  });
  tom.restart();
  await world.pass();
  await asOwner('trip.archive');
  expect(statusOn(tom)).toBe('archived');
  await asOwner('trip.restore');
  expect(statusOn(tom)).toBe('completed');
});

test('an emergency contact changed meanwhile is right when the trip is restored', async () => {
  await asOwner('trip.archive');
  world.ledger.profiles.set(tom.uid, { ...profileNamed('Tom'), emergencyName: 'Ciara Reyne' });
  await world.runner.issue(
    trip,
    { name: 'member.carryProfile', input: {} },
    { user: userNamed('Tom') },
  );
  await asOwner('trip.restore');
  expect(niamh.shown(trip).emergency[tom.memberId(trip)].name).toBe('Ciara Reyne');
});
