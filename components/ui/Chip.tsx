import type { ReactElement } from 'react';

import { corner, space, Surface, themedStyles, usePalette } from '@/theme';

import type { Action } from './ActionButton';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

type Props = Action & {
  selected?: boolean;
  /** One of several, any of several, or a plain shortcut. */
  role?: 'radio' | 'checkbox' | 'button';
};

export function Chip({
  label,
  icon,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'radio',
}: Props): ReactElement {
  const styles = useStyles();
  // In the light scheme the inverse is navy, which would vanish on the band.
  const standingOut = usePalette().isDark ? 'white' : 'inverse';
  return (
    <Tappable
      role={role}
      label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Surface name={selected ? standingOut : undefined} style={styles.pill}>
        {icon && <Glyph icon={icon} size="small" />}
        <Words variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </Words>
      </Surface>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: corner.hero,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  label: { flexShrink: 1 },
}));
