import { z } from 'zod';

import { serverCommand } from '../frame/command';
import { refuse } from '../frame/refusal';
import { newMember, withProfile } from '../people/person';
import { newInvite } from './invite';
import { tripFieldsSchema } from './schema';
import { statusAt, statusByClock } from './status';
import { findTrip, TRIP_REF, tripOf } from './trip';

const create = serverCommand({
  input: tripFieldsSchema,
  who: 'anyone',
  gather: (outside) => Promise.all([outside.caller(), outside.unusedInviteCode()]),
  decide(records, fields, { facts: [person, code], now, newId }) {
    if (findTrip(records)) return refuse('That trip already exists');
    if (!person) return refuse('Finish your profile first');
    return {
      put: [
        {
          ...TRIP_REF,
          ...fields,
          status: statusByClock(fields, now),
          createdAt: now,
          deletedAt: null,
          daysMoved: 0,
          zoneFate: 'move',
          edits: {},
        },
        newInvite(code, now),
        ...withProfile(records, newMember(newId(), person, 'owner'), person),
      ],
    };
  },
});

const advance = serverCommand({
  input: z.object({}),
  who: 'server',
  decide(records, _input, { now }) {
    const trip = tripOf(records);
    return { put: [{ ...trip, status: statusAt(trip, now) }] };
  },
});

const renewInvite = serverCommand({
  input: z.object({}),
  who: 'admin',
  gather: (outside) => outside.unusedInviteCode(),
  decide: (_records, _input, { facts: code, now }) => ({ put: [newInvite(code, now)] }),
});

export const tripCommands = {
  'trip.create': create,
  'trip.advance': advance,
  'invite.renew': renewInvite,
};
