import * as Notifications from 'expo-notifications';

import type { NotificationTaps } from './types';

function take(response: Notifications.NotificationResponse | null): string | undefined {
  Notifications.clearLastNotificationResponse();
  const path = response?.notification.request.content.data?.path;
  return typeof path === 'string' ? path : undefined;
}

export const notificationTaps: NotificationTaps = {
  takeOpening: () => take(Notifications.getLastNotificationResponse()),

  watch(onTap) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const path = take(response);
      if (path) onTap(path);
    });
    return () => subscription.remove();
  },
};
