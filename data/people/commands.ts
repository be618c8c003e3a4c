import { z } from 'zod';

import { serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { refuse } from '../frame/refusal';
import { joiningCommands } from '../joining/commands';
import { postedBy } from '../updates/posted';
import { leavingCommands } from './leavingCommands';
import { NOT_ON_TRIP } from './members';
import { withProfile } from './person';
import { rosterCommands } from './rosterCommands';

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

export const peopleCommands = {
  ...rosterCommands,
  ...leavingCommands,
  ...joiningCommands,
  'member.carryProfile': carryProfile,
  'member.setRole': setRole,
};
