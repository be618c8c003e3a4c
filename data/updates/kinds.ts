import { partition, unionBy } from 'es-toolkit';

import { ADMINS, type Key } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo, inAudience, inList, type Mention } from '../frame/mentions';
import { audienceAndAdmins, redactAudience } from '../people/audience';
import type {
  Announcement,
  Chase,
  ClosedRoll,
  Headcount,
  HeadcountResult,
  LastCounted,
  Marks,
  Scheduled,
} from './records';

const adminsOnly = (): Key[] => [ADMINS];

/** A line for each person. An heir who has one keeps their own. */
const inLines = <R extends { lines: { memberId: string }[] }>(): Mention<R> => ({
  tie: 'detail',
  pass(record, heirs) {
    if (!record.lines.some(({ memberId }) => heirs.has(memberId))) return record;
    const [going, staying] = partition(record.lines, ({ memberId }) => heirs.has(memberId));
    const passed = going.flatMap((line) => {
      const memberId = heirs.get(line.memberId);
      return memberId ? { ...line, memberId } : [];
    });
    return { ...record, lines: unionBy(staying, passed, ({ memberId }) => memberId) };
  },
});

const announcement: KindRules<Announcement> = {
  readers: audienceAndAdmins,
  redaction: { isRequired: () => true, redactFields: redactAudience },
  mentions: [inAudience('audience', 'detail')],
};

const scheduled: KindRules<Scheduled> = {
  readers: adminsOnly,
  mentions: [inAudience('audience', 'place')],
};

const headcount: KindRules<Headcount> = {
  readers: (count) => (count.isRollCall ? [ADMINS] : audienceAndAdmins(count)),
  redaction: { isRequired: () => true, redactFields: redactAudience },
  mentions: [inAudience('audience', 'booking'), inList('counterIds', 'detail')],
};

const marks: KindRules<Marks> = {
  readers: adminsOnly,
  mentions: [belongsTo('memberId', 'booking')],
};

const headcountResult: KindRules<HeadcountResult> = {
  readers: adminsOnly,
  mentions: [inList('missingIds', 'detail')],
};

// No key opens it, so no phone syncs it. The rules let admins fetch it by name.
const closedRoll: KindRules<ClosedRoll> = { readers: () => [], mentions: [inLines()] };

const lastCounted: KindRules<LastCounted> = { readers: adminsOnly, mentions: [inLines()] };

const chase: KindRules<Chase> = { readers: adminsOnly };

export const updateKinds = {
  announcement,
  scheduled,
  headcount,
  marks,
  headcountResult,
  closedRoll,
  lastCounted,
  chase,
};
