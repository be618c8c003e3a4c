import { type Refusal, refuse } from '../frame/refusal';
import { addDays, type Day } from '../time/day';
import type { Instant } from '../time/instant';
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
export function checkDay(
  trip: TripFields,
  field: keyof ItemTimes,
  instant: Instant | null,
  before?: ItemTimes,
): Refusal | undefined {
  if (instant === null || instant === before?.[field]) return undefined;
  const { first, last } = plannableDays(trip);
  const day = dayAt(instant, trip.timeZone);
  if (day >= first && day <= last) return undefined;
  return refuse(`Choose a day from ${formatDay(first)} to ${formatDay(last)}`, field);
}

export const checkOrder = ({ startAt, endAt }: ItemTimes): Refusal | undefined =>
  endAt !== null && endAt <= startAt ? refuse('It must end after it starts', 'endAt') : undefined;

export const checkTimes = (
  trip: TripFields,
  times: ItemTimes,
  before?: ItemTimes,
): Refusal | undefined =>
  checkDay(trip, 'startAt', times.startAt, before) ??
  checkDay(trip, 'endAt', times.endAt, before) ??
  checkOrder(times);
