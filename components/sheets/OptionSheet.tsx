import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dotted } from '@/data/text/join';

import { MAX_ROWS_WITHOUT_SEARCH } from '../fields/SearchField';
import { OptionRow } from '../ui/OptionRow';
import { SearchableList } from './SearchableList';
import { Sheet, type SheetBasics } from './Sheet';

export type Option<T extends string = string> = { value: T; label: string; detail?: string };

type Props<T extends string> = SheetBasics & {
  options: readonly Option<T>[];
  value?: string | null;
  onChoose: (value: T) => void;
};

const textOf = ({ label, detail }: Option): string => dotted(label, detail);

export function OptionSheet<T extends string>({
  options,
  value,
  onChoose,
  ...sheet
}: Props<T>): ReactElement {
  const isShort = options.length <= MAX_ROWS_WITHOUT_SEARCH;

  const renderRow = (option: Option<T>): ReactElement => (
    <OptionRow
      key={option.value}
      selected={option.value === value}
      title={option.label}
      detail={option.detail}
      hairline={option !== options.at(-1)}
      onPress={() => {
        onChoose(option.value);
        sheet.onClose();
      }}
    />
  );

  return (
    <Sheet {...sheet} scroll={isShort}>
      {isShort ? (
        <View>{options.map(renderRow)}</View>
      ) : (
        <SearchableList
          entries={options}
          keyOf={(option) => option.value}
          textOf={textOf}
          renderRow={renderRow}
        />
      )}
    </Sheet>
  );
}
