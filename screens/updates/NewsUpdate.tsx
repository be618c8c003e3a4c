import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { describeReadership } from '@/data/updates/readership';
import type { Announcement, ReadMarker, Scheduled } from '@/data/updates/records';
import type { Live } from '@/hooks/useLive';
import { useTrip } from '@/hooks/useTrip';

import { NewsCard } from './NewsCard';
import { ProgressRow } from './ProgressRow';
import { useReadership } from './useReadership';

type Props = { news: Announcement | Scheduled; markers: Live<ReadMarker[]>; isNew?: boolean };

/** An announcement in the timeline. Admins also see who has read it. */
export function NewsUpdate({ news, markers, isNew }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, amAdmin } = useTrip();
  const open = (): void => navigate('Announcement', { tripId, announcementId: news.id });
  return (
    <NewsCard news={news} isNew={isNew}>
      {news.kind === 'scheduled' ? (
        <ProgressRow title="Not sent yet" onPress={open} />
      ) : (
        amAdmin && <ReadBy announcement={news} markers={markers} onPress={open} />
      )}
    </NewsCard>
  );
}

function ReadBy({
  announcement,
  markers,
  onPress,
}: Pick<Props, 'markers'> & { announcement: Announcement; onPress: () => void }): ReactElement {
  const readership = useReadership(announcement, markers.value);
  return (
    <ProgressRow
      title={readership ? describeReadership(readership) : 'Who has read it'}
      share={
        readership && { label: 'Read', value: readership.read.length, total: readership.total }
      }
      staleSince={markers.staleSince}
      onPress={onPress}
    />
  );
}
