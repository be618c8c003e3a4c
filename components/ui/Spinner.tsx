import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme';

export function Spinner(): ReactElement {
  return <ActivityIndicator aria-hidden color={usePalette().text} />;
}
