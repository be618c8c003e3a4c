import { type ReactElement, useState } from 'react';

import { type Option, OptionSheet } from '../sheets/OptionSheet';
import { type PickerBasics, PickerField } from './PickerField';

type Props<T extends string> = PickerBasics & {
  options: readonly Option<T>[];
  value: string | null | undefined;
  onChange: (value: T) => void;
};

export function SelectField<T extends string>({
  options,
  value,
  onChange,
  ...field
}: Props<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <PickerField {...field} value={chosen?.label} onPress={() => setOpen(true)}>
      <OptionSheet
        visible={open}
        title={field.label}
        options={options}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </PickerField>
  );
}
