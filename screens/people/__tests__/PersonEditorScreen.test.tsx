import { act, fireEvent, screen } from '@testing-library/react-native';

import { noDetails } from '@/data/people/details';
import { renderTripScreen } from '@/test/support/renderTripScreen';
import { setUpWorld } from '@/test/support/world';

import { PersonEditorScreen } from '../editor';

const world = setUpWorld();

test('warns of a name that is on the roster in another word order', async () => {
  const organiser = await world.phoneOf('Niamh');
  const tripId = await world.tripOf(organiser);
  await organiser.ask(tripId, 'member.add', { people: [{ ...noDetails, name: 'Mira Holt' }] });
  renderTripScreen(organiser, tripId, PersonEditorScreen);

  await act(async () =>
    fireEvent.changeText(screen.getByPlaceholderText('First and last name'), 'Holt, Mira'),
  );

  expect(screen.getByText('Someone with this name is already on the roster')).toBeOnTheScreen();
});
