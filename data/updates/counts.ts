import { inRange, intersection, minBy, sortBy, xor } from 'es-toolkit';
import { z } from 'zod';

import { recordIdSchema } from '../frame/ids';
import type { TripRecords } from '../frame/records';
import { refuse } from '../frame/refusal';
import { dueAt } from '../itinerary/schedule';
import { listAudienceMembers } from '../people/audience';
import { HOUR, MINUTE } from '../time/instant';
import type { Headcount } from './records';

/** Long enough to walk to the other door, and too short for an old tick to pass as a new one. */
const SAME_COUNT_WITHIN = 20 * MINUTE;

export const countGone = refuse('That headcount is not on this trip');
export const countClosed = refuse('That count had already closed');

export const whichCount = z.object({ headcountId: recordIdSchema });

export const findCount = ({ headcount }: TripRecords, id: string): Headcount | undefined =>
  headcount[id] ?? Object.values(headcount).find(({ aliases }) => aliases.includes(id));

export const MOST_RECENT_COUNTS = 20;

/** A new count follows these, even if their closing is still waiting in the outbox. */
export const lastClosedIds = ({ headcount }: TripRecords): string[] =>
  sortBy(
    Object.values(headcount).filter(({ closedAt }) => closedAt !== null),
    ['startedAt'],
  )
    .slice(-MOST_RECENT_COUNTS)
    .map(({ id }) => id);

/** Whether two admins were each counting for one item as it came due, however long the doors stood open. */
const areAtOneItem = (counts: [Headcount, Headcount], records: TripRecords): boolean =>
  intersection(counts[0].counterIds, counts[1].counterIds).length === 0 &&
  Object.values(records.item).some((item) =>
    counts.every(
      ({ occasionId, label, startedAt }) =>
        (occasionId === item.id || label === item.title) &&
        inRange(startedAt, dueAt(item) - HOUR, item.startAt + HOUR),
    ),
  );

/** The count of the same people, for the same thing, that was running when this one was started. */
export function twinOf(
  count: Headcount,
  records: TripRecords,
  afterIds: string[],
): Headcount | undefined {
  const finished = afterIds.map((id) => findCount(records, id));
  const gapTo = (other: Headcount): number => Math.abs(other.startedAt - count.startedAt);
  const people = listAudienceMembers(count.audience, records);
  const twins = Object.values(records.headcount).filter(
    (other) =>
      (gapTo(other) <= SAME_COUNT_WITHIN || areAtOneItem([count, other], records)) &&
      count.startedAt < (other.closedAt ?? Infinity) &&
      !finished.includes(other) &&
      (other.label === count.label ||
        (count.occasionId !== null && other.occasionId === count.occasionId)) &&
      xor(listAudienceMembers(other.audience, records), people).length === 0,
  );
  return minBy(twins, gapTo);
}

export const countKindName = ({ isRollCall }: Headcount): string =>
  isRollCall ? 'Roll call' : 'Headcount';
