import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { space, usePalette } from '@/theme';

import { ActionButton } from '../ui/ActionButton';
import { Plate } from './Plate';

/** A point within four ticks, which leave room for a pin. */
const SIGHTS = 'M0 0h0.01 M0 -18v-6 M0 18v6 M-18 0h-6 M18 0h6';

/** Sights at the map's centre and a button that pins there, for those who cannot tap precisely. */
export function CentrePicker({ onPress }: { onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.sights]}>
        <Svg width={52} height={52} viewBox="-26 -26 52 52">
          <Path d={SIGHTS} stroke={palette.text} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <Plate style={styles.corner}>
        <ActionButton
          variant="quiet"
          compact
          icon={Crosshair}
          label="Pin the centre"
          onPress={onPress}
        />
      </Plate>
    </>
  );
}

const styles = StyleSheet.create({
  sights: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // Clear of the map's credit, which must stay readable.
  corner: { position: 'absolute', right: space.sm, bottom: 28 },
});
