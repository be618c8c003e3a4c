import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { SearchableList } from '@/components/sheets/SearchableList';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { CheckRow } from '@/components/ui/CheckRow';
import { NothingYet } from '@/components/ui/NothingYet';
import {
  freePlaces,
  type GroupList,
  groupListOf,
  groupLists,
  groupsOf,
} from '@/data/groups/groups';
import { changingPlaces, joining, leaving } from '@/data/groups/placing';
import { describeSize } from '@/data/groups/words';
import { formatNameOrCount } from '@/data/people/memberNames';
import { filterParticipantIds } from '@/data/people/participants';
import { describeRoom } from '@/data/rooms/words';
import { dotted } from '@/data/text/join';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { NotComing } from '../shared/NotComing';
import { SwapList } from '../shared/SwapList';
import { useGroupMoves } from './useGroupMoves';

export type PlacingSheetProps = SheetState & { memberIds: string[]; onDone?: () => void };

const nameOf = ({ group }: GroupList): string => group.name;

/** One tap puts people in a group, or takes them out of one that they are all in. */
export function PutInGroupSheet({
  visible,
  memberIds,
  onClose,
  onDone,
}: PlacingSheetProps): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const { move, question, forget } = useGroupMoves({ onSending: leave, onDone });
  const [fullId, setFullId] = useState('');
  const ids = filterParticipantIds(records, memberIds);
  const who = formatNameOrCount(records, ids);
  const full = groupListOf(records, fullId);
  const outsiders = ({ group }: GroupList): string[] =>
    ids.filter((id) => !groupsOf(records, id).includes(group));

  function leave(): void {
    setFullId('');
    onClose();
  }

  function close(): void {
    forget();
    leave();
  }

  function choose(list: GroupList): void {
    const { id, name } = list.group;
    forget();
    if (outsiders(list).length === 0) move(leaving(id, ids), `Took ${who} out of ${name}`);
    else if (ids.length === 1 && freePlaces(list) === 0) setFullId(id);
    else move(joining(id, ids), `Put ${who} in ${name}`);
  }

  function startNew(): void {
    close();
    onDone?.();
    navigate('GroupEditor', { tripId, people: ids.join() });
  }

  return (
    <Sheet
      visible={visible}
      eyebrow={who}
      title="Choose a group"
      scroll={false}
      footer={
        question ??
        (!full && (
          <ActionButton variant="outline" icon={Plus} label="New group" onPress={startNew} />
        ))
      }
      onClose={close}
    >
      {full ? (
        <SwapList
          full={full.group.name}
          people={full.people}
          detailOf={({ id }) => describeRoom(records, id)}
          onChoose={({ id, name }) =>
            move(changingPlaces(records, full.group.id, ids, id), `Swapped ${who} and ${name}`)
          }
          onBack={() => setFullId('')}
        />
      ) : (
        <SearchableList
          entries={ids.length > 0 ? groupLists(records) : []}
          keyOf={({ group }) => group.id}
          textOf={nameOf}
          renderSummary={() => (
            <>
              <NotComing count={memberIds.length - ids.length} />
              {groupLists(records).length === 0 && (
                <NothingYet
                  icon={Bus}
                  title="No groups yet"
                  detail="Make one, such as Coach A or Table 4."
                />
              )}
            </>
          )}
          renderRow={(list) => (
            <CheckRow
              title={list.group.name}
              detail={dotted(
                describeSize(list.people.length, list.group.capacity),
                freePlaces(list) === 0 && 'Full',
              )}
              checked={outsiders(list).length === 0}
              onChange={() => choose(list)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
