import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { describeItemFields } from '../itinerary/words';
import { authorName } from '../people/members';
import { OVERRULED } from './overruled';
import type { Notice } from './records';

export type NoticeWords = Description & { detail: string };

export function describeNotice(notice: Notice, records: TripRecords): NoticeWords {
  const author = authorName(records.member, notice.createdBy);
  switch (notice.topic) {
    case 'role':
      return notice.role === 'traveller'
        ? {
            title: 'You are no longer a co-admin',
            detail: `${author} changed your role.`,
            typed: [],
          }
        : {
            title: 'You are now a co-admin',
            detail: `${author} asked you to help run this trip.`,
            typed: [],
          };
    case 'overruled': {
      const item = records.item[notice.itemId]?.title ?? 'an item';
      return {
        title: OVERRULED,
        detail: `${author} edited ${item} after you did, so their version stands.`,
        typed: describeItemFields(notice.lost, records),
      };
    }
  }
}
