import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { notificationTaps } from '@/device/notification-taps';

import { links } from '../links';

jest.mock('expo-linking', () => ({ createURL: () => 'awayside://', addEventListener: jest.fn() }));
jest.mock('@/device/notification-taps', () => ({ notificationTaps: { watch: jest.fn() } }));
jest.mock('@/api/settings', () => ({}));
jest.mock('../routes', () => ({ screens: {} }));
jest.useFakeTimers();

const TRIP_PATH = 'trips/ab12?section=updates';
const TRIP_URL = `awayside://${TRIP_PATH}`;
const navigateToUrl = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  links.subscribe(navigateToUrl);
});

afterEach(() => jest.restoreAllMocks());

function OpenSheet({ title, unmountsOnClose = false, children = null }) {
  const [isVisible, setVisible] = useState(true);
  if (unmountsOnClose && !isVisible) return null;
  return (
    <Sheet title={title} visible={isVisible} onClose={() => setVisible(false)}>
      {children}
    </Sheet>
  );
}

async function openLink() {
  const [, onUrl] = addEventListener.mock.lastCall;
  await act(async () => void onUrl({ url: TRIP_URL }));
}

async function tapNotification() {
  const [onTap] = notificationTaps.watch.mock.lastCall;
  await act(async () => void onTap(TRIP_PATH));
}

const getModal = (title) => screen.UNSAFE_getByProps({ 'aria-label': title, transparent: true });
const finishDismissal = (title) => act(async () => fireEvent(getModal(title), 'dismiss'));

test.each([
  ['a link', openLink],
  ['a notification', tapNotification],
])('%s closes an open sheet', async (_source, openTrip) => {
  render(<OpenSheet title="Menu" />);
  await openTrip();
  expect(getModal('Menu').props.visible).toBe(false);
});

test('a link is followed at once if no sheet is open', async () => {
  render(<Sheet title="Menu" visible={false} onClose={jest.fn()} />);
  await openLink();
  expect(navigateToUrl).toHaveBeenCalledWith(TRIP_URL);
});

test('on iOS a link is followed only after the sheet is dismissed', async () => {
  render(<OpenSheet title="Menu" />);
  await openLink();
  expect(navigateToUrl).not.toHaveBeenCalled();
  await finishDismissal('Menu');
  expect(navigateToUrl).toHaveBeenCalledWith(TRIP_URL);
});

test('on Android a link is followed without a dismiss event', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<OpenSheet title="Menu" />);
  await openLink();
  expect(navigateToUrl).toHaveBeenCalledWith(TRIP_URL);
});

test('a link is followed if closing the sheet unmounts it', async () => {
  render(<OpenSheet title="Menu" unmountsOnClose />);
  await openLink();
  expect(navigateToUrl).toHaveBeenCalledWith(TRIP_URL);
});

test('a nested sheet is dismissed before its parent closes', async () => {
  render(<OpenSheet title="Move" />);
  screen.rerender(
    <OpenSheet title="Move">
      <OpenSheet title="Day" />
    </OpenSheet>,
  );
  await openLink();
  expect(getModal('Move').props.visible).toBe(true);
  await finishDismissal('Day');
  expect(getModal('Move').props.visible).toBe(false);
});
