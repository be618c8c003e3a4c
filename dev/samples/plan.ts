import type { Order } from '@/data/frame/commands';
import { usualFields } from '@/data/itinerary/fields';
import type { ItemFields, ItemType } from '@/data/itinerary/records';
import { addDays } from '@/data/time/day';
import type { ClockTime, Instant } from '@/data/time/instant';
import { firstInstantAt } from '@/data/time/zoned';
import type { TripFields } from '@/data/trips/records';

/** Days count from 1. */
export type Planned = [
  day: number,
  start: ClockTime,
  end: ClockTime | null,
  type: ItemType,
  title: string,
  more?: Partial<ItemFields> & { endDay?: number; meet?: ClockTime },
];

export function ordersFor(trip: TripFields, plan: Planned[]): Order<'item.add'>[] {
  const at = (day: number, time: ClockTime): Instant =>
    firstInstantAt({ day: addDays(trip.startDate, day - 1), time }, trip.timeZone);

  return plan.map(([day, start, end, type, title, { endDay = day, meet, ...more } = {}]) => ({
    name: 'item.add',
    input: {
      ...usualFields,
      title,
      type,
      startAt: at(day, start),
      endAt: end && at(endDay, end),
      meetAt: meet ? at(day, meet) : null,
      ...more,
    },
  }));
}

export const announcing = (body: string, urgent = false): Order<'announcement.post'> => ({
  name: 'announcement.post',
  input: { body, urgent },
});
