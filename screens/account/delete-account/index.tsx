import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eraser from 'lucide-react-native/icons/eraser';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Panel } from '@/components/ui/Panel';
import { countOf } from '@/data/text/plural';
import { useAttempt } from '@/hooks/useAttempt';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useAppState } from '@/hooks/useStore';
import { deleteOwnAccount } from '@/store/accountRequests';

import { PlainPage } from '../../shared/PlainPage';
import { useTripList } from '../../trips/trip-list/useTripList';
import { ChildrenLeft } from './ChildrenLeft';
import { OwnedTrip } from './OwnedTrip';

export function DeleteAccountScreen(): ReactElement {
  const email = useAppState(({ session }) => session.account?.email);
  const held = useAppState(({ trips }) => trips);
  const { now: current, coming, past } = useTripList(useNow());
  const trips = [...current, ...coming, ...past];
  const owned = trips.filter(({ tripId }) => held[tripId]?.access.role === 'owner');
  const sheets = useSheets<'confirm'>();
  const deleting = useAttempt(deleteOwnAccount);
  const leaving = trips.length > 0 ? ` and takes you off ${countOf(trips.length, 'trip')}` : '';

  return (
    <PlainPage
      title="Delete your account"
      detail={email}
      footer={
        <ActionButton
          variant="danger"
          label="Delete my account"
          disabled={owned.length > 0}
          onPress={() => sheets.open('confirm')}
        />
      }
    >
      {owned.length > 0 && (
        <Callout
          icon={Crown}
          title={`You own ${countOf(owned.length, 'trip')}`}
          detail="A trip needs an owner. First transfer it to someone who has joined, or delete it."
        />
      )}
      {owned.map((summary) => (
        <OwnedTrip key={summary.tripId} summary={summary} />
      ))}
      {[...current, ...coming].map(({ tripId }) => (
        <ChildrenLeft key={tripId} tripId={tripId} />
      ))}
      <GroupLabel label="What happens" />
      <Panel rows>
        <FactRow
          icon={DoorOpen}
          title="You leave every trip"
          detail="You come off its roster, rooms and flights. Bookings with airlines and hotels are not cancelled."
        />
        <FactRow
          icon={Eraser}
          title="Your details are erased"
          detail="Name, e-mail, number, diet, emergency contact and location."
        />
        <FactRow
          icon={Megaphone}
          title="What was written stays"
          detail="Your plans and announcements remain, without your name. So does anything that others typed."
          hairline={false}
        />
      </Panel>
      <ConfirmSheet
        {...sheets.props('confirm')}
        title="Delete your account?"
        consequence={`Erases your details${leaving}. This cannot be undone.`}
        confirmLabel="Delete for good"
        busy={deleting.busy}
        error={deleting.problem?.message}
        onConfirm={deleting.run}
      />
    </PlainPage>
  );
}
