import { difference, groupBy, partition } from 'es-toolkit';

import type { Roster } from '../people/access';
import { getParticipants } from '../people/participants';
import type { Member } from '../people/records';
import { type GroupList, groupLists } from './groups';
import { seriesOf, seriesWord } from './series';

export type Series = { word: string; lists: GroupList[]; unplaced: Member[] };

/** Each series with the people who are in none of it, and then the groups that belong to no series. */
export function groupsBySeries(roster: Roster): { series: Series[]; others: GroupList[] } {
  const [inSeries, others] = partition(
    groupLists(roster),
    ({ group }) => seriesOf(group) !== undefined,
  );
  const series = Object.values(groupBy(inSeries, ({ group }) => `in ${seriesOf(group)}`)).map(
    (lists) => ({
      word: seriesWord(lists[0]?.group.name ?? '') ?? '',
      lists,
      unplaced: difference(
        getParticipants(roster),
        lists.flatMap(({ people }) => people),
      ),
    }),
  );
  return { series, others };
}
