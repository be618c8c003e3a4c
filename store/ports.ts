import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { Backend, Stop } from '@/api/backend';
import type { Clock } from '@/data/time/instant';
import type { PushReceiver } from '@/device/push/types';
import type { SetReminders } from '@/device/reminders/types';

export type Storage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'setItem' | 'multiRemove'
>;

/** Everything that the store reaches outside itself. */
export type Ports = {
  backend: Backend;
  storage: Storage;
  push: PushReceiver;
  setReminders: SetReminders;
  eraseCachedFiles: () => Promise<void>;
  now: Clock;
  randomUuid: () => string;
  watchNetwork: (onChange: (hasNetwork: boolean) => void) => Stop;
};
