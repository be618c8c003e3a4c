import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { clashesOf, describeClashes } from '@/data/itinerary/clashes';
import type { SharedFields } from '@/data/itinerary/records';
import { useTrip } from '@/hooks/useTrip';

/** Warns if saving these items would put the same people in two places at once. */
export function ClashWarning({
  items,
}: {
  items: (SharedFields & { id?: string })[];
}): ReactElement | null {
  const { trip, records } = useTrip();
  const words = describeClashes(
    items.flatMap((item) => clashesOf(item, records)),
    trip.timeZone,
  );
  return words ? <Callout tone="alarm" {...words} /> : null;
}
