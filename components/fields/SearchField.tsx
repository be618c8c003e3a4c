import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { ClearButton } from './ClearButton';
import { TypingBox, type TypingBoxProps } from './TypingBox';

type Props = Omit<TypingBoxProps, 'label' | 'icon' | 'trailing'> & { label?: string };

/** A list with more rows than this shows a search field. */
export const MAX_ROWS_WITHOUT_SEARCH = 8;

export function SearchField({ label = 'Search', ...box }: Props): ReactElement {
  return (
    <TypingBox
      role="searchbox"
      label={label}
      placeholder={label}
      icon={Search}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        box.value !== '' && <ClearButton fieldLabel={label} onPress={() => box.onChange('')} />
      }
      {...box}
    />
  );
}
