import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { ListSearchField } from '@/components/fields/ListSearchField';
import { MAX_ROWS_WITHOUT_SEARCH } from '@/components/fields/SearchField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { dotted } from '@/data/text/join';

import type { RosterView } from './useRoster';

/** A filter that has a tally needs no chip until it is on. */
type Props = { view: RosterView; tallied?: string[]; namesOnly?: boolean };

export function RosterSearch({ view, tallied = [], namesOnly }: Props): ReactElement {
  const { filters, filterId, query } = view;
  const total = filters[0]?.rows.length ?? 0;
  // A screen that opens on a filter must show it, and the row starts unscrolled.
  const [leadingIds] = useState(['all', filterId]);
  const useful = sortBy(filters, [({ id }) => Number(!leadingIds.includes(id))]).filter(
    ({ id, rows }) =>
      id === 'all' ||
      id === filterId ||
      (rows.length > 0 && rows.length < total && !tallied.includes(id)),
  );

  return (
    <>
      {(total > MAX_ROWS_WITHOUT_SEARCH || query !== '') && (
        <ListSearchField
          label="Search people"
          placeholder={namesOnly ? 'Find a name' : 'Name, room, diet or phone'}
          value={query}
          onChange={view.setQuery}
        />
      )}
      {useful.length > 1 && (
        <ChipRow label="Filters">
          {useful.map(({ id, label, rows }) => (
            <Chip
              key={id}
              label={dotted(label, String(rows.length))}
              selected={id === filterId}
              onPress={() => view.setFilterId(id)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
