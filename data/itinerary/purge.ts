import { compact } from 'es-toolkit';
import { z } from 'zod';

import { claimsOn } from '../experiences/claims';
import { serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import type { TripRecord, TripRecords } from '../frame/records';
import type { TimedOrder } from '../frame/timedWork';
import { allotmentsOf, passesTo } from '../passes/passes';
import { DAY } from '../time/instant';

/** Long enough for an `item.restore` that is queued offline to arrive. */
export const PURGE_DELAY = 7 * DAY;

/** The records that `item.delete` retains, so that `item.restore` loses nothing. */
export const getDependentRecords = (records: TripRecords, itemId: string): TripRecord[] =>
  compact([
    ...allotmentsOf(records, itemId),
    ...passesTo(records, itemId),
    ...claimsOn(records, itemId),
    records.experience[itemId],
  ]);

export const getPurgeOrders = (records: TripRecords): TimedOrder[] =>
  Object.values(records.itemTombstone).map(({ id, deletedAt }) => ({
    name: 'item.purge',
    input: { itemId: id },
    dueAt: deletedAt + PURGE_DELAY,
  }));

export const purgeItem = serverCommand({
  input: z.object({ itemId: recordIdSchema }),
  who: 'server',
  worksWhenArchived: true,
  decide(records, { itemId }, { now }) {
    const tombstone = records.itemTombstone[itemId];
    // The item may have been restored, or deleted again, since the order was issued.
    if (!tombstone || now < tombstone.deletedAt + PURGE_DELAY) return {};
    return { remove: [tombstone, ...getDependentRecords(records, itemId)] };
  },
});
