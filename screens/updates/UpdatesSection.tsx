import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnnouncementCard } from '@/components/cards/AnnouncementCard';
import { NoticeCard } from '@/components/cards/NoticeCard';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { describeNotice } from '@/data/notices/describe';
import { authorName } from '@/data/people/members';
import { formatDayFrom } from '@/data/time/words';
import { clockAt, dayAt } from '@/data/time/zoned';
import type { Update } from '@/data/updates/records';
import { isUnread } from '@/data/updates/timeline';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { useUpdates } from '@/hooks/useUpdates';
import { space } from '@/theme';

import { HeadcountUpdate } from './HeadcountUpdate';
import { useMarkRead } from './useMarkRead';

export function UpdatesSection(): ReactElement {
  const { trip, me, canEdit } = useTrip();
  const { timeline, seenUpTo } = useUpdates();
  // What was new on opening stays marked while the list is in view.
  const [seenOnOpening] = useState(seenUpTo);
  const today = dayAt(useNow(), trip.timeZone);
  useMarkRead(timeline[0]?.position ?? 0);

  function renderRow(update: Update, index: number): ReactElement {
    const day = dayAt(update.createdAt, trip.timeZone);
    const above = timeline[index - 1];
    return (
      <View style={styles.row}>
        {(!above || dayAt(above.createdAt, trip.timeZone) !== day) && (
          <GroupLabel label={formatDayFrom(today, day)} note={`${trip.city} time`} />
        )}
        <UpdateCard update={update} isNew={isUnread(update, me.id, seenOnOpening)} />
      </View>
    );
  }

  return (
    <LongList
      rows={timeline}
      keyOf={({ id }) => id}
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

function UpdateCard({ update, isNew }: { update: Update; isNew: boolean }): ReactElement {
  const { trip, records } = useTrip();
  const shared = { time: clockAt(update.createdAt, trip.timeZone), isNew };
  switch (update.kind) {
    case 'announcement':
      return (
        <AnnouncementCard
          {...shared}
          announcement={update}
          author={authorName(records.member, update.createdBy)}
        />
      );
    case 'headcount':
      return <HeadcountUpdate headcount={update} withTally />;
    case 'notice':
      return <NoticeCard {...shared} {...describeNotice(update, records)} />;
  }
}

const styles = StyleSheet.create({ row: { gap: space.md, paddingBottom: space.md } });
