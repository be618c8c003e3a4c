import { useIsFocused } from '@react-navigation/native';
import { noop, union } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Leg } from '@/data/flights/records';
import { checkName, type CheckTimes, FRESH_ON_OPENING } from '@/data/flights/watch';
import type { Stamp } from '@/data/frame/records';
import { MINUTE } from '@/data/time/instant';
import { useAppDispatch, useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { request } from '@/store/request';
import { selectIsOnline } from '@/store/sync/connection';
import { flightsChecked } from '@/store/tripsSlice';

export type Freshness = { checked: CheckTimes; isChecking: boolean };

/** Has the server check these legs on opening, on a new one, and as the last check grows old. */
export function useFreshStatus(legs: (Leg & Partial<Stamp>)[]): Freshness {
  const dispatch = useAppDispatch();
  const { tripId } = useTrip();
  const [isOnline, isFocused] = [useAppState(selectIsOnline), useIsFocused()];
  const checked = useAppState(({ trips }) => trips[tripId]?.flightsCheckedAt) ?? {};
  const [answered, setAnswered] = useState<string[]>([]);
  const stored = legs.filter(({ seq }) => seq !== undefined);
  const about = stored.map(checkName).sort().join();

  const check = useEffectEvent(() => {
    const call = { tripId, legIds: stored.map(({ id }) => id) };
    // Each leg says how old its status is, which is all there is to say about a failed call.
    void dispatch(request((backend) => backend.refreshFlights(call)))
      .then((times) => dispatch(flightsChecked({ tripId, times })), noop)
      .then(() => setAnswered((last) => union(last, [about])));
  });

  useEffect(() => {
    if (!isOnline || !isFocused || about === '') return undefined;
    check();
    const timer = setInterval(() => check(), FRESH_ON_OPENING + MINUTE);
    return () => clearInterval(timer);
  }, [isOnline, isFocused, about]);

  return {
    checked,
    isChecking: isOnline && (!answered.includes(about) || stored.length < legs.length),
  };
}
