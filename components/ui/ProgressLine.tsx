import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { corner, themedStyles } from '@/theme';

type Props = { label: string; value: number; total: number };

export function ProgressLine({ label, value, total }: Props): ReactElement {
  const styles = useStyles();
  const reach: ViewStyle = { width: `${total > 0 ? clamp(value / total, 0, 1) * 100 : 0}%` };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, reach]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: corner.round, backgroundColor: palette.deepWell },
  fill: { height: 6, borderRadius: corner.round, backgroundColor: palette.text },
}));
