import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListRow } from '@/components/ui/ListRow';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { NothingYet } from '@/components/ui/NothingYet';
import type { HistoryRow } from '@/data/desk/history/story';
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
import { useHistory } from './useHistory';

const SENT_LATE = 5 * MINUTE;

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  return <HistoryPage key={route.params.aboutId} aboutId={route.params.aboutId} />;
}

function HistoryPage({ aboutId }: { aboutId: string | undefined }): ReactElement {
  const { tripId, trip, records } = useTrip();
  const zone = trip.timeZone;
  const today = dayAt(useNow(), zone);
  const { rows, hasMore, hasFailed, loadMore, retryLoad } = useHistory(aboutId);
  const subject = aboutId && (records.member[aboutId]?.name ?? records.item[aboutId]?.title);

  function renderRow({ at, sentAt, by, sentence }: HistoryRow, index: number): ReactElement {
    const [day, above] = [dayAt(sentAt, zone), rows[index - 1]];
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

  function renderFooter(): ReactElement | undefined {
    if (hasFailed) return <LoadFailed title="History needs a connection" onRetry={retryLoad} />;
    if (hasMore) return <LoadingRows label="Loading the history" />;
    if (rows.length > 0) return undefined;
    return (
      <NothingYet
        icon={History}
        title="No changes yet"
        detail="Each one is listed here with who made it."
      />
    );
  }

  return (
    <PlainPage scroll={false} eyebrow={subject ?? trip.name} title="History">
      <LongList
        rows={rows}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={<SyncLine tripId={tripId} />}
        footer={renderFooter()}
        onEndReached={hasFailed ? undefined : loadMore}
      />
    </PlainPage>
  );
}

const styles = StyleSheet.create({ later: { paddingTop: space.md } });
