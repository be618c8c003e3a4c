import { union } from 'es-toolkit';
import { z } from 'zod';

import {
  type Alert,
  type Context,
  type Decision,
  offlineCommand,
  serverCommand,
} from '../frame/command';
import { operationIdSchema, recordIdSchema } from '../frame/ids';
import { EVERYONE } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { isRefusal, type Refusal, refuse } from '../frame/refusal';
import { audienceSchema, currentAudience } from '../people/audience';
import { requiredText } from '../text/schemas';
import { tripOf } from '../trips/trip';
import {
  countClosed,
  countGone,
  findCount,
  MOST_RECENT_COUNTS,
  twinOf,
  whichCount,
} from './counts';
import { getOccasionAudience } from './occasions';
import { postedBy } from './posted';
import { peopleCounted } from './recipients';
import type { Headcount } from './records';
import { stillMissing } from './roll';

export const MAX_COUNT_LABEL_LENGTH = 100;

const startSchema = z.object({
  label: requiredText(MAX_COUNT_LABEL_LENGTH, 'Say what the count is for'),
  audience: audienceSchema.optional(),
  occasionId: recordIdSchema.nullish(),
  afterIds: z.array(recordIdSchema).max(MOST_RECENT_COUNTS).optional(),
});

type CountStart = z.infer<typeof startSchema>;

/** A new roll call, or the count that another admin has started at the other door. */
function startCount(
  records: TripRecords,
  {
    id,
    label,
    audience = [EVERYONE],
    occasionId = null,
    afterIds = [],
  }: CountStart & { id: string },
  context: Context,
): Headcount | Refusal {
  const count: Headcount = {
    kind: 'headcount',
    ...postedBy(context),
    id,
    // The input's `audience` is stale when a count is repeated or was queued offline.
    audience: getOccasionAudience(records, occasionId) ?? currentAudience(audience, records),
    label,
    occasionId,
    isRollCall: true,
    counterIds: [context.actor.id],
    aliases: [],
    startedAt: context.madeAt,

    closedAt: null,
  };
  if (peopleCounted(count, records).length === 0) return refuse('There is nobody to count yet');
  const twin = twinOf(count, records, afterIds);
  if (!twin) return count;
  return {
    ...twin,
    counterIds: union(twin.counterIds, count.counterIds),
    aliases: [...twin.aliases, id],
  };
}

function asking(records: TripRecords, count: Headcount, { now, seq }: Context): Decision | Refusal {
  if (count.closedAt !== null) return countClosed;
  if (!count.isRollCall) return { put: [count] };
  const alert: Alert = {
    topic: 'headcounts',
    memberIds: stillMissing(count, records, []).map(({ id }) => id),
    title: `Headcount: ${tripOf(records).name}`,
    body: `Are you with the group? ${count.label}`,
    urgent: false,
  };
  return { put: [{ ...count, isRollCall: false, createdAt: now, position: seq }], alerts: [alert] };
}

const open = serverCommand({
  input: startSchema,
  who: 'admin',
  decide(records, input, context) {
    const count = startCount(records, { ...input, id: context.newId() }, context);
    return isRefusal(count) ? count : asking(records, count, context);
  },
});

const callRoll = offlineCommand({
  input: startSchema.extend({ id: operationIdSchema }),
  who: 'admin',
  decide(records, input, context) {
    if (findCount(records, input.id)) return {};
    const count = startCount(records, input, context);
    return isRefusal(count) ? count : { put: [count] };
  },
  describe: (_records, { label }) => ({ title: `Start a roll call: ${label}`, typed: [] }),
});

/** Turns a roll call into a count that its people can answer. */
const ask = serverCommand({
  input: whichCount,
  who: 'admin',
  decide(records, { headcountId }, context) {
    const count = findCount(records, headcountId);
    return count ? asking(records, count, context) : countGone;
  },
});

const close = offlineCommand({
  input: whichCount,
  who: 'admin',
  decide(records, { headcountId }, { now }) {
    const count = findCount(records, headcountId);
    if (!count) return countGone;
    return count.closedAt === null ? { put: [{ ...count, closedAt: now }] } : {};
  },
  describe: (records, { headcountId }) => ({
    title: `Close the count: ${findCount(records, headcountId)?.label}`,
    typed: [],
  }),
});

export const headcountCommands = {
  'headcount.open': open,
  'headcount.callRoll': callRoll,
  'headcount.ask': ask,
  'headcount.close': close,
};
