import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { mergeEdit } from '../frame/edit';
import { mergeChanges } from '../frame/records';
import { refusalFor } from '../frame/refusal';
import { blameFor, overruledNotices } from '../notices/overruled';
import { nightsMovedBy } from '../rooms/nights';
import { daysBetween } from '../time/day';
import type { TripFields } from './records';
import { itemFates, rescheduled } from './rescheduling';
import { someTripFieldsSchema, tripFieldsSchema } from './schema';
import { statusByClock } from './status';
import { TRIP_REF, tripOf } from './trip';
import { describeTripFields } from './words';

export const editTrip = offlineCommand({
  input: z.object({
    from: someTripFieldsSchema,
    to: someTripFieldsSchema,
    items: z.enum(itemFates),
  }),
  who: 'admin',
  decide(records, { items: fate, ...asked }, context) {
    const trip = tripOf(records);
    const mark = { at: context.madeAt, by: context.actor.id };
    const merged = mergeEdit<TripFields>(trip, asked, mark, ['startDate', 'endDate']);
    const edited = { ...trip, ...merged.values, edits: merged.edits };
    const { error } = tripFieldsSchema.safeParse(edited);
    if (error) return blameFor(refusalFor(error), merged);

    // Marked as an edit of each item, so that a time typed for the old dates meets it as a conflict.
    const marks = { startAt: mark, endAt: mark, meetAt: mark };
    const moved = rescheduled(records.item, trip, edited, fate)
      .map((item) =>
        item.startAt === records.item[item.id]?.startAt
          ? item
          : { ...item, edits: { ...item.edits, ...marks } },
      )
      .filter((item) => !isEqual(item, records.item[item.id]));
    const days = fate === 'move' ? daysBetween(trip.startDate, edited.startDate) : 0;
    return mergeChanges(
      { put: [{ ...edited, status: statusByClock(edited, context.now) }, ...moved] },
      { put: nightsMovedBy(records, days) },
      overruledNotices(records, TRIP_REF, merged, context),
    );
  },
  describe: (_records, { to }) => ({ title: 'Edit the trip', typed: describeTripFields(to) }),
});
