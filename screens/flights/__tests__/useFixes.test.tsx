import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { EVERYONE } from '@/data/frame/keys';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { ToastContext } from '@/hooks/useToast';
import { OpenTripContext } from '@/hooks/useTrip';
import { setUpWorld } from '@/test/support/world';

import { useFixes } from '../leg/useFixes';

const world = setUpWorld();
const showToast = jest.fn();

let organiser, tripId, itemId, memberId;

beforeEach(async () => {
  const party = await world.party();
  ({ niamh: organiser, trip: tripId, race: itemId } = party);
  memberId = party.tom.memberId(tripId);
});

const TripProvider = ({ children }) => (
  <OpenTripContext value={useOpenTrip(tripId)}>{children}</OpenTripContext>
);

const Providers = ({ children }) => (
  <Provider store={organiser.store}>
    <NavigationContainer>
      <ToastContext value={showToast}>
        <TripProvider>{children}</TripProvider>
      </ToastContext>
    </NavigationContainer>
  </Provider>
);

async function takeMemberOffItem() {
  const { result } = renderHook(() => useFixes({ id: 'leg' }), { wrapper: Providers });
  const item = organiser.shown(tripId).item[itemId];
  const fixes = result.current({ id: itemId, what: 'item', item, memberIds: [memberId] });
  await act(async () => {
    await fixes.find(({ label }) => label === 'Take them off it').onPress();
    await world.pass();
  });
}

test('taking a member off an item offers Undo', async () => {
  await takeMemberOffItem();
  expect(showToast).toHaveBeenLastCalledWith({
    message: 'Took 1 person off Race',
    onUndo: expect.any(Function),
  });
});

describe('taking a member off an item with limited places', () => {
  beforeEach(async () => {
    await organiser.ask(tripId, 'experience.edit', {
      id: itemId,
      from: { places: 0 },
      to: { places: 2 },
    });
    await organiser.ask(tripId, 'place.give', { itemId, memberIds: [memberId], mayWait: false });
    await takeMemberOffItem();
  });

  test('frees their place', () => {
    expect(organiser.shown(tripId).experience[itemId].taken).toBe(0);
  });

  test('leaves the item open to everyone', () => {
    expect(organiser.shown(tripId).item[itemId].audience).toEqual([EVERYONE]);
  });

  test('offers no Undo, which could not restore the place', () => {
    expect(showToast).toHaveBeenLastCalledWith({ message: 'Took 1 person off Race' });
  });
});
