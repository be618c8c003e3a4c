import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme';

import { BADGE_HEIGHT, BadgeFace } from '../BadgeFace';
import type { Badge } from '../canvas/types';
import { boxStyle, STALK } from './shapes';

/** People stand on a stalk, so that the venue which they are gathered at stays in sight. */
export function BadgeMark({ kind, text }: Pick<Badge, 'kind' | 'text'>): ReactElement {
  const styles = useStyles();

  return (
    <>
      {kind !== 'venues' && <View style={styles.stalk} />}
      <View style={styles.holder}>
        <BadgeFace kind={kind} text={text} />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  holder: {
    ...boxStyle({ x: -60, y: -BADGE_HEIGHT / 2, width: 120, height: BADGE_HEIGHT }),
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  stalk: {
    ...boxStyle({ x: -1, y: 0, width: 2, height: STALK }),
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
