import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Box } from '@/data/map/labels';
import { space, themedStyles } from '@/theme';

import { Words } from '../../ui/Words';
import { boxStyle, CITY, discStyle } from './shapes';

export function CityMark({ name, label }: { name: string; label: Box }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.dot} />
      <View style={[styles.label, boxStyle(label)]}>
        <Words variant="small" numberOfLines={1} centred>
          {name}
        </Words>
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { borderRadius: space.xs, backgroundColor: `${palette.ground}B3` },
  dot: {
    ...discStyle(CITY.radius),
    borderWidth: 1.5,
    borderColor: palette.quiet,
    backgroundColor: palette.ground,
  },
}));
