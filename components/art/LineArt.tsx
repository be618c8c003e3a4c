import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { brand } from '@/theme';

import { artFrame, type ArtName, drawings } from './drawings';

const strengths = {
  /** Faint enough to run behind a title. */
  faint: { scale: 1, opacity: 0.32 },
  bold: { scale: 1.6, opacity: 0.62 },
} as const;

type Props = { name: ArtName; strength?: keyof typeof strengths };

/** A sport's markings in lime, pinned to the top right of its parent. */
export function LineArt({ name, strength = 'faint' }: Props): ReactElement {
  const { transform, lines, dashed } = drawings[name];
  const { scale, opacity } = strengths[strength];
  const { width, height } = artFrame;
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <G
          transform={transform}
          opacity={opacity}
          fill="none"
          stroke={brand.lime}
          strokeWidth={1.3}
          strokeLinejoin="round"
        >
          <Path d={lines.join('')} />
          {dashed ? <Path d={dashed} strokeDasharray="4 6" /> : null}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
