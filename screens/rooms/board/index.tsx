import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { NothingYet } from '@/components/ui/NothingYet';
import { SideBySide } from '@/components/ui/SideBySide';
import { freeBeds, roomLists } from '@/data/rooms/beds';
import { hotelNights, hotelsOf } from '@/data/rooms/nights';
import { waitingFor } from '@/data/rooms/unhoused';
import { describeNights } from '@/data/rooms/words';
import { dotted } from '@/data/text/join';
import { findNamed } from '@/data/text/sameName';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { menuButton } from '../../shared/menuButton';
import { PlainPage } from '../../shared/PlainPage';
import { HotelChips } from '../HotelChips';
import { HotelMenu, type HotelSheet } from './HotelMenu';
import { RoomBoard } from './RoomBoard';

export function RoomsScreen({ route, navigation }: ScreenProps<'Rooms'>): ReactElement {
  const { navigate, setParams } = navigation;
  const { tripId, trip, records, canEdit } = useTrip();
  const sheets = useSheets<HotelSheet>();
  const hotels = hotelsOf(records);
  const hotel = findNamed(hotels, route.params.hotel ?? '') ?? hotels[0];

  if (!hotel) {
    return (
      <PlainPage
        eyebrow={trip.name}
        title="Rooms"
        footer={
          canEdit && (
            <ActionButton
              icon={Plus}
              label="Add a hotel"
              onPress={() => navigate('HotelEditor', { tripId })}
            />
          )
        }
      >
        <NothingYet
          icon={Building}
          title="No hotel yet"
          detail="Add where the group sleeps, then its rooms. Room numbers can wait until you are at the desk."
        />
      </PlainPage>
    );
  }

  const here = { tripId, hotelId: hotel.id };
  const canFill =
    waitingFor(records, hotel.id).length > 0 && roomLists(records, hotel.id).some(freeBeds);
  return (
    <PlainPage
      eyebrow={dotted('Rooms', describeNights(hotelNights(records, hotel.id)))}
      title={hotel.name}
      scroll={false}
      action={canEdit ? menuButton(sheets) : undefined}
      footer={
        canEdit && (
          <SideBySide>
            <ActionButton
              variant={canFill ? 'outline' : 'lime'}
              icon={Plus}
              label="Add rooms"
              onPress={() => navigate('AddRooms', here)}
            />
            {canFill && (
              <ActionButton label="Fill rooms" onPress={() => navigate('FillRooms', here)} />
            )}
          </SideBySide>
        )
      }
    >
      <RoomBoard hotelId={hotel.id}>
        <HotelChips
          hotels={hotels}
          chosenId={hotel.id}
          onChoose={({ name }) => setParams({ hotel: name })}
        />
      </RoomBoard>
      <HotelMenu hotel={hotel} sheets={sheets} />
    </PlainPage>
  );
}
