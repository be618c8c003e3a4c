import { useFocusEffect, useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ComponentProps, type ReactElement, useCallback, useState } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Callout } from '@/components/ui/Callout';
import { bookingOf, isDiscreet } from '@/data/clients/booking';
import { pingViewers, WHEN_PINGS_GO } from '@/data/map/pings';
import { isOver } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import type { PermissionStanding } from '@/hooks/usePermission';
import { useIsSharingUnsent, usePing } from '@/hooks/usePings';
import { useQueue } from '@/hooks/useQueue';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

/** Says where the user stands with sharing, and sends their ping as the Map opens. */
export function SharingPanel({
  permission,
}: {
  permission: PermissionStanding;
}): ReactElement | null {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me, amAdmin, isViewingAs } = useTrip();
  const isUnsent = useIsSharingUnsent(tripId);
  const viewers = pingViewers[bookingOf(records).privacy];
  const now = useNow();
  const queue = useQueue();
  const ping = usePing();
  const sheets = useSheets<'consent'>();
  const [wasSent, setSent] = useState(true);
  const share = (isOn: boolean): void => void queue({ name: 'location.share', input: { isOn } });

  useFocusEffect(
    useCallback(() => {
      if (permission.state === 'granted') void ping().then(setSent);
    }, [permission.state, ping]),
  );

  if (isViewingAs || isOver(trip, now) || !permission.state) return null;

  if (permission.state === 'denied' || permission.state === 'unavailable') {
    return (
      <Callout
        icon={LocateOff}
        title="Showing venues only"
        detail="To share where you are, allow location in Settings."
        onPress={() => navigate('Settings')}
      />
    );
  }

  const consent = sheets.props('consent');
  function agree(): void {
    consent.onClose();
    share(true);
    void permission.ask();
  }

  function standing(): ComponentProps<typeof Callout> {
    if (isUnsent) {
      return {
        title: 'Waiting for a signal',
        detail: me.shareLocation
          ? 'Sharing starts when there is one.'
          : 'Until then, your last location can still be seen.',
        action: { label: 'Undo', onPress: () => share(!me.shareLocation) },
      };
    }
    if (!me.shareLocation) {
      return {
        ...(isDiscreet(records) && !amAdmin
          ? {
              title: 'Let organisers find you',
              detail: 'Other travellers never see where you are.',
            }
          : { title: 'Find your group', detail: 'Share your location to see theirs.' }),
        action: { label: 'Share', onPress: () => sheets.open('consent') },
      };
    }
    if (permission.state !== 'granted') {
      return {
        title: 'Showing venues only',
        detail: 'This phone has not allowed location yet.',
        action: { label: 'Allow', onPress: permission.ask },
      };
    }
    if (!wasSent) {
      return {
        title: 'Your location was not shared',
        detail: 'It needs a fix and a signal.',
        action: { label: 'Try again', onPress: () => void ping().then(setSent) },
      };
    }
    return {
      title: 'Sharing your location',
      detail: `With ${viewers}.`,
      action: { label: 'Stop', onPress: () => share(false) },
    };
  }

  return (
    <>
      <Callout icon={LocateFixed} {...standing()} />
      <ConfirmSheet
        {...consent}
        variant="lime"
        eyebrow={trip.name}
        title="Share your location?"
        consequence={`Only ${viewers} see it, for 24 hours. ${WHEN_PINGS_GO} It is deleted when you stop sharing or the trip ends.`}
        confirmLabel="Share my location"
        cancelLabel="Not now"
        onConfirm={agree}
      />
    </>
  );
}
