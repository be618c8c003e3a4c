import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { startFirebase } from '@/api/firebase';
import { firebaseBackend } from '@/api/firebaseBackend';
import { eraseCachedFiles } from '@/device/cached-files';
import { watchNetwork } from '@/device/network';
import { pushReceiver } from '@/device/push';
import { setReminders } from '@/device/reminders';

import type { Ports } from './ports';

export const phonePorts: Ports = {
  backend: firebaseBackend(startFirebase()),
  storage: AsyncStorage,
  push: pushReceiver,
  setReminders,
  eraseCachedFiles,
  now: () => Date.now(),
  randomUuid: randomUUID,
  watchNetwork,
};
