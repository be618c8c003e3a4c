import { collection, query, serverTimestamp, Timestamp, where } from 'firebase/firestore';

import { paths } from '@/data/frame/paths';
import { type Ping, PING_LIFE } from '@/data/map/pings';

import type { MapBackend } from './backend';
import type { Firebase } from './firebase';
import { listenToQueryThrottled } from './listen';
import { writeNow } from './request';

export const mapBackend = (firebase: Firebase): MapBackend => ({
  watchPings(tripId, listener, onlyOf) {
    const recent = query(
      collection(firebase.db, paths.pings(tripId)),
      onlyOf
        ? where('memberId', '==', onlyOf)
        : where('at', '>', Timestamp.fromMillis(Date.now() - PING_LIFE)),
    );
    return listenToQueryThrottled(recent, listener, ({ docs }) =>
      docs.map((ping) => ({
        ...(ping.data() as Ping),
        at: (ping.get('at') as Timestamp).toMillis(),
      })),
    );
  },

  savePing: (tripId, uid, ping) =>
    writeNow(firebase, `${paths.pings(tripId)}/${uid}`, { ...ping, at: serverTimestamp() }),
});
