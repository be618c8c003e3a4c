import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { daySchema } from '../time/day';
import { formatDay } from '../time/words';
import { dayAt } from '../time/zoned';
import { tripOf } from '../trips/trip';
import { inTimeOrder, itemsStartingOn, numbered, placeAt } from './order';
import { dayMovedAlong, planSeenSchema } from './planMoves';
import { MAX_ITEMS, restOfItsDay, titleOf } from './saving';

// It moves one item and names only those that it follows, so two admins' moves both stand.
const place = offlineCommand({
  input: z.object({
    itemId: recordIdSchema,
    afterIds: z.array(recordIdSchema).max(MAX_ITEMS),
    /** The day that was reordered. It says nothing of an item that has since left that day. */
    day: daySchema('Choose a day'),
    seen: planSeenSchema,
  }),
  who: 'admin',
  decide(records, { itemId, afterIds, day, seen }) {
    const [trip, item] = [tripOf(records), records.item[itemId]];
    if (!item || dayMovedAlong(day, trip, seen) !== dayAt(item.startAt, trip.timeZone)) return {};
    const others = restOfItsDay(item, records);
    const places = afterIds.map((id) => others.findIndex((other) => other.id === id) + 1);
    const { sortIndex, displaced } = placeAt(places.findLast(Boolean) ?? 0, item, others);
    return { put: [{ ...item, sortIndex }, ...displaced] };
  },
  describe: (records, { itemId }) => ({ title: `Reorder ${titleOf(records, itemId)}`, typed: [] }),
});

const sortDay = offlineCommand({
  input: z.object({ day: daySchema('Choose a day'), seen: planSeenSchema }),
  who: 'admin',
  decide(records, { day, seen }) {
    const trip = tripOf(records);
    const items = itemsStartingOn(dayMovedAlong(day, trip, seen), records.item, trip.timeZone);
    return { put: numbered(inTimeOrder(items)) };
  },
  describe: (_records, { day }) => ({ title: `Sort ${formatDay(day)} by time`, typed: [] }),
});

export const orderCommands = { 'item.place': place, 'item.sortDay': sortDay };
