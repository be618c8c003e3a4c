import { useMemo } from 'react';

import type { Seen, Update } from '@/data/updates/records';
import { isUnread, nothingSeen } from '@/data/updates/seen';
import { timelineOf } from '@/data/updates/timeline';

import { useAppState } from './useStore';
import { useTrip } from './useTrip';

export function useUpdates(): { timeline: Update[]; unread: Update[]; seen: Seen } {
  const { tripId, records, me, isViewingAs } = useTrip();
  const { announcement, headcount, notice } = records;
  const seen = useAppState(({ trips }) => trips[tripId]?.seen ?? nothingSeen);
  const timeline = useMemo(
    () => timelineOf({ announcement, headcount, notice }),
    [announcement, headcount, notice],
  );
  return {
    timeline,
    seen,
    // The read marker is the admin's own, and says nothing about someone they view the trip as.
    unread: isViewingAs ? [] : timeline.filter((update) => isUnread(update, me.id, seen)),
  };
}
