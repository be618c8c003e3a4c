import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { enGB, registerTranslation } from 'react-native-paper-dates';

import { PaperIcon } from './PaperIcon';
import { paperThemes } from './paperTheme';
import { SchemeContext } from './usePalette';

export const PICKER_LOCALE = 'en-GB';

registerTranslation(PICKER_LOCALE, { ...enGB, previous: 'Previous month', next: 'Next month' });

const paperSettings = { icon: PaperIcon };

/** Gives the app, and Paper's pickers within it, the system's light or dark colours. */
export function Look({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={paperThemes[scheme]} settings={paperSettings}>
        {children}
      </PaperProvider>
    </SchemeContext>
  );
}
