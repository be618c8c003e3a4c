import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Glyph } from './Glyph';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Omit<ListRowProps, 'leading'> & { icon: LucideIcon };

export function FactRow({ icon, ...row }: Props): ReactElement {
  return (
    <ListRow leading={<Glyph icon={icon} tone={row.tone ?? 'accent'} size="medium" />} {...row} />
  );
}
