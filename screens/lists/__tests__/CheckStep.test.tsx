import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Provider } from 'react-redux';

import { TripGate } from '@/screens/shared/TripGate';
import { setUpWorld } from '@/test/support/world';

import { CheckStep } from '../import/CheckStep';
import { startingOn } from '../import/draft';

/** Row 2 has an invalid address, and the name of a member who has a different one. */
const SHEET = {
  name: '',
  rows: [
    { number: 1, cells: ['Name', 'Email'] },
    { number: 2, cells: ['Niamh', 'niamh@'] },
  ],
};
const INITIAL_DRAFT = { ...startingOn(SHEET), name: 'guests.csv', country: 'GB', hotel: '' };

const world = setUpWorld();
const navigation = createNavigationContainerRef();
const { Navigator, Screen } = createNativeStackNavigator();

function StatefulCheckStep({ onBack }) {
  const [draft, setDraft] = useState(INITIAL_DRAFT);
  const updateDraft = (change) => setDraft({ ...draft, ...change });
  return <CheckStep draft={draft} onChange={updateDraft} onBack={onBack} />;
}

async function renderCheckStep(onBack = jest.fn()) {
  const organiser = await world.phoneOf('Niamh');
  const tripId = await world.tripOf(organiser);
  const initialState = { routes: [{ name: 'TripHome' }, { name: 'Import' }] };
  render(
    <Provider store={organiser.store}>
      <NavigationContainer ref={navigation} initialState={initialState}>
        <Navigator screenLayout={({ children }) => <TripGate tripId={tripId}>{children}</TripGate>}>
          <Screen name="TripHome">{() => null}</Screen>
          <Screen name="ItemDetail">{() => null}</Screen>
          <Screen name="Import">{() => <StatefulCheckStep onBack={onBack} />}</Screen>
        </Navigator>
      </NavigationContainer>
    </Provider>,
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function correctAddress() {
  pressButton('Fix row 2');
  fireEvent.changeText(screen.getByDisplayValue('niamh@'), 'another@example.org');
  pressButton('Use this');
}

test('does not open a second sheet while the first is being dismissed', async () => {
  await renderCheckStep();
  correctAddress();
  expect(screen.queryByText('Who is Niamh?')).toBeNull();
});

test('asks for the identity of a corrected row that matches a member by name', async () => {
  await renderCheckStep();
  correctAddress();
  pressButton('Fix row 2');
  expect(screen.getByText('Who is Niamh?')).toBeOnTheScreen();
});

test('a back action calls onBack', async () => {
  const onBack = jest.fn();
  await renderCheckStep(onBack);
  act(() => navigation.goBack());
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('a link opens its screen above the import', async () => {
  await renderCheckStep();
  const linkedRoute = { name: 'ItemDetail', params: { itemId: 'ab12' } };
  act(() => navigation.reset({ routes: [{ name: 'TripHome' }, linkedRoute] }));
  expect(navigation.getRootState().routes).toMatchObject([
    { name: 'TripHome' },
    { name: 'Import' },
    linkedRoute,
  ]);
});
