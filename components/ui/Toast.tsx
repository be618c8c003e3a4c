import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, Surface, useLargeText } from '@/theme';

import { type Action, ActionButton } from './ActionButton';
import { EdgeSpace } from './EdgeSpace';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardHeight } from './useKeyboardHeight';
import { Words } from './Words';

type Props = { message: string; action?: Action };

const ABOVE_FOOTER = 84;
const ABOVE_STACKED_FOOTER = 156;

/** Overlays the screen above its footer and the keyboard. The caller controls the duration. */
export function Toast({ message, action }: Props): ReactElement {
  useAnnouncement(message);
  const largeText = useLargeText();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View style={[styles.place, largeText && styles.higher, { marginBottom: keyboardHeight }]}>
      <Surface name="inverse" role="alert" style={styles.toast}>
        <Words variant="label" style={styles.message}>
          {message}
        </Words>
        {action && <ActionButton compact {...action} />}
      </Surface>
      <EdgeSpace edge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: ABOVE_FOOTER,
    pointerEvents: 'box-none',
  },
  higher: { bottom: ABOVE_STACKED_FOOTER },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: corner.control + space.xs,
  },
  message: { flex: 1, padding: space.md },
});
