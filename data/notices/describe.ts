import type { TripRecords } from '../frame/records';
import { carerIdOf } from '../parties/parties';
import { authorName, nameOf } from '../people/members';
import type { Notice } from './records';
import { topics } from './topics';
import type { NoticeSetting, NoticeWords } from './wording';

type Wording = (notice: Notice, setting: NoticeSetting) => NoticeWords;

export function describeNotice(notice: Notice, records: TripRecords): NoticeWords {
  const author = authorName(records.member, notice.createdBy);
  const words = (topics[notice.topic] as Wording)(notice, { records, author });
  return carerIdOf(records, notice.memberId) && notice.topic !== 'flight'
    ? { ...words, detail: `For ${nameOf(records, notice.memberId)}. ${words.detail}` }
    : words;
}
