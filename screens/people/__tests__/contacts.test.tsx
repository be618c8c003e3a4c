import { act, fireEvent, screen } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';

import { renderTripScreen } from '@/test/support/renderTripScreen';
import { setUpWorld } from '@/test/support/world';

import { AddContactsScreen } from '../contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));

const world = setUpWorld();
const REFUSED = 'Awayside cannot see your contacts';

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => world.pass());
}

test('refused contacts are explained, and can be picked once Settings allows them', async () => {
  const niamh = await world.phoneOf('Niamh');
  const trip = await world.tripOf(niamh);
  renderTripScreen(niamh, trip, AddContactsScreen);

  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });
  await press('Open contacts');
  expect(screen.getByText(REFUSED)).toBeOnTheScreen();
  await press('Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
  jest
    .mocked(Contact.getAllDetails)
    .mockResolvedValue([
      { id: '1', fullName: 'Mira Holt', phones: [{ number: '+33 6 12 34 56 78' }], emails: [] },
    ]);
  await press('Open contacts');
  await press(/Mira Holt/, 'checkbox');
  await press('Review 1 person');
  expect(screen.queryByText(REFUSED)).toBeNull();
  expect(screen.getByRole('button', { name: 'Save 1 person' })).toBeEnabled();
});
