import { minBy } from 'es-toolkit';

import { keysGoingTo } from '../experiences/claims';
import { type Key, opens } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { withWardKeys } from '../parties/care';
import { DAY, type Instant, MINUTE } from '../time/instant';
import { isOver } from '../trips/status';
import { findTrip } from '../trips/trip';
import type { Arrangement, Item } from './records';

/** How long an item with no end counts as being on. */
const USUAL_LENGTH = 30 * MINUTE;

/** It is going ahead, at a time that people can go by. */
export const isScheduled = ({ state, timing }: Arrangement): boolean =>
  state === 'published' && timing !== 'unknown';

/** When its people must be somewhere. */
export const dueAt = ({ meetAt, startAt }: Arrangement): Instant => meetAt ?? startAt;

/** A stay lasts for days, so only its check-in counts. */
export function isOnNow(item: Item, now: Instant): boolean {
  const { type, startAt, endAt } = item;
  const end = type === 'hotel' || endAt === null ? startAt + USUAL_LENGTH : endAt;
  return isScheduled(item) && startAt <= now && now < end;
}

export const findNextItem = (items: Item[], now: Instant): Item | undefined =>
  minBy(
    items.filter((item) => isScheduled(item) && item.startAt >= now),
    dueAt,
  );

/** A finished trip still has its day for travelling home, and any items that its dates left behind. */
export function hasMoreToCome(records: TripRecords, now: Instant): boolean {
  const trip = findTrip(records);
  if (!trip || trip.status === 'archived') return false;
  return (
    !isOver(trip, now - DAY) || Object.values(records.item).some(({ startAt }) => startAt > now)
  );
}

/** The itinerary of one person and those in their care. An admin holds other items too, and drafts. */
export function ownItems(records: TripRecords, ownKeys: Key[]): Item[] {
  const keys = withWardKeys(ownKeys, records);
  return Object.values(records.item).filter(
    (item) => item.state !== 'draft' && opens(keys, keysGoingTo(item, records)),
  );
}
