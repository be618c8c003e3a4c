import { useNavigation } from '@react-navigation/native';
import { groupBy, partition, sumBy } from 'es-toolkit';
import Bus from 'lucide-react-native/icons/bus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { SideBySide } from '@/components/ui/SideBySide';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { type GroupList, groupLists, groupsOf, peopleComing } from '@/data/groups/groups';
import { seriesOf, seriesWord } from '@/data/groups/series';
import { useTrip } from '@/hooks/useTrip';

import { PlainPage } from '../shared/PlainPage';
import { GroupRow } from './GroupRow';
import { ListHeading } from './ListHeading';

type Row = GroupList | { series: string; note?: string };

export function GroupsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, canEdit } = useTrip();
  const lists = groupLists(records);
  const coming = peopleComing(records);
  const grouped = coming.filter(({ id }) => groupsOf(records, id).length > 0).length;
  const [inSeries, alone] = partition(lists, ({ group }) => seriesOf(group) !== undefined);

  const rows: Row[] = [
    ...Object.values(groupBy(inSeries, ({ group }) => `series ${seriesOf(group)}`)).flatMap(
      (series) => [
        {
          series: seriesWord(series[0]?.group.name ?? '') ?? '',
          note: `${sumBy(series, ({ people }) => people.length)} of ${coming.length} placed`,
        },
        ...series,
      ],
    ),
    ...(inSeries.length > 0 && alone.length > 0 ? [{ series: 'Other groups' }] : []),
    ...alone,
  ];

  return (
    <PlainPage
      eyebrow={trip.name}
      title="Groups"
      scroll={false}
      footer={
        canEdit && (
          <SideBySide>
            <ActionButton
              variant="outline"
              icon={Plus}
              label="New group"
              onPress={() => navigate('GroupEditor', { tripId })}
            />
            <ActionButton
              label="Split into groups"
              onPress={() => navigate('SplitGroups', { tripId })}
            />
          </SideBySide>
        )
      }
    >
      <LongList
        rows={rows}
        keyOf={(row) => ('group' in row ? row.group.id : row.series)}
        typeOf={(row) => ('group' in row ? 'group' : 'series')}
        renderRow={(row) =>
          'group' in row ? (
            <GroupRow
              {...row.group}
              people={row.people.map(({ name }) => name)}
              onPress={() => navigate('Group', { tripId, groupId: row.group.id })}
            />
          ) : (
            <ListHeading label={row.series} note={row.note} />
          )
        }
        header={
          lists.length > 0 && (
            <TallyRow>
              <TallyTile value={lists.length} label={lists.length === 1 ? 'Group' : 'Groups'} />
              <TallyTile value={grouped} label="In a group" />
              <TallyTile value={coming.length - grouped} label="In none" />
            </TallyRow>
          )
        }
        empty={
          <NothingYet
            icon={Bus}
            title="No groups yet"
            detail="Split everyone into coaches or tables, or name a group of your own. Then plan for it, tell it or count it by name."
          />
        }
      />
    </PlainPage>
  );
}
