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
