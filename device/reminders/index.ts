import { difference, keyBy } from 'es-toolkit';
import * as Notifications from 'expo-notifications';

import { createQueue } from '@/data/frame/queue';

import type { SetReminders } from './types';

const CHANNEL = 'reminders';

const replaceAll: SetReminders = async (reminders) => {
  // Named by all that it says, so a reminder that changes is cancelled and set again.
  const wanted = keyBy(reminders, ({ at, title, body, path }) => `${at} ${title} ${body} ${path}`);
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const inPlace = scheduled.map(({ identifier }) => identifier);

  for (const identifier of difference(inPlace, Object.keys(wanted))) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (!(await Notifications.getPermissionsAsync()).granted) return;

  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  const missing = Object.entries(wanted).filter(([identifier]) => !inPlace.includes(identifier));
  // All at once, so that one which the phone turns down holds up no other.
  await Promise.all(
    missing.map(([identifier, { at, title, body, path }]) =>
      Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: { path } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      }),
    ),
  );
};

const inTurn = createQueue();

export const setReminders: SetReminders = (reminders) => inTurn(() => replaceAll(reminders));
