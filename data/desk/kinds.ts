import { ADMINS, type Key } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo, inList } from '../frame/mentions';
import type { Snooze, Taking, UnreadNote } from './records';

const readers = (): Key[] => [ADMINS];

const taking: KindRules<Taking> = {
  readers,
  mentions: [belongsTo('memberId', 'detail'), inList('causeIds', 'detail')],
};

const snooze: KindRules<Snooze> = {
  readers,
  mentions: [belongsTo('memberId', 'detail'), inList('causeIds', 'detail')],
};

const unread: KindRules<UnreadNote> = { readers, mentions: [inList('memberIds', 'booking')] };

export const deskKinds = { taking, snooze, unread };
