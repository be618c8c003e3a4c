import { difference } from 'es-toolkit';
import { z } from 'zod';

import { transferHospitalityValue } from '../clients/substitutes';
import { inheritHosting } from '../clients/guestCommands';
import { serverCommand } from '../frame/command';
import { merging, removing, replacing } from '../frame/handOver';
import { recordIdSchema } from '../frame/ids';
import { applyChanges, mergeChanges, type TripRecords } from '../frame/records';
import { refuse } from '../frame/refusal';
import { doorAfter } from '../joining/door';
import { checkChildMerge } from '../parties/checks';
import { detailsSchema } from './details';
import { inMergeOrder } from './duplicates';
import { memberIdsSchema, membersAmong, NOT_ON_TRIP } from './members';
import { detailsOf, newPerson } from './person';
import type { Member } from './records';

/** An address that only stood on a row is not barred while another row still has it. */
function addressesToBar(records: TripRecords, leavers: Member[]): string[] {
  const addressOf = (member: Member): string => detailsOf(records, member).email;
  const kept = new Set(difference(Object.values(records.member), leavers).map(addressOf));
  return leavers
    .filter((member) => member.uid !== null || !kept.has(addressOf(member)))
    .map(addressOf);
}

const remove = serverCommand({
  input: z.object({ memberIds: memberIdsSchema }),
  who: 'admin',
  decide(records, { memberIds }) {
    const members = membersAmong(records, memberIds);
    if (members.some(({ role }) => role === 'owner')) return refuse('The owner cannot be removed');
    return mergeChanges(removing(records, memberIds), {
      put: doorAfter(records, { barred: addressesToBar(records, members) }),
    });
  },
});

const leave = serverCommand({
  input: z.object({}),
  who: 'member',
  worksWhenArchived: true,
  decide: (records, _input, { actor }) =>
    actor.role === 'owner'
      ? refuse('Transfer ownership before you leave')
      : removing(records, [actor.id]),
});

const merge = serverCommand({
  input: z.object({ memberId: recordIdSchema, otherId: recordIdSchema }),
  who: 'admin',
  decide(records, { memberId, otherId }) {
    const [heir, leaver] = inMergeOrder(membersAmong(records, [memberId, otherId]));
    if (!heir || !leaver) return refuse(NOT_ON_TRIP);
    if (leaver.rsvp === 'joined') return refuse('Both have joined, so remove one instead');
    return checkChildMerge(records, [heir, leaver]) ?? merging(records, leaver.id, heir.id);
  },
});

const replace = serverCommand({
  // The substitute is on the roster already, or is new.
  input: z.object({
    memberId: recordIdSchema,
    substitute: z.union([recordIdSchema, detailsSchema()]),
  }),
  who: 'admin',
  decide(records, { memberId, substitute }, { newId }) {
    const isNew = typeof substitute !== 'string';
    const heirId = isNew ? newId() : substitute;
    const arrival = { put: isNew ? newPerson(heirId, substitute) : [] };
    const withHeir = applyChanges(records, arrival);

    const [leaver, heir] = membersAmong(withHeir, [memberId, heirId]);
    if (!leaver || !heir) return refuse(NOT_ON_TRIP);
    if (leaver.role === 'owner') return refuse('The owner cannot be replaced');
    if (heir.rsvp === 'declined') return refuse(`${heir.name} has declined`);

    const [barred, welcome] = [
      addressesToBar(records, [leaver]),
      [detailsOf(withHeir, heir).email],
    ];
    return mergeChanges(
      arrival,
      replacing(withHeir, memberId, heirId),
      transferHospitalityValue(withHeir, memberId, heirId),
      {
        put: [
          ...doorAfter(records, { barred, welcome }),
          ...inheritHosting(withHeir, memberId, heirId),
        ],
      },
    );
  },
});

export const leavingCommands = {
  'member.remove': remove,
  'member.leave': leave,
  'member.merge': merge,
  'member.replace': replace,
};
