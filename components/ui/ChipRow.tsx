import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '@/theme';

type Props = { label: string; children: ReactNode };

/** In screen widths. A large trip has dozens of groups, and only the chips in this window are mounted. */
const RENDER_WINDOW_SIZE = 5;

/** Chips that scroll sideways, through the gutters to the screen's edges. */
export function ChipRow({ label, children }: Props): ReactElement {
  return (
    <FlatList
      horizontal
      data={Children.toArray(children).filter(isValidElement)}
      renderItem={({ item: chip }) => chip}
      windowSize={RENDER_WINDOW_SIZE}
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
