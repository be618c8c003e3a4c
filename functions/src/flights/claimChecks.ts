import type { Leg } from '@/data/flights/records';
import { checkName, type CheckTimes } from '@/data/flights/watch';
import { paths } from '@/data/frame/paths';
import type { Instant } from '@/data/time/instant';

import type { Services } from '../services';
import { unlessBeaten } from '../unlessBeaten';

/**
 * Gives those of the legs that this caller alone must now ask about, and when each was last asked.
 * The times are one document beside the records, so a check that learns nothing wakes no phone.
 */
export async function claimChecks(
  { db, now }: Services,
  tripId: string,
  legs: Leg[],
  freshFor: number,
): Promise<{ claimed: Leg[]; checked: CheckTimes }> {
  const ref = db.doc(`${paths.trip(tripId)}/checks/flights`);
  for (;;) {
    const stored = await ref.get();
    const askedAt: Record<string, Instant> = { ...stored.get('askedAt') };
    const claimed = legs.filter((leg) => now() - (askedAt[checkName(leg)] ?? 0) >= freshFor);
    for (const leg of claimed) askedAt[checkName(leg)] = now();

    const claim = (): Promise<unknown> =>
      stored.exists
        ? ref.update({ askedAt }, { lastUpdateTime: stored.updateTime })
        : ref.create({ askedAt });
    if (claimed.length > 0 && !(await unlessBeaten(claim()))) continue;
    return {
      claimed,
      checked: Object.fromEntries(legs.map((leg) => [leg.id, askedAt[checkName(leg)] ?? 0])),
    };
  }
}
