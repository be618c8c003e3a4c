import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOpeningFrame } from '@/data/map/framing';
import { distinctVenues, isPinned } from '@/data/map/venues';
import { corner, space, themedStyles } from '@/theme';

import { Sheet } from '../sheets/Sheet';
import { Glyph } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';
import { MapCanvas } from './canvas';
import { FullMap } from './FullMap';
import { Plate } from './Plate';
import type { VenueMapProps } from './types';

export function SmallMap(props: VenueMapProps): ReactElement {
  const { destination, venues, chosen } = props;
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const frame = getOpeningFrame(destination, venues, chosen);
  return (
    <View style={styles.card}>
      <MapCanvas
        // A canvas reads its frame once, and this one must follow a pin that is moved.
        key={Object.values(frame).join()}
        still
        frame={frame}
        pins={distinctVenues([...venues, chosen]).filter(isPinned)}
        chosen={chosen}
      >
        <Tappable
          label="Open the map"
          onPress={() => setOpen(true)}
          style={[StyleSheet.absoluteFill, styles.opener]}
        >
          <Plate style={styles.hint}>
            <Glyph icon={Maximize2} />
          </Plate>
        </Tappable>
      </MapCanvas>
      <Sheet
        visible={open}
        scroll={false}
        eyebrow="Map"
        title={chosen?.name.trim() || 'Venues'}
        onClose={() => setOpen(false)}
      >
        <FullMap {...props} />
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    minHeight: 168,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
  opener: { alignItems: 'flex-end', padding: space.sm },
  hint: { padding: space.sm },
}));
