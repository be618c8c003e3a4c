import { z } from 'zod';

import { serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { NO_PROFILE, ORGANISERS_ONLY, refuse } from '../frame/refusal';
import { declineMembers } from '../people/declining';
import { checkRosterTakes, isAdmin, memberIdsSchema } from '../people/members';
import { memoOf } from '../people/person';
import { CODE_REFUSED, liveCode } from '../trips/invite';
import { barsOf, doorOf } from './door';
import { admitting } from './entering';
import { rowsByAddress } from './invitations';
import { invitable, invitationMails, NOBODY_TO_INVITE } from './mails';
import { admitsChoices } from './records';
import { asking, requestCommands } from './requests';

// The server's own, so that nobody can try codes except through the callable that limits guesses.
const join = serverCommand({
  input: z.object({ code: z.string() }),
  who: 'server',
  gather: (outside) => outside.caller(),
  decide(records, { code }, { actor, facts: person, now, newId }) {
    if (!person) return refuse(NO_PROFILE);
    const isBarred = barsOf(records)(person.email) === code;
    if (liveCode(records, now) !== code || isBarred) return refuse(CODE_REFUSED);
    if (actor) return {};

    const [row, ...sharers] = rowsByAddress(records).get(person.email) ?? [];
    // They say which row is theirs by answering their invitation.
    if (sharers.length > 0) return {};
    if (row) return admitting(records, row.id, person);

    const { admits } = doorOf(records);
    if (admits === 'roster') {
      return refuse(`This trip is by invitation. Ask your organiser to add ${person.email}`);
    }
    return (
      checkRosterTakes(records, 1) ??
      (admits === 'approved'
        ? asking(records, newId(), person, now)
        : admitting(records, newId(), person))
    );
  },
});

const answer = serverCommand({
  input: z.object({ memberId: recordIdSchema, rsvp: z.enum(['joined', 'declined']) }),
  who: 'anyone',
  gather: (outside) => outside.caller(),
  decide(records, { memberId, rsvp }, { facts: person }) {
    if (!person) return refuse(NO_PROFILE);
    const row = rowsByAddress(records)
      .get(person.email)
      ?.find(({ id }) => id === memberId);
    if (!row) return refuse('This invitation is no longer open');
    return rsvp === 'joined' ? admitting(records, row.id, person) : declineMembers(records, [row]);
  },
});

// The server's own too, since its callable limits the mail that one admin can send.
const send = serverCommand({
  input: z.object({ memberIds: memberIdsSchema, appUrl: z.string() }),
  who: 'server',
  decide(records, { memberIds, appUrl }, { actor, now }) {
    if (!actor || !isAdmin(actor.role)) return refuse(ORGANISERS_ONLY);
    const members = invitable(records, memberIds);
    if (members.length === 0) return refuse(NOBODY_TO_INVITE);

    return {
      put: members.map(({ id }) => ({ ...memoOf(records, id), invitedAt: now })),
      deliveries: invitationMails(records, members, { from: actor.name, appUrl, now }),
    };
  },
});

const setAdmits = serverCommand({
  input: z.object({ admits: z.enum(admitsChoices) }),
  who: 'admin',
  decide: (records, { admits }) => ({ put: [{ ...doorOf(records), admits }] }),
});

export const joiningCommands = {
  'member.join': join,
  'invitation.answer': answer,
  'invitation.send': send,
  'door.set': setAdmits,
  ...requestCommands,
};
