import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { describeLapses } from '@/data/experiences/words';
import type { Key } from '@/data/frame/keys';
import { applyChanges } from '@/data/frame/records';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

/** Warns if giving an item this audience would cost anyone their place or their turn. */
export function LapseWarning({
  itemId = '',
  audience,
}: {
  itemId?: string;
  audience: Key[];
}): ReactNode {
  const { records } = useTrip();
  const [item, now] = [records.item[itemId], useNow()];
  const words =
    item &&
    records.experience[itemId] &&
    describeLapses(applyChanges(records, { put: [{ ...item, audience }] }), now);
  return words ? <Callout tone="alarm" title={words} /> : null;
}
