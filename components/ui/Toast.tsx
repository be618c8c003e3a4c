import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, Surface, useLargeText } from '@/theme';

import { type Action, ActionButton } from './ActionButton';
import { EdgeSpace } from './EdgeSpace';
import { useAnnouncement } from './useAnnouncement';
import { Words } from './Words';

type Props = { message: string; action?: Action };

const ABOVE_FOOTER = 84;
const ABOVE_STACKED_FOOTER = 156;

/** Floats over the screen, clear of its footer. Whoever shows it decides for how long. */
export function Toast({ message, action }: Props): ReactElement {
  useAnnouncement(message);
  const largeText = useLargeText();
  return (
    <View style={[styles.place, largeText && styles.higher]}>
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
