import { ADMINS, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo, inAudience, inList } from '../frame/mentions';
import type { Notice } from '../notices/records';
import { audienceAndAdmins } from '../people/audience';
import type { Announcement, Headcount, HeadcountResult } from './records';

const announcement: KindRules<Announcement> = {
  readers: audienceAndAdmins,
  mentions: [inAudience('audience', 'detail')],
};

const headcount: KindRules<Headcount> = {
  readers: audienceAndAdmins,
  mentions: [inAudience('audience', 'booking')],
};

const headcountResult: KindRules<HeadcountResult> = {
  readers: () => [ADMINS],
  mentions: [inList('silentIds', 'detail')],
};

const notice: KindRules<Notice> = {
  readers: ({ memberId }) => [memberKey(memberId)],
  mentions: [belongsTo('memberId', 'detail')],
};

export const updateKinds = { announcement, headcount, headcountResult, notice };
