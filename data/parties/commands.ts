import { z } from 'zod';

import { offlineCommand, serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { applyChanges, type TripRecords } from '../frame/records';
import { ORGANISERS_ONLY, type Refusal, refuse } from '../frame/refusal';
import { noDetails, type PersonDetails } from '../people/details';
import { checkRosterTakes, nameOf, NOT_ON_TRIP } from '../people/members';
import { checkIsParticipant } from '../people/participants';
import { newPerson } from '../people/person';
import { rosterCommands } from '../people/rosterCommands';
import { optionalText } from '../text/schemas';
import { CHILD_NEEDS_ADULT } from './checks';
import { carerIdOf, companionsOf, isChild, partyOf } from './parties';
import type { Companion } from './records';

const MAX_PARTY = 20;

export const companionSchema = z
  .object({
    leadId: z.string().min(1, 'Choose who leads the party').pipe(recordIdSchema),
    /** Null for someone new, who is known by `name`. */
    memberId: recordIdSchema.nullable(),
    name: optionalText(80),
    isChild: z.boolean(),
  })
  .refine(({ memberId, name }) => memberId !== null || name !== '', {
    path: ['name'],
    message: 'Enter their name',
  });

function checkCompanion(
  records: TripRecords,
  { id, leadId, isChild }: Companion,
): Refusal | undefined {
  const [name, lead] = [nameOf(records, id), nameOf(records, leadId)];
  if (!records.member[id]) return refuse(NOT_ON_TRIP);
  if (id === leadId) return refuse('Choose someone else to lead', 'leadId');
  if (records.companion[leadId]) return refuse(`${lead} is in someone else’s party`, 'leadId');
  if (companionsOf(records, id).length > 0) return refuse(`${name} leads a party of their own`);
  if (isChild && records.member[id].uid !== null) {
    return refuse(`${name} has an account, which a child cannot have`, 'isChild');
  }
  const others = partyOf(records, leadId).filter((member) => member.id !== id);
  return others.length >= MAX_PARTY
    ? refuse(`A party holds at most ${MAX_PARTY} people`)
    : checkIsParticipant(records, leadId);
}

const place = serverCommand({
  input: companionSchema,
  who: 'admin',
  decide(records, { memberId, name, ...tie }, { newId }) {
    const companion: Companion = { kind: 'companion', id: memberId ?? newId(), ...tie };
    const put = memberId ? [] : newPerson(companion.id, { ...noDetails, name });
    return (
      checkRosterTakes(records, memberId ? 0 : 1) ??
      checkCompanion(applyChanges(records, { put }), companion) ?? { put: [...put, companion] }
    );
  },
});

const release = serverCommand({
  input: z.object({ memberId: recordIdSchema }),
  who: 'admin',
  decide: (records, { memberId: id }) =>
    isChild(records, id)
      ? refuse(`${CHILD_NEEDS_ADULT}. Move them to another party instead.`)
      : { remove: [{ kind: 'companion', id }] },
});

/** An address would let someone claim the place, and notes are the organisers' own. */
const NOT_FOR_LEADS: (keyof PersonDetails)[] = ['email', 'notes'];

const editDetails = offlineCommand({
  ...rosterCommands['member.edit'],
  who: 'member',
  decide: (records, input, context) =>
    carerIdOf(records, input.memberId) === context.actor.id &&
    !NOT_FOR_LEADS.some((name) => name in input.to)
      ? rosterCommands['member.edit'].decide(records, input, context)
      : refuse(ORGANISERS_ONLY),
});

export const partyCommands = {
  'party.place': place,
  'party.release': release,
  'party.editDetails': editDetails,
};
