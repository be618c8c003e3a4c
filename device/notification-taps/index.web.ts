import { noop } from 'es-toolkit';

import type { NotificationTaps } from './types';

/** A browser shows no notifications. */
export const notificationTaps: NotificationTaps = {
  takeOpening: () => undefined,
  watch: () => noop,
};
