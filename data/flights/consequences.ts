import { clamp, groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { dueAt, isScheduled } from '../itinerary/schedule';
import { listedBriefly } from '../text/join';
import { DAY, HOUR, type Instant, MINUTE } from '../time/instant';
import { isAtAirport } from './airportRuns';
import { onTheGround } from './boards';
import { delayAt, endOf, factsOf, isBroken, LATE, type LegEnd } from './facts';
import { connectionsOf, timeToConnect } from './journeys';
import { connectionsAffected, type Rebooking } from './rebooking';
import type { Leg, Side } from './records';
import { idealStart, type Ride, ridesOf, thoseOn, waitFor } from './transfers';
import { legName } from './words';

/** Something that some of a leg's people will now miss. */
export type Consequence = { id: string; memberIds: string[] } & (
  | { what: 'connection'; onward: Leg }
  | { what: 'transfer'; item: Item; side: Side; missesCheckIn?: boolean }
  | { what: 'item'; item: Item }
) & {
    /** The leg to rebook, when nothing less will get them there. */
    strandedBy?: Leg;
  };

const TIME_TO_CONNECT = 45 * MINUTE;
/** Some hubs sell a shorter change, but none shorter than this. */
const LEAST_TO_CONNECT = 25 * MINUTE;
const TIME_TO_KERB = 30 * MINUTE;
const TIME_TO_TOWN = 90 * MINUTE;

function missesConnection(leg: Leg, onward: Leg): boolean {
  const [{ schedArr }, { schedDep }] = [factsOf(leg), factsOf(onward)];
  const booked = schedArr && schedDep ? schedDep - schedArr : Infinity;
  return (
    (timeToConnect(leg, onward) ?? Infinity) < clamp(booked, LEAST_TO_CONNECT, TIME_TO_CONNECT)
  );
}

const timeToReach = (item: Item, { airport }: LegEnd): number =>
  isAtAirport(item, airport) ? TIME_TO_KERB : TIME_TO_TOWN;

const asTransfer = ({ item, side, memberIds }: Ride): Consequence => ({
  id: item.id,
  what: 'transfer',
  item,
  side,
  memberIds,
});

/** Their items that are due between the timetabled landing and `readyAt`. */
function itemsMissed(
  records: TripRecords,
  leg: Leg,
  people: string[],
  readyAt: (item: Item) => Instant,
): Consequence[] {
  const { schedArr } = factsOf(leg);
  if (!schedArr || leg.direction === 'home') return [];
  const rides = ridesOf(leg, records, people);
  return Object.values(records.item)
    .filter((item) => isScheduled(item) && item.type !== 'hotel' && item.type !== 'free')
    .filter((item) => dueAt(item) >= schedArr && dueAt(item) < readyAt(item))
    .filter((item) => !rides.some(({ itemId }) => itemId === item.id))
    .map((item) => ({
      id: item.id,
      what: 'item',
      item,
      memberIds: thoseOn(item, people, records),
    }));
}

/** Until they are rebooked nobody knows when they will come, so a whole day is at stake. */
function whenStranded(records: TripRecords, leg: Leg, people: string[]): Consequence[] {
  const byLastLeg = groupBy(
    people,
    (id) => connectionsOf(records, leg, id).after.at(-1)?.id ?? leg.id,
  );
  const atTheEnd = Object.entries(byLastLeg).flatMap(([legId, memberIds]) => {
    const last = records.leg[legId] ?? leg;
    return [
      ...ridesOf(last, records, memberIds)
        .filter(({ side }) => side === 'arrival')
        .map(asTransfer),
      ...itemsMissed(records, last, memberIds, () => (factsOf(last).schedArr ?? 0) + DAY),
    ];
  });
  const hasLeft = factsOf(leg).status === 'diverted';
  const atTheStart = ridesOf(leg, records, people).filter(
    ({ side }) => side === 'departure' && !hasLeft,
  );
  return [...atTheStart.map(asTransfer), ...atTheEnd].map((each) => ({
    ...each,
    id: `${each.id} ${leg.id}`,
    strandedBy: leg,
  }));
}

function whenLate(records: TripRecords, leg: Leg): Consequence[] {
  const landing = endOf(leg, 'arrival');
  const { at } = landing;
  if (!at) return [];
  const people = onTheGround(records, leg, 'arrival');
  const pickUps = ridesOf(leg, records, people).filter(
    ({ side, item, rules }) =>
      side === 'arrival' && item.startAt < at + Math.min(rules.margin, TIME_TO_KERB),
  );
  const items =
    delayAt(landing) < LATE
      ? []
      : itemsMissed(records, leg, people, (item) => at + timeToReach(item, landing));
  return [...pickUps.map(asTransfer), ...items];
}

/** The flight or its transfer has moved, so that they miss check-in or the two are a day apart. */
const transfersAdrift = (records: TripRecords, leg: Leg): Consequence[] =>
  ridesOf(leg, records).flatMap((ride) => {
    const { item, side, rules } = ride;
    const wait = waitFor(
      item.startAt,
      idealStart(endOf(leg, side), side, rules) ?? item.startAt,
      side,
    );
    const missesCheckIn = side === 'departure' && wait <= -HOUR;
    return missesCheckIn || wait > DAY / 2 ? { ...asTransfer(ride), missesCheckIn } : [];
  });

function connectionsMissed(records: TripRecords, leg: Leg): Consequence[] {
  const byOnward = groupBy(
    leg.travellerIds,
    (id) => connectionsOf(records, leg, id).after[0]?.id ?? '',
  );
  return Object.entries(byOnward).flatMap(([id, memberIds]): Consequence[] => {
    const onward = records.leg[id];
    if (!onward) return [];
    const missed = { id, what: 'connection', onward, memberIds } as const;
    if (isBroken(leg)) return [{ ...missed, strandedBy: leg }];
    if (!missesConnection(leg, onward)) return [];
    return [{ ...missed, strandedBy: onward }, ...whenStranded(records, onward, memberIds)];
  });
}

/** What a late, cancelled or diverted leg breaks, soonest first. Items that are over are left out. */
export function consequencesOf(leg: Leg, records: TripRecords, now: Instant): Consequence[] {
  if (!isBroken(leg) && (endOf(leg, 'arrival').at ?? Infinity) + DAY < now) return [];
  const all = [
    ...connectionsMissed(records, leg),
    ...(isBroken(leg)
      ? whenStranded(records, leg, leg.travellerIds)
      : [...transfersAdrift(records, leg), ...whenLate(records, leg)]),
  ].filter(
    (each) =>
      each.memberIds.length > 0 &&
      (each.what !== 'item' || (each.item.endAt ?? each.item.startAt) > now),
  );
  const merged = uniqBy(all, ({ id }) => id).map((first) => ({
    ...first,
    memberIds: all.flatMap(({ id, memberIds }) => (id === first.id ? memberIds : [])),
  }));
  return sortBy(merged, [(each) => (each.what === 'connection' ? 0 : each.item.startAt)]);
}

export function consequenceName(missed: Consequence): string {
  if (missed.what === 'connection') return `Connection to ${legName(missed.onward)}`;
  const isTooLate = missed.what === 'transfer' && missed.missesCheckIn;
  return isTooLate ? 'Check-in, as their transfer is too late' : missed.item.title;
}

const connectionsBroken = (records: TripRecords, rebooking: Rebooking): Consequence[] =>
  connectionsAffected(records, rebooking).flatMap(({ leg, side, stillFits }) => {
    const { to, memberIds } = rebooking;
    const [first, onward] = side === 'arrival' ? [to, leg] : [leg, to];
    return stillFits && missesConnection(first, onward)
      ? { id: leg.id, what: 'connection', onward, memberIds }
      : [];
  });

/** What the old flight would have been in time for, and the new one is not. */
export function missedByRebooking(records: TripRecords, rebooking: Rebooking): Consequence[] {
  const { from, to, memberIds } = rebooking;
  const landing = endOf(to, 'arrival');
  const { at } = landing;
  const transfers = new Set(
    Object.values(records.leg).flatMap((leg) => leg.transfers.map(({ itemId }) => itemId)),
  );
  if (!at) return [];
  const items = itemsMissed(records, from, memberIds, (item) => at + timeToReach(item, landing));
  return [...connectionsBroken(records, rebooking), ...items].filter(
    (each) => each.memberIds.length > 0 && !transfers.has(each.id),
  );
}

export const missedWords = (missed: Consequence[]): string =>
  missed.length > 0 ? `Will miss: ${listedBriefly(uniq(missed.map(consequenceName)))}` : '';
