import { useCallback } from 'react';
import { AppState } from 'react-native';

import { SECOND } from '@/data/time/instant';
import { currentFix, locationPermission } from '@/device/location';
import { selectIsSharing, selectIsSharingUnsent, sendPing } from '@/store/sharing';

import { useLasting } from './useLasting';
import { useAppDispatch, useAppState } from './useStore';
import { useTrip } from './useTrip';

/** False while an admin views the trip as someone else, whose location is not theirs to give. */
export function useIsSharing(): boolean {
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
