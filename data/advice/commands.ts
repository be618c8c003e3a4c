import { z } from 'zod';

import { serverCommand } from '../frame/command';
import { createNotices } from '../notices/createNotices';
import { getAdminIds } from '../people/members';
import { opening } from '../text/opening';
import { isOver } from '../trips/status';
import { tripOf } from '../trips/trip';
import { currentAdvice } from './cache';
import { type Advice, guidanceSchema } from './records';
import { describeAdviceChange } from './words';

const store = serverCommand({
  input: guidanceSchema.extend({ countryCode: z.string() }),
  who: 'server',
  worksWhenArchived: true,
  decide(records, fetched, context) {
    const { now } = context;
    const trip = tripOf(records);
    // The country can change while the source is being asked.
    if (fetched.countryCode !== trip.countryCode) return {};

    const advice: Advice = { kind: 'advice', id: 'advice', ...fetched, fetchedAt: now };
    const before = currentAdvice(records);
    if (!before || before.summary === advice.summary || isOver(trip, now)) return { put: [advice] };

    const change = {
      topic: 'advice',
      countryCode: trip.countryCode,
      excerpt: opening(advice.summary),
    } as const;
    const memberIds = getAdminIds(records);
    const notices = createNotices(memberIds, { ...change, createdBy: '' }, context);
    const { title, detail: body } = describeAdviceChange(change);
    return {
      put: [advice, ...notices],
      alerts: [{ topic: 'advice', memberIds, title, body, urgent: false }],
    };
  },
});

export const adviceCommands = { 'advice.store': store };
