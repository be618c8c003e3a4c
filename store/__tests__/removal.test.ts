import { range } from 'es-toolkit';

import { inviteOf } from '@/data/trips/trip';
import { newId } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

import { joinTrip } from '../tripRequests';

const world = setUpWorld();

async function removeMiraWithAnEditUnsent() {
  const { niamh, mira, trip, race } = await world.party();
  mira.line.set({ offline: true });
  await mira.editItem(trip, race, { dressCode: 'Jackets' });
  await niamh.ask(trip, 'member.remove', { memberIds: [mira.memberId(trip)] });
  await world.pass();
  return { niamh, mira, trip };
}

test('a removed member’s phone erases the trip, and says what was unsent', async () => {
  const { mira, trip } = await removeMiraWithAnEditUnsent();
  mira.line.set({ offline: false });
  await world.pass();
  mira.restart({ offline: true });
  await world.pass();

  expect(mira.state.trips).toEqual({});
  expect(mira.disk.rowsOfTrip(trip)).toEqual([]);
  expect(mira.state.session.account.departures).toEqual([{ tripId: trip, name: 'Monaco weekend' }]);
  expect(mira.state.outbox).toMatchObject([
    {
      status: 'refused',
      reason: 'You are no longer on this trip',
      description: { title: 'Edit Race', typed: [{ label: 'Dress code', text: 'Jackets' }] },
    },
  ]);
});

test.each(range(5))('so it does if it is killed after %i writes of that', async (writes) => {
  const { mira, trip } = await removeMiraWithAnEditUnsent();
  mira.disk.cutOffAfter(writes);
  mira.line.set({ offline: false });
  await world.pass();
  mira.restart();
  await world.pass();

  expect(mira.disk.rowsOfTrip(trip)).toEqual([]);
  expect(mira.state.session.account.departures).toEqual([{ tripId: trip, name: 'Monaco weekend' }]);
  expect(mira.state.outbox).toMatchObject([{ status: 'refused' }]);
});

test('joining again with a new code brings the trip back and ends the notice', async () => {
  const { niamh, mira, trip } = await removeMiraWithAnEditUnsent();
  mira.line.set({ offline: false });
  await niamh.ask(trip, 'invite.renew', {});
  await mira.dispatch(joinTrip(inviteOf(niamh.shown(trip)).code, newId()));

  expect(mira.state.session.account.departures).toEqual([]);
  expect(Object.values(mira.shown(trip).item)).toMatchObject([{ title: 'Race', dressCode: '' }]);
});

test('a deleted trip leaves every phone, including one that was offline', async () => {
  const { niamh, mira, tom, trip } = await world.party();
  tom.line.set({ offline: true });
  await niamh.ask(trip, 'trip.delete', {});
  tom.line.set({ offline: false });
  await world.pass();
  for (const phone of [niamh, mira, tom]) {
    expect([phone.state.trips, phone.disk.namesWith(trip)]).toEqual([{}, []]);
  }
});

test('leaving takes the trip off that person’s phone, and them off everyone else’s', async () => {
  const { mira, tom, trip } = await world.party();
  await tom.ask(trip, 'member.leave', {});
  await world.pass();
  expect([tom.state.trips, tom.disk.namesWith(trip)]).toEqual([{}, []]);
  expect(mira.disk.holds(tom.email)).toBe(false);
});

test('a refusal that never reached them is not taken for a change that landed', async () => {
  const { niamh, mira, trip, race } = await world.party();
  mira.line.set({ offline: true });
  await mira.editItem(trip, race, { notes: 'Gate B' });
  await mira.addItem(trip, { title: 'Dinner' });
  await niamh.queue(trip, 'item.delete', { itemId: race });
  await world.pass();
  mira.line.set({ offline: false, losesReplies: true });
  await world.pass();
  await niamh.ask(trip, 'member.remove', { memberIds: [mira.memberId(trip)] });
  await world.pass();

  expect(mira.state.outbox[0]).toMatchObject({
    status: 'refused',
    description: { title: 'Edit Race' },
  });
});
