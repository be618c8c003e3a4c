import { Children, createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space, useLargeText } from '@/theme';

const MIN_WINDOW_WIDTH_FOR_ICONS = 375;

/** True inside a column that is too narrow for a button's icon and label on one line. */
export const NarrowColumnContext = createContext(false);

/** Buttons or fields of equal width side by side, or stacked when text is large. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  if (useLargeText()) return <View style={styles.stack}>{children}</View>;
  const isNarrow = width < MIN_WINDOW_WIDTH_FOR_ICONS && Children.toArray(children).length > 1;
  return (
    <NarrowColumnContext value={isNarrow}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
      </View>
    </NarrowColumnContext>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  share: { flex: 1 },
});
