import { useCallback, useMemo } from 'react';

import { isDiscreet } from '@/data/clients/booking';
import { freshPings, type Ping } from '@/data/map/pings';

import { type Live, useLive, type Watch } from './useLive';
import { useNow } from './useNow';
import { useIsSharing } from './usePings';
import { useTrip } from './useTrip';

export type LastPings = Omit<Live<unknown>, 'value'> & { pings: Partial<Record<string, Ping>> };

/** Returns the latest pings by member id. It is empty unless the user shares their own location. */
export function useLastPings(isEnabled = true): LastPings {
  const { tripId, records, me, amAdmin } = useTrip();
  const onlyOf = isDiscreet(records) && !amAdmin ? me.id : undefined;
  const now = useNow();
  const watch = useCallback<Watch<Ping[]>>(
    (backend, listener) => backend.watchPings(tripId, listener, onlyOf),
    [tripId, onlyOf],
  );
  const { value, ...live } = useLive(useIsSharing() && isEnabled ? watch : undefined);
  const pings = useMemo(
    () => freshPings(value ?? [], records.member, now),
    [value, records.member, now],
  );
  return { ...live, pings };
}
