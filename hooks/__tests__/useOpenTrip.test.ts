import { act } from '@testing-library/react-native';

import { signOut } from '@/store/accountRequests';
import { viewedAs } from '@/store/viewAsSlice';
import { renderOn } from '@/test/support/renderOn';
import { SUPPLIER } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

import { useOpenTrip } from '../useOpenTrip';

const world = setUpWorld();

let niamh, mira, tom, trip;
beforeEach(async () => {
  ({ niamh, mira, tom, trip } = await world.party());
  mira.dispatch(viewedAs({ tripId: trip, memberId: tom.memberId(trip) }));
});

const openOn = (phone) => renderOn(phone, () => useOpenTrip(trip)).result;

test('viewing as a traveller shows exactly what their own phone does', async () => {
  await niamh.addItem(trip, { title: 'Surprise', state: 'draft' });
  for (const [title, phone] of Object.entries({ 'Hot lap': tom, Briefing: mira })) {
    const audience = [`member:${phone.memberId(trip)}`];
    const itemId = await niamh.addItem(trip, { title, audience, ...SUPPLIER });
    await niamh.editItem(trip, itemId, { venueName: 'Pit lane' });
    await world.pass();
    await niamh.ask(trip, 'item.tell', { itemId });
  }
  await world.pass();

  const viewed = openOn(mira).current;
  expect(viewed).toEqual({ ...openOn(tom).current, isViewingAs: true });
  expect(Object.values(viewed.records.item)).toMatchObject([
    { title: 'Race' },
    { title: 'Hot lap' },
  ]);
});

test.each([
  ['the traveller is removed', 'member.remove', () => ({ memberIds: [tom.memberId(trip)] })],
  [
    'the traveller is promoted',
    'member.setRole',
    () => ({ memberId: tom.memberId(trip), role: 'coadmin' }),
  ],
  [
    'the admin is demoted',
    'member.setRole',
    () => ({ memberId: mira.memberId(trip), role: 'traveller' }),
  ],
])('it ends when %s', async (_, name, input) => {
  const open = openOn(mira);
  await act(() => niamh.ask(trip, name, input()).then(() => world.pass()));
  expect(open.current).toMatchObject({ isViewingAs: false, me: { name: 'Mira' } });
});

test('it does not wait for whoever signs in next', async () => {
  await mira.dispatch(signOut());
  await world.pass();
  expect(mira.state.viewAs).toBeNull();
});

test('the owner of an archived trip is an admin who cannot edit', async () => {
  await niamh.ask(trip, 'trip.archive', {});
  expect(openOn(niamh).current).toMatchObject({ amAdmin: true, canEdit: false });
});
