import { useEffect, useEffectEvent } from 'react';

import { adviceStaleAt, currentAdvice } from '@/data/advice/cache';
import type { Advice } from '@/data/advice/records';
import { SECOND } from '@/data/time/instant';
import { type Attempt, useAttempt } from '@/hooks/useAttempt';
import { useNow } from '@/hooks/useNow';
import { useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { request } from '@/store/request';
import type { AppState, Thunk } from '@/store/store';
import { selectIsOnline } from '@/store/sync/connection';
import { selectRecords } from '@/store/tripView';

const LONGEST_WAIT_TO_SEE = 5 * SECOND;

const fetchAdvice =
  (tripId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { waitFor, now }) => {
    function isFresh(state: AppState): boolean {
      const records = selectRecords(state, tripId);
      return records !== undefined && now() < adviceStaleAt(records);
    }
    await dispatch(request((backend) => backend.refreshAdvice(tripId)));
    await waitFor(isFresh, LONGEST_WAIT_TO_SEE);
    // As when a change of country has yet to reach the server.
    if (!isFresh(getState())) throw new Error('The advice did not arrive');
  };

/** The trip's copy of the advice, which is asked for again if it is missing or a day old. */
export function useAdvice(): {
  advice: Advice | undefined;
  isStale: boolean;
  refreshing: Attempt<void>;
} {
  const { tripId, records } = useTrip();
  const isStale = useNow() >= adviceStaleAt(records);
  const isOnline = useAppState(selectIsOnline);
  const refreshing = useAttempt(() => fetchAdvice(tripId));
  const refresh = useEffectEvent(refreshing.run);

  useEffect(() => {
    if (isStale) void refresh();
  }, [isStale, isOnline]);

  return { advice: currentAdvice(records), isStale, refreshing };
}
