import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { size, space, themedStyles, usePalette } from '@/theme';

import { Glyph } from '../ui/Glyph';
import { FieldFrame } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';
import { NO_ZONE_YET, type ZoneFieldProps } from './zoneFieldProps';

/** Android and browsers open their own list from a picker that sits in the box. */
export function ZoneField({ options, value, onChange, ...words }: ZoneFieldProps): ReactElement {
  const field = useFieldStyles();
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame {...words}>
      <View style={[field.box, focused && field.focused, Boolean(words.error) && field.invalid]}>
        <Glyph icon={Globe} tone="quiet" />
        <Picker
          aria-label={words.label}
          prompt={words.label}
          selectedValue={chosen?.value ?? ''}
          onValueChange={(zone) => zone && onChange(zone)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          dropdownIconColor={palette.well}
          style={[field.value, styles.picker, !chosen && field.placeholder]}
        >
          {(chosen ? options : [{ value: '', label: NO_ZONE_YET }, ...options]).map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
        <View style={styles.chevron}>
          <Glyph icon={ChevronDown} tone="quiet" />
        </View>
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  picker: {
    minHeight: size.touch,
    marginRight: space.md,
    paddingVertical: 0,
    borderWidth: 0,
    backgroundColor: palette.well,
  },
  // Covers the platform's own arrow.
  chevron: {
    position: 'absolute',
    right: space.md,
    pointerEvents: 'none',
    backgroundColor: palette.well,
  },
}));
