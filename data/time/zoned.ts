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

function formatWallTime(instant: Instant, zone: string): WallTime {
  const parts = formatterFor(zone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { day: `${year}-${month}-${day}` as Day, time: clockTime(Number(hour), Number(minute)) };
}

const parseAsUtc = ({ day, time }: WallTime): Instant => Date.parse(`${day}T${time}:00Z`);

// Cached for each zone and UTC midnight, because an `Intl` call for each item is slow on phones.
const getOffsetReader = memoize((zone: string) =>
  memoize((midnight: Instant) => parseAsUtc(formatWallTime(midnight, zone)) - midnight),
);

/** Returns the UTC offset of `zone` in milliseconds, unless it changes on the UTC day of `instant`. */
function findConstantOffset(instant: Instant, zone: string): number | undefined {
  const readOffset = getOffsetReader(zone);
  const midnight = Math.floor(instant / DAY) * DAY;
  const offset = readOffset(midnight);
  return offset === readOffset(midnight + DAY) ? offset : undefined;
}

/** Returns the date and time in `zone` at `instant`. */
export function wallTimeAt(instant: Instant, zone: string): WallTime {
  const offset = findConstantOffset(instant, zone);
  if (offset === undefined) return formatWallTime(instant, zone);
  const isoText = new Date(instant + offset).toISOString();
  return { day: isoText.slice(0, 10) as Day, time: isoText.slice(11, 16) as ClockTime };
}

export const dayAt = (instant: Instant, zone: string): Day => wallTimeAt(instant, zone).day;

export const clockAt = (instant: Instant, zone: string): ClockTime =>
  wallTimeAt(instant, zone).time;

function readWithOffsetOf(wall: WallTime, zone: string, daysAway: number): Instant {
  const asUtc = parseAsUtc(wall);
  const sampledAt = asUtc + daysAway * DAY;
  const offset =
    findConstantOffset(sampledAt, zone) ?? getTimezoneOffset(resolveTimeZone(zone), sampledAt);
  return asUtc - offset;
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
