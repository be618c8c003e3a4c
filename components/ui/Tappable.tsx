import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { size } from '@/theme';

export type TappableProps = Omit<PressableProps, 'style' | 'children'> & {
  /** What a screen reader says. Without it, the words inside are read. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

export function Tappable({
  label,
  role = 'button',
  style,
  ...pressable
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
});
