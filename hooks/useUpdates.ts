import { useMemo } from 'react';

import type { Update } from '@/data/updates/records';
import { isUnread, timelineOf } from '@/data/updates/timeline';

import { useAppState } from './useStore';
import { useTrip } from './useTrip';

export function useUpdates(): { timeline: Update[]; unread: Update[]; seenUpTo: number } {
  const { tripId, records, me, isViewingAs } = useTrip();
  const { announcement, headcount, notice } = records;
  // The read marker is the admin's own, and says nothing about someone they view the trip as.
  const seenUpTo = useAppState(({ trips }) =>
    isViewingAs ? Infinity : (trips[tripId]?.seenUpTo ?? 0),
  );
  const timeline = useMemo(
    () => timelineOf({ announcement, headcount, notice }),
    [announcement, headcount, notice],
  );
  return {
    timeline,
    seenUpTo,
    unread: timeline.filter((update) => isUnread(update, me.id, seenUpTo)),
  };
}
