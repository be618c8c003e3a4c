import { intersection, sortBy, takeWhile, uniq } from 'es-toolkit';

import { attendeesOf } from '../experiences/claims';
import { EVERYONE } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { listAudienceMembers } from '../people/audience';
import type { Member } from '../people/records';
import { listedBriefly } from '../text/join';
import { countOf } from '../text/plural';
import { normalizeText } from '../text/search';
import { type Instant, MINUTE } from '../time/instant';
import { formatMoment } from '../time/words';
import type { Item, SharedFields } from './records';
import { dueAt } from './schedule';

export type Clash = { other: Item; people: number; from: Instant };

/** Nobody has to be in their hotel or their free time. A draft counts, since it is meant to happen. */
export const takesUpTime = ({ type, state, timing }: SharedFields): boolean =>
  type !== 'hotel' && type !== 'free' && state !== 'cancelled' && timing !== 'unknown';

const overAt = ({ startAt, endAt }: SharedFields): Instant => endAt ?? startAt + MINUTE;

/** A transfer leaves its venue, so sharing one with it is no help. */
const isOnePlace = (one: SharedFields, other: SharedFields): boolean =>
  one.venueName !== '' &&
  normalizeText(one.venueName) === normalizeText(other.venueName) &&
  ![one.type, other.type].includes('transfer');

function countSharedMembers(first: Member[], second: Member[], records: TripRecords): number {
  // Most items are for everyone, which needs no intersection.
  const memberCount = listAudienceMembers([EVERYONE], records).length;
  if (first.length === memberCount) return second.length;
  if (second.length === memberCount) return first.length;
  return intersection(first, second).length;
}

/** The items that would put some of this one's people in two places at once. */
export function clashesOf(
  item: SharedFields & { id?: string },
  records: TripRecords,
  going: Member[] = attendeesOf(item, records),
  among: Item[] = Object.values(records.item),
): Clash[] {
  if (!takesUpTime(item)) return [];
  const clashes = among
    .filter((other) => dueAt(other) < overAt(item) && dueAt(item) < overAt(other))
    .filter((other) => other.id !== item.id && takesUpTime(other) && !isOnePlace(item, other))
    .map((other) => ({
      other,
      people: countSharedMembers(going, attendeesOf(other, records), records),
      from: Math.max(dueAt(item), dueAt(other)),
    }));
  return sortBy(
    clashes.filter(({ people }) => people > 0),
    ['from'],
  );
}

/** Every clash of the trip, once. An item is compared only with those that fall due before it ends. */
export function clashingPairs(records: TripRecords): (Clash & { item: Item })[] {
  const items = sortBy<Item>(Object.values(records.item).filter(takesUpTime), [dueAt, 'id']);
  return items.flatMap((item, index) => {
    const during = takeWhile(items.slice(index + 1), (other) => dueAt(other) < overAt(item));
    if (during.length === 0) return [];
    return clashesOf(item, records, attendeesOf(item, records), during).map((clash) => ({
      ...clash,
      item,
    }));
  });
}

export function describeClashes(
  clashes: Clash[],
  zone: string,
): { title: string; detail: string } | undefined {
  const [first] = clashes;
  return (
    first && {
      title: `Clashes with ${listedBriefly(uniq(clashes.map(({ other }) => other.title)))}`,
      detail: `${countOf(first.people, 'person is', 'people are')} due in two places on ${formatMoment(first.from, zone)}`,
    }
  );
}
