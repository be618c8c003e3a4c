import { z } from 'zod';

import { checkIsCleared } from '../clients/register';
import { offlineCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { refuse } from '../frame/refusal';
import { itemGone, titleOf } from '../itinerary/saving';
import { MAX_MEMBERS, nameOf } from '../people/members';
import { listedBriefly } from '../text/join';
import { countOf } from '../text/plural';
import { allotmentCommands, saveAllotments } from './allotmentCommands';
import { assignSeats, seatsGone } from './assigning';
import { hasSeat } from './passes';
import { referencesSchema, seatMoveSchema, seatNumberSchema } from './schema';
import { allotmentName, countOfPasses } from './words';

const assign = offlineCommand({
  input: z.object({ itemId: recordIdSchema, moves: z.array(seatMoveSchema).max(MAX_MEMBERS) }),
  who: 'admin',
  decide(records, { itemId, moves }) {
    const item = records.item[itemId];
    return item ? assignSeats(records, item, moves) : itemGone;
  },
  describe: (records, { itemId, moves }) => ({
    title: `Change ${countOfPasses(moves.length)} for ${titleOf(records, itemId)}`,
    typed: [
      {
        label: 'People',
        text: listedBriefly(moves.map(({ memberId }) => nameOf(records, memberId))),
      },
    ],
  }),
});

// It names seat and holder, so a tick that waited offline marks no pass that has changed hands since.
const handOver = offlineCommand({
  input: z.object({ passId: recordIdSchema, memberId: recordIdSchema, isHandedOver: z.boolean() }),
  who: 'admin',
  decide(records, { passId, memberId, isHandedOver }) {
    const [pass, fault] = [records.pass[passId], isHandedOver && checkIsCleared(records, memberId)];
    if (fault) return fault;
    return pass?.memberId === memberId
      ? { put: [{ ...pass, isHandedOver }] }
      : refuse(`That pass is no longer with ${nameOf(records, memberId)}`);
  },
  describe: (records, { memberId, isHandedOver }) => ({
    title: `Mark the ticket of ${nameOf(records, memberId)} as ${isHandedOver ? '' : 'not '}handed over`,
    typed: [],
  }),
});

const setReferences = offlineCommand({
  input: z.object({
    allotmentId: recordIdSchema,
    /** The seat of the first reference. The rest are for the seats that follow it. */
    number: seatNumberSchema,
    references: referencesSchema,
  }),
  who: 'admin',
  decide(records, { allotmentId, number, references: typed }) {
    const held = records.allotment[allotmentId];
    if (!held || !hasSeat(held, number)) return seatsGone;
    const seats = held.last - number + 1;
    if (typed.length > seats) {
      return refuse(
        `That is ${typed.length} references for ${countOf(seats, 'seat')}`,
        'references',
      );
    }
    const entered = Object.fromEntries(
      typed.map((reference, index) => [number + index, reference]),
    );
    return saveAllotments(records, held.itemId, [
      { ...held, references: { ...held.references, ...entered } },
    ]);
  },
  describe: (records, { allotmentId, references }) => ({
    title: `Enter ticket references for ${allotmentName(records, allotmentId)}`,
    typed: [{ label: 'References', text: references.join('\n') }],
  }),
});

export const passCommands = {
  ...allotmentCommands,
  'pass.assign': assign,
  'pass.handOver': handOver,
  'pass.setReferences': setReferences,
};
