import { type Refusal, refuse } from '../frame/refusal';
import { addDays, type Day, eachDay } from '../time/day';
import { DAY, HOUR, type Instant, MINUTE } from '../time/instant';
import { formatDay } from '../time/words';
import { dayAt, startOfDay } from '../time/zoned';
import type { TripFields } from '../trips/records';
import { MAX_TRIP_DAYS } from '../trips/schema';
import { likelyDay } from '../trips/status';
import type { ItemTimes } from './records';

export const MAX_PLANNABLE_DAYS = MAX_TRIP_DAYS + 2;

const EARLIEST_MEETING = 12 * HOUR;

/** The stored start of an item whose time is unknown. Some zones skip or repeat 23:59. */
export const lastMinuteOf = (day: Day, zone: string): Instant =>
  startOfDay(addDays(day, 1), zone) - MINUTE;

export const hasClockTimes = ({ startAt, endAt, meetAt }: ItemTimes, zone: string): boolean =>
  endAt !== null || meetAt !== null || startAt !== lastMinuteOf(dayAt(startAt, zone), zone);

/** The trip's dates, and a day either side for travelling. */
export const plannableDays = (trip: TripFields): { first: Day; last: Day } => ({
  first: addDays(trip.startDate, -1),
  last: addDays(trip.endDate, 1),
});

/** Where a new item starts: on the day asked for, unless nothing can be planned on it. */
export function dayToPlan(trip: TripFields, asked: string | undefined, now: Instant): Day {
  const { first, last } = plannableDays(trip);
  return eachDay(first, last).find((day) => day === asked) ?? likelyDay(trip, now);
}

/** A time may stay on a day that the trip's dates have left behind, so its item can be edited. */
export function checkDay(
  trip: TripFields,
  field: 'startAt' | 'endAt',
  instant: Instant | null,
  before?: ItemTimes,
): Refusal | undefined {
  if (instant === null) return undefined;
  const { first, last } = plannableDays(trip);
  const day = dayAt(instant, trip.timeZone);
  const wasOnThatDay = [before?.startAt, before?.endAt].some(
    (old) => old && dayAt(old, trip.timeZone) === day,
  );
  if (wasOnThatDay || (day >= first && day <= last)) return undefined;
  return refuse(`Choose a day from ${formatDay(first)} to ${formatDay(last)}`, field);
}

export function checkEnd(startAt: Instant, endAt: Instant | null): Refusal | undefined {
  if (endAt === null) return undefined;
  if (endAt <= startAt) return refuse('It must end after it starts', 'endAt');
  // The dates do not bound an item that they have left behind, and a stay has a row for each night.
  return endAt - startAt > MAX_PLANNABLE_DAYS * DAY
    ? refuse(`It can last at most ${MAX_PLANNABLE_DAYS} days`, 'endAt')
    : undefined;
}

export const checkMeeting = (startAt: Instant, meetAt: Instant | null): Refusal | undefined =>
  meetAt !== null && (meetAt > startAt || meetAt < startAt - EARLIEST_MEETING)
    ? refuse('Meet in the 12 hours before it starts', 'meetAt')
    : undefined;

export const isOutsideDates = (trip: TripFields, times: ItemTimes): boolean =>
  (checkDay(trip, 'startAt', times.startAt) ?? checkDay(trip, 'endAt', times.endAt)) !== undefined;

export const checkTimes = (
  trip: TripFields,
  times: ItemTimes,
  before?: ItemTimes,
): Refusal | undefined =>
  checkDay(trip, 'startAt', times.startAt, before) ??
  checkDay(trip, 'endAt', times.endAt, before) ??
  checkEnd(times.startAt, times.endAt) ??
  checkMeeting(times.startAt, times.meetAt);

/** Adds `offset`, in milliseconds, to each time that is set. */
export const offsetTimes = ({ startAt, endAt, meetAt }: ItemTimes, offset: number): ItemTimes => ({
  startAt: startAt + offset,
  endAt: endAt && endAt + offset,
  meetAt: meetAt && meetAt + offset,
});
