import type { Permission } from '../permission';
import type { PushReceiver } from './types';

/** A browser takes no pushes. Urgent updates reach it by e-mail. */
export const pushReceiver: PushReceiver = {
  address: async () => undefined,
  silence: async () => undefined,
};

export const notificationPermission: Permission = {
  check: async () => 'unavailable',
  ask: async () => 'unavailable',
};
