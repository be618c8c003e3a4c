import type { AppState, Phone } from '../store';
import { updatesRead } from '../tripsSlice';
import { until } from '../until';
import { keepTrying, listenUntil } from './keepTrying';

/** Keeps the read marker the same on all of a user's devices. The furthest one wins. */
export function followSeen(
  { store, backend }: Phone,
  { tripId, uid, signal }: { tripId: string; uid: string; signal: AbortSignal },
): void {
  let onServer = Infinity;
  const isAhead = ({ trips }: AppState): boolean => (trips[tripId]?.seenUpTo ?? 0) > onServer;

  void keepTrying(store, { signal }, () =>
    listenUntil<number>(signal, (listener) => backend.watchSeen(tripId, uid, listener), {
      onValue(upTo) {
        onServer = upTo;
        store.dispatch(updatesRead({ tripId, upTo }));
      },
    }),
  );

  void keepTrying(store, { signal }, async () => {
    for (;;) {
      await until(store, isAhead, { signal });
      const held = store.getState().trips[tripId];
      if (signal.aborted || !held) return;
      const { access, seenUpTo: upTo } = held;
      await backend.saveSeen(tripId, uid, { memberId: access.memberId, upTo });
      onServer = Math.max(onServer, upTo);
    }
  });
}
