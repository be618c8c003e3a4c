import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Box } from '@/data/map/labels';
import { brand, corner, Surface, themedStyles } from '@/theme';

import { Words } from '../../ui/Words';
import { boxStyle, discStyle, PIN } from './shapes';

type Props = { name: string; isChosen: boolean; label?: Box };

/** A line from the pin to the nearest part of its label. */
function leaderStyle(label: Box): ViewStyle {
  const x = clamp(0, label.x, label.x + label.width);
  const y = label.y + label.height / 2;
  return { width: Math.hypot(x, y), transform: [{ rotate: `${Math.atan2(y, x)}rad` }] };
}

export function PinMark({ name, isChosen, label }: Props): ReactElement {
  const styles = useStyles();
  return (
    <>
      {isChosen && <View style={styles.halo} />}
      {label && <View style={[styles.leader, leaderStyle(label)]} />}
      <View style={isChosen ? styles.chosen : styles.pin} />
      {label && (
        <Surface name={isChosen ? 'lime' : 'inverse'} style={[styles.label, boxStyle(label)]}>
          <Words variant="label" numberOfLines={1} centred>
            {name}
          </Words>
        </Surface>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  pin: {
    ...discStyle(PIN.radius),
    borderWidth: 2,
    borderColor: palette.ground,
    backgroundColor: palette.text,
  },
  chosen: {
    ...discStyle(PIN.chosenRadius),
    borderWidth: 4,
    borderColor: brand.navy,
    backgroundColor: brand.lime,
  },
  halo: {
    ...discStyle(PIN.haloRadius),
    backgroundColor: brand.lime,
    opacity: palette.isDark ? 1 : 0.7,
  },
  leader: {
    position: 'absolute',
    top: -0.5,
    height: 1,
    transformOrigin: 'left',
    backgroundColor: palette.text,
  },
  label: {
    justifyContent: 'center',
    paddingHorizontal: PIN.labelPadding,
    borderRadius: corner.tag,
  },
}));
