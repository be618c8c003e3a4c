import { type ReactElement, type ReactNode, useMemo } from 'react';

import { AnnouncementCard } from '@/components/cards/AnnouncementCard';
import { describeAudience, isForEveryone } from '@/data/people/audience';
import { authorName } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import { withLinks } from '@/data/text/links';
import type { Instant } from '@/data/time/instant';
import { formatMomentFrom } from '@/data/time/words';
import { clockAt } from '@/data/time/zoned';
import type { Announcement, Scheduled } from '@/data/updates/records';
import { homeCountry } from '@/device/region';
import { useNow } from '@/hooks/useNow';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';

type Props = { news: Announcement | Scheduled; isNew?: boolean; children?: ReactNode };

export function NewsCard({ news, ...card }: Props): ReactElement {
  const { trip, records, amAdmin } = useTrip();
  const [now, reach] = [useNow(), useReach()];
  const body = useMemo(
    () => withLinks(news.body, [homeCountry(), trip.countryCode]),
    [news.body, trip.countryCode],
  );
  const moment = (instant: Instant): string => formatMomentFrom(now, instant, trip.timeZone);
  const eyebrow =
    news.kind === 'scheduled'
      ? `Goes out ${moment(news.sendAt)}`
      : dotted(
          news.isPinned ? moment(news.createdAt) : clockAt(news.createdAt, trip.timeZone),
          news.correctedIn !== null && 'Edited',
        );

  return (
    <AnnouncementCard
      {...card}
      eyebrow={eyebrow}
      title={authorName(records.member, news.createdBy)}
      detail={
        amAdmin && !isForEveryone(news.audience)
          ? `To ${describeAudience(news.audience, records)}`
          : undefined
      }
      body={body}
      isUrgent={news.urgent}
      onOpenLink={reach.open}
    />
  );
}
