import { z } from 'zod';

import { serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { listRecords } from '../frame/records';
import { refuse } from '../frame/refusal';
import { postedBy } from '../updates/posted';
import { statusByClock } from './status';
import { tripOf } from './trip';

const archive = serverCommand({
  input: z.object({}),
  who: 'owner',
  worksWhenArchived: true,
  decide(records, _input, { now }) {
    // An open count would go on taking answers.
    const counts = Object.values(records.headcount).filter(({ closedAt }) => closedAt === null);
    return {
      put: [
        { ...tripOf(records), status: 'archived' },
        ...counts.map((count) => ({ ...count, closedAt: now })),
      ],
    };
  },
});

const restore = serverCommand({
  input: z.object({}),
  who: 'owner',
  worksWhenArchived: true,
  decide(records, _input, { now }) {
    const trip = tripOf(records);
    return { put: [{ ...trip, status: statusByClock(trip, now) }] };
  },
});

const handOver = serverCommand({
  input: z.object({ memberId: recordIdSchema }),
  who: 'owner',
  worksWhenArchived: true,
  decide(records, { memberId }, context) {
    const heir = records.member[memberId];
    if (heir?.rsvp !== 'joined' || heir.uid === null)
      return refuse('Choose someone who has joined this trip');
    if (heir.id === context.actor.id) return {};
    return {
      put: [
        { ...context.actor, role: 'coadmin' },
        { ...heir, role: 'owner' },
        { kind: 'notice', ...postedBy(context), memberId, topic: 'role', role: 'owner' },
      ],
    };
  },
});

// One commit ends everyone's access. The trip's record stays, to make the erasing timed work.
const remove = serverCommand({
  input: z.object({}),
  who: 'owner',
  worksWhenArchived: true,
  decide: (records, _input, { now }) => ({
    put: [{ ...tripOf(records), status: 'archived', deletedAt: now }],
    remove: listRecords(records).filter(({ kind }) => kind !== 'trip'),
  }),
});

const erase = serverCommand({
  input: z.object({}),
  who: 'server',
  worksWhenArchived: true,
  gather: (outside) => outside.eraseTrip(),
  decide: () => ({}),
});

export const ownerCommands = {
  'trip.archive': archive,
  'trip.restore': restore,
  'trip.handOver': handOver,
  'trip.delete': remove,
  'trip.erase': erase,
};
