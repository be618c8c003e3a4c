import { compact, pick, uniqBy } from 'es-toolkit';

import { checkIsCleared } from '../clients/register';
import { checkIsFor } from '../experiences/claims';
import type { Changes, TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import type { Item } from '../itinerary/records';
import { nameOf } from '../people/members';
import { hasSeat, passFor, passOf, seatId, seatsIn } from './passes';
import type { Pass, SeatRef } from './records';
import type { SeatMove } from './schema';
import { areaName, describeSeat } from './words';

export const seatsGone: Refusal = refuse('Those seats are no longer held');

/** The one test of whether someone can be given a pass, by hand or by a proposal. */
export const checkMayHoldPass = (
  records: TripRecords,
  item: Item,
  memberId: string,
): Refusal | undefined => checkIsFor(records, item, memberId) ?? checkIsCleared(records, memberId);

/** Makes all of the moves or none, so two people can swap. */
export function assignSeats(
  records: TripRecords,
  item: Item,
  asked: SeatMove[],
): Changes | Refusal {
  const moves = uniqBy(asked, ({ memberId }) => memberId);
  const left = new Set(compact(moves.map(({ memberId }) => passOf(records, item.id, memberId))));
  const given = new Map<string, Pass>();
  function holderOf(seat: SeatRef): string | undefined {
    const pass = given.get(seatId(seat)) ?? records.pass[seatId(seat)];
    return pass && !left.has(pass) ? pass.memberId : undefined;
  }

  for (const { memberId, seat: wanted, isHandedOver = false } of moves) {
    if (!wanted) continue;
    const held = records.allotment[wanted.allotmentId];
    if (held?.itemId !== item.id || !hasSeat(held, wanted.number)) return seatsGone;
    const fault = checkMayHoldPass(records, item, memberId);
    if (fault) return fault;

    const rivalId = holderOf(wanted);
    if (rivalId && held.admission === 'seats') {
      return refuse(
        `${describeSeat({ ...held, ...wanted })} has gone to ${nameOf(records, rivalId)}`,
      );
    }
    // One place in a suite is as good as another.
    const seat = rivalId ? seatsIn(held).find((each) => !holderOf(each)) : wanted;
    if (!seat) return refuse(`${areaName(held)} is full`);

    const old = records.pass[seatId(seat)];
    const kept = old?.memberId === memberId ? old : { ...seat, memberId, isHandedOver };
    given.set(seatId(seat), passFor(held, kept));
  }
  return { put: [...given.values()], remove: [...left].filter(({ id }) => !given.has(id)) };
}

const seatOn = (pass: Pass | undefined): SeatRef | null =>
  pass ? pick(pass, ['allotmentId', 'number']) : null;

export const seatMovesBack = (
  records: TripRecords,
  itemId: string,
  moves: SeatMove[],
): SeatMove[] =>
  moves.map(({ memberId }) => {
    const pass = passOf(records, itemId, memberId);
    return { memberId, seat: seatOn(pass), isHandedOver: pass?.isHandedOver ?? false };
  });

/** If the other person has no pass, the holder is left with none. */
export const swappingSeats = (records: TripRecords, pass: Pass, otherId: string): SeatMove[] => [
  { memberId: otherId, seat: seatOn(pass) },
  { memberId: pass.memberId, seat: seatOn(passOf(records, pass.itemId, otherId)) },
];
