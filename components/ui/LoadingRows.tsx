import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, size, space, themedStyles } from '@/theme';

type Props = { label?: string; count?: number };

export function LoadingRows({ label = 'Loading', count = 4 }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy>
      {range(count).map((row) => (
        <View key={row} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, row % 2 === 0 ? styles.longTitle : styles.shortTitle]} />
            <View style={[styles.line, styles.detail]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  tile: {
    width: size.control,
    aspectRatio: 1,
    borderRadius: corner.control,
    backgroundColor: palette.deepWell,
  },
  lines: { flex: 1, gap: space.sm },
  line: { height: 12, borderRadius: corner.tag, backgroundColor: palette.deepWell },
  longTitle: { width: '72%' },
  shortTitle: { width: '56%' },
  detail: { width: '40%', backgroundColor: palette.well },
}));
