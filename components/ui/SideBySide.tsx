import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useLargeText } from '@/theme';

/** Buttons or fields of equal width side by side, or stacked when text is large. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  if (useLargeText()) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  share: { flex: 1 },
});
