import { difference, isSubset, uniq, without } from 'es-toolkit';

import { applyChanges, type TripRecords } from '../frame/records';
import { dotted } from '../text/join';
import { formatDay } from '../time/words';
import { onTheGround } from './boards';
import { endOf, isBroken } from './facts';
import { connectionsOf, legsInOrder } from './journeys';
import { withTravellers } from './legs';
import { type Leg, type Side, sides } from './records';
import { offerTransfer, type TransferOffer } from './transferOffer';
import { directionNames, legName, routeWords } from './words';

export type Rebooking = { from: Leg; to: Leg; memberIds: string[] };

/** Their other legs on the same journey, and whether each still meets the new flight's airport. */
export function connectionsAffected(
  records: TripRecords,
  { from, to, memberIds }: Rebooking,
): { leg: Leg; side: Side; stillFits: boolean }[] {
  const journeys = memberIds.map((id) => connectionsOf(records, from, id));
  return sides.flatMap((side) => {
    const [was, now] = [endOf(from, side).airport, endOf(to, side).airport];
    const stillFits = !was || !now || was.city === now.city;
    const legs = uniq(
      journeys.flatMap(({ before, after }) => (side === 'departure' ? before : after)),
    );
    return without(legs, to).map((leg) => ({ leg, side, stillFits }));
  });
}

/** A transfer for each end of the new flight at which they all reach or leave the group. */
export function offersOnRebooking(
  records: TripRecords,
  { from, to, memberIds }: Rebooking,
  alsoLeft: Leg[],
): TransferOffer[] {
  const formerLegs = [from, ...alsoLeft];
  const leg = withTravellers(to, memberIds, records);
  const foreseen = applyChanges(records, {
    put: [
      leg,
      ...formerLegs.map((left) => ({
        ...left,
        travellerIds: difference(left.travellerIds, memberIds),
      })),
    ],
  });
  return sides
    .filter((side) => memberIds.length > 0 && isSubset(onTheGround(foreseen, leg, side), memberIds))
    .flatMap((side) => offerTransfer(records, { memberIds, leg, formerLegs }, side) ?? []);
}

/** The trip's legs that people could still be put on. */
export const legChoices = (
  records: TripRecords,
  isWanted: (leg: Leg) => boolean,
): { value: string; label: string; detail: string }[] =>
  legsInOrder(records)
    .filter((leg) => !isBroken(leg) && isWanted(leg))
    .map((leg) => ({
      value: leg.id,
      label: dotted(legName(leg), formatDay(leg.date)),
      detail: dotted(routeWords(leg), directionNames[leg.direction]),
    }));
