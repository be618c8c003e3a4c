import { useNavigation } from '@react-navigation/native';
import { difference, union } from 'es-toolkit';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionSheet } from '@/components/sheets/OptionSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { NothingYet } from '@/components/ui/NothingYet';
import { SideBySide } from '@/components/ui/SideBySide';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { formatNameOrCount } from '@/data/people/memberNames';
import { getParticipants } from '@/data/people/participants';
import { freeBeds, nightsNeeded, type RoomList, roomListOf } from '@/data/rooms/beds';
import { movesInto } from '@/data/rooms/moves';
import { hotelNights, nightsOf } from '@/data/rooms/nights';
import { waitingFor } from '@/data/rooms/unhoused';
import {
  describeNights,
  describeRoom,
  describeWish,
  hotelName,
  roomName,
  roomTypeName,
} from '@/data/rooms/words';
import { dotted, listed } from '@/data/text/join';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ConfirmDelete } from '../shared/ConfirmDelete';
import { Deleted } from '../shared/Deleted';
import { PersonToPlace } from '../shared/PersonToPlace';
import { PlainPage } from '../shared/PlainPage';
import { useGoBack } from '../shared/useGoBack';
import { PutInRoomSheet } from './PutInRoomSheet';
import { useBedMoves } from './useBedMoves';

export function RoomScreen({ route }: ScreenProps<'Room'>): ReactElement {
  const list = roomListOf(useTrip().records, route.params.roomId);
  return list ? <RoomPage list={list} /> : <Deleted what="room" />;
}

function RoomPage({ list }: { list: RoomList }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, canEdit } = useTrip();
  const [goBack, move] = [useGoBack(), useBedMoves()];
  const sheets = useSheets<'add' | 'delete'>();
  const [movingIds, setMovingIds] = useState<string[]>([]);
  const { room, people } = list;
  const [name, free] = [roomName(room), freeBeds(list)];
  const nights = nightsNeeded(records, list) ?? hotelNights(records, room.hotelId);
  const others = difference(
    union(waitingFor(records, room.hotelId), getParticipants(records)),
    people,
  );

  return (
    <PlainPage
      eyebrow={hotelName(records, room.hotelId)}
      title={name}
      detail={dotted(
        room.number ? roomTypeName(room.type) : 'Number to come',
        describeNights(nights),
      )}
      action={
        canEdit
          ? { icon: Trash, label: 'Delete room', onPress: () => sheets.open('delete') }
          : undefined
      }
      footer={
        canEdit && (
          <SideBySide>
            <ActionButton
              variant="outline"
              icon={Pencil}
              label="Edit room"
              onPress={() => navigate('RoomEditor', { tripId, roomId: room.id })}
            />
            {free > 0 && <ActionButton label="Add someone" onPress={() => sheets.open('add')} />}
          </SideBySide>
        )
      }
    >
      <TallyRow>
        <TallyTile value={room.capacity} label="Sleeps" />
        <TallyTile value={people.length} label="Taken" />
        <TallyTile value={free} label="Free" />
      </TallyRow>
      <View>
        {people.map((member) => (
          <PersonToPlace
            key={member.id}
            member={member}
            detail={dotted(
              describeNights(nightsOf(records, member.id, room.hotelId)),
              describeWish(records, member.id),
            )}
            verb="Move"
            onPlace={() => setMovingIds([member.id])}
          />
        ))}
        {people.length === 0 && (
          <NothingYet
            icon={BedDouble}
            title="Nobody in it yet"
            detail="Add someone, or let Fill rooms propose who."
          />
        )}
      </View>
      <PutInRoomSheet
        visible={movingIds.length > 0}
        hotelId={room.hotelId}
        memberIds={movingIds}
        onClose={() => setMovingIds([])}
      />
      <OptionSheet
        {...sheets.props('add')}
        eyebrow={name}
        title="Add someone"
        options={others.map(({ id, name: label }) => ({
          value: id,
          label,
          detail: dotted(describeRoom(records, id) || 'No room', describeWish(records, id)),
        }))}
        onChoose={(id) =>
          move(movesInto(records, room, [id]), `Put ${formatNameOrCount(records, [id])} in ${name}`)
        }
      />
      <ConfirmDelete
        {...sheets.props('delete')}
        name={name}
        consequence={
          people.length > 0
            ? `${listed(people.map((member) => member.name))} will have no room here.`
            : 'Nobody is in it.'
        }
        order={{
          name: 'room.delete',
          input: { ids: [room.id], sleeperIds: people.map(({ id }) => id) },
        }}
        onConfirm={goBack}
      />
    </PlainPage>
  );
}
