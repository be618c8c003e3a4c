import type { PermissionResponse } from 'expo';
import { Platform } from 'react-native';

export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export type Permission = {
  check(): Promise<PermissionState>;
  /** Shows the system's question, unless it has been answered for good. */
  ask(): Promise<PermissionState>;
};

/**
 * Android reports `denied` while it can still prompt: before the first notification request, and
 * after an "Only this time" grant expires. Browsers set `canAskAgain` even when they cannot prompt.
 */
export function getPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  const canPrompt = Platform.OS === 'android' && canAskAgain;
  return status === 'denied' && canPrompt ? 'undetermined' : status;
}
