import {
  collection,
  doc,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  query,
  type Query,
  where,
} from 'firebase/firestore';

import type { RecordDocument } from '@/data/frame/copy';
import type { Key } from '@/data/frame/keys';
import { paths } from '@/data/frame/paths';
import type { StoredInvitation } from '@/data/joining/invitations';
import type { Access } from '@/data/people/access';
import { TRIP_REF } from '@/data/trips/trip';

import type { Stop, TripsBackend } from './backend';
import type { Firebase } from './firebase';
import { listenToQuery } from './listen';
import { reconnect, renewIfRefused } from './reconnect';
import { callFunction } from './request';

/**
 * The SDK traverses a listener's whole result on every change, which is slow after a large
 * import. Past this many documents, the listener restarts from the latest `seq`.
 */
export const MAX_LISTENER_RESULT_SIZE = 200;

export function tripsBackend(firebase: Firebase): TripsBackend {
  const { db } = firebase;
  const readableWith = (tripId: string, keys: Key[]): Query =>
    query(collection(db, paths.records(tripId)), where('readers', 'array-contains-any', keys));
  const fail = (error: FirestoreError): Promise<never> => Promise.reject(renewIfRefused(db, error));

  return {
    watchAccess: (uid, listener) =>
      listenToQuery(collection(db, paths.accessList(uid)), listener, ({ docs }) =>
        Object.fromEntries(docs.map((access) => [access.id, access.data() as Access])),
      ),

    async fetchCover(tripId) {
      const cover = await getDocFromServer(doc(db, paths.record(tripId, TRIP_REF))).catch(fail);
      return cover.data() as RecordDocument;
    },

    async fetchRecords(tripId, keys) {
      const { docs } = await getDocsFromServer(readableWith(tripId, keys)).catch(fail);
      return docs.map((record) => record.data() as RecordDocument);
    },

    watchRecords(tripId, keys, cursor, listener) {
      // Tracked here, since docChanges() would omit documents that first came in a cached snapshot.
      let lastSeq = cursor;
      let unsubscribe = subscribe();

      function subscribe(): Stop {
        const changes = query(readableWith(tripId, keys), where('seq', '>', lastSeq));
        return listenToQuery(changes, listener, ({ docs }) => {
          const documents = docs
            .filter((record) => record.get('seq') > lastSeq)
            .map((record) => record.data() as RecordDocument);
          for (const { seq } of documents) lastSeq = Math.max(lastSeq, seq);
          if (docs.length > MAX_LISTENER_RESULT_SIZE) {
            unsubscribe();
            unsubscribe = subscribe();
          }
          return documents;
        });
      }

      return () => unsubscribe();
    },

    runCommands: (commands) => callFunction(firebase, 'runCommands', commands),
    joinTrip: (join) => callFunction(firebase, 'joinTrip', join),
    refreshFlights: (legs) => callFunction(firebase, 'refreshFlights', legs),
    sendInvitations: (invite) => callFunction(firebase, 'sendInvitations', invite),
    sendItineraries: (mailing) => callFunction(firebase, 'sendItineraries', mailing),

    watchInvitations: (email, listener) =>
      listenToQuery(
        query(collection(db, paths.invitations), where('email', '==', email)),
        listener,
        ({ docs }) => docs.map((invitation) => invitation.data() as StoredInvitation),
      ),

    refreshAdvice: (tripId) => callFunction(firebase, 'refreshAdvice', { tripId }),
    reconnect: () => reconnect(db),
  };
}
