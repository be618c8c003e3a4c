import { memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo } from '../frame/mentions';
import type { Notice } from './records';

/** A lost edit of a person holds their details, so it is for admins only and goes when they do. */
const personIn = (notice: Notice): string | undefined =>
  notice.topic === 'overruled' && notice.subject.kind === 'member' ? notice.subject.id : undefined;

const notice: KindRules<Notice> = {
  readers: (record, { member }) =>
    personIn(record) && member[record.memberId]?.role === 'traveller'
      ? []
      : [memberKey(record.memberId)],
  mentions: [
    belongsTo('memberId', 'detail'),
    { tie: 'detail', pass: (record, heirs) => (heirs.has(personIn(record) ?? '') ? null : record) },
  ],
};

export const noticeKinds = { notice };
