import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/fields/TextField';

// Amounts are parsed with a decimal point, which iOS's `decimal-pad` lacks in decimal-comma locales.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

export function MoneyField(props: TextFieldProps): ReactElement {
  return <TextField {...props} keyboardType={KEYBOARD_TYPE} />;
}
