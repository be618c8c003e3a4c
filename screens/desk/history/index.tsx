import History from 'lucide-react-native/icons/history';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListRow } from '@/components/ui/ListRow';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { NothingYet } from '@/components/ui/NothingYet';
import { type Happening, narrowedTo, storyOf } from '@/data/desk/history/story';
import { dotted } from '@/data/text/join';
import { MINUTE } from '@/data/time/instant';
import { formatDayFrom, formatMoment } from '@/data/time/words';
import { clockAt, dayAt } from '@/data/time/zoned';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';

import { PlainPage } from '../../shared/PlainPage';
import { IconTile } from '../IconTile';
import { SyncLine } from '../SyncLine';
import { useLog } from './useLog';

const SENT_LATE = 5 * MINUTE;

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  return <Story key={route.params.aboutId} aboutId={route.params.aboutId} />;
}

function Story({ aboutId }: { aboutId: string | undefined }): ReactElement {
  const { tripId, trip, records } = useTrip();
  const zone = trip.timeZone;
  const today = dayAt(useNow(), zone);
  const { entries, hasMore, isLoading, hasFailed, loadMore } = useLog(aboutId);
  const story = useMemo(
    () => storyOf(narrowedTo(aboutId, entries), records),
    [aboutId, entries, records],
  );
  const subject = aboutId && (records.member[aboutId]?.name ?? records.item[aboutId]?.title);

  function renderRow({ at, sentAt, by, sentence }: Happening, index: number): ReactElement {
    const [day, above] = [dayAt(sentAt, zone), story[index - 1]];
    return (
      <View>
        {(!above || dayAt(above.sentAt, zone) !== day) && (
          <View style={above && styles.later}>
            <GroupLabel
              label={formatDayFrom(today, day)}
              note={above ? undefined : `${trip.city} time`}
            />
          </View>
        )}
        <ListRow
          leading={by ? <Monogram name={by.name} /> : <IconTile icon={History} />}
          title={sentence}
          detail={dotted(
            clockAt(sentAt, zone),
            sentAt - at > SENT_LATE && `Made offline, ${formatMoment(at, zone)}`,
          )}
        />
      </View>
    );
  }

  function inPlaceOfRows(): ReactElement {
    if (isLoading) return <LoadingRows label="Loading the history" />;
    return hasFailed ? (
      <LoadFailed title="History needs a connection" onRetry={loadMore} />
    ) : (
      <NothingYet
        icon={History}
        title="No changes yet"
        detail="Each one is listed here with who made it."
      />
    );
  }

  return (
    <PlainPage
      scroll={false}
      eyebrow={subject ?? trip.name}
      title="History"
      footer={
        hasMore && (
          <>
            {hasFailed && <Callout tone="alarm" title="History needs a connection" />}
            <ActionButton
              variant="outline"
              label="Show earlier"
              busy={isLoading}
              onPress={loadMore}
            />
          </>
        )
      }
    >
      <LongList
        rows={story}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={<SyncLine tripId={tripId} />}
        empty={inPlaceOfRows()}
      />
    </PlainPage>
  );
}

const styles = StyleSheet.create({ later: { paddingTop: space.md } });
