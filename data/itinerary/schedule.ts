import { groupBy, sortBy } from 'es-toolkit';

import type { Table } from '../frame/records';
import type { Day } from '../time/day';
import { type Instant, MINUTE } from '../time/instant';
import { dayAt } from '../time/zoned';
import type { Item } from './records';

export type PlannedDay = { day: Day; items: Item[] };

/** How long an item with no end counts as being on. */
const USUAL_LENGTH = 30 * MINUTE;

const byTime = (items: Table<Item>): Item[] =>
  sortBy(Object.values(items), ['startAt', 'title', 'id']);

export const plannedDays = (items: Table<Item>, zone: string): PlannedDay[] =>
  Object.entries(groupBy(byTime(items), ({ startAt }) => dayAt(startAt, zone))).map(
    ([day, ofThatDay]) => ({ day: day as Day, items: ofThatDay }),
  );

/** A stay lasts for days, so only its check-in counts. */
export function isOnNow({ type, startAt, endAt }: Item, now: Instant): boolean {
  const end = type === 'hotel' || endAt === null ? startAt + USUAL_LENGTH : endAt;
  return startAt <= now && now < end;
}

export const nextItem = (items: Table<Item>, now: Instant): Item | undefined =>
  byTime(items).find(({ startAt }) => startAt >= now);
