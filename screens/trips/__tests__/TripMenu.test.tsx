import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { noDetails } from '@/data/people/details';
import { useSheets } from '@/hooks/useSheets';
import { renderTripScreen } from '@/test/support/renderTripScreen';
import { setUpWorld } from '@/test/support/world';

import { TripMenu } from '../trip-home/menu';

const world = setUpWorld();

function MenuScreen() {
  const sheets = useSheets();
  return (
    <>
      <Button title="Trip menu" onPress={() => sheets.open('menu')} />
      <TripMenu sheets={sheets} />
    </>
  );
}

function openMenu(phone, tripId) {
  renderTripScreen(phone, tripId, MenuScreen);
  fireEvent.press(screen.getByText('Trip menu'));
}

test('offers Transfer ownership when another member has joined', async () => {
  const { niamh: owner, trip: tripId } = await world.party();
  openMenu(owner, tripId);
  expect(screen.getByText('Transfer ownership')).toBeOnTheScreen();
});

test('omits Transfer ownership when the other members are only invited', async () => {
  const owner = await world.phoneOf('Niamh');
  const tripId = await world.tripOf(owner);
  await owner.ask(tripId, 'member.add', { people: [{ ...noDetails, name: 'Mira Holt' }] });
  openMenu(owner, tripId);
  expect(screen.getByText('Archive trip')).toBeOnTheScreen();
  expect(screen.queryByText('Transfer ownership')).toBeNull();
});
