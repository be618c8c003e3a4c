import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dotted } from '@/data/text/join';

import { Glyph } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';
import { SearchableList } from './SearchableList';
import { Sheet, type SheetBasics } from './Sheet';

export type Option<T extends string = string> = { value: T; label: string; detail?: string };

type Props<T extends string> = SheetBasics & {
  options: readonly Option<T>[];
  value?: string | null;
  onChoose: (value: T) => void;
};

const MOST_WITHOUT_SEARCH = 8;

const textOf = ({ label, detail }: Option): string => dotted(label, detail);

export function OptionSheet<T extends string>({
  options,
  value,
  onChoose,
  ...sheet
}: Props<T>): ReactElement {
  const isShort = options.length <= MOST_WITHOUT_SEARCH;

  const renderRow = (option: Option<T>): ReactElement => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      detail={option.detail}
      mark={option.value === value && <Glyph icon={Check} size="medium" />}
      chevron={false}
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
