import { useCallback } from 'react';

import type { Answer } from '@/data/updates/records';
import { type Live, useLive, type Watch } from '@/hooks/useLive';
import { useTrip } from '@/hooks/useTrip';

/** The user's answer to a count as the server has it, which is null if they have given none. */
export function useOwnAnswer(headcountId: string): Live<Answer | null> {
  const { tripId, me } = useTrip();
  const watch = useCallback<Watch<Answer | null>>(
    (backend, listener) => backend.watchOwnAnswer({ tripId, headcountId }, me.uid ?? '', listener),
    [tripId, headcountId, me.uid],
  );
  const live = useLive(me.uid ? watch : undefined);
  // Someone who was removed and has come back is a new member, who has not answered.
  return live.value && live.value.memberId !== me.id ? { ...live, value: null } : live;
}
