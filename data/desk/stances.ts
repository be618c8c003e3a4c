import { intersection, isSubset } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { isAdmin } from '../people/members';
import type { Member } from '../people/records';
import { addDays } from '../time/day';
import { HOUR, type Instant } from '../time/instant';
import { dayAt, firstInstantAt } from '../time/zoned';
import { type Concern, concernId } from './concern';

export const snoozeId = (id: string, adminId: string): string => `${id}-${adminId}`;

/** A row that has got worse since it was snoozed is awake. */
export function snoozedUntil({ snooze }: TripRecords, concern: Concern, adminId: string): Instant {
  const own = snooze[snoozeId(concernId(concern), adminId)];
  return own && isSubset(own.causeIds, concern.causeIds) ? own.until : 0;
}

export type ConcernRef = { id: string; causeIds: string[] };

export const refTo = (concern: Concern): ConcernRef => ({
  id: concernId(concern),
  causeIds: concern.causeIds,
});

/** Once all that they took on is mended, a new fault of the same kind is nobody's. */
export function takerOf(records: TripRecords, { id, causeIds }: ConcernRef): Member | undefined {
  const taking = records.taking[id];
  const taker =
    taking && intersection(taking.causeIds, causeIds).length > 0 && records.member[taking.memberId];
  return taker && isAdmin(taker.role) ? taker : undefined;
}

export function snoozeChoices(zone: string, now: Instant): { label: string; until: Instant }[] {
  const morningIn = (days: number): Instant =>
    firstInstantAt({ day: addDays(dayAt(now, zone), days), time: '08:00' }, zone);
  return [
    { label: 'Snooze for an hour', until: now + HOUR },
    { label: 'Snooze until tomorrow', until: morningIn(1) },
    { label: 'Snooze for a week', until: morningIn(7) },
  ];
}
