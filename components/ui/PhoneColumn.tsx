import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { size, Surface, themedStyles } from '@/theme';

/** Keeps the app a phone's width, centred, however wide the window is. */
export function PhoneColumn({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <Surface name="page" style={styles.column}>
        {children}
      </Surface>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.deepWell },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden' },
}));
