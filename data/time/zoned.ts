import { lightFormat } from 'date-fns/lightFormat';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { attempt, memoize, uniq } from 'es-toolkit';

import type { Day } from './day';
import { type ClockTime, clockTime, DAY, type Instant } from './instant';
import { resolveTimeZone } from './zoneAliases';

export type WallTime = { day: Day; time: ClockTime };

// Intl, because date-fns-tz formats an hour out inside the phone's own daylight-saving gap.
const formatterFor = memoize(
  (timeZone: string): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone: resolveTimeZone(timeZone),
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

/** Engines list different names for a zone, so the only sound check is to use it. */
export const isTimeZone = (zone: string): boolean => attempt(() => formatterFor(zone))[0] === null;

/** What calendars and clocks in a zone show at an instant. */
export function wallTimeAt(instant: Instant, zone: string): WallTime {
  const parts = formatterFor(zone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { day: `${year}-${month}-${day}` as Day, time: clockTime(Number(hour), Number(minute)) };
}

export const dayAt = (instant: Instant, zone: string): Day => wallTimeAt(instant, zone).day;

export const clockAt = (instant: Instant, zone: string): ClockTime =>
  wallTimeAt(instant, zone).time;

function readWithOffsetOf({ day, time }: WallTime, zone: string, daysAway: number): Instant {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  return asUtc - getTimezoneOffset(resolveTimeZone(zone), asUtc + daysAway * DAY);
}

/** Each instant that shows this wall time: none if the clocks skip it, two if they repeat it. */
export function instantsAt(wall: WallTime, zone: string): Instant[] {
  const candidates = [-2, 2].map((daysAway) => readWithOffsetOf(wall, zone, daysAway));
  return uniq(candidates).filter((instant) => {
    const shown = wallTimeAt(instant, zone);
    return shown.day === wall.day && shown.time === wall.time;
  });
}

/** The first instant of a wall time. One that the clocks skip moves forward with them. */
export const firstInstantAt = (wall: WallTime, zone: string): Instant =>
  instantsAt(wall, zone)[0] ?? readWithOffsetOf(wall, zone, -2);

export const startOfDay = (day: Day, zone: string): Instant =>
  firstInstantAt({ day, time: '00:00' }, zone);

/** Whether this device's own clock shows the same as the zone's at an instant. */
export const isDeviceTime = (instant: Instant, zone: string): boolean =>
  Object.values(wallTimeAt(instant, zone)).join(' ') === lightFormat(instant, 'yyyy-MM-dd HH:mm');
