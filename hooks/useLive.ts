import { useEffect, useState } from 'react';

import type { Backend, Listener, Stop } from '@/api/backend';
import type { Instant } from '@/data/time/instant';
import { selectIsOnline } from '@/store/sync/connection';
import { keepTrying, listenUntil } from '@/store/sync/keepTrying';

import { useAppState, useAppStore } from './useStore';

export type Live<T> = {
  value?: T;
  /** When the server was last heard, if it cannot be heard now. */
  staleSince?: Instant;
  /** No value can be had at the moment. */
  isUnavailable: boolean;
};

export type Watch<T> = (backend: Backend, listener: Listener<T>) => Stop;

type ListenerState<T> = {
  watch?: Watch<T>;
  value?: T;
  staleSince?: Instant;
  hasFailed?: boolean;
};

/** Subscribes to data outside the trip's records while the calling component is mounted. */
export function useLive<T>(watch: Watch<T> | undefined): Live<T> {
  const store = useAppStore();
  const isOnline = useAppState(selectIsOnline);
  const [state, setState] = useState<ListenerState<T>>({});

  useEffect(() => {
    if (!watch) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const { backend, now } = store.dispatch((_dispatch, _getState, tools) => tools);
    function markStale({ hasFailed }: { hasFailed: boolean }): void {
      const staleSince = now();
      setState((last) => ({ watch, staleSince, ...(last.watch === watch && last), hasFailed }));
    }

    void keepTrying(store, { signal }, (markWorking) =>
      listenUntil<T>(signal, (listener) => watch(backend, listener), {
        onOffline: () => markStale({ hasFailed: false }),
        onValue(value) {
          setState({ watch, value });
          markWorking();
        },
      }).catch((error: unknown) => {
        markStale({ hasFailed: true });
        throw error;
      }),
    );
    return () => controller.abort();
  }, [store, watch]);

  const { value, staleSince, hasFailed }: ListenerState<T> = state.watch === watch ? state : {};
  // A new Firestore listener can emit a cached snapshot first, even when online.
  const isLoading = value === undefined && isOnline && !hasFailed;
  if (isLoading) return { isUnavailable: false };
  return { value, staleSince, isUnavailable: value === undefined && staleSince !== undefined };
}
