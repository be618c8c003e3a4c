import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { foreseeLapses } from '@/data/experiences/foreseeing';
import type { Order } from '@/data/frame/commands';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

/** Warns if sending this would cost anyone their place or their turn. */
export function OrderLapseWarning({ order }: { order: Order }): ReactNode {
  const { records, me } = useTrip();
  const words = foreseeLapses(records, order, me, useNow());
  return words ? <Callout tone="alarm" title={words} /> : null;
}
