import { compact } from 'es-toolkit';
import { z } from 'zod';

import { corporateBooking } from '../clients/booking';
import { serverCommand } from '../frame/command';
import { NO_PROFILE, refuse } from '../frame/refusal';
import { newMember, withProfile } from '../people/person';
import { newTripSchema } from '../sport/templates/newTrip';
import { templateItems } from '../sport/templates/templateItems';
import { newInvite } from './invite';
import { statusAt, statusByClock } from './status';
import { findTrip, TRIP_REF, tripOf } from './trip';

const create = serverCommand({
  input: newTripSchema,
  who: 'anyone',
  gather: (outside) => Promise.all([outside.caller(), outside.unusedInviteCode()]),
  decide(records, { template, organisation, ...fields }, { facts: [person, code], now, newId }) {
    if (findTrip(records)) return refuse('That trip already exists');
    if (!person) return refuse(NO_PROFILE);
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
        ...compact([organisation]).map(corporateBooking),
        ...withProfile(records, newMember(newId(), person, 'owner'), person),
        ...(template ? templateItems(fields, template, { now, newId }) : []),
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
