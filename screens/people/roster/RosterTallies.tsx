import type { ReactElement } from 'react';

import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { useTrip } from '@/hooks/useTrip';

import type { RosterView } from './useRoster';

export function RosterTallies({
  view: { filters, filterId, setFilterId },
}: {
  view: RosterView;
}): ReactElement {
  const { records, amAdmin } = useTrip();
  const third = amAdmin && Object.keys(records.hotel).length > 0 ? 'noRoom' : 'diet';

  return (
    <TallyRow>
      {filters
        .filter(({ id }) => ['joined', 'invited', third].includes(id))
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
