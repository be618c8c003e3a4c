import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';

import { isDiscreet } from '@/data/clients/booking';
import { freshPings, type Ping } from '@/data/map/pings';
import { SECOND } from '@/data/time/instant';
import { currentFix, locationPermission } from '@/device/location';
import { selectIsSharing, selectIsSharingUnsent, sendPing } from '@/store/sharing';

import { useLasting } from './useLasting';
import { type Live, useLive, type Watch } from './useLive';
import { useNow } from './useNow';
import { useAppDispatch, useAppState } from './useStore';
import { useTrip } from './useTrip';

/** False while an admin views the trip as someone else, whose location is not theirs to give. */
function useIsSharing(): boolean {
  const { tripId, isViewingAs } = useTrip();
  return useAppState((state) => !isViewingAs && selectIsSharing(state, tripId));
}

export const useIsSharingUnsent = (tripId: string): boolean =>
  useLasting(
    useAppState((state) => selectIsSharingUnsent(state, tripId)),
    2 * SECOND,
  );

/**
 * Gives a function that shares where the user is, if they have chosen to and the phone allows it.
 * A fix can be slow, so nothing should wait for it. It gives false if it tried and failed.
 */
export function usePing(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { tripId, me } = useTrip();
  const isSharing = useIsSharing();

  return useCallback(async () => {
    try {
      if (!isSharing || (await locationPermission.check()) !== 'granted') return true;
      const fix = await currentFix();
      if (AppState.currentState === 'background') return false;
      await dispatch(sendPing(tripId, me.id, fix));
      return true;
    } catch {
      return false;
    }
  }, [dispatch, isSharing, tripId, me.id]);
}

export type LastPings = Omit<Live<unknown>, 'value'> & { pings: Partial<Record<string, Ping>> };

/** Where people last were, by member id. Only someone who shares their own location gets any. */
export function useLastPings(isWanted = true): LastPings {
  const { tripId, records, me, amAdmin } = useTrip();
  const onlyOf = isDiscreet(records) && !amAdmin ? me.id : undefined;
  const now = useNow();
  const watch = useCallback<Watch<Ping[]>>(
    (backend, listener) => backend.watchPings(tripId, listener, onlyOf),
    [tripId, onlyOf],
  );
  const { value, ...live } = useLive(useIsSharing() && isWanted ? watch : undefined);
  const pings = useMemo(
    () => freshPings(value ?? [], records.member, now),
    [value, records.member, now],
  );
  return { ...live, pings };
}
