import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { LoadFailed } from '@/components/ui/LoadFailed';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { SegmentBar } from '@/components/ui/SegmentBar';
import type { TopLineProps } from '@/components/ui/TopLine';
import { describeGroups } from '@/data/groups/groups';
import { byName } from '@/data/people/members';
import type { Member } from '@/data/people/records';
import { countOfPeople } from '@/data/text/plural';
import { clockAt } from '@/data/time/zoned';
import { describeReadership } from '@/data/updates/readership';
import type { Announcement } from '@/data/updates/records';
import { useAppDispatch } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { tryAgainNow } from '@/store/sync/connection';

import { CallButton } from '../../shared/CallButton';
import { PersonRow } from '../../shared/PersonRow';
import { PlainPage } from '../../shared/PlainPage';
import { ChaseButton } from '../ChaseButton';
import { NewsCard } from '../NewsCard';
import { useReadership, useReadMarkers } from '../useReadership';

type Standing = 'unread' | 'offApp' | 'read';

const emptyWords: Record<Standing, ComponentProps<typeof NothingYet>> = {
  unread: { icon: CircleCheck, title: 'Nobody left', detail: 'Everyone with the app has read it.' },
  offApp: { icon: CircleCheck, title: 'Nobody is out of reach', detail: 'They all have the app.' },
  read: {
    icon: Hourglass,
    title: 'Nobody yet',
    detail: 'People are listed once they open Updates.',
  },
};

type Props = Pick<TopLineProps, 'action'> & { announcement: Announcement };

export function ReadersPage({ announcement, action }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { trip, records, canEdit } = useTrip();
  const { value: markers, staleSince, isUnavailable } = useReadMarkers(true);
  const readership = useReadership(announcement, markers);
  const [shown, setShown] = useState<Standing>('unread');
  const card = <NewsCard news={announcement} />;

  if (!readership) {
    return (
      <PlainPage eyebrow="Announcement" title="Who has read it" action={action}>
        {card}
        {isUnavailable ? (
          <LoadFailed title="The readers did not load" onRetry={() => dispatch(tryAgainNow())} />
        ) : (
          <LoadingRows label="Loading the readers" />
        )}
      </PlainPage>
    );
  }

  const { read, unread, offApp } = readership;
  const toRemind = byName([...unread, ...offApp]);

  function renderRow(member: Member): ReactElement {
    const email = records.contact[member.id]?.email;
    return (
      <PersonRow
        member={member}
        alert={shown === 'offApp' && !email ? 'No e-mail address' : undefined}
        detail={shown === 'offApp' ? email : describeGroups(records, member.id)}
        trailing={shown !== 'read' && <CallButton member={member} />}
      />
    );
  }

  return (
    <PlainPage
      eyebrow="Announcement"
      title={describeReadership(readership)}
      detail={staleSince ? `As of ${clockAt(staleSince, trip.timeZone)}` : undefined}
      action={action}
      scroll={false}
      footer={
        canEdit &&
        toRemind.length > 0 && (
          <ChaseButton
            label={`Remind ${countOfPeople(toRemind.length)}`}
            title="Remind them"
            people={toRemind}
            text={announcement.body}
            order={{ name: 'announcement.remind', input: { announcementId: announcement.id } }}
            last={records.chase[announcement.id]}
          />
        )
      }
    >
      <LongList
        rows={byName(readership[shown])}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={
          <>
            {card}
            <ProgressLine label="Read" value={read.length} total={readership.total} />
            <SegmentBar
              segments={[
                { value: 'unread', label: `Not read ${unread.length}` },
                { value: 'offApp', label: `Not on the app ${offApp.length}` },
                { value: 'read', label: `Read ${read.length}` },
              ]}
              value={shown}
              onChange={setShown}
            />
          </>
        }
        empty={<NothingYet {...emptyWords[shown]} />}
      />
    </PlainPage>
  );
}
