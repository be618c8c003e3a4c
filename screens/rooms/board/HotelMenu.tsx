import { useNavigation } from '@react-navigation/native';
import { compact, sumBy } from 'es-toolkit';
import Building from 'lucide-react-native/icons/building';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import { roomLists } from '@/data/rooms/beds';
import type { Hotel } from '@/data/rooms/records';
import { describeRoomMix } from '@/data/rooms/words';
import { countOf, countOfPeople } from '@/data/text/plural';
import type { Sheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { ConfirmDelete } from '../../shared/ConfirmDelete';

export type HotelSheet = 'menu' | 'deleteEmpty' | 'deleteHotel';

export function HotelMenu({
  hotel,
  sheets,
}: {
  hotel: Hotel;
  sheets: Sheets<HotelSheet>;
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const here = { tripId, hotelId: hotel.id };
  const lists = roomLists(records, hotel.id);
  const empty = lists.filter(({ people }) => people.length === 0).map(({ room }) => room);
  const sleepers = sumBy(lists, ({ people }) => people.length);

  return (
    <>
      <MenuSheet
        {...sheets.props('menu')}
        title={hotel.name}
        actions={compact([
          lists.length > 0 && {
            icon: KeyRound,
            label: 'Type room numbers',
            onPress: () => navigate('RoomNumbers', here),
          },
          { icon: Pencil, label: 'Edit hotel', onPress: () => navigate('HotelEditor', here) },
          {
            icon: Building,
            label: 'Add another hotel',
            onPress: () => navigate('HotelEditor', { tripId }),
          },
          empty.length > 0 && {
            icon: Eraser,
            label: 'Delete empty rooms',
            onPress: () => sheets.open('deleteEmpty'),
          },
          {
            icon: Trash,
            label: 'Delete hotel',
            danger: true,
            onPress: () => sheets.open('deleteHotel'),
          },
        ])}
      />
      <ConfirmDelete
        {...sheets.props('deleteEmpty')}
        name={countOf(empty.length, 'empty room')}
        consequence={`Takes ${describeRoomMix(empty)} off the board. Tell the hotel too.`}
        order={{ name: 'room.delete', input: { ids: empty.map(({ id }) => id), sleeperIds: [] } }}
      />
      <ConfirmDelete
        {...sheets.props('deleteHotel')}
        name={hotel.name}
        consequence={
          lists.length === 0
            ? 'It has no rooms.'
            : `Deletes its ${countOf(lists.length, 'room')}${sleepers > 0 ? `, and takes a bed from ${countOfPeople(sleepers)}` : ''}.`
        }
        order={{ name: 'hotel.delete', input: { id: hotel.id } }}
      />
    </>
  );
}
