import { isEqual, omit } from 'es-toolkit';

import { offlineCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { mergeChanges } from '../frame/records';
import { refusalFor, refuse } from '../frame/refusal';
import { checkIsComing } from '../groups/placing';
import { isAdmin } from '../people/members';
import { checkNights, needsOf, nightsBetween } from './nights';
import { roomNeedsSchema } from './schema';
import { describeRoomNeeds, needsName } from './words';

/** A traveller says what they would like. Their nights change the booking, so admins set those. */
export const setRoomNeeds = offlineCommand({
  input: editSchema(roomNeedsSchema),
  who: 'member',
  decide(records, { id, ...asked }, context) {
    const { actor } = context;
    const isOwnWish = id === actor.id && isEqual(omit(asked.to, ['shareWith', 'wishedType']), {});
    if (!isAdmin(actor.role) && !isOwnWish) return refuse('Only organisers can do that');
    const absent = checkIsComing(records, id);
    if (absent) return absent;

    const { edited, notices } = decideEdit(records, needsOf(records, id), asked, context, [
      'arrival',
      'departure',
    ]);
    const shareWith = edited.shareWith.filter(
      (other) => other !== id && !checkIsComing(records, other),
    );
    const needs = { ...edited, shareWith };
    const { error } = roomNeedsSchema.safeParse(needs);
    if (error) return refusalFor(error);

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
