import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { enGB, registerTranslation } from 'react-native-paper-dates';

import type { AppearanceChoice } from '@/data/account/appearance';

import { PaperIcon } from './PaperIcon';
import { paperThemes } from './paperTheme';
import { SchemeContext } from './usePalette';

export const PICKER_LOCALE = 'en-GB';

registerTranslation(PICKER_LOCALE, { ...enGB, previous: 'Previous month', next: 'Next month' });

const paperSettings = { icon: PaperIcon };

type Props = { appearance?: AppearanceChoice; children: ReactNode };

/** Gives the app, and Paper's pickers within it, light or dark colours. */
export function Look({ appearance = 'system', children }: Props): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={paperThemes[scheme]} settings={paperSettings}>
        {children}
      </PaperProvider>
    </SchemeContext>
  );
}
