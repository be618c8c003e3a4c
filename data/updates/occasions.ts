import { xor } from 'es-toolkit';

import { keysGoingTo } from '../experiences/claims';
import type { Leg } from '../flights/records';
import { type Key, memberKey } from '../frame/keys';
import type { Changes, TripRecords } from '../frame/records';

export const getLegAudience = (leg: Leg): Key[] => leg.travellerIds.map(memberKey);

/** The current audience of the leg or item `occasionId`, or undefined if the trip has neither. */
export function getOccasionAudience(
  records: TripRecords,
  occasionId: string | null,
): Key[] | undefined {
  if (occasionId === null) return undefined;
  const leg = records.leg[occasionId];
  if (leg) return getLegAudience(leg);
  const item = records.item[occasionId];
  return item && keysGoingTo(item, records);
}

/** Keeps the audience of each open headcount equal to that of its leg or item. */
export function syncHeadcountAudiences(records: TripRecords): Changes {
  const openCounts = Object.values(records.headcount).filter(({ closedAt }) => closedAt === null);
  return {
    put: openCounts.flatMap((count) => {
      const audience = getOccasionAudience(records, count.occasionId);
      const hasChanged = audience !== undefined && xor(audience, count.audience).length > 0;
      return hasChanged ? [{ ...count, audience }] : [];
    }),
  };
}
