import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { TripGate } from '@/screens/shared/TripGate';
import { setUpWorld } from '@/test/support/world';

import { AnswerButtons } from '../AnswerButtons';
import { useOwnAnswer } from '../useOwnAnswer';

jest.mock('../useOwnAnswer', () => ({ useOwnAnswer: jest.fn() }));
jest.mock('@/hooks/usePings', () => ({ usePing: () => jest.fn() }));

const world = setUpWorld();

beforeEach(async () => {
  const admin = await world.phoneOf('Niamh');
  const traveller = await world.phoneOf('Omar');
  const tripId = await world.tripOf(admin, { travellers: [traveller] });
  const headcountId = await admin.ask(tripId, 'headcount.open', { label: 'Coach' });
  useOwnAnswer.mockReturnValue({ value: null, isUnavailable: false });
  render(
    <Provider store={traveller.store}>
      <NavigationContainer>
        <TripGate tripId={tripId}>
          <AnswerButtons headcountId={headcountId} />
        </TripGate>
      </NavigationContainer>
    </Provider>,
  );
});

test('shows an acknowledged answer while the listener is stalled', async () => {
  fireEvent.press(screen.getByText("I'm here"));
  await act(() => world.pass());
  expect(screen.getByText("You said “I'm here”")).toBeTruthy();
});

test('prefers a newer answer from the listener', async () => {
  fireEvent.press(screen.getByText("I'm here"));
  useOwnAnswer.mockReturnValue({ value: { answer: 'away', at: Date.now() }, isUnavailable: false });
  await act(() => world.pass());
  expect(screen.getByText('You said “Not with group”')).toBeTruthy();
});
