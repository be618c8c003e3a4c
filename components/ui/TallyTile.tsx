import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, space, themedStyles, useLargeText } from '@/theme';

import { Tappable } from './Tappable';
import { Words } from './Words';

type Props = { value: number | string; label: string; alarm?: boolean; onPress?: () => void };

export function TallyTile({ value, label, alarm, onPress }: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${value} ${label}`}
      onPress={onPress}
      style={[styles.tile, largeText && styles.wide, alarm && styles.alarm]}
    >
      <Words variant="title" tone={alarm ? 'alarm' : 'text'}>
        {value}
      </Words>
      <Words variant="tag" tone="quiet">
        {label}
      </Words>
    </Frame>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: corner.card,
    backgroundColor: palette.well,
  },
  wide: { flexBasis: '40%' },
  alarm: { backgroundColor: palette.alarmWash },
}));
