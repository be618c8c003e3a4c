import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { updatesRead } from '@/store/tripsSlice';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks updates as read only while someone can see them, and not from a phone in a pocket. */
export function useMarkRead(upTo: number): void {
  const dispatch = useAppDispatch();
  const { tripId, isViewingAs } = useTrip();
  const isFocused = useIsFocused() && !isViewingAs;
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  useEffect(() => {
    if (isFocused && isInFront) dispatch(updatesRead({ tripId, upTo }));
  }, [dispatch, tripId, upTo, isFocused, isInFront]);
}
