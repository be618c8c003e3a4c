import { CommonActions, useNavigation } from '@react-navigation/native';
import { useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { pathInLink } from '@/data/desk/links';
import { holdPath, takeHeldPath } from '@/device/heldLink';

import { links } from './links';

/** Keeps a link that was opened before sign-in and first run, and follows it after. */
export function useHeldLink(canFollow: boolean): void {
  const navigation = useNavigation();
  const linkedPath = pathInLink(useLinkingURL() ?? '');

  const hold = useEffectEvent((path: string) => {
    if (!canFollow) void holdPath(path);
  });
  useEffect(() => {
    if (linkedPath) hold(linkedPath);
  }, [linkedPath]);

  useEffect(() => {
    if (!canFollow) return;
    void takeHeldPath().then((path) => {
      const state = path && links.getStateFromPath?.(path, links.config);
      if (state) navigation.dispatch(CommonActions.reset(state));
    });
  }, [canFollow, navigation]);
}
