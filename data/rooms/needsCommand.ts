import { isEqual, mapValues, omit, without } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { mergeChanges } from '../frame/records';
import { ORGANISERS_ONLY, refusalFor, refuse } from '../frame/refusal';
import { moveSince, planSeenSchema } from '../itinerary/planMoves';
import { speaksFor } from '../parties/parties';
import { isAdmin } from '../people/members';
import { checkIsParticipant, filterParticipantIds } from '../people/participants';
import { tripOf } from '../trips/trip';
import { bedsOf, checkNights, needsOf, nightsBetween } from './nights';
import { roomNeedsSchema } from './schema';
import { shiftDateFields } from './shiftDates';
import { describeRoom, describeRoomNeeds, needsName } from './words';

/** A traveller says what they would like. Their nights change the booking, so admins set those. */
export const setRoomNeeds = offlineCommand({
  input: editSchema(roomNeedsSchema).and(z.object({ seen: planSeenSchema })),
  who: 'member',
  decide(records, { id, seen, ...typed }, context) {
    const { days } = moveSince(tripOf(records), seen);
    const asked = mapValues(typed, (side) => shiftDateFields(side, days));
    const { actor } = context;
    const isOwnWish =
      speaksFor(records, actor, id) && isEqual(omit(asked.to, ['shareWith', 'wishedType']), {});
    if (!isAdmin(actor.role) && !isOwnWish) return refuse(ORGANISERS_ONLY);
    const absent = checkIsParticipant(records, id);
    if (absent) return absent;

    const { edited, notices } = decideEdit(records, needsOf(records, id), asked, context, [
      'arrival',
      'departure',
    ]);
    const shareWith = filterParticipantIds(records, without(edited.shareWith, id));
    const needs = { ...edited, shareWith };
    const { error } = roomNeedsSchema.safeParse(needs);
    if (error) return refusalFor(error);

    if (asked.to.staysElsewhere && bedsOf(records, id).length > 0) {
      return refuse(`Take them out of ${describeRoom(records, id)} first`, 'staysElsewhere');
    }

    const nights = nightsBetween(records, needs.arrival, needs.departure);
    const hasNewNights = 'arrival' in asked.to || 'departure' in asked.to;
    const fault = hasNewNights && checkNights(records, nights, ['arrival', 'departure']);
    return fault || mergeChanges({ put: [needs] }, notices);
  },
  describe: (records, { id, to }) => ({
    title: `Edit ${needsName(records, id)}`,
    typed: describeRoomNeeds(to, records),
  }),
});
