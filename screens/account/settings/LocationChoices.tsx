import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import { Glyph } from '@/components/ui/Glyph';
import { WHEN_PINGS_GO, WHO_SEES_PINGS } from '@/data/map/pings';
import { dotted } from '@/data/text/join';
import { useAttempt } from '@/hooks/useAttempt';
import { useNow } from '@/hooks/useNow';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import type { PermissionStanding } from '@/hooks/usePermission';
import { useIsSharingUnsent } from '@/hooks/usePings';
import { queueCommand } from '@/store/outbox/queueCommand';

import { useTripList } from '../../trips/trip-list/useTripList';
import { ChoiceGroup } from './ChoiceGroup';
import { PermissionRow } from './PermissionRow';

type ChoiceProps = { tripId: string; dates: string; onTurnOn: () => void };

function TripChoice({ tripId, dates, onTurnOn }: ChoiceProps): ReactElement | null {
  const open = useOpenTrip(tripId);
  const isUnsent = useIsSharingUnsent(tripId);
  const sharing = useAttempt(
    (isOn: boolean) => queueCommand(tripId, { name: 'location.share', input: { isOn } }),
    {
      onDone: (_, isOn) => isOn && onTurnOn(),
    },
  );
  if (!open) return null;
  const standing = open.me.shareLocation ? 'Sharing' : 'Not sharing';

  return (
    <CheckRow
      leading={
        <Glyph icon={open.me.shareLocation ? LocateFixed : LocateOff} tone="accent" size="medium" />
      }
      title={open.trip.name}
      alert={sharing.problem?.message}
      detail={dotted(isUnsent ? 'Waiting for a signal' : standing, dates)}
      checked={open.me.shareLocation}
      onChange={sharing.run}
    />
  );
}

export function LocationChoices({ permission }: { permission: PermissionStanding }): ReactElement {
  const { now: current, coming } = useTripList(useNow());

  return (
    <ChoiceGroup
      label="Location sharing"
      footnote={`Who sees it? ${WHO_SEES_PINGS}. ${WHEN_PINGS_GO}`}
    >
      <PermissionRow title="Location access" {...permission} />
      {[...current, ...coming].map(({ tripId, dates }) => (
        <TripChoice key={tripId} tripId={tripId} dates={dates} onTurnOn={permission.ask} />
      ))}
    </ChoiceGroup>
  );
}
