import { sortBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import { byName } from '../people/members';
import type { Member } from '../people/records';
import { type Day, daysBetween } from '../time/day';
import { DAY, type Instant } from '../time/instant';
import { endOf, factsOf } from './facts';
import { type Leg, type Way, ways } from './records';

/** One person's legs that connect, in the order flown. */
export type Journey = [Leg, ...Leg[]];

export type LegTable = Pick<TripRecords, 'leg'>;

export const lastLegOf = (journey: Journey): Leg => journey.at(-1) ?? journey[0];

/** By the timetable, so that a delay never swaps two legs. One with no time ends its day. */
function timetabledAt(leg: Leg): Instant {
  const { schedDep, schedArr } = factsOf(leg);
  return schedDep ?? schedArr ?? Date.parse(leg.date) + DAY;
}

export const legsInOrder = byTables(['leg'], ({ leg }) =>
  sortBy<Leg>(Object.values(leg), [timetabledAt, 'id']),
);

function connects(first: Leg, next: Leg): boolean {
  const [{ destination, schedArr }, { origin, schedDep }] = [factsOf(first), factsOf(next)];
  const isSamePlace = !destination || !origin || destination.city === origin.city;
  const from = factsOf(first).origin?.city;
  const isReturn =
    (first.direction === 'during' || from) && from === factsOf(next).destination?.city;
  const isSoon =
    schedArr && schedDep ? schedDep - schedArr < DAY : daysBetween(first.date, next.date) <= 1;
  return first.direction === next.direction && isSamePlace && isSoon && !isReturn;
}

const leadsOnTo = (leg: Leg, onward: Leg): boolean =>
  leg.direction !== 'during' &&
  Boolean(factsOf(leg).destination && factsOf(onward).origin) &&
  connects(leg, onward);

function journeysAmong(timetabled: Leg[]): Journey[] {
  // A leg rebooked to after its connection still comes first, so the connection shows as missed.
  const flown: Leg[] = [];
  for (const leg of timetabled) {
    const onward = flown.findIndex((other) => leadsOnTo(leg, other));
    flown.splice(onward < 0 ? flown.length : onward, 0, leg);
  }

  const journeys: Journey[] = [];
  for (const leg of flown) {
    const latest = journeys.at(-1);
    if (latest && connects(lastLegOf(latest), leg)) latest.push(leg);
    else journeys.push([leg]);
  }
  return journeys;
}

const getJourneysByMember = byTables(['leg'], (tables) => {
  const legsByMember = new Map<string, Leg[]>();
  for (const leg of legsInOrder(tables)) {
    for (const memberId of leg.travellerIds) {
      legsByMember.set(memberId, [...(legsByMember.get(memberId) ?? []), leg]);
    }
  }
  return new Map([...legsByMember].map(([memberId, legs]) => [memberId, journeysAmong(legs)]));
});

/** It left before today, and is due to have landed. */
export const isFlown = (leg: Leg, today: Day, now: Instant): boolean =>
  leg.date < today && (endOf(leg, 'arrival').at ?? 0) < now;

export const journeysOf = (legs: LegTable, memberId: string): Journey[] =>
  getJourneysByMember(legs).get(memberId) ?? [];

/** The legs that one person flies before and after this one, on the same journey. */
export function connectionsOf(
  legs: LegTable,
  leg: Leg,
  memberId: string,
): { before: Leg[]; after: Leg[] } {
  for (const journey of journeysOf(legs, memberId)) {
    const place = journey.findIndex(({ id }) => id === leg.id);
    if (place >= 0) return { before: journey.slice(0, place), after: journey.slice(place + 1) };
  }
  return { before: [], after: [] };
}

/** The time between two legs as things stand, which is negative if the second leaves first. */
export function timeToConnect(first: Leg, next: Leg): number | null {
  const [landsAt, leavesAt] = [endOf(first, 'arrival').at, endOf(next, 'departure').at];
  return landsAt && leavesAt && leavesAt - landsAt;
}

/** The journeys for which someone has no flight, and is not making their own way. */
export function missingWays(records: Pick<TripRecords, 'leg' | 'ownWay'>, memberId: string): Way[] {
  const flown = journeysOf(records, memberId).map(([{ direction }]) => direction);
  const settled = [...flown, ...(records.ownWay[memberId]?.ways ?? [])];
  return ways.filter((way) => !settled.includes(way));
}

export const withNoFlight = byTables(['leg', 'ownWay', 'member'], (records) =>
  byName(Object.values(records.member))
    .map((member) => ({ member, missing: missingWays(records, member.id) }))
    .filter(({ member, missing }) => member.rsvp !== 'declined' && missing.length > 0),
);

/** Returns the participants who have no flight for `way` and are not making their own way. */
export const listMembersWithoutFlight = (records: TripRecords, way: Way): Member[] =>
  withNoFlight(records)
    .filter(({ missing }) => missing.includes(way))
    .map(({ member }) => member);
