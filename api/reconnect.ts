import {
  disableNetwork,
  enableNetwork,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';

import { SECOND } from '@/data/time/instant';

const TIME_BETWEEN_CHECKS = 30 * SECOND;

const lastChecked = new WeakMap<Firestore, number>();

export async function reconnect(db: Firestore): Promise<void> {
  await disableNetwork(db);
  await enableNetwork(db);
}

/** Firestore takes up to a minute to notice that a stream has died. A new stream finds out at once. */
export function checkConnection(db: Firestore): void {
  if (Math.abs(Date.now() - (lastChecked.get(db) ?? 0)) < TIME_BETWEEN_CHECKS) return;
  lastChecked.set(db, Date.now());
  void reconnect(db);
}

/**
 * A refused read means that the user's access has changed. The stream that carried the refusal can
 * hold that very news back, as the emulator's does, so it is replaced.
 */
export function renewIfRefused(db: Firestore, error: FirestoreError): FirestoreError {
  if (error.code === 'permission-denied') void reconnect(db);
  return error;
}
