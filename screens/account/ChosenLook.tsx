import { type ReactElement, type ReactNode, useEffect } from 'react';

import { applyAppearance } from '@/device/appearance';
import { useAppearance } from '@/hooks/useAppearance';
import { Look } from '@/theme';

export function ChosenLook({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppearance();
  useEffect(() => applyAppearance(appearance), [appearance]);
  return <Look appearance={appearance}>{children}</Look>;
}
