import { compact, union } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { mergeEdit } from '../frame/edit';
import { recordIdSchema } from '../frame/ids';
import { mergeChanges } from '../frame/records';
import { refuse } from '../frame/refusal';
import { doorAfter } from '../joining/door';
import { overruledNotices } from '../notices/overruled';
import { checkAdultIsComing } from '../parties/checks';
import { dotted, listedBriefly } from '../text/join';
import { declineMembers } from './declining';
import { describeDetails, detailsSchema, type PersonDetails } from './details';
import { checkRosterTakes, MAX_MEMBERS, membersAmong, nameOf, NOT_ON_TRIP } from './members';
import { detailsOf, memoOf, newPerson, ownFields, withDetails } from './person';

const add = offlineCommand({
  input: z.object({
    people: z.array(detailsSchema()).min(1).max(MAX_MEMBERS, `A trip takes ${MAX_MEMBERS} people`),
  }),
  who: 'admin',
  decide: (records, { people }, { newId }) =>
    checkRosterTakes(records, people.length) ?? {
      put: [
        ...people.flatMap((details) => newPerson(newId(), details)),
        ...doorAfter(records, { welcome: people.map(({ email }) => email) }),
      ],
    },
  describe: (_records, { people }) => ({
    title: `Add ${listedBriefly(people.map(({ name }) => name))}`,
    typed: people.map(({ name, ...rest }) => ({
      label: name,
      text: dotted(...describeDetails(rest).map(({ text }) => text)),
    })),
  }),
});

const edit = offlineCommand({
  input: z.object({
    memberId: recordIdSchema,
    // Only compared, and what a profile or a merge left there may not pass today's checks.
    from: z.partialRecord(detailsSchema().keyof(), z.string().max(50_000)),
    to: detailsSchema().partial(),
  }),
  who: 'admin',
  decide(records, { memberId, ...asked }, context) {
    const member = records.member[memberId];
    if (!member) return refuse(NOT_ON_TRIP);
    const [held, memo] = [detailsOf(records, member), memoOf(records, memberId)];
    const mark = { at: context.madeAt, by: context.actor.id };
    const merged = mergeEdit<PersonDetails>({ ...held, edits: memo.edits }, asked, mark, [
      'emergencyName',
      'emergencyPhoneE164',
    ]);
    const { values, edits } = merged;
    if (ownFields(records, member).some((name) => name in values)) {
      return refuse(`${member.name} has given that in their profile, so only they can change it`);
    }

    const details = { ...held, ...values };
    const invitedAt = 'email' in values ? null : memo.invitedAt;
    return mergeChanges(
      { put: withDetails(records, member, details) },
      { put: [{ ...memo, notes: details.notes, invitedAt, edits }] },
      { put: doorAfter(records, { welcome: compact([values.email]) }) },
      overruledNotices(records, { kind: 'member', id: memberId }, merged, context),
    );
  },
  describe: (records, { memberId, to }) => ({
    title: `Edit ${nameOf(records, memberId)}`,
    typed: describeDetails(to),
  }),
});

// For an answer that reached the admin outside the app. Someone who has joined leaves instead.
const setRsvp = offlineCommand({
  input: z.object({ memberId: recordIdSchema, rsvp: z.enum(['invited', 'declined']) }),
  who: 'admin',
  decide(records, { memberId, rsvp }) {
    const member = records.member[memberId];
    if (!member) return refuse(NOT_ON_TRIP);
    if (member.rsvp === 'joined') return refuse(`${member.name} has already joined`);
    if (rsvp === 'declined') return declineMembers(records, [member]);
    return checkAdultIsComing(records, memberId) ?? { put: [{ ...member, rsvp }] };
  },
  describe: (records, { memberId, rsvp }) => ({
    title: `Mark ${nameOf(records, memberId)} as ${rsvp}`,
    typed: [],
  }),
});

const keepApart = offlineCommand({
  input: z.object({ memberId: recordIdSchema, otherId: recordIdSchema }),
  who: 'admin',
  decide(records, { memberId, otherId }) {
    if (membersAmong(records, [memberId, otherId]).length < 2) return {};
    const memo = memoOf(records, memberId);
    return { put: [{ ...memo, distinctIds: union(memo.distinctIds, [otherId]) }] };
  },
  describe: (records, { memberId, otherId }) => ({
    title: `Keep both ${nameOf(records, memberId)} and ${nameOf(records, otherId)}`,
    typed: [],
  }),
});

export const rosterCommands = {
  'member.add': add,
  'member.edit': edit,
  'member.setRsvp': setRsvp,
  'member.keepApart': keepApart,
};
