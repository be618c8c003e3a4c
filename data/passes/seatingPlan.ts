import { compact, invariant, uniqBy } from 'es-toolkit';

import { applyChanges, type TripRecords } from '../frame/records';
import { isRefusal } from '../frame/refusal';
import type { Item } from '../itinerary/records';
import { assignSeats } from './assigning';
import { passesTo, passOf, seatId } from './passes';
import { proposeSeats, seatedApart } from './proposal';
import type { Pass } from './records';
import type { SeatMove } from './schema';

type SeatingPlan = {
  moves: SeatMove[];
  /** The passes that would be new, in seat order. */
  passes: Pass[];
  leftOutIds: string[];
  apartIds: string[];
};

/** What "Seat everyone" would do. Starting again moves anyone who has not been handed their ticket. */
export function planSeating(
  records: TripRecords,
  item: Item,
  memberIds: string[],
  startsAgain: boolean,
): SeatingPlan {
  const passIn = (trip: TripRecords, id: string): Pass | undefined => passOf(trip, item.id, id);
  const loose = compact(memberIds.map((id) => startsAgain && passIn(records, id))).filter(
    (pass) => !pass.isHandedOver,
  );
  const proposed = proposeSeats(applyChanges(records, { remove: loose }), item, memberIds);
  const moves = uniqBy(
    [...proposed, ...loose.map(({ memberId }) => ({ memberId, seat: null }))],
    ({ memberId }) => memberId,
  ).filter(({ memberId, seat }) => !seat || seatId(seat) !== passIn(records, memberId)?.id);

  const changes = assignSeats(records, item, moves);
  invariant(!isRefusal(changes), 'A proposal gives only free seats');
  const after = applyChanges(records, changes);
  const moved = new Set(moves.map(({ memberId }) => memberId));
  return {
    moves,
    passes: passesTo(after, item.id).filter(({ memberId }) => moved.has(memberId)),
    leftOutIds: memberIds.filter((id) => !passIn(after, id)),
    apartIds: seatedApart(after, item.id, [...moved]),
  };
}
