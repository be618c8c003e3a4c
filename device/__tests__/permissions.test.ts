import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { locationPermission } from '../location';
import { notificationPermission } from '../push';

jest.mock('expo-location', () => ({ Accuracy: {}, getForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

describe.each([
  ['location', locationPermission, Location.getForegroundPermissionsAsync],
  ['notification', notificationPermission, Notifications.getPermissionsAsync],
])('the %s permission', (_name, permission, getNativeResponse) => {
  test.each([
    { os: 'android', status: 'denied', canAskAgain: true, expected: 'undetermined' },
    { os: 'android', status: 'denied', canAskAgain: false, expected: 'denied' },
    { os: 'android', status: 'granted', canAskAgain: true, expected: 'granted' },
    { os: 'web', status: 'denied', canAskAgain: true, expected: 'denied' },
  ])(
    'is $expected when $os reports $status with canAskAgain $canAskAgain',
    async ({ os, expected, ...response }) => {
      jest.replaceProperty(Platform, 'OS', os);
      jest.mocked(getNativeResponse).mockResolvedValue(response);
      expect(await permission.check()).toBe(expected);
    },
  );
});

test('requesting the notification permission creates channels that vibrate', async () => {
  await notificationPermission.ask();
  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls).toMatchObject([
    ['urgent', { enableVibrate: true }],
    ['updates', { enableVibrate: true }],
  ]);
});
