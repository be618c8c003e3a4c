import type { TextStyle } from 'react-native';

// Android cannot pick a weight within a bundled family, so each weight is a family of its own.
export const typeface = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  heavy: 'Manrope_800ExtraBold',
} as const;

const headline = (fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: typeface.heavy,
  fontSize,
  lineHeight,
  letterSpacing: fontSize * -0.02,
});

const running = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontVariant: ['tabular-nums'],
});

const capitals = (letterSpacing: number): TextStyle => ({
  fontFamily: typeface.heavy,
  fontSize: 11,
  lineHeight: 16,
  letterSpacing,
  textTransform: 'uppercase',
});

export const typeScale = {
  display: headline(36, 42),
  title: headline(26, 32),
  heading: headline(20, 26),
  rowTitle: running(typeface.bold, 15, 20),
  strong: running(typeface.heavy, 15, 20),
  body: running(typeface.medium, 14, 20),
  label: running(typeface.bold, 13, 18),
  quiet: running(typeface.medium, 13, 18),
  small: running(typeface.medium, 11, 14),
  capitals: capitals(1.2),
  tag: capitals(0.5),
} as const;

export type TypeVariant = keyof typeof typeScale;
