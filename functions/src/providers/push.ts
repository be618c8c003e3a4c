import type { Device } from '@/data/account/device';

export interface PushSender {
  /** A device belongs to the user who registered it last. */
  register(device: Device, userId: string): Promise<void>;
  unregister(device: Device, userId: string): Promise<void>;
  /** Unregisters all of a deleted user's devices. */
  forget(userId: string): Promise<void>;
  /** Returns the subset of `userIds` that have at least one registered device. */
  filterRegisteredUsers(userIds: string[]): Promise<string[]>;
  /** `path` is the screen that a tap opens. Put it in FCM's `data.path`, and in `body.path` beside APNs's `aps`. */
  send(
    userIds: string[],
    title: string,
    body: string,
    urgent: boolean,
    path: string,
  ): Promise<void>;
}
