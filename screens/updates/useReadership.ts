import { useCallback, useMemo } from 'react';

import { rosterOf } from '@/data/people/access';
import { type Readership, getReadership } from '@/data/updates/readership';
import type { Announcement, ReadMarker } from '@/data/updates/records';
import { type Live, useLive, type Watch } from '@/hooks/useLive';
import { useTrip } from '@/hooks/useTrip';

/** Everyone's read markers, for an admin, while a screen shows them. */
export function useReadMarkers(isWanted: boolean): Live<ReadMarker[]> {
  const { tripId, amAdmin } = useTrip();
  const watch = useCallback<Watch<ReadMarker[]>>(
    (backend, listener) => backend.watchReadMarkers(tripId, listener),
    [tripId],
  );
  return useLive(amAdmin && isWanted ? watch : undefined);
}

export function useReadership(
  announcement: Announcement,
  markers: ReadMarker[] | undefined,
): Readership | undefined {
  const { records } = useTrip();
  const roster = rosterOf(records);
  const { companion } = records;
  return useMemo(
    () => markers && getReadership(announcement, { ...roster, companion }, markers),
    [announcement, roster, companion, markers],
  );
}
