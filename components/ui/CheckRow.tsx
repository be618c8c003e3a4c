import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { Glyph } from './Glyph';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<
  ListRowProps,
  'title' | 'alert' | 'detail' | 'leading' | 'hairline' | 'disabled'
> & {
  checked: boolean;
  onChange: (checked: boolean) => void;
};

/** A row that is one large checkbox. */
export function CheckRow({ checked, onChange, ...row }: Props): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      mark={
        <Glyph
          icon={checked ? SquareCheck : Square}
          tone={checked ? 'text' : 'quiet'}
          size="large"
        />
      }
      {...row}
    />
  );
}
