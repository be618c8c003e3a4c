import { act, screen } from '@testing-library/react-native';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useSheets } from '@/hooks/useSheets';
import { ToastContext } from '@/hooks/useToast';
import { renderTripScreen } from '@/test/support/renderTripScreen';
import { june } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

import { ItemMenu } from '../item-detail/ItemMenu';

jest.mock('../../shared/useGoBack', () => ({ useGoBack: () => jest.fn() }));

const world = setUpWorld();

async function deleteItemAndUndo(phone, tripId, itemId) {
  const item = phone.shown(tripId).item[itemId];
  const showToast = jest.fn();
  const Menu = () => (
    <ToastContext value={showToast}>
      <ItemMenu item={item} sheets={useSheets()} />
    </ToastContext>
  );
  renderTripScreen(phone, tripId, Menu);
  const { actions } = screen.UNSAFE_getByType(MenuSheet).props;
  await act(async () => {
    await actions.find(({ label }) => label === 'Delete').onPress();
    const [toast] = showToast.mock.lastCall;
    await toast.onUndo();
  });
  screen.unmount();
}

describe('after Undo restores a tied item and its fixture is put back on', () => {
  let organiser, tripId, raceId, lunchId;

  beforeEach(async () => {
    ({ niamh: organiser, trip: tripId, race: raceId } = await world.party());
    const lunch = { title: 'Lunch', type: 'meal', startAt: june(6, '12:00'), fixtureId: raceId };
    lunchId = await organiser.addItem(tripId, lunch);
  });

  async function restoreLunchAndRace() {
    await deleteItemAndUndo(organiser, tripId, lunchId);
    await organiser.editItem(tripId, raceId, { state: 'published', isPostponed: false });
    await world.pass();
  }

  test.each([
    ['cancelled', false],
    ['postponed', true],
  ])('an item that was %s with the fixture is back on', async (_label, isPostponed) => {
    await organiser.editItem(tripId, raceId, { state: 'cancelled', isPostponed });
    await restoreLunchAndRace();
    expect(organiser.shown(tripId).item[lunchId].state).toBe('published');
  });

  test('an item that was cancelled separately stays cancelled', async () => {
    await organiser.editItem(tripId, lunchId, { state: 'cancelled' });
    await organiser.editItem(tripId, raceId, { state: 'cancelled' });
    await restoreLunchAndRace();
    expect(organiser.shown(tripId).item[lunchId].state).toBe('cancelled');
  });
});

test('after Undo, an earlier offline edit still loses to the later one', async () => {
  const { niamh: organiser, mira: coadmin, trip: tripId, race: raceId } = await world.party();
  coadmin.line.set({ offline: true });
  await coadmin.editItem(tripId, raceId, { title: 'Earlier title' });
  await world.pass();
  await organiser.editItem(tripId, raceId, { title: 'Later title' });
  await deleteItemAndUndo(organiser, tripId, raceId);
  await world.pass();

  coadmin.line.set({ offline: false });
  await world.pass();

  expect(coadmin.shown(tripId).item[raceId].title).toBe('Later title');
});
