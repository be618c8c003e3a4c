import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { corner, space, themedStyles, useLargeText } from '@/theme';

import { CountBadge } from './CountBadge';
import { Tappable } from './Tappable';
import { Words } from './Words';

export type Segment<T extends string> = {
  value: T;
  label: string;
  /** How many new things wait there. */
  count?: number;
};

type Props<T extends string> = {
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
};

const RIM = 3;

/** With less of the window than this for each segment, a count moves up into the corner. */
const ROOM_FOR_COUNT = 74;

/** Five segments fit the narrowest phone. With large text they wrap, so that none is hidden. */
export function SegmentBar<T extends string>({
  segments,
  value,
  onChange,
}: Props<T>): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const isCrowded = useWindowDimensions().width / segments.length < ROOM_FOR_COUNT;
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value: own, label, count }) => (
        <Tappable
          key={own}
          role="tab"
          label={count ? `${label}, ${count} new` : label}
          aria-selected={own === value}
          onPress={() => onChange(own)}
          style={styles.segment}
        >
          <View style={[styles.face, largeText && styles.roomy, own === value && styles.chosen]}>
            <Words variant="label" tone={own === value ? 'text' : 'quiet'}>
              {label}
            </Words>
            {count ? (
              <View style={isCrowded && styles.corner}>
                <CountBadge count={count} />
              </View>
            ) : null}
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: RIM,
    borderRadius: corner.control,
    backgroundColor: palette.deepWell,
  },
  segment: { flexGrow: 1, paddingVertical: RIM },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: RIM,
    paddingHorizontal: 2,
    borderRadius: corner.control - RIM,
  },
  corner: { position: 'absolute', top: -RIM, right: -RIM },
  roomy: { paddingHorizontal: space.sm },
  chosen: { backgroundColor: palette.ground },
}));
