import { partition, sortBy } from 'es-toolkit';

import { byTablesRead } from '../frame/byTablesRead';
import type { TripRecords } from '../frame/records';
import { daysBetween } from '../time/day';
import { DAY, type Instant } from '../time/instant';
import { dayAt } from '../time/zoned';
import { isOver } from '../trips/status';
import { tripOf } from '../trips/trip';
import { approvalsWaiting, lateAnswers } from './checks/clients';
import {
  arrivalsWithNoTransfer,
  brokenFlights,
  lateFlights,
  peopleWithNoFlight,
} from './checks/flights';
import { staleLists } from './checks/lists';
import { duplicatePeople, expiringInvite, peopleWithNoKin, requestsToJoin } from './checks/people';
import { peopleWithNoPass, peopleWithNoRoom } from './checks/places';
import { flightsThatMissAFixture, itemClashes, unconfirmedTimes } from './checks/plan';
import { checkOpenCounts, missingFromCounts, unreadUrgentNews } from './checks/updates';
import { type Check, type Concern, HORIZON } from './concern';
import { snoozedUntil } from './stances';

/** Of two things that bite at once, the one that is higher here comes first. */
const checks = [
  brokenFlights,
  missingFromCounts,
  checkOpenCounts,
  lateFlights,
  unreadUrgentNews,
  arrivalsWithNoTransfer,
  peopleWithNoRoom,
  peopleWithNoFlight,
  approvalsWaiting,
  peopleWithNoPass,
  itemClashes,
  flightsThatMissAFixture,
  unconfirmedTimes,
  requestsToJoin,
  staleLists,
  peopleWithNoKin,
  duplicatePeople,
  lateAnswers,
  expiringInvite,
].map((check: Check) => byTablesRead(check));

/** The soonest first. The day after a trip still counts, since people are flying home. */
export function concernsOf(records: TripRecords, now: Instant): Concern[] {
  const trip = tripOf(records);
  if (isOver(trip, now - DAY)) return [];
  const isHomeward = isOver(trip, now);
  const concerns = checks
    .flatMap((check) => check(records, now))
    .filter(
      ({ topic, bitesAt }) =>
        bitesAt - now < HORIZON && (!isHomeward || topic === 'flight' || topic === 'count'),
    );
  return sortBy(concerns, [({ bitesAt }) => Math.max(bitesAt, now)]);
}

export type NeedsYou = { awake: Concern[]; snoozed: Concern[] };

export function needsYou(records: TripRecords, adminId: string, now: Instant): NeedsYou {
  const [snoozed, awake] = partition(
    concernsOf(records, now),
    (concern) => snoozedUntil(records, concern, adminId) > now,
  );
  return { awake, snoozed };
}

/** The heading that a concern stands under. */
export function describeUrgency({ bitesAt }: Concern, zone: string, now: Instant): string {
  if (bitesAt <= now) return 'Now';
  const days = daysBetween(dayAt(now, zone), dayAt(bitesAt, zone));
  return ['Today', 'Tomorrow'][days] ?? (days <= 7 ? 'Within a week' : 'Later');
}
