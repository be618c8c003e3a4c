import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Destination, Venue } from '@/data/map/place';
import { venueKey, venuesToOffer } from '@/data/map/venues';
import { space } from '@/theme';

import { type Action, ActionButton } from '../ui/ActionButton';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { PinSheet } from '../venue-map/PinSheet';
import { useCanDrawMap } from '../venue-map/settings';
import type { FieldWords } from './FieldFrame';
import { TextField } from './TextField';

type Props = FieldWords & {
  destination: Destination;
  /** The trip's other venues. Repeats are offered once. */
  used: Venue[];
  value: Venue;
  onChange: (venue: Venue) => void;
};

export function VenueField({ destination, used, value, onChange, ...words }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const canDrawMap = useCanDrawMap();
  const offers = venuesToOffer(used, value);

  function openMap(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function pinAction(): Action | undefined {
    if (!value.place)
      return canDrawMap ? { label: 'Add pin', icon: MapPinPlus, onPress: openMap } : undefined;
    if (canDrawMap) return { label: 'Edit pin', icon: MapPinCheck, onPress: openMap };
    return {
      label: 'Remove pin',
      icon: MapPinOff,
      onPress: () => onChange({ ...value, place: null }),
    };
  }

  const action = pinAction();
  return (
    <View>
      <TextField
        placeholder="Where is it?"
        {...words}
        hint={value.place ? 'Pinned on the map' : words.hint}
        autoCapitalize="words"
        autoCorrect={false}
        value={value.name}
        onChange={(name) => onChange({ ...value, name })}
        trailing={action && <ActionButton variant="quiet" compact {...action} />}
      />
      {offers.length > 0 && (
        <View style={styles.offers}>
          <ChipRow label="Venues already used">
            {offers.map((venue) => (
              <Chip
                key={venueKey(venue)}
                label={venue.name}
                icon={venue.place ? MapPin : undefined}
                onPress={() => onChange(venue)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <PinSheet
        visible={open}
        title={`Pin the ${words.label.toLowerCase()}`}
        destination={destination}
        venues={used}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ offers: { paddingTop: space.sm } });
