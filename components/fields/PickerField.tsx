import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Glyph } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';
import { ClearButton } from './ClearButton';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

/** What every field that opens a sheet takes. */
export type PickerBasics = FieldWords & {
  placeholder?: string;
  icon?: LucideIcon;
  /** Offers a way to empty the field while it has a value. */
  onClear?: () => void;
};

type Props = PickerBasics & {
  /** The choice, in words. */
  value: string | null | undefined;
  onPress: () => void;
  chevron?: boolean;
  /** The sheet that it opens. */
  children?: ReactNode;
};

export function PickerField({
  value,
  placeholder = 'Choose',
  icon,
  onPress,
  onClear,
  chevron = true,
  children,
  ...words
}: Props): ReactElement {
  const field = useFieldStyles();
  const shown = value || placeholder;
  const clear = value ? onClear : undefined;

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <FieldFrame {...words}>
        <View style={[field.box, styles.box, Boolean(words.error) && field.invalid]}>
          <Tappable
            label={`${words.label}, ${shown}`}
            onPress={open}
            style={[styles.opener, !clear && styles.toEdge]}
          >
            {icon && <Glyph icon={icon} tone="quiet" />}
            <Words style={[field.value, !value && field.placeholder]}>{shown}</Words>
            {chevron && !clear && <Glyph icon={ChevronDown} tone="quiet" />}
          </Tappable>
          {clear && <ClearButton fieldLabel={words.label} onPress={clear} />}
        </View>
      </FieldFrame>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingLeft: 0 },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
  toEdge: { paddingRight: space.md },
});
