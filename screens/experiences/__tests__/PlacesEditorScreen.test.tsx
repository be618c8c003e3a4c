import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR } from '@/data/time/instant';
import { renderTripScreen } from '@/test/support/renderTripScreen';
import { setUpWorld } from '@/test/support/world';

import { PlacesEditorScreen } from '../PlacesEditorScreen';

jest.mock('../../shared/useGoBack', () => ({ useGoBack: () => jest.fn() }));

const world = setUpWorld();

test('a time zone change while the editor is open leaves the closing time as it is', async () => {
  const { niamh: organiser, mira: coadmin, trip: tripId } = await world.party();
  const itemId = await organiser.addItem(tripId, { title: 'Pit walk', type: 'experience' });
  await organiser.queue(tripId, 'experience.edit', {
    id: itemId,
    from: {},
    to: { places: 8, isClaimable: true, closesBefore: 3 * HOUR },
  });
  await world.pass();
  renderTripScreen(organiser, tripId, PlacesEditorScreen, { itemId });

  await act(async () => {
    fireEvent.changeText(screen.getByDisplayValue('8'), '9');
    await coadmin.editTrip(tripId, { timeZone: 'Europe/London' });
    await world.pass();
  });
  await act(async () => {
    fireEvent.press(screen.getByText('Save places'));
    await world.pass();
  });

  expect(coadmin.shown(tripId).experience[itemId]).toMatchObject({
    places: 9,
    closesBefore: 3 * HOUR,
  });
});
