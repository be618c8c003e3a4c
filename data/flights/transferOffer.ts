import { minBy } from 'es-toolkit';
import { z } from 'zod';

import { recordIdSchema } from '../frame/ids';
import type { TripRecords } from '../frame/records';
import { isScheduled } from '../itinerary/schedule';
import { checkDay } from '../itinerary/times';
import type { Roster } from '../people/access';
import { listAudienceMembers } from '../people/audience';
import { MAX_MEMBERS } from '../people/members';
import { dotted } from '../text/join';
import { countOf } from '../text/plural';
import { HOUR, instantSchema } from '../time/instant';
import { formatDay } from '../time/words';
import { clockAt, dayAt } from '../time/zoned';
import { tripOf } from '../trips/trip';
import { endOf, isBroken } from './facts';
import { type Leg, type Side, sides, type TransferRules } from './records';
import {
  idealStart,
  type Ride,
  ridesOf,
  transferNames,
  transferWords,
  usualRules,
  waitFor,
} from './transfers';

export const transferRulesSchema = z.object({
  seats: z
    .int('Enter a number of seats')
    .min(1, 'Enter a number of seats')
    .max(MAX_MEMBERS, `Keep this to ${MAX_MEMBERS} seats`),
  longestWait: z
    .int()
    .min(0)
    .max(12 * HOUR),
  margin: z
    .int()
    .min(0)
    .max(12 * HOUR),
}) satisfies z.ZodType<TransferRules>;

export const transferOfferSchema = z.object({
  /** To join a transfer as it stands, to move one that is theirs alone, or to have a new one. */
  how: z.enum(['join', 'retime', 'add']),
  itemId: recordIdSchema.nullable(),
  side: z.enum(sides),
  startAt: instantSchema,
  rules: transferRulesSchema,
});

export type TransferOffer = z.infer<typeof transferOfferSchema>;

type Party = {
  memberIds: string[];
  leg: Leg;
  /** The legs whose transfers they have now. */ formerLegs: Leg[];
};

/** Nothing says how big a vehicle booked by hand is, so it counts as full. */
const withKnownSeats = (ride: Ride, roster: Roster): Ride =>
  ride.isByHand
    ? {
        ...ride,
        rules: { ...ride.rules, seats: listAudienceMembers(ride.item.audience, roster).length },
      }
    : ride;

/** The transfer that suits these people on this leg, and changes the least. */
export function offerTransfer(
  records: TripRecords,
  { memberIds, leg, formerLegs }: Party,
  side: Side,
): TransferOffer | undefined {
  const end = endOf(leg, side);
  const { airport, at } = end;
  if (!airport || !at || isBroken(leg)) return undefined;

  const ridesFor = (legs: Leg[], among?: string[]): Ride[] =>
    legs
      .filter((each) => endOf(each, side).airport?.code === airport.code)
      .flatMap((each) => ridesOf(each, records, among))
      .filter((ride) => ride.side === side && isScheduled(ride.item))
      .map((ride) => withKnownSeats(ride, records));
  const party = new Set(memberIds);
  const othersOn = ({ item }: Ride): number =>
    listAudienceMembers(item.audience, records).filter(({ id }) => !party.has(id)).length;
  const waitOn = ({ item, rules }: Ride): number =>
    waitFor(item.startAt, idealStart(end, side, rules) ?? at, side);

  const fitting = ridesFor(Object.values(records.leg)).filter(
    (ride) =>
      waitOn(ride) >= 0 &&
      waitOn(ride) <= ride.rules.longestWait &&
      othersOn(ride) + party.size <= ride.rules.seats,
  );
  const best = minBy(fitting, waitOn);
  if (best)
    return {
      how: 'join',
      itemId: best.itemId,
      side,
      startAt: best.item.startAt,
      rules: best.rules,
    };

  const theirs = ridesFor(formerLegs, memberIds);
  const own = theirs.find((ride) => othersOn(ride) === 0 && party.size <= ride.rules.seats);
  const rules = (own ?? theirs[0])?.rules ?? usualRules[side];
  const startAt = idealStart(end, side, rules) ?? at;
  if (checkDay(tripOf(records), 'startAt', startAt)) return undefined;
  return { how: own ? 'retime' : 'add', itemId: own?.itemId ?? null, side, startAt, rules };
}

export function offerWords(
  { how, side, startAt, rules }: TransferOffer,
  people: number,
  zone: string,
): { title: string; detail: string } {
  const [transfer, day] = [transferWords(side, startAt, zone), formatDay(dayAt(startAt, zone))];
  const vehicles = countOf(Math.ceil(people / rules.seats), 'vehicle');
  return {
    join: { title: `Join the ${transfer}`, detail: dotted(day, 'it has room for them') },
    retime: {
      title: `Move their ${transferNames[side]} to ${clockAt(startAt, zone)}`,
      detail: dotted(day, 'nobody else is on it'),
    },
    add: {
      title: `Add an ${transferNames[side]} at ${clockAt(startAt, zone)}`,
      detail: dotted(day, `${vehicles} just for them`),
    },
  }[how];
}
