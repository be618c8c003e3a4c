import { useEffect, useState } from 'react';

import type { Backend, Listener, Stop } from '@/api/backend';
import type { Instant } from '@/data/time/instant';

import { useAppDispatch, useAppState } from './useStore';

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
  const dispatch = useAppDispatch();
  const [heard, setHeard] = useState<{ watch?: Watch<T>; value?: T; lostAt?: Instant }>({});
  const [failedAtNudge, setFailedAtNudge] = useState(-1);
  // A listener that failed hears no more, so the next nudge starts a new one.
  const restart = useAppState(({ sync }) => Math.min(sync.nudges, failedAtNudge + 1));

  useEffect(() => {
    if (!watch) return undefined;
    const onOffline = (): void =>
      setHeard((last) => ({ watch, lostAt: Date.now(), ...(last.watch === watch && last) }));
    return dispatch((_dispatch, getState, { backend }) =>
      watch(backend, {
        onValue: (value) => setHeard({ watch, value }),
        onOffline,
        onError() {
          onOffline();
          setFailedAtNudge(getState().sync.nudges);
        },
      }),
    );
  }, [dispatch, watch, restart]);

  const { value, lostAt } = heard.watch === watch ? heard : ({} as typeof heard);
  return { value, staleSince: lostAt, isUnavailable: value === undefined && lostAt !== undefined };
}
