import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Glyph } from './Glyph';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'detail' | 'hairline' | 'onPress'> & { chosen: boolean };

/** One of a few choices that each need a whole line. */
export function RadioRow({ chosen, ...row }: Props): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      mark={
        <Glyph
          icon={chosen ? CircleCheck : CircleIcon}
          tone={chosen ? 'text' : 'quiet'}
          size="large"
        />
      }
      {...row}
    />
  );
}
