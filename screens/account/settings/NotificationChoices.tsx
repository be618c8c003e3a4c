import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plane from 'lucide-react-native/icons/plane';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useEffect } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import { Glyph } from '@/components/ui/Glyph';
import { ALERT_TOPICS, type NotificationKind } from '@/data/account/topics';
import { REMINDER_LEAD } from '@/data/itinerary/reminders';
import { SECOND } from '@/data/time/instant';
import { formatDuration } from '@/data/time/words';
import { notificationPermission } from '@/device/push';
import { useLasting } from '@/hooks/useLasting';
import { usePermission } from '@/hooks/usePermission';
import { useAppDispatch, useAppState } from '@/hooks/useStore';
import { registerForPushes } from '@/store/accountRequests';
import { selectMuted, toggleNotifications } from '@/store/sync/followMuted';

import { ChoiceGroup } from './ChoiceGroup';
import { PermissionRow } from './PermissionRow';

const kinds: Record<NotificationKind, [icon: LucideIcon, title: string, detail: string]> = {
  announcements: [Megaphone, 'Announcements', 'Urgent news from your organisers'],
  headcounts: [ListChecks, 'Headcounts', 'When the group is being counted'],
  plan: [CalendarClock, 'Plan changes', 'A new time or place, or a cancellation'],
  flights: [Plane, 'Flights', 'Delays, cancellations and diversions'],
  personal: [User, 'News for you', 'Such as a place coming free'],
  advice: [ShieldAlert, 'Travel advice', 'When it changes for a trip that you run'],
  reminders: [
    AlarmClock,
    'Reminders',
    `${formatDuration(REMINDER_LEAD)} before you are due somewhere`,
  ],
};

export function NotificationChoices(): ReactElement {
  const dispatch = useAppDispatch();
  const muted = useAppState(selectMuted);
  const isUnsent = useAppState(({ session }) => session.account?.mutedToSend !== undefined);
  const { state, ask } = usePermission(notificationPermission);

  useEffect(() => {
    if (state === 'granted') void dispatch(registerForPushes());
  }, [dispatch, state]);

  return (
    <ChoiceGroup
      label="Notifications"
      note={useLasting(isUnsent, 2 * SECOND) ? 'Waiting for a signal' : undefined}
      footnote="Whatever you choose, news still shows in Updates, and urgent news is e-mailed too."
    >
      <PermissionRow title="On this device" state={state} ask={ask} />
      {[...ALERT_TOPICS, 'reminders' as const].map((kind) => {
        const [icon, title, detail] = kinds[kind];
        return (
          <CheckRow
            key={kind}
            leading={<Glyph icon={icon} tone="accent" size="medium" />}
            title={title}
            detail={detail}
            disabled={!muted}
            checked={!muted?.includes(kind)}
            onChange={() => dispatch(toggleNotifications(kind))}
          />
        );
      })}
    </ChoiceGroup>
  );
}
