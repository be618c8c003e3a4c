import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { LiveTripCard } from '@/components/cards/LiveTripCard';
import { TripCard } from '@/components/cards/TripCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { NothingYet } from '@/components/ui/NothingYet';
import { Page } from '@/components/ui/Page';
import { SideBySide } from '@/components/ui/SideBySide';
import { TitleBar } from '@/components/ui/TitleBar';
import { countOf } from '@/data/text/plural';
import type { TripSummary } from '@/data/trips/summary';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { tryAgainNow } from '@/store/sync/connection';

import { AccountButton } from '../../account/AccountButton';
import { SyncLine } from '../../desk/SyncLine';
import { Departures } from './Departures';
import { InvitationCard } from './InvitationCard';
import { useInvitations } from './useInvitations';
import { useTripList } from './useTripList';

export function TripListScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { state, now: current, coming, past } = useTripList(now);
  const invitations = useInvitations(now);
  const open = ({ tripId }: { tripId: string }): void =>
    navigation.navigate('TripHome', { tripId });
  const card = (summary: TripSummary): ReactElement => (
    <TripCard key={summary.tripId} summary={summary} onPress={() => open(summary)} />
  );

  return (
    <Page
      header={<TitleBar title="Trips" trailing={<AccountButton />} />}
      footer={
        <SideBySide>
          <ActionButton
            variant="outline"
            label="Join with code"
            onPress={() => navigation.navigate('JoinTrip')}
          />
          <ActionButton
            icon={Plus}
            label="Create trip"
            onPress={() => navigation.navigate('CreateTrip')}
          />
        </SideBySide>
      }
    >
      <SyncLine />
      <Departures />
      {invitations.length > 0 && <GroupLabel label="Invitations" />}
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.tripId}
          invitation={invitation}
          onJoined={() => open(invitation)}
        />
      ))}
      {current.length > 0 && <GroupLabel label="Happening now" />}
      {current.map((summary) => (
        <LiveTripCard
          key={summary.tripId}
          summary={summary}
          now={now}
          onPress={() => open(summary)}
        />
      ))}
      {coming.length > 0 && <GroupLabel label="Coming up" />}
      {coming.map(card)}
      {past.length > 0 && <GroupLabel label="Past" note={countOf(past.length, 'trip')} />}
      {past.map(card)}

      {state === 'empty' && invitations.length === 0 && (
        <NothingYet
          icon={Luggage}
          title="No trips yet"
          detail="Join your group with the code from your organiser, or create a trip and invite them."
        />
      )}
      {state === 'loading' && <LoadingRows label="Loading your trips" count={2} />}
      {state === 'failed' && (
        <LoadFailed title="Some trips did not load" onRetry={() => dispatch(tryAgainNow())} />
      )}
    </Page>
  );
}
