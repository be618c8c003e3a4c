import { z } from 'zod';

import { type Decision, offlineCommand } from '../frame/command';
import { mergeEdit } from '../frame/edit';
import { recordIdSchema } from '../frame/ids';
import type { TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { currentAudience } from '../people/audience';
import { countOf } from '../text/plural';
import type { Instant } from '../time/instant';
import { tripOf } from '../trips/trip';
import { overruledNotices } from '../updates/overruled';
import type { Item, ItemFields } from './records';
import { itemFieldsSchema } from './schema';
import { checkTimes } from './times';
import { describeItemFields } from './words';

export const MAX_ITEMS = 2000;

function putNew(
  records: TripRecords,
  item: ItemFields & { id: string; updatedAt: Instant },
): Decision | Refusal {
  if (Object.keys(records.item).length >= MAX_ITEMS) {
    return refuse(`An itinerary holds at most ${countOf(MAX_ITEMS, 'item')}`);
  }
  const audience = currentAudience(item.audience, records.member);
  return { put: [{ kind: 'item', ...item, audience, edits: {} }] };
}

const titleOf = (records: TripRecords, itemId: string): string =>
  records.item[itemId]?.title ?? 'an item';

const add = offlineCommand({
  input: itemFieldsSchema,
  who: 'admin',
  decide: (records, fields, { madeAt, newId }) =>
    checkTimes(tripOf(records), fields) ??
    putNew(records, { ...fields, id: newId(), updatedAt: madeAt }),
  describe: (records, { title, ...rest }) => ({
    title: `Add ${title}`,
    typed: describeItemFields(rest, records).filter(({ text }) => text !== ''),
  }),
});

const edit = offlineCommand({
  input: z.object({
    itemId: recordIdSchema,
    from: itemFieldsSchema.partial(),
    to: itemFieldsSchema.partial(),
  }),
  who: 'admin',
  decide(records, { itemId, ...change }, context) {
    const item = records.item[itemId];
    if (!item) return refuse('This item is no longer in the itinerary');

    const mark = { at: context.madeAt, by: context.actor.id };
    const merged = mergeEdit<ItemFields>(item, change, mark);
    const { values, edits } = merged;
    const edited: Item = {
      ...item,
      ...values,
      audience: currentAudience(values.audience ?? item.audience, records.member),
      edits,
      updatedAt: Math.max(item.updatedAt, context.madeAt),
    };
    const notices = overruledNotices(records, itemId, merged, context);
    return (
      checkTimes(tripOf(records), edited, item) ?? { ...notices, put: [edited, ...notices.put] }
    );
  },
  describe: (records, { itemId, to }) => ({
    title: `Edit ${titleOf(records, itemId)}`,
    typed: describeItemFields(to, records),
  }),
});

const remove = offlineCommand({
  input: z.object({ itemId: recordIdSchema }),
  who: 'admin',
  decide: (_records, { itemId }) => ({ remove: [{ kind: 'item', id: itemId }] }),
  describe: (records, { itemId }) => ({ title: `Delete ${titleOf(records, itemId)}`, typed: [] }),
});

// Undo keeps the id, so that edits waiting on other phones still find the item.
const restore = offlineCommand({
  input: z.object({ itemId: recordIdSchema, fields: itemFieldsSchema }),
  who: 'admin',
  decide(records, { itemId, fields }, { madeAt }) {
    if (records.item[itemId]) return {};
    return (
      checkTimes(tripOf(records), fields, fields) ??
      putNew(records, { ...fields, id: itemId, updatedAt: madeAt })
    );
  },
  describe: (records, { fields }) => add.describe(records, fields),
});

export const itineraryCommands = {
  'item.add': add,
  'item.edit': edit,
  'item.delete': remove,
  'item.restore': restore,
};
