import { type Refusal, refuse } from '../frame/refusal';
import { addDays, type Day } from '../time/day';
import { dayAt } from '../time/zoned';
import { formatDay } from '../time/words';
import type { TripFields } from '../trips/records';
import type { ItemFields } from './records';

type ItemTimes = Pick<ItemFields, 'startAt' | 'endAt'>;

/** The trip's dates, and a day either side for travelling. */
export const plannableDays = (trip: TripFields): { first: Day; last: Day } => ({
  first: addDays(trip.startDate, -1),
  last: addDays(trip.endDate, 1),
});

/** A time that has not moved may stay outside the dates, so such an item can still be edited. */
export function checkTimes(
  trip: TripFields,
  times: ItemTimes,
  before?: ItemTimes,
): Refusal | undefined {
  const { first, last } = plannableDays(trip);
  for (const field of ['startAt', 'endAt'] as const) {
    const instant = times[field];
    if (instant === null || instant === before?.[field]) continue;
    const day = dayAt(instant, trip.timeZone);
    if (day < first || day > last) {
      return refuse(`Choose a day from ${formatDay(first)} to ${formatDay(last)}`, field);
    }
  }
  if (times.endAt !== null && times.endAt <= times.startAt) {
    return refuse('It must end after it starts', 'endAt');
  }
  return undefined;
}
