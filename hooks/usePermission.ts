import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { Permission, PermissionState } from '@/device/permission';

export type PermissionStanding = { state: PermissionState | undefined; ask: () => Promise<void> };

const unavailable = (): PermissionState => 'unavailable';

/** Looks again whenever the screen or the app comes back, as it may from the phone's settings. */
export function usePermission(permission: Permission): PermissionStanding {
  const [state, setState] = useState<PermissionState>();

  useFocusEffect(
    useCallback(() => {
      const look = (): void => void permission.check().catch(unavailable).then(setState);
      look();
      const subscription = AppState.addEventListener('change', look);
      return () => subscription.remove();
    }, [permission]),
  );

  return { state, ask: () => permission.ask().catch(unavailable).then(setState) };
}
