import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { StateTag } from '@/components/ui/StateTag';
import type { PermissionState } from '@/device/permission';
import { openSystemSettings } from '@/device/system-settings';
import type { PermissionStanding } from '@/hooks/usePermission';

const CHANGE = openSystemSettings
  ? 'Change it in the phone’s settings'
  : 'Change it in the browser’s settings for this site';

const standings: Record<PermissionState, { tag: string; detail: string }> = {
  granted: { tag: 'Allowed', detail: CHANGE },
  denied: { tag: 'Blocked', detail: CHANGE },
  undetermined: { tag: 'Not allowed', detail: 'Tap to allow it' },
  unavailable: { tag: 'Unavailable', detail: 'This needs the phone app' },
};

/** What the phone itself allows, with the way to change it. */
export function PermissionRow({
  title,
  state,
  ask,
}: PermissionStanding & { title: string }): ReactElement {
  const standing = state && standings[state];

  return (
    <FactRow
      icon={Smartphone}
      title={title}
      detail={standing?.detail}
      status={
        standing && <StateTag label={standing.tag} tone={state === 'denied' ? 'alarm' : 'plain'} />
      }
      onPress={state === 'undetermined' ? ask : openSystemSettings}
    />
  );
}
