import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/theme';

type Props = { label: string; children: ReactNode };

/** Chips that scroll sideways, through the gutters to the screen's edges. */
export function ChipRow({ label, children }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
