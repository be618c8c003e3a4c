import { useMemo } from 'react';

import { isAdmin } from '@/data/people/members';
import { getVisibleRecords } from '@/data/people/viewAs';
import { findTrip } from '@/data/trips/trip';
import { selectRecords } from '@/store/tripView';

import { useAppState } from './useStore';
import type { OpenTrip } from './useTrip';

/** Gives nothing until the trip is on the phone. */
export function useOpenTrip(tripId: string): OpenTrip | undefined {
  const records = useAppState((state) => selectRecords(state, tripId));
  const ownId = useAppState(({ trips }) => trips[tripId]?.access?.memberId);
  const viewedId = useAppState(({ viewAs }) =>
    viewAs?.tripId === tripId ? viewAs.memberId : undefined,
  );

  return useMemo(() => {
    const [trip, self] = records && ownId ? [findTrip(records), records.member[ownId]] : [];
    if (!records || !trip || !self) return undefined;

    const chosen = viewedId && isAdmin(self.role) ? records.member[viewedId] : undefined;
    const viewed = chosen?.role === 'traveller' ? chosen : undefined;
    const amAdmin = !viewed && isAdmin(self.role);
    return {
      tripId,
      trip,
      records: viewed ? getVisibleRecords(viewed, records) : records,
      me: viewed ?? self,
      amAdmin,
      canEdit: amAdmin && trip.status !== 'archived',
      isViewingAs: viewed !== undefined,
    };
  }, [tripId, records, ownId, viewedId]);
}
