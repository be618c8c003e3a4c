import type { ReactElement } from 'react';

import { QuotaRow } from '@/components/cards/QuotaRow';
import { listed } from '@/data/text/join';

type Props = {
  name: string;
  capacity: number | null;
  people: string[];
  namesAll?: boolean;
  onPress: () => void;
};

export function GroupRow({ name, capacity, people, namesAll, onPress }: Props): ReactElement {
  const shown =
    namesAll || people.length <= 3 ? people : [...people.slice(0, 2), `${people.length - 2} more`];
  return (
    <QuotaRow
      title={name}
      detail={listed(shown) || 'Nobody yet'}
      aria-expanded={namesAll}
      taken={people.length}
      total={capacity}
      onPress={onPress}
    />
  );
}
