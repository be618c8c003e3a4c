import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, space, Surface } from '@/theme';

import { Words } from './Words';

const MOST_SHOWN = 99;

/** A count on a control, whose own label says it to screen readers. */
export function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <Surface name="lime" aria-hidden style={styles.badge}>
      <Words variant="tag" centred maxFontSizeMultiplier={1.5}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Words>
    </Surface>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: corner.round,
  },
});
