import { pathInLink } from '@/data/desk/links';

import { links } from '../links';

jest.mock('expo-linking', () => ({
  createURL: () => 'awayside://',
  getInitialURL: async () => null,
}));
jest.mock('@/device/notification-taps', () => ({
  notificationTaps: { takeOpening: () => 'trips/ab12/advice' },
}));

jest.mock('@/api/settings', () => ({ appUrl: 'https://trips.example' }));
jest.mock('../routes', () => ({ screens: {} }));

test('a notification that starts the app opens it at its link', () => {
  expect(links.getInitialURL()).toBe('awayside://trips/ab12/advice');
});

test('the link prefixes include both the app scheme and appUrl', () => {
  expect(links.prefixes).toEqual(['awayside://', 'https://trips.example']);
});

test.each([
  ['awayside://join/k7m2qx', 'join/k7m2qx'],
  ['https://trips.example/join/K7M2QX?from=qr', 'join/K7M2QX?from=qr'],
  ['https://trips.example/trips/ab12?section=updates', 'trips/ab12?section=updates'],
  ['https://trips.example/settings', undefined],
])('%s is held through sign-in as %s', (url, path) => {
  expect(pathInLink(url)).toBe(path);
});
