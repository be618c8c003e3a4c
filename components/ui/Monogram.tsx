import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, themedStyles } from '@/theme';

import { Glyph } from './Glyph';
import { Words } from './Words';

const lettering = { regular: 'label', large: 'title' } as const;

type Props = { name: string; size?: keyof typeof lettering };

export function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Monogram({ name, size = 'regular' }: Props): ReactElement {
  const styles = useStyles();
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.disc, styles[size]]}>
      {initials ? (
        <Words variant={lettering[size]} maxFontSizeMultiplier={1.2}>
          {initials}
        </Words>
      ) : (
        <Glyph icon={User} size={size} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.deepWell,
  },
  regular: { width: 40, height: 40 },
  large: { width: 72, height: 72 },
}));
