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

import type { TripsBackend } from './backend';
import type { Firebase } from './firebase';
import { listenToQuery } from './listen';
import { reconnect, renewIfRefused } from './reconnect';
import { callFunction } from './request';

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
      // Counted here, since docChanges() would leave out what first came in a cached snapshot.
      let heardUpTo = cursor;
      const sinceCursor = query(readableWith(tripId, keys), where('seq', '>', cursor));
      return listenToQuery(sinceCursor, listener, ({ docs }) => {
        const news = docs
          .filter((record) => record.get('seq') > heardUpTo)
          .map((record) => record.data() as RecordDocument);
        for (const { seq } of news) heardUpTo = Math.max(heardUpTo, seq);
        return news;
      });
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
