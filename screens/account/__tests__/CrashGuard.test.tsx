import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Text } from 'react-native';
import { Provider } from 'react-redux';

import { useAppState } from '@/hooks/useStore';
import { setUpWorld } from '@/test/support/world';

import { CrashGuard } from '../CrashGuard';

// The same boundary, without the timer that the phone's SDK starts as it is imported.
jest.mock('@sentry/react-native', () => require('@sentry/react'));

const world = setUpWorld();
const { Navigator, Screen } = createNativeStackNavigator();

const Home = () => <Text>{useAppState(({ outbox }) => outbox.length)} waiting</Text>;
function Broken() {
  throw new Error('Broken');
}

test('a screen that crashes shows a way back, and what was waiting is still sent', async () => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  const { mira, tom, trip, race } = await world.party();
  mira.line.set({ offline: true });
  await mira.editItem(trip, race, { notes: 'Gate B' });

  render(
    <Provider store={mira.store}>
      <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Broken' }] }}>
        <Navigator screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}>
          <Screen name="Home" component={Home} />
          <Screen name="Broken" component={Broken} />
        </Navigator>
      </NavigationContainer>
    </Provider>,
  );
  expect(screen.getByText('This screen has gone wrong')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(screen.getByText('1 waiting')).toBeOnTheScreen();

  await act(async () => {
    mira.line.set({ offline: false });
    await world.pass();
  });
  expect(tom.shown(trip).item[race].notes).toBe('Gate B');
});
