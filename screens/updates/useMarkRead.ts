import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Update } from '@/data/updates/records';
import { seenIn } from '@/data/updates/seen';
import { useAppDispatch } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { updatesRead } from '@/store/tripsSlice';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks updates as read only while someone can see them, and not from a phone in a pocket. */
export function useMarkRead(updates: Update[]): void {
  const dispatch = useAppDispatch();
  const { tripId, isViewingAs } = useTrip();
  const isFocused = useIsFocused() && !isViewingAs;
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  useEffect(() => {
    if (isFocused && isInFront) dispatch(updatesRead({ tripId, seen: seenIn(updates) }));
  }, [dispatch, tripId, updates, isFocused, isInFront]);
}
