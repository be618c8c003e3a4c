import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { titleOf } from '../itinerary/saving';
import { describeItemFields } from '../itinerary/words';
import { authorName } from '../people/members';
import type { Role } from '../people/records';
import { describeTripFields } from '../trips/words';
import { OVERRULED } from './overruled';
import type { Notice } from './records';

export type NoticeWords = Description & { detail: string };

const roleNews: Record<Role, { title: string; deed: string }> = {
  owner: { title: 'You now own this trip', deed: 'handed it over to you' },
  coadmin: { title: 'You are now a co-admin', deed: 'asked you to help run this trip' },
  traveller: { title: 'You are no longer a co-admin', deed: 'changed your role' },
};

export function describeNotice(notice: Notice, records: TripRecords): NoticeWords {
  const author = authorName(records.member, notice.createdBy);
  switch (notice.topic) {
    case 'role': {
      const { title, deed } = roleNews[notice.role];
      return { title, detail: `${author} ${deed}.`, typed: [] };
    }
    case 'overruled': {
      const { subject, lost } = notice;
      const [name, typed] =
        subject.kind === 'trip'
          ? ['the trip', describeTripFields(lost)]
          : [titleOf(records, subject.id), describeItemFields(lost, records)];
      return {
        title: OVERRULED,
        detail: `${author} edited ${name} after you did, so their version stands.`,
        typed,
      };
    }
  }
}
