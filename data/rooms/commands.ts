import { compact, groupBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { recordIdSchema } from '../frame/ids';
import { applyChanges, mergeChanges, type TripRecords } from '../frame/records';
import { isRefusal, type Refusal, refuse } from '../frame/refusal';
import { formatNameOrCount, getMemberNames } from '../people/memberNames';
import { MAX_MEMBERS } from '../people/members';
import { listed, listedBriefly } from '../text/join';
import { countOf, countOfPeople } from '../text/plural';
import { roomLists, sleepersIn } from './beds';
import { hotelCommands, hotelGone } from './hotelCommands';
import { type BedMove, checkNoSurprise, moveBeds, roomGone } from './moves';
import { setRoomNeeds } from './needsCommand';
import { numberTaken, withRepeatedNumbers } from './numbers';
import type { Room } from './records';
import { MAX_ROOMS, MAX_ROOMS_AT_ONCE, roomFieldsSchema, TOO_MANY_AT_ONCE } from './schema';
import { describeRoomFields, describeRoomMix, hotelName, roomName, roomNameOf } from './words';

function checkRooms(records: TripRecords, rooms: Room[]): Refusal | undefined {
  const all = Object.values(applyChanges(records, { put: rooms }).room);
  if (all.length > MAX_ROOMS) return refuse(`A trip holds at most ${countOf(MAX_ROOMS, 'room')}`);
  const repeated = withRepeatedNumbers(all);
  for (const room of rooms) {
    if (repeated.has(room.id)) return refuse(numberTaken(room.number), 'number');
    const sleepers = sleepersIn(records, room.id).length;
    if (sleepers > room.capacity) {
      return refuse(
        `${roomName(room)} has ${countOfPeople(sleepers)} in it. Move someone out first.`,
        'capacity',
      );
    }
  }
  return undefined;
}

const add = offlineCommand({
  input: z.object({
    hotelId: recordIdSchema,
    rooms: z.array(roomFieldsSchema).min(1).max(MAX_ROOMS_AT_ONCE, TOO_MANY_AT_ONCE),
  }),
  who: 'admin',
  decide(records, { hotelId, rooms }, { newId }) {
    if (!records.hotel[hotelId]) return hotelGone;
    const next = Math.max(0, ...roomLists(records, hotelId).map(({ room }) => room.serial)) + 1;
    const put = rooms.map((fields, index): Room => ({
      ...fields,
      kind: 'room',
      id: newId(),
      hotelId,
      serial: next + index,
      edits: {},
    }));
    return checkRooms(records, put) ?? { put };
  },
  describe: (records, { hotelId, rooms }) => ({
    title: `Add ${describeRoomMix(rooms)} at ${hotelName(records, hotelId)}`,
    typed: describeRoomFields({
      number: listed(compact(rooms.map(({ number }) => number))) || undefined,
    }),
  }),
});

// Several at once, so that two rooms can exchange their numbers.
const edit = offlineCommand({
  input: z.object({ edits: z.array(editSchema(roomFieldsSchema)).min(1).max(MAX_ROOMS_AT_ONCE) }),
  who: 'admin',
  decide(records, { edits }, context) {
    const results = edits.flatMap(({ id, ...asked }) =>
      records.room[id] ? decideEdit(records, records.room[id], asked, context) : [],
    );
    if (results.length < edits.length) return roomGone;
    const put = results.map(({ edited }) => edited);
    return (
      checkRooms(records, put) ?? mergeChanges({ put }, ...results.map(({ notices }) => notices))
    );
  },
  describe: (records, { edits }) => ({
    title: `Edit ${listedBriefly(edits.map(({ id }) => roomNameOf(records, id)))}`,
    typed: edits.flatMap(({ id, to }) =>
      describeRoomFields(to).map((line) =>
        edits.length > 1 ? { ...line, label: roomNameOf(records, id) } : line,
      ),
    ),
  }),
});

/** Those whom the admin saw in the rooms. */
const sleepersSchema = z.array(recordIdSchema).max(MAX_MEMBERS);

const remove = offlineCommand({
  input: z.object({
    ids: z.array(recordIdSchema).max(MAX_ROOMS),
    sleeperIds: sleepersSchema,
  }),
  who: 'admin',
  decide(records, { ids, sleeperIds }) {
    const going = new Set(ids);
    const beds = Object.values(records.bed).filter(({ roomId }) => going.has(roomId));
    return (
      checkNoSurprise(records, ids, sleeperIds) ?? {
        remove: [...ids.flatMap((id) => records.room[id] ?? []), ...beds],
      }
    );
  },
  describe: (records, { ids }) => ({
    title: `Delete ${listedBriefly(ids.map((id) => roomNameOf(records, id)))}`,
    typed: [],
  }),
});

const moveSchema = z.object({
  memberId: recordIdSchema,
  from: recordIdSchema.nullable(),
  to: recordIdSchema.nullable(),
});

const assign = offlineCommand({
  input: z.object({
    moves: z.array(moveSchema).max(MAX_ROOMS),
    sleeperIds: sleepersSchema.optional(),
  }),
  who: 'admin',
  decide(records, { moves, sleeperIds }, context) {
    const moved = moveBeds(records, moves, context);
    if (isRefusal(moved) || !sleeperIds) return moved;
    const expected = [...sleeperIds, ...moves.map(({ memberId }) => memberId)];
    return checkNoSurprise(records, compact(moves.map(({ to }) => to)), expected) ?? moved;
  },
  describe(records, { moves }) {
    const idsIn = (some: BedMove[]): string[] => uniq(some.map(({ memberId }) => memberId));
    return {
      title: `Move ${formatNameOrCount(records, idsIn(moves))}`,
      typed: Object.entries(groupBy(moves, ({ to }) => to ?? '')).map(([roomId, theirs]) => ({
        label: roomId ? roomNameOf(records, roomId) : 'No room',
        text: listed(getMemberNames(records, idsIn(theirs))),
      })),
    };
  },
});

export const roomCommands = {
  ...hotelCommands,
  'room.add': add,
  'room.edit': edit,
  'room.delete': remove,
  'room.assign': assign,
  'room.setNeeds': setRoomNeeds,
};
