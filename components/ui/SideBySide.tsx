import { Children, createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space, useLargeText } from '@/theme';

const MIN_WINDOW_WIDTH_FOR_REGULAR_COLUMNS = 390;

/** Null outside a `SideBySide` row. In a narrow column, controls shorten their content to one line. */
export const ColumnWidthContext = createContext<'narrow' | 'regular' | null>(null);

/** Buttons or fields of equal width side by side, or stacked when text is large. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  if (useLargeText()) return <View style={styles.stack}>{children}</View>;
  const isNarrow =
    width < MIN_WINDOW_WIDTH_FOR_REGULAR_COLUMNS && Children.toArray(children).length > 1;
  return (
    <ColumnWidthContext value={isNarrow ? 'narrow' : 'regular'}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
      </View>
    </ColumnWidthContext>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  share: { flex: 1 },
});
