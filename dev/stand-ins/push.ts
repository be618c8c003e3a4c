import type { PushSender } from '@/functions/src/providers/push';

import { deskClient } from '../desk/client';

/** Shows each push on the dev desk. A browser has no device token, so every user gets theirs. */
export const deskPushSender = (deskUrl: string): PushSender => ({
  register: async () => {},
  unregister: async () => {},
  forget: async () => {},
  filterRegisteredUsers: async (userIds) => userIds,
  send: (userIds, title, body, urgent, path) =>
    deskClient(deskUrl).addPush({ userIds, title, body, urgent, path }),
});

/** What the functions load through PUSH_MODULE. */
export const sender = deskPushSender(process.env.DESK_URL ?? '');
