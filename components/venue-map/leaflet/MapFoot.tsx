import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { distanceWords, scaleMetres } from '@/data/map/scale';
import { space, themedStyles } from '@/theme';

import { Words } from '../../ui/Words';

const widthStyle = (width: number): ViewStyle => ({ width });

type Props = { metresPerPoint: number; credit: string };

/** The scale, and whose map this is. */
export function MapFoot({ metresPerPoint, credit }: Props): ReactElement {
  const styles = useStyles();
  const metres = scaleMetres(metresPerPoint);
  const distance = distanceWords(metres);
  return (
    <View style={styles.foot}>
      <View role="img" aria-label={`Scale, ${distance}`} style={styles.wash}>
        <Words variant="small" tone="text">
          {distance}
        </Words>
        <View style={[styles.bar, widthStyle(metres / metresPerPoint)]} />
      </View>
      <Words variant="small" style={[styles.wash, styles.credit]}>
        {credit}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'none',
  },
  wash: {
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: space.xs,
    backgroundColor: `${palette.ground}E6`,
  },
  bar: {
    height: 5,
    marginBottom: 2,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: palette.text,
  },
  credit: { flexShrink: 1 },
}));
