import { dotted } from '../text/join';
import { countOf } from '../text/plural';
import { addDays, type Day, daysBetween } from '../time/day';
import type { Instant } from '../time/instant';
import { dayAt, isDeviceTime, startOfDay } from '../time/zoned';
import type { Trip, TripFields, TripStatus } from './records';

type TripDates = Pick<TripFields, 'startDate' | 'endDate' | 'timeZone'>;

export const lengthInDays = ({ startDate, endDate }: Omit<TripDates, 'timeZone'>): number =>
  daysBetween(startDate, endDate) + 1;

export function statusByClock(trip: TripDates, now: Instant): TripStatus {
  const today = dayAt(now, trip.timeZone);
  if (today < trip.startDate) return 'planning';
  return today > trip.endDate ? 'completed' : 'active';
}

/** Phones go by the clock, since the stored status moves only while they are online. */
export const statusAt = (trip: Trip, now: Instant): TripStatus =>
  trip.status === 'archived' ? 'archived' : statusByClock(trip, now);

export const isEnd = (status: TripStatus): boolean =>
  status === 'completed' || status === 'archived';

export const isOver = (trip: Trip, now: Instant): boolean => isEnd(statusAt(trip, now));

export function nextStatusChange(trip: Trip): Instant | undefined {
  if (trip.status === 'planning') return startOfDay(trip.startDate, trip.timeZone);
  if (trip.status === 'active') return startOfDay(addDays(trip.endDate, 1), trip.timeZone);
  return undefined;
}

/** "Day 2 of 4", or nothing for a day outside the trip. */
export const dayNumberOf = (trip: TripDates, day: Day): string | undefined =>
  day < trip.startDate || day > trip.endDate
    ? undefined
    : `Day ${daysBetween(trip.startDate, day) + 1} of ${lengthInDays(trip)}`;

/** The countdown, the day of the trip, or how it ended. */
export function describeProgress(trip: Trip, now: Instant): string {
  if (trip.status === 'archived') return 'Archived';
  const today = dayAt(now, trip.timeZone);
  const daysToGo = daysBetween(today, trip.startDate);
  if (daysToGo > 0) return daysToGo === 1 ? 'Tomorrow' : `In ${countOf(daysToGo, 'day')}`;
  return dayNumberOf(trip, today) ?? 'Finished';
}

/** Today during the trip, and its first day otherwise. */
export function likelyDay(trip: TripDates, now: Instant): Day {
  const today = dayAt(now, trip.timeZone);
  return dayNumberOf(trip, today) ? today : trip.startDate;
}

export const placeInTrip = (trip: TripDates, day: Day): string =>
  dayNumberOf(trip, day) ?? (day < trip.startDate ? 'Before the trip' : 'After the trip');

/** "Day 2 of 4", and whose time is shown if it is not this phone's. */
export function describeDay(trip: TripFields, day: Day): string {
  const ends = [day, addDays(day, 1)].map((each) => startOfDay(each, trip.timeZone));
  const isOwnTime = ends.every((instant) => isDeviceTime(instant, trip.timeZone));
  return dotted(placeInTrip(trip, day), !isOwnTime && `${trip.city} time`);
}
