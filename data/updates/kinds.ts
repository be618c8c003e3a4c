import { without } from 'es-toolkit';

import { ADMINS, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { audienceRules } from '../people/audience';
import type { Announcement, Headcount, HeadcountResult, Notice } from './records';

const headcountResult: KindRules<HeadcountResult> = {
  readers: () => [ADMINS],
  without: (result, memberId) =>
    result.silentIds.includes(memberId)
      ? { ...result, silentIds: without(result.silentIds, memberId) }
      : result,
};

const notice: KindRules<Notice> = {
  readers: ({ memberId }) => [memberKey(memberId)],
  without: (record, memberId) => (record.memberId === memberId ? null : record),
};

export const updateKinds = {
  announcement: audienceRules<Announcement>(),
  headcount: audienceRules<Headcount>(),
  headcountResult,
  notice,
};
