import type { AppearanceChoice } from '@/data/account/appearance';

import { useAppState } from './useStore';

export const useAppearance = (): AppearanceChoice =>
  useAppState(({ session }) => session.account?.appearance ?? 'system');
