import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { mergeDecisions, offlineCommand } from '../frame/command';
import { mergeEdit } from '../frame/edit';
import { EVERYONE } from '../frame/keys';
import { refusalFor } from '../frame/refusal';
import { itemFates } from '../itinerary/planMoves';
import { blameFor, overruledNotices } from '../notices/overruled';
import { shiftLodgingDates } from '../rooms/shiftDates';
import { announce } from '../updates/announcementCommands';
import type { Trip, TripFields } from './records';
import { isRescheduled, moveBetween, rescheduled, rescheduleMessage } from './rescheduling';
import { someTripFieldsSchema, tripFieldsSchema } from './schema';
import { statusByClock } from './status';
import { TRIP_REF, tripOf } from './trip';
import { describeTripFields } from './words';

export const editTrip = offlineCommand({
  input: z.object({
    from: someTripFieldsSchema,
    to: someTripFieldsSchema,
    items: z.enum(itemFates),
    /** Announces new dates or a new zone in the same commit, so only a change that stands is told. */
    tell: z.boolean().default(false),
  }),
  who: 'admin',
  decide(records, { items: fate, tell, ...asked }, context) {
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
    const { days } = moveBetween(trip, edited, fate);
    const saved: Trip = {
      ...edited,
      status: statusByClock(edited, context.now),
      daysMoved: trip.daysMoved + days,
      zoneFate: edited.timeZone === trip.timeZone ? trip.zoneFate : fate,
    };
    const body = rescheduleMessage(trip, edited, fate === 'move' && moved.length > 0);
    const news =
      tell && isRescheduled(trip, edited)
        ? announce(records, { body, urgent: true, audience: [EVERYONE] }, context)
        : {};

    return mergeDecisions(
      { put: [saved, ...moved] },
      news,
      { put: shiftLodgingDates(records, days) },
      overruledNotices(records, TRIP_REF, merged, context),
    );
  },
  describe: (_records, { to }) => ({ title: 'Edit the trip', typed: describeTripFields(to) }),
});
