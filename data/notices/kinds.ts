import { memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo } from '../frame/mentions';
import { carerIdOf } from '../parties/parties';
import type { Notice } from './records';

/** A lost edit of a person holds their details, so it is for admins and their lead, and goes when they do. */
const personIn = (notice: Notice): string | undefined =>
  notice.topic === 'overruled' && ['member', 'affiliation'].includes(notice.subject.kind)
    ? notice.subject.id
    : undefined;

const notice: KindRules<Notice> = {
  readers(record, records) {
    const [personId, reader] = [personIn(record), records.member[record.memberId]];
    const isWithheld =
      personId && reader?.role === 'traveller' && carerIdOf(records, personId) !== reader.id;
    return isWithheld ? [] : [memberKey(record.memberId)];
  },
  mentions: [
    belongsTo('memberId', 'detail'),
    { tie: 'detail', pass: (record, heirs) => (heirs.has(personIn(record) ?? '') ? null : record) },
  ],
};

export const noticeKinds = { notice };
