import { partition, sortBy } from 'es-toolkit';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeCard } from '@/components/cards/NoticeCard';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { destinationOfNotice } from '@/data/desk/noticeDestination';
import { getDocumentName } from '@/data/frame/paths';
import { describeNotice } from '@/data/notices/describe';
import { formatDayFrom } from '@/data/time/words';
import { clockAt, dayAt } from '@/data/time/zoned';
import type { Scheduled, Update } from '@/data/updates/records';
import { isUnread } from '@/data/updates/seen';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { useUpdates } from '@/hooks/useUpdates';
import { space } from '@/theme';

import { useFollow } from '../desk/useFollow';
import { HeadcountUpdate } from './HeadcountUpdate';
import { NewsUpdate } from './NewsUpdate';
import { useMarkRead } from './useMarkRead';
import { useReadMarkers } from './useReadership';

type Row = Update | Scheduled;

const isPinned = (row: Row): boolean => row.kind === 'announcement' && row.isPinned;

export function UpdatesSection(): ReactElement {
  const { trip, records, me, canEdit, isViewingAs } = useTrip();
  const { timeline, seen } = useUpdates();
  const markers = useReadMarkers(timeline.some(({ kind }) => kind === 'announcement'));
  // What was new on opening stays marked while the list is in view.
  const [seenOnOpening] = useState(seen);
  const today = dayAt(useNow(), trip.timeZone);
  const follow = useFollow();
  useMarkRead(timeline);

  const rows = useMemo((): Row[] => {
    const [pinned, others] = partition(timeline, isPinned);
    return [...pinned, ...sortBy(Object.values(records.scheduled), ['sendAt']), ...others];
  }, [timeline, records.scheduled]);

  function headingOf(row: Row): string {
    if (row.kind === 'scheduled') return 'To send later';
    return isPinned(row) ? 'Pinned' : formatDayFrom(today, dayAt(row.createdAt, trip.timeZone));
  }

  function cardOf(row: Row): ReactElement {
    const isNew = !isViewingAs && row.kind !== 'scheduled' && isUnread(row, me.id, seenOnOpening);
    switch (row.kind) {
      case 'headcount':
        return <HeadcountUpdate headcount={row} withTally />;
      case 'notice': {
        const to = destinationOfNotice(row, records);
        return (
          <NoticeCard
            {...describeNotice(row, records)}
            time={clockAt(row.createdAt, trip.timeZone)}
            isNew={isNew}
            onOpen={to && (() => follow(to))}
          />
        );
      }
      default:
        return <NewsUpdate news={row} markers={markers} isNew={isNew} />;
    }
  }

  function renderRow(row: Row, index: number): ReactElement {
    const [heading, above] = [headingOf(row), rows[index - 1]];
    return (
      <View style={styles.row}>
        {(!above || headingOf(above) !== heading) && (
          <GroupLabel label={heading} note={above ? undefined : `${trip.city} time`} />
        )}
        {cardOf(row)}
      </View>
    );
  }

  return (
    <LongList
      rows={rows}
      keyOf={getDocumentName}
      typeOf={({ kind }) => kind}
      renderRow={renderRow}
      empty={
        <NothingYet
          icon={Megaphone}
          title="No updates yet"
          detail={
            canEdit
              ? 'Use Announce to tell everyone something, or Count to check that they are all here.'
              : 'Announcements and headcounts from your organisers will appear here.'
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { gap: space.md, paddingBottom: space.md } });
