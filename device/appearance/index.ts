import { Appearance } from 'react-native';

import type { AppearanceChoice } from '@/data/account/appearance';

/** Carries the choice to what the system draws, such as the keyboard and the share sheet. */
export const applyAppearance = (choice: AppearanceChoice): void =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
