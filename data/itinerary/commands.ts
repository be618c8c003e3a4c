import { isEqual, omit, omitBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { sameLimitOn } from '../experiences/claims';
import { offlineCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { type Changes, mergeChanges } from '../frame/records';
import { isRefusal } from '../frame/refusal';
import { blameFor, overruledNotices } from '../notices/overruled';
import { checkSetsStand } from '../people/audience';
import { followingSchema, withFollowers } from '../sport/fixtures/following';
import { listed } from '../text/join';
import { daySchema } from '../time/day';
import { instantSchema } from '../time/instant';
import { formatDay } from '../time/words';
import { tripOf } from '../trips/trip';
import { changeAfter } from './changes';
import { fieldsOf, getDuplicateFields, usualFields } from './fields';
import { mergeItemEdit } from './merging';
import { timesOn } from './moving';
import {
  dayMovedAlong,
  editMovedAlong,
  movedAlong,
  moveSince,
  planSeenSchema,
  timesMovedAlong,
} from './planMoves';
import { getDependentRecords, purgeItem } from './purge';
import { checkRoomFor, itemGone, newItem, saveByTime, saveInPlace, titleOf } from './saving';
import { arrangementSchema, itemFieldsSchema } from './schema';
import { checkTimes, MAX_PLANNABLE_DAYS } from './times';
import { describeItemFields, offWord } from './words';

const add = offlineCommand({
  input: itemFieldsSchema.extend({ seen: planSeenSchema, copyOf: recordIdSchema.optional() }),
  who: 'admin',
  decide(records, { seen, copyOf = '', ...typed }, { madeAt, newId }) {
    const [trip, id] = [tripOf(records), newId()];
    const fields = timesMovedAlong(typed, moveSince(trip, seen));
    return (
      checkTimes(trip, fields) ??
      checkSetsStand(records, fields.audience) ??
      checkRoomFor(1, records) ??
      mergeChanges(
        saveByTime(records, newItem(id, fields, madeAt)),
        sameLimitOn(id, records.experience[copyOf]),
      )
    );
  },
  describe(records, { title, startAt, ...rest }) {
    const chosen = omitBy(omit(rest, ['seen', 'copyOf']), (value, name) =>
      isEqual(value, usualFields[name]),
    );
    return { title: `Add ${title}`, typed: describeItemFields({ startAt, ...chosen }, records) };
  },
});

const edit = offlineCommand({
  input: z.object({
    itemId: recordIdSchema,
    from: itemFieldsSchema.partial(),
    to: itemFieldsSchema.partial(),
    seen: planSeenSchema,
    ...followingSchema.shape,
  }),
  who: 'admin',
  decide(records, { itemId, seen, stayIds, tell, ...typed }, context) {
    const { actor, madeAt } = context;
    const [trip, item] = [tripOf(records), records.item[itemId]];
    if (!item) return itemGone;

    const whole = { ...item, ...fieldsOf(item, records.supplier[itemId]) };
    const asked = editMovedAlong(typed, item, moveSince(trip, seen));
    const merged = mergeItemEdit(whole, asked, { at: madeAt, by: actor.id }, trip.timeZone);
    const edited = { ...whole, ...merged.values, edits: merged.edits };
    const fault = checkTimes(trip, edited, item) ?? checkSetsStand(records, edited.audience);
    if (fault) return blameFor(fault, merged);

    const change = changeAfter(item, edited, actor.id, records);
    const save = edited.startAt === item.startAt ? saveInPlace : saveByTime;
    const isOffWithFixture = item.isOffWithFixture && offWord(edited) === offWord(item);
    const saved = mergeChanges(
      save(records, {
        ...edited,
        change,
        isOffWithFixture,
        updatedAt: Math.max(item.updatedAt, madeAt),
      }),
      overruledNotices(records, { kind: 'item', id: itemId }, merged, context),
    );
    return withFollowers(records, { was: item, now: edited, saved }, { stayIds, tell }, context);
  },
  describe: (records, { itemId, to }) => ({
    title: `Edit ${titleOf(records, itemId)}`,
    typed: describeItemFields(to, records),
  }),
});

const repeat = offlineCommand({
  input: z.object({
    itemId: recordIdSchema,
    days: z.array(daySchema('Choose a day')).min(1, 'Choose a day').max(MAX_PLANNABLE_DAYS),
    pass: z.enum(['first', 'second']).nullable(),
    seen: planSeenSchema,
  }),
  who: 'admin',
  decide(records, { itemId, days, pass, seen }, { madeAt, newId }) {
    const [trip, item] = [tripOf(records), records.item[itemId]];
    if (!item) return itemGone;

    const fields = getDuplicateFields(fieldsOf(item, records.supplier[itemId]));
    const copies: Changes[] = [];
    for (const day of uniq(days)) {
      const times = timesOn(dayMovedAlong(day, trip, seen), item, trip.timeZone, pass);
      const fault = isRefusal(times) ? times : checkTimes(trip, times);
      if (fault) return fault;
      const copy = newItem(newId(), { ...fields, ...times, fixtureId: null }, madeAt);
      copies.push(
        mergeChanges(saveByTime(records, copy), sameLimitOn(copy.id, records.experience[itemId])),
      );
    }
    return checkRoomFor(copies.length, records) ?? mergeChanges(...copies);
  },
  describe: (records, { itemId, days }) => ({
    title: `Repeat ${titleOf(records, itemId)}`,
    typed: [{ label: 'On', text: listed(days.map((day) => formatDay(day))) }],
  }),
});

const deleteItem = offlineCommand({
  input: z.object({ itemId: recordIdSchema }),
  who: 'admin',
  decide(records, { itemId: id }, { now }) {
    if (!records.item[id]) return {};
    const hasDependents = getDependentRecords(records, id).length > 0;
    return {
      put: hasDependents ? [{ kind: 'itemTombstone', id, deletedAt: now }] : [],
      remove: [
        { kind: 'item', id },
        { kind: 'supplier', id },
      ],
    };
  },
  describe: (records, { itemId }) => ({ title: `Delete ${titleOf(records, itemId)}`, typed: [] }),
});

const editMarkSchema = z.object({ at: instantSchema, by: recordIdSchema });

// Undo keeps the id, so that calendars and the edits waiting on other phones still find the item.
const restoreItem = offlineCommand({
  input: z.object({
    itemId: recordIdSchema,
    fields: itemFieldsSchema,
    sortIndex: z.int(),
    change: z.object({ was: arrangementSchema, isTold: z.boolean() }).nullable().default(null),
    isOffWithFixture: z.boolean().default(false),
    edits: z.partialRecord(itemFieldsSchema.keyof(), editMarkSchema).default({}),
    seen: planSeenSchema,
  }),
  who: 'admin',
  decide(records, { itemId: id, fields, seen, ...metadata }, { madeAt }) {
    if (records.item[id]) return {};
    const trip = tripOf(records);
    const item = movedAlong({ ...newItem(id, fields, madeAt), ...metadata }, moveSince(trip, seen));
    return (
      checkTimes(trip, item, item) ??
      checkRoomFor(1, records) ??
      mergeChanges(saveInPlace(records, item), { remove: [{ kind: 'itemTombstone', id }] })
    );
  },
  describe: (records, { fields }) => add.describe(records, fields),
});

export const itemCommands = {
  'item.add': add,
  'item.edit': edit,
  'item.repeat': repeat,
  'item.delete': deleteItem,
  'item.restore': restoreItem,
  'item.purge': purgeItem,
};
