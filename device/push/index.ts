import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Permission } from '../permission';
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
  check: async () => (await Notifications.getPermissionsAsync()).status,
  async ask() {
    // Android 13 shows its question only once a channel exists.
    await openChannels();
    return (await Notifications.requestPermissionsAsync()).status;
  },
};

async function openChannels(): Promise<void> {
  for (const [id, channel] of Object.entries(channels)) {
    await Notifications.setNotificationChannelAsync(id, channel);
  }
}

async function isAllowed(mayAsk: boolean): Promise<boolean> {
  await openChannels();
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
