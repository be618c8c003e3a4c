import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useMemo } from 'react';

import { useAppState } from '@/hooks/useStore';
import { useBrandFonts, usePalette } from '@/theme';

import { links } from './links';
import { Stacks } from './Stacks';
import { ToastHost } from './ToastHost';

void preventAutoHideAsync();

const browserTitle = { formatter: (): string => 'Awayside' };

/** Shows the splash until the fonts and the saved copy are ready. */
export function Navigation(): ReactElement | null {
  const hasFonts = useBrandFonts();
  const hasStarted = useAppState(({ session }) => session.hasStarted);
  const { isDark, ground } = usePalette();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: ground },
    }),
    [isDark, ground],
  );

  if (!hasFonts || !hasStarted) return null;
  return (
    <ToastHost>
      <NavigationContainer
        linking={links}
        theme={theme}
        documentTitle={browserTitle}
        onReady={hideSplash}
      >
        <Stacks />
      </NavigationContainer>
    </ToastHost>
  );
}
