import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import type { RosterRow } from '@/data/people/roster';

import type { RosterView } from './useRoster';

type Props = { view: RosterView; header: ReactNode; renderRow: (row: RosterRow) => ReactElement };

export function RosterList({ view, ...list }: Props): ReactElement {
  function showAll(): void {
    view.setQuery('');
    view.setFilterId('all');
  }

  return (
    <LongList
      {...list}
      rows={view.rows}
      keyOf={({ member }) => member.id}
      empty={
        <NothingYet
          icon={SearchX}
          title="Nobody matches"
          detail="Check the spelling, or try another filter."
          action={{ label: 'Show everyone', onPress: showAll }}
        />
      }
    />
  );
}
