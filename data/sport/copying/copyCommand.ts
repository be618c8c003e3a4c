import { z } from 'zod';

import { serverCommand } from '../../frame/command';
import { removing } from '../../frame/handOver';
import { operationIdSchema } from '../../frame/ids';
import { rulesFor } from '../../frame/kinds';
import { listRecords, applyChanges, mergeChanges } from '../../frame/records';
import { isRefusal, refuse } from '../../frame/refusal';
import { isAdmin, findMemberByUid } from '../../people/members';
import { countOf } from '../../text/plural';
import { tripCommands } from '../../trips/commands';
import { moveBetween } from '../../trips/rescheduling';
import { tripFieldsOf, tripFieldsSchema } from '../../trips/schema';
import { lengthInDays } from '../../trips/status';
import { tripOf } from '../../trips/trip';

export const copyTripSchema = tripFieldsSchema.safeExtend({
  fromTripId: operationIdSchema,
  withPeople: z.boolean(),
});

/** Makes a new trip out of whatever each kind of record says it carries over. */
export const copyTrip = serverCommand({
  input: copyTripSchema,
  who: 'anyone',
  gather: (outside, { fromTripId }) =>
    Promise.all([
      outside.tripRunByCaller(fromTripId),
      outside.caller(),
      outside.unusedInviteCode(),
    ]),
  decide(records, input, { facts: [source, person, code], ...context }) {
    const me = source && person && findMemberByUid(source, person.uid);
    if (!source || !me || !isAdmin(me.role)) return refuse('Only its organisers can copy a trip');
    const [fields, days] = [tripFieldsOf(input), lengthInDays(tripOf(source))];
    if (lengthInDays(fields) < days) {
      return refuse(
        `The plan takes ${countOf(days, 'day')}. You can shorten it afterwards`,
        'endDate',
      );
    }

    const stayingBehind = Object.values(source.member)
      .filter(({ rsvp }) => !input.withPeople || rsvp === 'declined')
      .map(({ id }) => id);
    const copying = { source, move: moveBetween(tripOf(source), fields, 'move'), now: context.now };
    const copies = listRecords(applyChanges(source, removing(source, stayingBehind))).flatMap(
      ({ seq: _seq, readers: _readers, ...record }) =>
        rulesFor(record).copy?.(record, copying) ?? [],
    );

    // Under the id that they had, so that their own groups and room are still theirs.
    const founded = tripCommands['trip.create'].decide(
      applyChanges(records, { put: copies }),
      fields,
      {
        ...context,
        facts: [person, code],
        newId: () => me.id,
      },
    );
    return isRefusal(founded) ? founded : mergeChanges({ put: copies }, founded);
  },
});
