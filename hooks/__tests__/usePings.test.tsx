import { act, renderHook } from '@testing-library/react-native';
import { delay, noop } from 'es-toolkit';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { MINUTE, SECOND } from '@/data/time/instant';
import { signOut } from '@/store/accountRequests';
import { setUpWorld } from '@/test/support/world';

import { useOpenTrip } from '../useOpenTrip';
import { usePing } from '../usePings';
import { OpenTripContext } from '../useTrip';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const world = setUpWorld();

let tom, trip;
beforeEach(async () => {
  ({ tom, trip } = await world.party());
  tom.backend.savePing = jest.fn(async () => {});
  AppState.currentState = 'active';
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync
    .mockReset()
    .mockImplementation(() =>
      delay(10 * SECOND).then(() => ({ coords: { latitude: 43.7, longitude: 7.4, accuracy: 9 } })),
    );
});

const share = (isOn) => tom.queue(trip, 'location.share', { isOn }).then(() => world.pass());

function InTrip({ children }) {
  const open = useOpenTrip(trip);
  return open && <OpenTripContext value={open}>{children}</OpenTripContext>;
}

/** Pings, and does something else while the fix is on its way. */
async function pingWhile(meanwhile = noop) {
  const { result } = renderHook(usePing, {
    wrapper: ({ children }) => (
      <Provider store={tom.store}>
        <InTrip>{children}</InTrip>
      </Provider>
    ),
  });
  await act(async () => {
    void result.current();
    await world.pass();
    await meanwhile();
    await world.pass(MINUTE);
  });
}

test('a ping goes once, with sharing on and permission granted', async () => {
  await share(true);
  await pingWhile();
  expect(tom.backend.savePing.mock.calls).toEqual([
    [trip, 'tom', { memberId: tom.memberId(trip), lat: 43.7, lng: 7.4, accuracyM: 9 }],
  ]);
});

test.each([
  [false, 'granted'],
  [true, 'denied'],
  [true, 'undetermined'],
])('with sharing %s and permission %s, no fix is even asked for', async (isOn, status) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  await share(isOn);
  await pingWhile();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
  ['the app has gone to the background', () => (AppState.currentState = 'background')],
  ['they have signed out', () => tom.dispatch(signOut())],
  [
    'sharing has stopped, though the server has yet to hear',
    () => {
      tom.backend.runCommands = () => new Promise(noop);
      return share(false);
    },
  ],
])('a slow fix is dropped if %s', async (_, meanwhile) => {
  await share(true);
  await pingWhile(meanwhile);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalled();
  expect(tom.backend.savePing).not.toHaveBeenCalled();
});
