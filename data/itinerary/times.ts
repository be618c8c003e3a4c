import { type Refusal, refuse } from '../frame/refusal';
import { addDays, type Day } from '../time/day';
import { type ClockTime, HOUR, type Instant } from '../time/instant';
import { formatDay } from '../time/words';
import { dayAt } from '../time/zoned';
import type { TripFields } from '../trips/records';
import type { ItemTimes } from './records';

/** An item whose time is unknown is stored as starting now, which puts it last in its day. */
export const END_OF_DAY: ClockTime = '23:59';

const EARLIEST_MEETING = 12 * HOUR;

/** The trip's dates, and a day either side for travelling. */
export const plannableDays = (trip: TripFields): { first: Day; last: Day } => ({
  first: addDays(trip.startDate, -1),
  last: addDays(trip.endDate, 1),
});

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

export const checkEnd = (startAt: Instant, endAt: Instant | null): Refusal | undefined =>
  endAt !== null && endAt <= startAt ? refuse('It must end after it starts', 'endAt') : undefined;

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
