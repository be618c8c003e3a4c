import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { cityNear } from '@/data/map/cities';
import { lineTo } from '@/data/map/globe';
import type { Place } from '@/data/map/place';
import { distanceWords } from '@/data/map/scale';
import { corner, space } from '@/theme';

import { Glyph } from '../../ui/Glyph';
import { Words } from '../../ui/Words';
import { Plate } from '../Plate';

/** Within this many metres, the map is on the city itself. */
const THERE = 1000;

const turned = (degrees: number): ViewStyle => ({ transform: [{ rotate: `${degrees}deg` }] });

/** Points to a city nearby, for a view that has none in it. */
export function Signpost({ from }: { from: Place }): ReactElement | null {
  const city = cityNear(from);
  if (!city) return null;
  const { metres, bearing } = lineTo(from, city.place);
  const away = metres > THERE;
  return (
    <Plate style={styles.post}>
      {away && (
        <View style={turned(bearing)}>
          <Glyph icon={ArrowUp} tone="quiet" size="small" />
        </View>
      )}
      <Words variant="small" numberOfLines={1}>
        {away ? `${city.name} · ${distanceWords(metres)}` : city.name}
      </Words>
    </Plate>
  );
}

const styles = StyleSheet.create({
  post: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: corner.tag,
    pointerEvents: 'none',
  },
});
