import { compact, inRange, isSubset, sortBy } from 'es-toolkit';

import type { Key } from '../frame/keys';
import type { Table } from '../frame/records';
import type { Item } from '../itinerary/records';
import { dueAt, isScheduled } from '../itinerary/schedule';
import { isForEveryone } from '../people/audience';
import { countOf } from '../text/plural';
import { type Instant, MINUTE } from '../time/instant';
import { formatDay } from '../time/words';
import { dayAt, wallTimeAt } from '../time/zoned';

/** A coach that was due a few minutes ago is still the one being loaded. */
const GRACE = 15 * MINUTE;

export const itemsToCome = (items: Table<Item>, now: Instant): Item[] =>
  sortBy(
    Object.values(items).filter((item) => isScheduled(item) && item.startAt >= now - GRACE),
    [dueAt, 'id'],
  );

/** The first item that is for all of an audience, so that its title tells none of them too much. */
export const firstItemFor = (audience: Key[], items: Item[]): Item | undefined =>
  items.find(
    (item) =>
      isForEveryone(item.audience) || (audience.length > 0 && isSubset(item.audience, audience)),
  );

/** Ready first lines for an announcement, about what its audience does next. */
export function openingsFor(
  audience: Key[],
  items: Table<Item>,
  now: Instant,
  zone: string,
): string[] {
  const item = firstItemFor(audience, itemsToCome(items, now));
  if (!item) return [];
  const { title, meetPoint, venueName, dressCode } = item;
  // "the hotel lobby", but "Gate 14".
  const place = /^(?!the )\p{Ll}/u.test(meetPoint) ? `the ${meetPoint}` : meetPoint || venueName;
  const minutes = Math.round((item.startAt - now) / MINUTE);
  const wait = countOf(inRange(minutes, 1, 61) ? minutes : 10, 'minute');

  function when(instant: Instant): string {
    const { day, time } = wallTimeAt(instant, zone);
    return day === dayAt(now, zone) ? `at ${time}` : `at ${time} on ${formatDay(day)}`;
  }

  return compact([
    meetPoint && `Leaving ${place} in ${wait}.`,
    place ? `Meet at ${place} ${when(dueAt(item))}.` : `Next: ${title}, ${when(item.startAt)}.`,
    `Running late: ${title}.`,
    dressCode && `Dress code for ${title}: ${dressCode}.`,
  ]);
}
