import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { opening } from '@/data/text/opening';
import type { Day } from '@/data/time/day';
import { dayAt } from '@/data/time/zoned';
import { likelyDay } from '@/data/trips/status';
import { isOpenCount } from '@/data/updates/timeline';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { useUpdates } from '@/hooks/useUpdates';

import { ForYou } from '../clients/ForYou';
import { HeadcountUpdate } from '../updates/HeadcountUpdate';
import { PendingCount } from '../updates/PendingCount';
import { AdminShortcuts } from './home/AdminShortcuts';
import { DetailsOwed } from './home/DetailsOwed';
import { NeedsYouBanner } from './home/NeedsYouBanner';
import { NowCard } from './home/NowCard';
import { OwnTiles } from './home/OwnTiles';
import { LostEdit } from './LostEdit';

/** What stands above the plan. Once the user has turned to a later `day`, what is next gives way to it. */
export function Spotlight({ day }: { day: Day }): ReactElement {
  const navigation = useNavigation();
  const { tripId, trip, canEdit } = useTrip();
  const now = useNow();
  const isPresent = day <= likelyDay(trip, now) || day === dayAt(now, trip.timeZone);
  const { timeline, unread } = useUpdates();
  const urgent = unread
    .filter((update) => update.kind === 'announcement')
    .find((update) => update.urgent);
  const openUpdates = (): void => navigation.navigate('TripHome', { tripId, section: 'updates' });

  return (
    <>
      {urgent && (
        <Callout
          tone="alarm"
          icon={Megaphone}
          title="Urgent update"
          detail={opening(urgent.body)}
          onPress={openUpdates}
        />
      )}
      <LostEdit />
      {canEdit && <NeedsYouBanner />}
      {isPresent && <NowCard />}
      {canEdit ? (
        <>
          <PendingCount />
          <AdminShortcuts />
        </>
      ) : (
        <>
          {timeline.filter(isOpenCount).map((headcount) => (
            <HeadcountUpdate key={headcount.id} headcount={headcount} />
          ))}
          <OwnTiles />
          {isPresent && <DetailsOwed />}
          <ForYou />
        </>
      )}
    </>
  );
}
