import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Glyph } from './Glyph';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'detail' | 'hairline' | 'onPress'> & {
  selected: boolean;
};

/** An option in a sheet's single-select list. Only the `selected` row has a check mark. */
export function OptionRow({ selected, ...row }: Props): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      mark={selected && <Glyph icon={Check} size="medium" />}
      chevron={false}
      {...row}
    />
  );
}
