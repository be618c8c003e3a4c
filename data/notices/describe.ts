import type { TripRecords } from '../frame/records';
import { authorName } from '../people/members';
import type { Notice } from './records';
import { topics } from './topics';
import type { NoticeSetting, NoticeWords } from './wording';

type Wording = (notice: Notice, setting: NoticeSetting) => NoticeWords;

export const describeNotice = (notice: Notice, records: TripRecords): NoticeWords =>
  (topics[notice.topic] as Wording)(notice, {
    records,
    author: authorName(records.member, notice.createdBy),
  });
