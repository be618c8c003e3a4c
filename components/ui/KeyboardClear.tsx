import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the window and shrinks above the keyboard, which covers only the home bar's inset. */
export function KeyboardClear({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
