import { format } from 'date-fns/format';
import { memoize } from 'es-toolkit';

import { countOf } from '../text/plural';
import { type Day, dayToLocalDate, daysBetween } from './day';
import { DAY, HOUR, type Instant, MINUTE } from './instant';
import { wallTimeAt } from './zoned';

const dayPatterns = {
  weekday: 'EEE d MMM',
  weekdayAndDate: 'EEE d',
  weekdayAndYear: 'EEE d MMM yyyy',
  withYear: 'd MMM yyyy',
  short: 'd MMM',
  date: 'd',
  month: 'MMM',
} as const;

// Cached, because a long list repeats a few days.
const getDayFormatter = memoize((pattern: string) =>
  memoize((day: Day) => format(dayToLocalDate(day), pattern)),
);

/** "Sat 6 Mar" by default. */
export const formatDay = (day: Day, pattern: keyof typeof dayPatterns = 'weekday'): string =>
  getDayFormatter(dayPatterns[pattern])(day);

/** "Sat 6 Mar 15:10", as clocks in the zone show it. */
export function formatMoment(instant: Instant, zone: string): string {
  const { day, time } = wallTimeAt(instant, zone);
  return `${formatDay(day)} ${time}`;
}

const nearbyDayNames: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today · Sat 6 Mar", or just the date when it is further away. */
export function formatDayFrom(today: Day, day: Day): string {
  const name = nearbyDayNames[daysBetween(today, day)];
  return name ? `${name} · ${formatDay(day)}` : formatDay(day);
}

/** "5–8 Mar" or "28 Feb – 2 Mar", with the year when it is not this one. */
export function formatDayRange(first: Day, last: Day, today: Day): string {
  const end = formatDay(last, last.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
  if (first === last) return end;
  return first.slice(0, 7) === last.slice(0, 7)
    ? `${formatDay(first, 'date')}–${end}`
    : `${formatDay(first, 'short')} – ${end}`;
}

/** "33 min", "2 h 30 min" or "3 days". */
export function formatDuration(length: number): string {
  if (length >= DAY) return countOf(Math.round(length / DAY), 'day');
  const hours = Math.floor(length / HOUR);
  const minutes = Math.floor((length % HOUR) / MINUTE);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export const formatAge = (then: Instant, now: Instant): string =>
  now - then < MINUTE ? 'just now' : `${formatDuration(now - then)} ago`;

/** "15:10" for today, and with its day otherwise. */
export function formatMomentFrom(now: Instant, instant: Instant, zone: string): string {
  const { day, time } = wallTimeAt(instant, zone);
  const daysAway = daysBetween(wallTimeAt(now, zone).day, day);
  return daysAway === 0 ? time : `${nearbyDayNames[daysAway] ?? formatDay(day)} ${time}`;
}
