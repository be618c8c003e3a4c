import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getPermissionState, type Permission } from '../permission';
import type { PushReceiver } from './types';

/** A push provider names one of these on Android, by whether the message is urgent. */
const channels = {
  urgent: { name: 'Urgent updates', importance: Notifications.AndroidImportance.MAX },
  updates: { name: 'Headcounts and updates', importance: Notifications.AndroidImportance.HIGH },
};

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notificationPermission: Permission = {
  check: async () => getPermissionState(await Notifications.getPermissionsAsync()),
  async ask() {
    // Android 13 shows its question only once a channel exists.
    await createChannels();
    return getPermissionState(await Notifications.requestPermissionsAsync());
  },
};

async function createChannels(): Promise<void> {
  for (const [id, channel] of Object.entries(channels)) {
    // Vibration is off by default, and the app cannot change it once the channel exists.
    await Notifications.setNotificationChannelAsync(id, { ...channel, enableVibrate: true });
  }
}

async function isAllowed(mayAsk: boolean): Promise<boolean> {
  await createChannels();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !mayAsk || !canAskAgain) return granted;
  return (await notificationPermission.ask()) === 'granted';
}

export const pushReceiver: PushReceiver = {
  async address({ mayAsk }) {
    if (!(await isAllowed(mayAsk))) return undefined;
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
  },

  async silence() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
