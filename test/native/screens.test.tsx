import { act, render, screen } from '@testing-library/react-native';
import { groupBy } from 'es-toolkit';
import { getInitialURL } from 'expo-linking';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { MapSettingsContext } from '@/components/venue-map/settings';
import { tripLists } from '@/data/lists/tables/lists';
import { Navigation } from '@/navigation/Navigation';
import { screens } from '@/navigation/routes';
import { ChosenLook } from '@/screens/account/ChosenLook';
import { DeadEnd } from '@/screens/shared/DeadEnd';
import { userNamed } from '@/test/support/samples';
import { seedTrip } from '@/test/support/seedTrip';
import { setUpWorld } from '@/test/support/world';

// Runs under jest-expo's iOS preset and again under its Android preset. The cases come from the
// route table, so a new route is rendered too, or fails until `getPathParams` has its parameters.

jest.mock('expo-linking', () => ({
  createURL: (path) => `awayside://${path}`,
  getInitialURL: jest.fn(),
  addEventListener: () => ({ remove: jest.fn() }),
  useLinkingURL: () => null,
}));
// jest-expo lacks the native modules of these packages, or mocks them to return undefined.
jest.mock('@sentry/react-native', () => require('@sentry/react'));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  setNotificationHandler: jest.fn(),
}));

const world = setUpWorld();

const routes = Object.entries(screens).map(([name, [component, gate, pathPattern]]) => ({
  name,
  component,
  gate,
  pathPattern,
}));
const { signedOut, firstRun, ...signedInRoutesByGate } = groupBy(routes, ({ gate }) => gate);

async function createSeededTrip() {
  const organiser = await world.phoneOf('Niamh');
  const host = await world.phoneOf('Mira');
  const traveller = await world.phoneOf('Omar');
  const tripId = await world.tripOf(organiser, { travellers: [host, traveller] });

  // With their listeners held, the phones sync once instead of after every command.
  const phones = [organiser, host, traveller];
  for (const { line } of phones) line.set({ holdsListeners: true });
  await seedTrip(async (name, input) => {
    const verdict = await world.runner.issue(tripId, { name, input }, { user: userNamed('Niamh') });
    expect(verdict).toMatchObject({ status: 'done' });
    return world.runner.read(tripId);
  });
  for (const { line } of phones) line.set({ holdsListeners: false });
  await world.pass();
  return { organiser, host, traveller, tripId };
}

function getPathParams({ organiser, host, traveller, tripId }) {
  const records = organiser.shown(tripId);
  const getFirstId = (kind) => Object.keys(records[kind])[0];
  return {
    tripId,
    aboutId: traveller.memberId(tripId),
    allotmentId: getFirstId('allotment'),
    announcementId: getFirstId('announcement'),
    code: 'K7M2QX',
    fixtureId: getFirstId('item'),
    groupId: getFirstId('group'),
    headcountId: getFirstId('headcount'),
    hostId: host.memberId(tripId),
    hotelId: getFirstId('hotel'),
    itemId: getFirstId('experience'),
    legId: getFirstId('leg'),
    listId: tripLists(records)[0].id,
    memberId: getFirstId('companion'),
    packageId: getFirstId('package'),
    questionId: getFirstId('question'),
    roomId: getFirstId('room'),
    seat: '1',
    side: 'arrival',
  };
}

function buildPath(pathPattern, params) {
  return pathPattern.replace(/:(\w+)\??/g, (_match, paramName) => {
    if (!params[paramName]) throw new Error(`getPathParams has no value for :${paramName}`);
    return params[paramName];
  });
}

async function renderAppAtPath(phone, path) {
  jest.mocked(getInitialURL).mockResolvedValue(`awayside://${path}`);
  render(
    <Provider store={phone.store}>
      <GestureHandlerRootView>
        <ChosenLook>
          <MapSettingsContext value={{ hasAndroidKey: true }}>
            <Navigation />
          </MapSettingsContext>
        </ChosenLook>
      </GestureHandlerRootView>
    </Provider>,
  );
  // The first pass loads the fonts, and the second resolves the initial URL.
  await act(() => world.pass());
  await act(() => world.pass());
}

/** React logs an error that an error boundary catches, so a crash shows in `console.error`. */
function expectRendered(component) {
  expect(console.error).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryAllByType(component).length).toBe(1);
  expect(screen.UNSAFE_queryByType(DeadEnd)?.props).toBeUndefined();
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
});

test.each(signedOut)('$name renders for a signed-out user', async (route) => {
  const phone = await world.phoneOf('Niamh');
  await phone.backend.signOut();
  await world.pass();

  await renderAppAtPath(phone, route.pathPattern);

  expectRendered(route.component);
});

test.each(firstRun)('$name renders for a user with no profile', async (route) => {
  const phone = await world.phoneOf('Niamh');
  await phone.backend.signIn({ email: 'newuser@example.com' });
  await world.pass();

  await renderAppAtPath(phone, route.pathPattern);

  expectRendered(route.component);
});

test.each(Object.values(signedInRoutesByGate).flat())(
  '$name renders for a signed-in user',
  async (route) => {
    const trip = await createSeededTrip();
    // Only a party's lead can open WardDetails.
    const phone = route.name === 'WardDetails' ? trip.traveller : trip.organiser;

    await renderAppAtPath(phone, buildPath(route.pathPattern, getPathParams(trip)));

    expectRendered(route.component);
  },
);

describe.each(['organiser', 'traveller'])('TripHome for the %s', (role) => {
  test.each(['itinerary', 'people', 'flights', 'updates', 'map'])(
    'renders the %s section',
    async (section) => {
      const trip = await createSeededTrip();

      await renderAppAtPath(trip[role], `trips/${trip.tripId}?section=${section}`);

      expectRendered(screens.TripHome[0]);
    },
  );
});
