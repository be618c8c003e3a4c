import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { distinctVenues, isSameVenue, venueKey, venueLabel } from '@/data/map/venues';
import { space } from '@/theme';

import { FactRow } from '../ui/FactRow';
import { Glyph } from '../ui/Glyph';
import { Panel } from '../ui/Panel';
import { QuietLine } from '../ui/QuietLine';
import type { VenueMapProps } from './types';

/** Takes the map's place where none can be drawn. */
export function VenueList({ venues, chosen, onPick, form }: VenueMapProps): ReactElement {
  const listed = distinctVenues(
    form === 'small' && chosen && !onPick ? [chosen] : [...venues, chosen],
  );
  const list = (
    <>
      {listed.map((venue) => (
        <FactRow
          key={venueKey(venue)}
          icon={MapPin}
          title={venueLabel(venue)}
          role="radio"
          aria-checked={isSameVenue(venue, chosen)}
          mark={listed.length > 1 && isSameVenue(venue, chosen) && <Glyph icon={Check} />}
          onPress={onPick && (() => onPick(venue))}
        />
      ))}
      <View style={styles.note}>
        <QuietLine icon={MapPinOff} label="This version of the app has no map" />
      </View>
    </>
  );
  if (form === 'small') return <Panel rows>{list}</Panel>;
  return <ScrollView contentContainerStyle={styles.page}>{list}</ScrollView>;
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.gutter },
  note: { paddingVertical: space.md },
});
