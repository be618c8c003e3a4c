import { useMemo, useState } from 'react';

import type { RowWordsProps } from '@/components/ui/RowWords';
import { hostOf } from '@/data/clients/hosts';
import {
  type RosterFilter,
  getRosterFilters,
  type RosterRow,
  searchRoster,
} from '@/data/people/roster';
import { withoutRoom } from '@/data/rooms/unhoused';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';

export type RosterView = {
  filters: RosterFilter[];
  filterId: string;
  setFilterId: (id: string) => void;
  query: string;
  setQuery: (query: string) => void;
  rows: RosterRow[];
  wordsOf: (row: RosterRow) => Pick<RowWordsProps, 'title' | 'alert' | 'detail'>;
};

export function useRoster(start: { filter?: string; query?: string } = {}): RosterView {
  const { records, me, amAdmin } = useTrip();
  const [chosenId, setFilterId] = useState(start.filter);
  const [query, setQuery] = useState(start.query ?? '');

  const filters = useMemo(() => getRosterFilters(records, amAdmin), [records, amAdmin]);
  const filter = filters.find(({ id }) => id === chosenId) ?? filters[0];
  const rows = useMemo(() => searchRoster(filter?.rows ?? [], query), [filter, query]);

  return {
    filters,
    filterId: filter?.id ?? '',
    setFilterId,
    query,
    setQuery,
    rows,
    wordsOf: ({ member: { id, name }, detail }) => ({
      title: name,
      alert: amAdmin && withoutRoom(records).has(id) ? 'No room' : undefined,
      detail: dotted(
        id === me.id && 'You',
        id === hostOf(records, me.id)?.id && 'Your host',
        detail,
      ),
    }),
  };
}
