import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Provider } from 'react-redux';

import { TripGate } from '@/screens/shared/TripGate';
import { setUpWorld } from '@/test/support/world';

import { PeopleSection } from '../PeopleSection';

const world = setUpWorld();
const { Navigator, Screen } = createNativeStackNavigator();

async function renderPeople({ height, fontScale }) {
  Dimensions.set({ window: { width: 320, height, scale: 2, fontScale } });
  const organiser = await world.phoneOf('Niamh');
  const tripId = await world.tripOf(organiser);
  render(
    <Provider store={organiser.store}>
      <NavigationContainer>
        <Navigator screenLayout={({ children }) => <TripGate tripId={tripId}>{children}</TripGate>}>
          <Screen name="TripHome" component={PeopleSection} />
        </Navigator>
      </NavigationContainer>
    </Provider>,
  );
}

test('shows the tallies in a regular window', async () => {
  await renderPeople({ height: 844, fontScale: 1 });
  expect(screen.getByRole('button', { name: '1 Joined' })).toBeOnTheScreen();
});

test.each([
  { height: 568, fontScale: 1 },
  { height: 844, fontScale: 2 },
])('hides the tallies at height $height and font scale $fontScale', async (window) => {
  await renderPeople(window);
  expect(screen.queryByRole('button', { name: '1 Joined' })).toBeNull();
});
