import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme';

import type { Action } from './ActionButton';
import { IconButton } from './IconButton';

export type TopLineProps = {
  onBack?: () => void;
  /** An icon button at the far right, such as the screen's menu. */
  action?: Required<Action>;
  /** Anything else at the right, such as a tag or a monogram. */
  trailing?: ReactNode;
};

/** The first line of a header. Its icons line up with the gutters and their targets overhang. */
export function TopLine({
  onBack,
  action,
  trailing,
  children,
}: TopLineProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={[styles.line, onBack && styles.overhangLeft, action && styles.overhangRight]}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <View style={styles.middle}>{children}</View>
      {trailing}
      {action && <IconButton {...action} />}
    </View>
  );
}

const OVERHANG = -10;

const styles = StyleSheet.create({
  line: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  overhangLeft: { marginLeft: OVERHANG },
  overhangRight: { marginRight: OVERHANG },
  middle: { flex: 1 },
});
