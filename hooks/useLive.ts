import { useEffect, useState } from 'react';

import type { Backend, Listener, Stop } from '@/api/backend';
import type { Instant } from '@/data/time/instant';
import { keepTrying, listenUntil } from '@/store/sync/keepTrying';

import { useAppStore } from './useStore';

export type Live<T> = {
  value?: T;
  /** When the server was last heard, if it cannot be heard now. */
  staleSince?: Instant;
  /** No value can be had at the moment. */
  isUnavailable: boolean;
};

export type Watch<T> = (backend: Backend, listener: Listener<T>) => Stop;

/** Listens to something beyond the trip's records, only for as long as a screen shows it. */
export function useLive<T>(watch: Watch<T> | undefined): Live<T> {
  const store = useAppStore();
  const [heard, setHeard] = useState<{ watch?: Watch<T>; value?: T; lostAt?: Instant }>({});

  useEffect(() => {
    if (!watch) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const { backend, now } = store.dispatch((_dispatch, _getState, tools) => tools);
    function onOffline(): void {
      const lost = { watch, lostAt: now() };
      setHeard((last) => ({ ...lost, ...(last.watch === watch && last) }));
    }

    void keepTrying(store, { signal }, (markWorking) =>
      listenUntil<T>(signal, (listener) => watch(backend, listener), {
        onOffline,
        onValue(value) {
          setHeard({ watch, value });
          markWorking();
        },
      }).catch((error: unknown) => {
        onOffline();
        throw error;
      }),
    );
    return () => controller.abort();
  }, [store, watch]);

  const { value, lostAt } = heard.watch === watch ? heard : ({} as typeof heard);
  return { value, staleSince: lostAt, isUnavailable: value === undefined && lostAt !== undefined };
}
