import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { QuietLine } from '@/components/ui/QuietLine';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { SECOND } from '@/data/time/instant';
import { useLasting } from '@/hooks/useLasting';
import { useAppState } from '@/hooks/useStore';
import { selectIsOnline } from '@/store/sync/connection';
import { tasks } from '@/store/sync/syncSlice';
import { isOnItsWay } from '@/store/tripView';

/** On a good connection a change is gone in a blink, and saying so would only make the page jump. */
export const SLOW_TO_SEND = 2 * SECOND;

/** Says when the phone is offline, or when a trip's changes are waiting or were not taken. */
export function SyncLine({ tripId }: { tripId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = !useLasting(!useAppState(selectIsOnline), SECOND);
  const isOutOfRoom = useAppState(({ sync }) => sync.failing[tasks.saving]);
  const entries = useAppState(({ outbox }) => outbox).filter((entry) => entry.tripId === tripId);
  const waiting = entries.filter(({ status }) => status === 'waiting').length;
  const stopped = entries.filter((entry) => !isOnItsWay(entry)).length;
  const isSlow = useLasting(waiting > 0, SLOW_TO_SEND);
  const showChanges = tripId
    ? (): void => navigation.navigate('UnsentChanges', { tripId })
    : undefined;

  if (stopped > 0) {
    return (
      <Callout
        tone="alarm"
        title={`${countOf(stopped, 'change was', 'changes were')} not saved`}
        onPress={showChanges}
      />
    );
  }
  if (isOutOfRoom) {
    return (
      <Callout
        tone="alarm"
        title="This phone is out of room"
        detail="Trips may not open without a signal."
      />
    );
  }
  if (isOnline && !isSlow) return null;
  return (
    <QuietLine
      icon={isOnline ? CloudUpload : CloudOff}
      label={dotted(
        !isOnline && 'Offline',
        waiting > 0 ? `${countOf(waiting, 'change')} waiting` : 'saved on this phone',
      )}
      onPress={waiting > 0 ? showChanges : undefined}
    />
  );
}
