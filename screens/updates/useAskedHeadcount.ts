import { isAsked } from '@/data/updates/recipients';
import type { Headcount } from '@/data/updates/records';
import { isOpenCount } from '@/data/updates/timeline';
import { useTrip } from '@/hooks/useTrip';
import { useUpdates } from '@/hooks/useUpdates';

/** The latest open headcount that the current member can answer. */
export function useAskedHeadcount(): Headcount | undefined {
  const { records, me } = useTrip();
  return useUpdates()
    .timeline.filter(isOpenCount)
    .find((count) => isAsked(count, me, records));
}
