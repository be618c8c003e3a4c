import { z } from 'zod';

import { type Alert, serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { EVERYONE } from '../frame/keys';
import { refuse } from '../frame/refusal';
import { requiredText } from '../text/schemas';
import { tripOf } from '../trips/trip';
import { postedBy } from './posted';
import { recipientsOf } from './recipients';
import type { Headcount } from './records';
import { rollOf, tallyOf } from './roll';

export const headcountSchema = z.object({ label: requiredText(100, 'Say what the count is for') });

const whichHeadcount = z.object({ headcountId: recordIdSchema });

const open = serverCommand({
  input: headcountSchema,
  who: 'admin',
  decide(records, { label }, context) {
    const headcount: Headcount = {
      kind: 'headcount',
      ...postedBy(context),
      audience: [EVERYONE],
      label,
      closedAt: null,
    };
    const memberIds = recipientsOf(headcount, records).map(({ id }) => id);
    if (memberIds.length === 0) return refuse('There is nobody to count yet');
    const title = `Headcount: ${tripOf(records).name}`;
    const body = `Are you with the group? ${label}`;
    const alert: Alert = { topic: 'headcounts', memberIds, title, body, urgent: false };
    return { put: [headcount], alerts: [alert] };
  },
});

const close = serverCommand({
  input: whichHeadcount,
  who: 'admin',
  decide(records, { headcountId }, { now }) {
    const headcount = records.headcount[headcountId];
    if (!headcount) return refuse('That headcount is not on this trip');
    return { put: [{ ...headcount, closedAt: headcount.closedAt ?? now }] };
  },
});

// A step after closing, by when the rules have stopped taking answers.
const storeResult = serverCommand({
  input: whichHeadcount,
  who: 'server',
  worksWhenArchived: true,
  gather: (outside, { headcountId }) => outside.answers(headcountId),
  decide(records, { headcountId: id }, { facts: answers }) {
    const headcount = records.headcount[id];
    if (!headcount || records.headcountResult[id]) return {};
    const roll = rollOf(recipientsOf(headcount, records), answers);
    const silentIds = roll.filter(({ answer }) => !answer).map(({ member }) => member.id);
    return { put: [{ kind: 'headcountResult', id, tally: tallyOf(roll), silentIds }] };
  },
});

export const headcountCommands = {
  'headcount.open': open,
  'headcount.close': close,
  'headcount.storeResult': storeResult,
};
