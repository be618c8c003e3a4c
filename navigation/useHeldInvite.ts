import { useNavigation } from '@react-navigation/native';
import { useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { codeInLink } from '@/data/trips/invite';
import { holdCode, takeHeldCode } from '@/device/heldCode';

/** Keeps the code of a link that was opened before sign-in and first run, and follows it after. */
export function useHeldInvite(canJoin: boolean): void {
  const navigation = useNavigation();
  const linkedCode = codeInLink(useLinkingURL() ?? '');

  const hold = useEffectEvent((code: string) => {
    if (!canJoin) void holdCode(code);
  });
  useEffect(() => {
    if (linkedCode) hold(linkedCode);
  }, [linkedCode]);

  useEffect(() => {
    if (canJoin)
      void takeHeldCode().then((code) => code && navigation.navigate('JoinTrip', { code }));
  }, [canJoin, navigation]);
}
