import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Chip } from '../ui/Chip';
import { FieldFrame, type FieldWords } from './FieldFrame';

export type Choice<T extends string> = { value: T; label: string; icon?: LucideIcon };

type Props<T extends string> = FieldWords & {
  options: readonly Choice<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
};

export function ChoiceChips<T extends string>({
  options,
  value,
  onChange,
  ...words
}: Props<T>): ReactElement {
  return (
    <FieldFrame {...words}>
      <View role="radiogroup" aria-label={words.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.xs },
});
