import { createSelector } from '@reduxjs/toolkit';

import type { Instant } from '@/data/time/instant';
import { byPeriod, summarizeTrip, type TripsByPeriod } from '@/data/trips/summary';
import { findTrip } from '@/data/trips/trip';
import { useAppState } from '@/hooks/useStore';
import type { AppState } from '@/store/store';
import { selectIsStuck } from '@/store/sync/connection';
import { tasks } from '@/store/sync/syncSlice';
import { applyOutbox } from '@/store/tripView';

type TripList = TripsByPeriod & { state: 'ready' | 'empty' | 'loading' | 'failed' };

const selectPeriods = createSelector(
  [
    ({ trips }: AppState) => trips,
    ({ outbox }: AppState) => outbox,
    ({ session }: AppState) => session.account?.uid,
    (_: AppState, now: Instant) => now,
  ],
  (trips, outbox, uid, now) =>
    byPeriod(
      Object.entries(trips)
        .filter(([, { copy }]) => findTrip(copy.records))
        .map(([tripId, held]) =>
          summarizeTrip({ ...held, tripId, records: applyOutbox(tripId, held, outbox, uid) }, now),
        ),
    ),
);

function selectState(state: AppState): TripList['state'] {
  const held = Object.entries(state.trips);
  const awaited = state.session.account?.hasListedTrips
    ? held.filter(([, { copy }]) => !findTrip(copy.records)).map(([tripId]) => tripId)
    : [tasks.tripList];
  if (awaited.length === 0) return held.length === 0 ? 'empty' : 'ready';
  return awaited.some((task) => selectIsStuck(state, task)) ? 'failed' : 'loading';
}

export function useTripList(now: Instant): TripList {
  return { ...useAppState((state) => selectPeriods(state, now)), state: useAppState(selectState) };
}
