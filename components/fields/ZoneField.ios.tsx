import { Picker } from '@react-native-picker/picker';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';

import { themedStyles, typeface } from '@/theme';

import { Sheet } from '../sheets/Sheet';
import { ActionButton } from '../ui/ActionButton';
import { PickerField } from './PickerField';
import { NO_ZONE_YET, type ZoneFieldProps } from './zoneFieldProps';

/** The iOS picker is a tall wheel, so it waits in a sheet. */
export function ZoneField({ options, value, onChange, ...words }: ZoneFieldProps): ReactElement {
  const styles = useStyles();
  const [draft, setDraft] = useState<string>();
  const chosen = options.find((option) => option.value === value);
  const close = (): void => setDraft(undefined);

  function finish(): void {
    if (draft) onChange(draft);
    close();
  }

  return (
    <PickerField
      {...words}
      icon={Globe}
      placeholder={NO_ZONE_YET}
      value={chosen?.label}
      onPress={() => setDraft((chosen ?? options[0])?.value)}
    >
      <Sheet
        visible={draft !== undefined}
        title={words.label}
        onClose={close}
        footer={<ActionButton label="Done" onPress={finish} />}
      >
        <Picker
          accessibilityLabel={words.label}
          selectedValue={draft}
          onValueChange={(zone) => setDraft(zone)}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </Sheet>
    </PickerField>
  );
}

const useStyles = themedStyles((palette) => ({
  item: { fontFamily: typeface.bold, fontSize: 18, color: palette.text },
}));
