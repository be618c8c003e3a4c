import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderTripScreen } from '@/test/support/renderTripScreen';
import { setUpWorld } from '@/test/support/world';

import { PeopleSection } from '../PeopleSection';

const world = setUpWorld();

async function renderPeople({ height, fontScale }) {
  Dimensions.set({ window: { width: 320, height, scale: 2, fontScale } });
  const organiser = await world.phoneOf('Niamh');
  const tripId = await world.tripOf(organiser);
  renderTripScreen(organiser, tripId, PeopleSection);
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
