import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { corner, Surface, themedStyles } from '@/theme';

import { Glyph } from '../ui/Glyph';
import { Words } from '../ui/Words';
import type { Badge } from './canvas/types';

export const BADGE_HEIGHT = 32;

const icons: Partial<Record<Badge['kind'], LucideIcon>> = { people: Users, venues: MapPin };

export function BadgeFace({ kind, text }: Pick<Badge, 'kind' | 'text'>): ReactElement {
  const styles = useStyles();
  const icon = icons[kind];

  return (
    <Surface name={kind === 'self' || kind === 'venues' ? 'inverse' : 'page'} style={styles.face}>
      {icon && <Glyph icon={icon} size="small" />}
      <Words variant="label" numberOfLines={1} allowFontScaling={false}>
        {text}
      </Words>
    </Surface>
  );
}

const useStyles = themedStyles((palette) => ({
  face: {
    height: BADGE_HEIGHT,
    minWidth: BADGE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.text,
  },
}));
