import { compact, difference, uniq } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand, serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import type { Changes, TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { titleOf } from '../itinerary/saving';
import { getMemberNames } from '../people/memberNames';
import { memberIdsSchema, nameOf } from '../people/members';
import { listed } from '../text/join';
import { checkIsFor, checkIsOpen, claimOf, claimsOn, hasPlace, placesLeft } from './claims';
import { type Claim, type Experience, HAS_PLACE } from './records';
import { describePlacesLeft } from './words';

export const noLimit: Refusal = refuse('This no longer has places to give');

const whichItem = z.object({ itemId: recordIdSchema });
const whoseClaim = whichItem.extend({ memberId: recordIdSchema });

// These only add to and take from the list. `settleExperiences` numbers it, and tells people.
function joiningList(
  records: TripRecords,
  experience: Experience,
  memberIds: string[],
  newId: () => string,
): Claim[] {
  const { id: itemId } = experience;
  return memberIds.map((memberId, index) => {
    const atBack = claimsOn(records, itemId).length + index + 1;
    const claim = claimOf(records, itemId, memberId) ?? {
      kind: 'claim',
      id: newId(),
      itemId,
      memberId,
      position: atBack,
      isTold: false,
    };
    return index < placesLeft(experience) ? { ...claim, position: HAS_PLACE } : claim;
  });
}

const leavingList = (records: TripRecords, itemId: string, memberId: string): Changes => ({
  remove: compact([claimOf(records, itemId, memberId)]),
});

const claim = serverCommand({
  input: whichItem,
  who: 'member',
  decide(records, { itemId }, { actor, now, newId }) {
    const [item, experience] = [records.item[itemId], records.experience[itemId]];
    // One answer for all that they cannot see, so that it gives no surprise away.
    if (!item || !experience || item.state === 'draft' || checkIsFor(records, item, actor.id)) {
      return refuse('This is not open to you');
    }
    if (claimOf(records, itemId, actor.id)) return {};
    return (
      checkIsOpen(item, experience, now) ?? {
        put: joiningList(records, experience, [actor.id], newId),
      }
    );
  },
});

const giveUp = serverCommand({
  input: whichItem,
  who: 'member',
  decide: (records, { itemId }, { actor }) => leavingList(records, itemId, actor.id),
});

const give = offlineCommand({
  input: whichItem.extend({ memberIds: memberIdsSchema, mayWait: z.boolean() }),
  who: 'admin',
  decide(records, { itemId, memberIds, mayWait }, { newId }) {
    const [item, experience] = [records.item[itemId], records.experience[itemId]];
    if (!item || !experience) return noLimit;
    const placed = claimsOn(records, itemId).filter(hasPlace);
    const wanting = difference(
      uniq(memberIds),
      placed.map(({ memberId }) => memberId),
    );
    const [fault] = compact(wanting.map((id) => checkIsFor(records, item, id)));
    if (fault) return fault;
    return mayWait || wanting.length <= placesLeft(experience)
      ? { put: joiningList(records, experience, wanting, newId) }
      : refuse(`${item.title} has ${describePlacesLeft(experience).toLowerCase()}`);
  },
  describe: (records, { itemId, memberIds }) => ({
    title: `Give places at ${titleOf(records, itemId)}`,
    typed: [{ label: 'To', text: listed(getMemberNames(records, memberIds)) }],
  }),
});

const AHEAD_OF_FIRST = 0.5;

const promote = offlineCommand({
  input: whoseClaim,
  who: 'admin',
  decide(records, { itemId, memberId }) {
    const held = claimOf(records, itemId, memberId);
    if (!held) return refuse('They have left the waiting list');
    return hasPlace(held) ? {} : { put: [{ ...held, position: AHEAD_OF_FIRST }] };
  },
  describe: (records, { itemId, memberId }) => ({
    title: `Put ${nameOf(records, memberId)} next for ${titleOf(records, itemId)}`,
    typed: [],
  }),
});

const takeBack = offlineCommand({
  input: whoseClaim,
  who: 'admin',
  decide: (records, { itemId, memberId }) => leavingList(records, itemId, memberId),
  describe: (records, { itemId, memberId }) => ({
    title: `Take ${nameOf(records, memberId)} off ${titleOf(records, itemId)}`,
    typed: [],
  }),
});

export const placeCommands = {
  'place.claim': claim,
  'place.giveUp': giveUp,
  'place.give': give,
  'place.promote': promote,
  'place.takeBack': takeBack,
};
