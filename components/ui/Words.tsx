import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { themedStyles, type Tone, typeScale, type TypeVariant } from '@/theme';

type Props = TextProps & {
  variant?: TypeVariant;
  tone?: Tone;
  centred?: boolean;
  struck?: boolean;
};

const usualTones: Partial<Record<TypeVariant, Tone>> = {
  quiet: 'quiet',
  small: 'quiet',
  capitals: 'quiet',
};

// Headlines start large, so they grow less than running text, as the systems' own do.
const growthLimits: Partial<Record<TypeVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.7,
};

export function Words({
  variant = 'body',
  tone = usualTones[variant] ?? 'text',
  centred,
  struck,
  style,
  ...text
}: Props): ReactElement {
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={growthLimits[variant]}
      style={[
        styles[variant],
        tones[tone],
        centred && styles.centred,
        struck && styles.struck,
        style,
      ]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centred: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});

const useTones = themedStyles((palette) => ({
  text: { color: palette.text },
  quiet: { color: palette.quiet },
  accent: { color: palette.accent },
  alarm: { color: palette.alarm },
}));
