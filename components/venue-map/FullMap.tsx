import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { getCountryFrame, getOpeningFrame } from '@/data/map/framing';
import type { Venue } from '@/data/map/place';
import {
  distinctVenues,
  isPinned,
  isSameVenue,
  spotAt,
  venueKey,
  venueLabel,
} from '@/data/map/venues';
import { space, themedStyles } from '@/theme';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { MapCanvas } from './canvas';
import type { Camera } from './canvas/types';
import { CentrePicker } from './CentrePicker';
import type { VenueMapProps } from './types';
import { ZoomButtons } from './ZoomButtons';

export function FullMap({ destination, venues, chosen, onPick }: VenueMapProps): ReactElement {
  const styles = useStyles();
  const camera = useRef<Camera>(null);
  // With nothing to pick, a tap still brings a venue and its label to the front.
  const [lookedAt, setLookedAt] = useState<Venue>();
  const marked = lookedAt ?? chosen;
  const mark = onPick ?? setLookedAt;
  const pins = distinctVenues([...venues, chosen]).filter(isPinned);
  // A spot that is being picked gets no chip, so that the map keeps its height under the finger.
  const listed = onPick ? distinctVenues(venues).filter(isPinned) : pins;

  function showOverview(): void {
    const frame =
      pins.length > 0
        ? getOpeningFrame(destination, pins)
        : getCountryFrame(destination.countryCode);
    camera.current?.show(frame);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.map}>
        <MapCanvas
          ref={camera}
          frame={getOpeningFrame(destination, venues, chosen)}
          pins={pins}
          chosen={marked}
          onPressPin={mark}
          onPressMap={onPick && ((place) => onPick(spotAt(place)))}
        >
          <ZoomButtons
            fitLabel={pins.length > 0 ? 'Show all venues' : 'Show the country'}
            onZoom={(steps) => camera.current?.zoomBy(steps)}
            onFit={showOverview}
          />
          {onPick && (
            <CentrePicker
              onPress={() => camera.current && onPick(spotAt(camera.current.centre()))}
            />
          )}
        </MapCanvas>
      </View>
      {listed.length > (onPick ? 0 : 1) && (
        <View style={styles.chips}>
          <ChipRow label="Venues on the map">
            {listed.map((venue) => (
              <Chip
                key={venueKey(venue)}
                label={venueLabel(venue)}
                selected={isSameVenue(venue, marked)}
                onPress={() => {
                  mark(venue);
                  camera.current?.panTo(venue.place);
                }}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  map: {
    flex: 1,
    minHeight: 220,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  chips: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
}));
