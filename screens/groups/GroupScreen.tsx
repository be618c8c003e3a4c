import { useNavigation } from '@react-navigation/native';
import { difference } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { groupKey, memberKey } from '@/data/frame/keys';
import { describeDissolving } from '@/data/groups/dissolving';
import { freePlaces, type GroupList, groupListOf } from '@/data/groups/groups';
import { joining, leaving } from '@/data/groups/placing';
import { describeRoom } from '@/data/rooms/words';
import { countOfPeople } from '@/data/text/plural';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { Deleted } from '../shared/Deleted';
import { EditOrDelete } from '../shared/EditOrDelete';
import { menuButton } from '../shared/menuButton';
import { PersonToPlace } from '../shared/PersonToPlace';
import { PlainPage } from '../shared/PlainPage';
import { PutInGroupSheet } from './PutInGroupSheet';
import { useGroupMoves } from './useGroupMoves';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactElement {
  const list = groupListOf(useTrip().records, route.params.groupId);
  return list ? <GroupPage list={list} /> : <Deleted what="group" />;
}

function GroupPage({ list }: { list: GroupList }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, canEdit } = useTrip();
  const { move, question } = useGroupMoves();
  const sheets = useSheets<'menu' | 'people' | 'delete'>();
  const [movingIds, setMovingIds] = useState<string[]>([]);
  const { group, people } = list;
  const memberIds = people.map(({ id }) => id);
  const items = Object.values(records.item).filter(({ audience }) =>
    audience.includes(groupKey(group.id)),
  ).length;

  function choosePeople(chosen: string[]): void {
    const moves = [
      ...joining(group.id, difference(chosen, memberIds)),
      ...leaving(group.id, difference(memberIds, chosen)),
    ];
    if (moves.length > 0) move(moves, `${group.name} now has ${countOfPeople(chosen.length)}`);
  }

  return (
    <PlainPage
      eyebrow="Group"
      title={group.name}
      scroll={false}
      action={canEdit ? menuButton(sheets) : undefined}
      footer={
        canEdit &&
        (question ?? (
          <ActionButton icon={Users} label="Choose people" onPress={() => sheets.open('people')} />
        ))
      }
    >
      <LongList
        rows={people}
        keyOf={({ id }) => id}
        renderRow={(member) => (
          <PersonToPlace
            member={member}
            detail={describeRoom(records, member.id)}
            verb="Move"
            onPlace={() => setMovingIds([member.id])}
          />
        )}
        header={
          <>
            <TallyRow>
              <TallyTile value={people.length} label={people.length === 1 ? 'Person' : 'People'} />
              {group.capacity !== null && <TallyTile value={freePlaces(list)} label="Free" />}
              <TallyTile value={items} label={items === 1 ? 'Item' : 'Items'} />
            </TallyRow>
            {group.capacity !== null && (
              <ProgressLine label="Places taken" value={people.length} total={group.capacity} />
            )}
          </>
        }
        empty={
          <NothingYet
            icon={Users}
            title="Nobody in it yet"
            detail="Choose its people, and whatever is planned for the group appears in their itinerary."
          />
        }
      />
      <PutInGroupSheet
        visible={movingIds.length > 0}
        memberIds={movingIds}
        onClose={() => setMovingIds([])}
      />
      <PeoplePickerSheet
        {...sheets.props('people')}
        title={group.name}
        roster={records}
        most={group.capacity}
        value={memberIds.map(memberKey)}
        onChange={(_audience, chosen) => choosePeople(chosen)}
      />
      <EditOrDelete
        sheets={sheets}
        what="group"
        name={group.name}
        consequence={describeDissolving(people.length, items)}
        order={{ name: 'group.delete', input: { id: group.id } }}
        onEdit={() => navigate('GroupEditor', { tripId, groupId: group.id })}
      />
    </PlainPage>
  );
}
