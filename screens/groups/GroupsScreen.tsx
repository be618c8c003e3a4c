import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { ListHeading } from '@/components/ui/ListHeading';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { SideBySide } from '@/components/ui/SideBySide';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { type GroupList, groupLists, groupsOf } from '@/data/groups/groups';
import { groupsBySeries, type Series } from '@/data/groups/overview';
import { getParticipants } from '@/data/people/participants';
import { listedBriefly } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { useTrip } from '@/hooks/useTrip';

import { PlainPage } from '../shared/PlainPage';
import { GroupRow } from './GroupRow';
import { PutInGroupSheet } from './PutInGroupSheet';

type Row = GroupList | Pick<Series, 'word' | 'unplaced'>;

export function GroupsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, canEdit } = useTrip();
  const lists = groupLists(records);
  const coming = getParticipants(records);
  const grouped = coming.filter(({ id }) => groupsOf(records, id).length > 0).length;
  const [placingIds, setPlacingIds] = useState<string[]>([]);
  const { series, others } = groupsBySeries(records);
  const rows: Row[] = [
    ...series.flatMap((each) => [each, ...each.lists]),
    ...(series.length > 0 && others.length > 0 ? [{ word: 'Other groups', unplaced: [] }] : []),
    ...others,
  ];

  function renderRow(row: Row): ReactElement {
    if ('group' in row) {
      return (
        <GroupRow
          {...row.group}
          people={row.people.map(({ name }) => name)}
          onPress={() => navigate('Group', { tripId, groupId: row.group.id })}
        />
      );
    }
    const { word, unplaced } = row;
    return (
      <ListHeading label={word}>
        {unplaced.length > 0 && (
          <Callout
            icon={UserPlus}
            title={`${countOfPeople(unplaced.length)} with no ${word.toLowerCase()}`}
            detail={listedBriefly(unplaced.map(({ name }) => name))}
            onPress={canEdit ? () => setPlacingIds(unplaced.map(({ id }) => id)) : undefined}
          />
        )}
      </ListHeading>
    );
  }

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
        keyOf={(row) => ('group' in row ? row.group.id : row.word)}
        typeOf={(row) => ('group' in row ? 'group' : 'series')}
        renderRow={renderRow}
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
      <PutInGroupSheet
        visible={placingIds.length > 0}
        memberIds={placingIds}
        onClose={() => setPlacingIds([])}
      />
    </PlainPage>
  );
}
