import { throttle } from 'es-toolkit';
import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { Listener, Stop } from './backend';
import { renewIfRefused } from './reconnect';

const WITH_METADATA = { includeMetadataChanges: true };

const THROTTLE_INTERVAL_MS = 200;

/** A snapshot from the cache is not the truth: offline, it is empty. */
const confirmedOnly =
  <Snapshot extends DocumentSnapshot | QuerySnapshot, T>(
    listener: Listener<T>,
    read: (snapshot: Snapshot) => T,
  ) =>
  (snapshot: Snapshot): void =>
    snapshot.metadata.fromCache ? listener.onOffline?.() : listener.onValue(read(snapshot));

export const listenToDocument = <T>(
  ref: DocumentReference,
  listener: Listener<T>,
  read: (snapshot: DocumentSnapshot) => T,
): Stop =>
  onSnapshot(ref, WITH_METADATA, confirmedOnly(listener, read), (error) =>
    listener.onError(renewIfRefused(ref.firestore, error)),
  );

export const listenToQuery = <T>(
  query: Query,
  listener: Listener<T>,
  read: (snapshot: QuerySnapshot) => T,
): Stop =>
  onSnapshot(query, WITH_METADATA, confirmedOnly(listener, read), (error) =>
    listener.onError(renewIfRefused(query.firestore, error)),
  );

/** For a collection that all members write to at once. Reads only the latest snapshot of each interval. */
export function listenToQueryThrottled<T>(
  query: Query,
  listener: Listener<T>,
  read: (snapshot: QuerySnapshot) => T,
): Stop {
  const handleSnapshot = throttle(confirmedOnly(listener, read), THROTTLE_INTERVAL_MS);
  const unsubscribe = onSnapshot(query, WITH_METADATA, handleSnapshot, (error) => {
    handleSnapshot.flush();
    listener.onError(renewIfRefused(query.firestore, error));
  });
  return () => {
    handleSnapshot.cancel();
    unsubscribe();
  };
}
