import { range } from 'es-toolkit';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, View } from 'react-native';

import { space, themedStyles } from '@/theme';

import { Words } from '../ui/Words';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

const kinds = {
  digits: { unwanted: /\D/g, inputMode: 'numeric' },
  /** Letters and digits mixed, as in an invite code. */
  letters: { unwanted: /[^A-Z\d]/g, inputMode: 'text' },
} as const;

type Props = FieldWords & {
  value: string;
  onChange: (code: string) => void;
  /** Called as the last box is filled. */
  onComplete?: (code: string) => void;
  kind?: keyof typeof kinds;
  length?: number;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
};

/** The boxes are only a picture. One real input lies over them, so paste and autofill work. */
export function CodeField({
  value,
  onChange,
  onComplete,
  kind = 'digits',
  length = 6,
  autoFocus,
  ref,
  ...words
}: Props): ReactElement {
  const field = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { unwanted, inputMode } = kinds[kind];
  const activeBox = focused ? Math.min(value.length, length - 1) : undefined;

  function accept(text: string): void {
    // Chat and mail apps copy a whole message, in which the code stands as a word of its own.
    const added = text.startsWith(value) ? text.slice(value.length) : text;
    const standalone = added.match(new RegExp(`\\b[A-Z\\d]{${length}}\\b`, 'g'))?.at(-1);
    const typed = (standalone ?? text).toUpperCase().replace(unwanted, '');
    // The caret is unseen, so a whole code pasted after an earlier try replaces it.
    const followsOldCode = typed.startsWith(value) && typed.length === value.length + length;
    const code = followsOldCode ? typed.slice(-length) : typed.slice(0, length);
    if (code === value) return;
    onChange(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <FieldFrame {...words}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(length).map((index) => (
            <View
              key={index}
              style={[
                field.box,
                styles.box,
                index === activeBox && styles.active,
                Boolean(words.error) && field.invalid,
              ]}
            >
              <Words variant="title">{value[index]}</Words>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={words.label}
          aria-invalid={Boolean(words.error)}
          value={value}
          onChangeText={accept}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode={inputMode}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          caretHidden
          style={[field.value, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, minHeight: 60, justifyContent: 'center', paddingLeft: 0 },
  active: { borderColor: palette.text, borderWidth: 2 },
  // iOS sends no touches to a view that is wholly transparent.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
