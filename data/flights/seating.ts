import { chunk, compact, difference, intersection, unionBy, uniq } from 'es-toolkit';

import type { Context, Decision } from '../frame/command';
import { decideInSteps, type DecisionStep } from '../frame/decideInSteps';
import { editBetween } from '../frame/edit';
import { memberKey } from '../frame/keys';
import { type Changes, mergeChanges, type TripRecords } from '../frame/records';
import type { Refusal } from '../frame/refusal';
import { markChangeTold } from '../itinerary/changes';
import { itemCommands } from '../itinerary/commands';
import { fieldsOf, usualFields } from '../itinerary/fields';
import type { Item, ItemFields } from '../itinerary/records';
import { checkRoomFor, newItem, saveByTime } from '../itinerary/saving';
import { isScheduled } from '../itinerary/schedule';
import { checkTimes, offsetTimes } from '../itinerary/times';
import type { Roster } from '../people/access';
import { listAudienceMembers, withoutPeople, withPeople } from '../people/audience';
import { listed } from '../text/join';
import type { Instant } from '../time/instant';
import { tripOf } from '../trips/trip';
import { endOf } from './facts';
import { legGone } from './legs';
import type { Leg, Side, TransferRules, TransferTie } from './records';
import type { TransferOffer } from './transferOffer';
import { type Ride, ridesOf } from './transfers';
import { terminalWords } from './words';

const tiedTo = (leg: Leg, tie: TransferTie): Leg => ({
  ...leg,
  transfers: unionBy(leg.transfers, [tie], ({ itemId }) => itemId),
});

function transferFields(side: Side, legs: Leg[]): Partial<ItemFields> {
  const ends = legs.map((leg) => endOf(leg, side));
  const airport = ends[0]?.airport;
  const terminals = listed(
    uniq(compact(ends.map(({ terminal }) => terminalWords(terminal)))).slice(0, 3),
  );
  const name = airport ? `${airport.city} airport (${airport.code})` : 'the airport';
  return side === 'arrival'
    ? {
        title: 'Airport pick-up',
        venueName: name,
        place: airport?.place ?? null,
        meetPoint: terminals && `${terminals} arrivals`,
      }
    : { title: 'Airport transfer', notes: `To ${compact([name, terminals]).join(', ')}.` };
}

type NewTransfer = {
  side: Side;
  rules: TransferRules;
  startAt: Instant;
  memberIds: string[];
  legs: Leg[];
};

/** An itinerary item for just these people, tied to their legs. */
export function addTransfer(
  records: TripRecords,
  { side, rules, startAt, memberIds, legs }: NewTransfer,
  { madeAt, newId }: Context,
): Changes | Refusal {
  const fields: ItemFields = {
    ...usualFields,
    ...transferFields(side, legs),
    type: 'transfer',
    startAt,
    audience: memberIds.map(memberKey),
  };
  const itemId = newId();
  return (
    checkTimes(tripOf(records), fields) ??
    checkRoomFor(1, records) ??
    mergeChanges(saveByTime(records, newItem(itemId, fields, madeAt)), {
      put: legs.map((leg) => tiedTo(leg, { itemId, side, rules })),
    })
  );
}

type Leavers = Pick<Ride, 'item' | 'memberIds'>;

/** A transfer left empty is cancelled and not deleted, since a vehicle may have been booked for it. */
export function afterLeaving(
  roster: Roster,
  { item, memberIds }: Leavers,
): Pick<Item, 'audience' | 'state'> {
  const audience = withoutPeople(item.audience, memberIds, roster);
  return { audience, state: audience.length === 0 ? 'cancelled' : item.state };
}

export const leaveRides = (roster: Roster, rides: Leavers[]): Changes => ({
  put: rides.map((ride) => ({ ...ride.item, ...afterLeaving(roster, ride) })),
});

/** The transfers that people give up with a leg. One arranged by hand goes only when it is replaced. */
export const ridesGivenUp = (
  leg: Leg,
  records: TripRecords,
  memberIds: string[],
  offers: TransferOffer[] = [],
): Ride[] =>
  ridesOf(leg, records, intersection(memberIds, leg.travellerIds)).filter((ride) => {
    const offer = offers.find(({ side }) => side === ride.side);
    return offer ? offer.itemId !== ride.itemId : !ride.isByHand;
  });

/** Takes people off a leg and its ticks, and off its transfers but for those that `offers` keep. */
export function leaveLeg(
  records: TripRecords,
  legId: string,
  memberIds: string[],
  offers?: TransferOffer[],
): Changes {
  const [leg, met] = [records.leg[legId], records.met[legId]];
  if (!leg) return {};
  return mergeChanges(leaveRides(records, ridesGivenUp(leg, records, memberIds, offers)), {
    put: compact([
      { ...leg, travellerIds: difference(leg.travellerIds, memberIds) },
      met && {
        ...met,
        arrival: difference(met.arrival, memberIds),
        departure: difference(met.departure, memberIds),
      },
    ]),
  });
}

/** An offer may have waited offline. If its transfer has since gone, moved or filled, they get a new one. */
export function takeOffer(
  records: TripRecords,
  { legId, memberIds }: { legId: string; memberIds: string[] },
  { how, itemId, ...offer }: TransferOffer,
  context: Context,
): Decision | Refusal {
  const { side, rules, startAt } = offer;
  const [leg, item] = [records.leg[legId], records.item[itemId ?? '']];
  if (!leg) return legGone;

  if (item && isScheduled(item)) {
    const audience = withPeople(item.audience, memberIds, records);
    const { length: aboard } = listAudienceMembers(audience, records);
    const shift = startAt - item.startAt;
    if (how === 'join' ? shift === 0 && aboard <= rules.seats : aboard === memberIds.length) {
      const times = offsetTimes(item, shift);
      const before = fieldsOf(item, records.supplier[item.id]);
      const edit = { itemId: item.id, ...editBetween(before, { ...before, ...times, audience }) };
      return decideInSteps(records, [
        (latest) => itemCommands['item.edit'].decide(latest, edit, context),
        // Whoever takes an offer is told of it, so the item need not ask for that again.
        ({ item: { [item.id]: moved } }) => ({
          put: shift !== 0 && moved?.change ? [markChangeTold(moved)] : [],
        }),
        () => ({ put: [tiedTo(leg, { itemId: item.id, side, rules })] }),
      ]);
    }
  }
  return decideInSteps(records, [
    (latest) => leaveRides(latest, item ? [{ item, memberIds }] : []),
    ...chunk(memberIds, rules.seats).map(
      (some): DecisionStep =>
        (latest) =>
          addTransfer(
            latest,
            { ...offer, memberIds: some, legs: compact([latest.leg[legId]]) },
            context,
          ),
    ),
  ]);
}
