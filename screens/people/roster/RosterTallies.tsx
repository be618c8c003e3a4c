import type { ReactElement } from 'react';

import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';

import type { RosterView } from './useRoster';

type Props = { view: RosterView; tallied: string[] };

export function RosterTallies({
  view: { filters, filterId, setFilterId },
  tallied,
}: Props): ReactElement {
  return (
    <TallyRow>
      {filters
        .filter(({ id }) => tallied.includes(id))
        .map(({ id, label, rows }) => (
          <TallyTile
            key={id}
            value={rows.length}
            label={id === 'diet' && rows.length === 1 ? 'Diet' : label}
            alarm={id === 'noRoom' && rows.length > 0}
            onPress={() => setFilterId(id === filterId ? 'all' : id)}
          />
        ))}
    </TallyRow>
  );
}
