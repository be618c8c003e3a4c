import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { corner, space, Surface, themedStyles } from '@/theme';

import type { ArtName } from '../art/drawings';
import { LineArt } from '../art/LineArt';
import { Tappable } from './Tappable';

const variants = {
  hairline: { shape: 'hairline', surface: undefined },
  well: { shape: 'well', surface: undefined },
  alarm: { shape: 'well', surface: 'alarm' },
  lime: { shape: 'hero', surface: 'lime' },
  navy: { shape: 'hero', surface: 'band' },
} as const;

type Props = {
  variant?: keyof typeof variants;
  /** Lines for the navy variant. */
  art?: ArtName;
  /** For a panel of list rows, which bring their own space above and below. */
  rows?: boolean;
  /** Makes the whole panel one button, so it must hold no other. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Panel({
  variant = 'hairline',
  art,
  rows,
  onPress,
  label,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { shape, surface } = variants[variant];
  const card = (
    <Surface name={surface} style={[styles.card, styles[shape], rows && styles.rows, style]}>
      {art && <LineArt name={art} />}
      {children}
    </Surface>
  );
  if (!onPress) return card;
  return (
    <Tappable label={label} onPress={() => onPress()}>
      {card}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.sm, padding: space.md, borderRadius: corner.card, overflow: 'hidden' },
  hairline: { borderWidth: 1, borderColor: palette.hairline },
  well: { backgroundColor: palette.well },
  hero: { padding: space.gutter, borderRadius: corner.hero },
  rows: { gap: 0, paddingVertical: 2 },
}));
