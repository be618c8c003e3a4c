import type { ReadMarker } from '@/data/updates/records';
import { covers, nothingSeen, seenInEither } from '@/data/updates/seen';

import type { AppState, Phone } from '../store';
import { updatesRead } from '../tripsSlice';
import { until } from '../until';
import { keepTrying, listenUntil } from './keepTrying';

/** Keeps the read marker the same on all of a user's devices. What is read on any is read on all. */
export function followSeen(
  { store, backend }: Phone,
  { tripId, uid, signal }: { tripId: string; uid: string; signal: AbortSignal },
): void {
  let onServer: ReadMarker | null | undefined;

  function isAhead({ trips }: AppState): boolean {
    const held = trips[tripId];
    if (!held || onServer === undefined) return false;
    // After a merge or a second joining, the stored marker names a member who has gone.
    const stored = onServer?.memberId === held.access.memberId ? onServer : nothingSeen;
    return !covers(stored, held.seen);
  }

  void keepTrying(store, { signal }, () =>
    listenUntil<ReadMarker | null>(signal, (listener) => backend.watchSeen(tripId, uid, listener), {
      onValue(marker) {
        onServer = marker;
        store.dispatch(updatesRead({ tripId, seen: marker ?? nothingSeen }));
      },
    }),
  );

  void keepTrying(store, { signal }, async () => {
    for (;;) {
      await until(store, isAhead, { signal });
      const held = store.getState().trips[tripId];
      if (signal.aborted || !held) return;
      const marker = { ...held.seen, memberId: held.access.memberId };
      await backend.saveSeen(tripId, uid, marker);
      onServer = { ...marker, ...seenInEither(onServer ?? nothingSeen, marker) };
    }
  });
}
