import { compact, difference, groupBy, partition, uniq } from 'es-toolkit';

import type { Context } from '../frame/command';
import { applyChanges, type Changes, mergeChanges, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { OVERRULED, overruledNotices } from '../notices/overruled';
import { checkIsParticipant } from '../people/participants';
import { countOf } from '../text/plural';
import { freeBeds, roomListOf, sleepersIn } from './beds';
import { bedsOf, bedsOnNightsOf, hotelsClash, type Lodgings } from './nights';
import type { Bed, Room } from './records';
import { roomName, roomNameOf } from './words';

/** Between rooms, where null is no room. `from` is where the mover last saw them. */
export type BedMove = { memberId: string; from: string | null; to: string | null };

export const roomGone: Refusal = refuse('That room has been deleted');

export const movesInto = (records: Lodgings, room: Room, memberIds: string[]): BedMove[] =>
  memberIds.flatMap((memberId) => {
    const [from = null, ...others] = bedsOnNightsOf(records, memberId, room.hotelId).map(
      ({ roomId }) => roomId,
    );
    return [
      ...others.map((other) => ({ memberId, from: other, to: null })),
      { memberId, from, to: room.id },
    ];
  });

/** The newcomer takes the sleeper's bed, and the sleeper takes theirs if they had one. */
export function swapInto(
  records: Lodgings,
  room: Room,
  newcomerId: string,
  sleeperId: string,
): BedMove[] {
  const moves = movesInto(records, room, [newcomerId]);
  const vacated = records.room[moves.at(-1)?.from ?? ''];
  const sleepers = vacated
    ? movesInto(records, vacated, [sleeperId])
    : [{ memberId: sleeperId, from: room.id, to: null }];
  return [...moves, ...sleepers];
}

export const bedMovesBack = (moves: BedMove[]): BedMove[] =>
  moves.map(({ memberId, from, to }) => ({ memberId, from: to, to: from })).reverse();

/** Everyone in the rooms that these moves touch, as the mover sees them. */
export const sleepersSeen = (records: Lodgings, moves: BedMove[]): string[] =>
  uniq(
    compact(moves.flatMap(({ from, to }) => [from, to])).flatMap((roomId) =>
      sleepersIn(records, roomId).map(({ id }) => id),
    ),
  );

/** So that two admins who each saw an empty double do not put strangers in one bed. */
export function checkNoSurprise(
  records: Lodgings,
  roomIds: string[],
  seenIds: string[],
): Refusal | undefined {
  const seen = new Set(seenIds);
  for (const roomId of roomIds) {
    const unseen = sleepersIn(records, roomId).find(({ id }) => !seen.has(id));
    if (unseen) return refuse(`${unseen.name} has since been given ${roomNameOf(records, roomId)}`);
  }
  return undefined;
}

function checkBeds(before: TripRecords, after: TripRecords, roomId: string): Refusal | undefined {
  const [was, now] = [roomListOf(before, roomId), roomListOf(after, roomId)];
  if (!was || !now) return roomGone;
  if (freeBeds(now) >= 0) return undefined;
  const lack = freeBeds(was) === 0 ? 'is full' : `has only ${countOf(freeBeds(was), 'free bed')}`;
  return refuse(`${roomName(was.room)} ${lack}`);
}

/** One notice a hotel for each admin whose choices were overtaken, however many there were. */
const noticesFor = (records: TripRecords, overtaken: Bed[], context: Context): Changes[] =>
  Object.entries(groupBy(overtaken, ({ hotelId }) => hotelId)).map(([id, beds]) => {
    const losses = Object.entries(groupBy(beds, ({ given }) => given.by)).map(
      ([memberId, theirs]) => ({
        memberId,
        toMemberId: context.actor.id,
        values: { roomIds: uniq(theirs.map(({ roomId }) => roomId)) },
      }),
    );
    return overruledNotices(records, { kind: 'hotel', id }, { values: {}, losses }, context);
  });

/** Makes all of the moves or none, and counts beds only at the end, so full rooms can swap. */
export function moveBeds(
  records: TripRecords,
  moves: BedMove[],
  context: Context,
): Changes | Refusal {
  const given = { at: context.madeAt, by: context.actor.id };
  const held = new Map<string, Bed[]>();
  const overtaken: Bed[] = [];

  for (const { memberId, from, to } of moves) {
    const absent = to && checkIsParticipant(records, memberId);
    if (absent) return absent;
    const hotelId = records.room[to ?? from ?? '']?.hotelId;
    const beds = held.get(memberId) ?? bedsOf(records, memberId);
    if (!hotelId || beds.some(({ roomId }) => roomId === to)) continue;

    const [left, kept] = partition(beds, (bed) => hotelsClash(records, bed.hotelId, hotelId));
    if (!left.some(({ roomId }) => roomId === from)) {
      overtaken.push(...left.filter((bed) => bed.given.by !== given.by));
    }
    if (to) kept.push({ kind: 'bed', id: context.newId(), memberId, hotelId, roomId: to, given });
    held.set(memberId, kept);
  }
  if (overtaken.some((bed) => bed.given.at > given.at)) return refuse(OVERRULED);

  const before = [...held.keys()].flatMap((memberId) => bedsOf(records, memberId));
  const beds = [...held.values()].flat();
  const changes = { put: difference(beds, before), remove: difference(before, beds) };
  const after = applyChanges(records, changes);
  const [fault] = compact(moves.map(({ to }) => to && checkBeds(records, after, to)));
  return fault ?? mergeChanges(changes, ...noticesFor(records, overtaken, context));
}
