import { compact, union } from 'es-toolkit';
import { z } from 'zod';

import { serverCommand } from '../frame/command';
import { removing } from '../frame/handOver';
import { recordIdSchema } from '../frame/ids';
import { refuse } from '../frame/refusal';
import { CODE_REFUSED, inviteAdmits } from '../trips/invite';
import { inviteOf } from '../trips/trip';
import { postedBy } from '../updates/posted';
import { checkRoomFor, memberIdsSchema, membersAmong, NOT_ON_TRIP } from './members';
import { newMember, withProfile } from './person';
import { rosterCommands } from './rosterCommands';

// The server's own, so that nobody can try codes except through the callable that limits guesses.
const join = serverCommand({
  input: z.object({ code: z.string() }),
  who: 'server',
  gather: (outside) => outside.caller(),
  decide(records, { code }, { actor, facts: person, now, newId }) {
    if (!person) return refuse('Finish your profile first');
    if (!inviteAdmits(inviteOf(records), { code, uid: person.uid, now }))
      return refuse(CODE_REFUSED);
    if (actor) return {};
    return (
      checkRoomFor(records, 1) ?? {
        put: withProfile(records, newMember(newId(), person, 'traveller'), person),
      }
    );
  },
});

const carryProfile = serverCommand({
  input: z.object({}),
  who: 'server',
  // Or else a restored trip would hold an emergency contact that has since changed.
  worksWhenArchived: true,
  gather: (outside) => outside.caller(),
  decide: (records, _input, { actor, facts: person }) =>
    actor && person ? { put: withProfile(records, actor, person) } : {},
});

const setRole = serverCommand({
  input: z.object({ memberId: recordIdSchema, role: z.enum(['coadmin', 'traveller']) }),
  who: 'admin',
  decide(records, { memberId, role }, context) {
    const member = records.member[memberId];
    if (!member) return refuse(NOT_ON_TRIP);
    if (member.role === 'owner') return refuse('The owner’s role cannot be changed');
    if (member.role === role) return {};
    if (member.rsvp !== 'joined') return refuse('Only someone who has joined can be a co-admin');
    return {
      put: [
        { ...member, role },
        { kind: 'notice', ...postedBy(context), memberId, topic: 'role', role },
      ],
    };
  },
});

const remove = serverCommand({
  input: z.object({ memberIds: memberIdsSchema }),
  who: 'admin',
  decide(records, { memberIds }) {
    const members = membersAmong(records, memberIds);
    if (members.some(({ role }) => role === 'owner')) return refuse('The owner cannot be removed');
    const changes = removing(records, memberIds);
    const barred = Object.values(records.invite).map((invite) => ({
      ...invite,
      barredUids: union(invite.barredUids, compact(members.map(({ uid }) => uid))),
    }));
    return { ...changes, put: [...changes.put, ...barred] };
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

export const peopleCommands = {
  ...rosterCommands,
  'member.join': join,
  'member.carryProfile': carryProfile,
  'member.setRole': setRole,
  'member.remove': remove,
  'member.leave': leave,
};
