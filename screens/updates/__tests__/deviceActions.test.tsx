import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { openURL } from 'expo-linking';
import { sendSMSAsync } from 'expo-sms';
import { Provider } from 'react-redux';

import { noDetails } from '@/data/people/details';
import { TripGate } from '@/screens/shared/TripGate';
import { setUpWorld } from '@/test/support/world';

import { NewsCard } from '../NewsCard';
import { TextSheet } from '../TextSheet';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

const world = setUpWorld();
const PHONE_NUMBERS = ['+442079460111', '+442079460222'];

let admin, tripId;

const wrapper = ({ children }) => (
  <Provider store={admin.store}>
    <NavigationContainer>
      <TripGate tripId={tripId}>{children}</TripGate>
    </NavigationContainer>
  </Provider>
);

beforeEach(async () => {
  admin = await world.phoneOf('Niamh');
  tripId = await world.tripOf(admin);
  openURL.mockReset().mockResolvedValue(true);
  sendSMSAsync.mockReset().mockResolvedValue({ result: 'sent' });
});

test.each([
  ['https://example.com/map', 'https://example.com/map'],
  ['+44 20 7946 0950', 'tel:+442079460950'],
])('pressing %s in an announcement opens %s', async (linkText, expectedUrl) => {
  const input = { body: `Use ${linkText} if lost`, urgent: false };
  const announcementId = await admin.ask(tripId, 'announcement.post', input);
  render(<NewsCard news={admin.shown(tripId).announcement[announcementId]} />, { wrapper });

  fireEvent.press(screen.getByRole('link', { name: linkText }));
  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

describe('the text sheet', () => {
  beforeEach(async () => {
    await admin.ask(tripId, 'member.add', {
      people: [
        { ...noDetails, name: 'Mira', phoneE164: PHONE_NUMBERS[0] },
        { ...noDetails, name: 'Tom', phoneE164: PHONE_NUMBERS[1] },
      ],
    });
    const guests = Object.values(admin.shown(tripId).member).filter(({ uid }) => uid === null);
    render(<TextSheet visible onClose={noop} title="Chase" people={guests} text="Come now" />, {
      wrapper,
    });
  });

  test('opens the SMS composer for one person', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Text Mira' }));
    expect(sendSMSAsync).toHaveBeenCalledWith([PHONE_NUMBERS[0]], 'Come now');
  });

  test('opens the SMS composer for everyone', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Text 2 numbers' }));
    expect(sendSMSAsync).toHaveBeenCalledWith(expect.arrayContaining(PHONE_NUMBERS), 'Come now');
  });

  test('shows an error if SMS is unavailable', async () => {
    sendSMSAsync.mockRejectedValue(new Error('SMS service not available'));
    fireEvent.press(screen.getByRole('button', { name: 'Text 2 numbers' }));
    expect(await screen.findByText('This device cannot send texts')).toBeOnTheScreen();
  });
});
