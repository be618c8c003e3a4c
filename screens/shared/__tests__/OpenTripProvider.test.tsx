import { useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useTrip } from '@/hooks/useTrip';

import { OpenTripProvider } from '../OpenTripProvider';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const TripName = () => <Text>{useTrip().trip.name}</Text>;

function createScreen({ name, isFocused }) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return (
    <OpenTripProvider value={{ trip: { name } }}>
      <TripName />
    </OpenTripProvider>
  );
}

beforeEach(() => {
  render(createScreen({ name: 'Rome', isFocused: true }));
});

test('a focused screen receives a change', () => {
  screen.rerender(createScreen({ name: 'Paris', isFocused: true }));
  expect(screen.getByText('Paris')).toBeOnTheScreen();
});

test('a covered screen keeps its last value', () => {
  screen.rerender(createScreen({ name: 'Paris', isFocused: false }));
  expect(screen.getByText('Rome')).toBeOnTheScreen();
});

test('a screen that regains focus receives the changes made while it was covered', () => {
  screen.rerender(createScreen({ name: 'Paris', isFocused: false }));
  screen.rerender(createScreen({ name: 'Paris', isFocused: true }));
  expect(screen.getByText('Paris')).toBeOnTheScreen();
});
