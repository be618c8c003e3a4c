import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { space, usePalette } from '@/theme';

import { Glyph } from '../ui/Glyph';
import { useFieldStyles } from './useFieldStyles';

export type TypingBoxProps = Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> & {
  label: string;
  value: string;
  onChange: (text: string) => void;
  icon?: LucideIcon;
  /** A button at the box's right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TypingBox({
  label,
  onChange,
  icon,
  trailing,
  invalid,
  ...input
}: TypingBoxProps & { invalid?: boolean }): ReactElement {
  const field = useFieldStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, focused && field.focused, invalid && field.invalid]}>
      {icon && (
        <View style={input.multiline && styles.onFirstLine}>
          <Glyph icon={icon} tone="quiet" />
        </View>
      )}
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.quiet}
        cursorColor={palette.text}
        // iOS scrolls a multiline input above the keyboard only if its own scrolling is disabled.
        scrollEnabled={false}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[field.value, !trailing && styles.toEdge, input.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  onFirstLine: { alignSelf: 'flex-start', paddingTop: 14 },
  toEdge: { paddingRight: space.md },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
