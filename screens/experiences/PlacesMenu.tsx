import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import type { Item } from '@/data/itinerary/records';
import type { Sheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { ConfirmDelete } from '../shared/ConfirmDelete';
import { useGoBack } from '../shared/useGoBack';

export type PlacesSheet = 'menu' | 'lift';

export function PlacesMenu({
  item: { id, title },
  sheets,
}: {
  item: Item;
  sheets: Sheets<PlacesSheet>;
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId } = useTrip();
  return (
    <>
      <MenuSheet
        {...sheets.props('menu')}
        title={title}
        actions={[
          {
            icon: Pencil,
            label: 'Change the places',
            detail: 'How many, who for, and when',
            onPress: () => navigate('PlacesEditor', { tripId, itemId: id }),
          },
          {
            icon: CalendarClock,
            label: 'Open the item',
            detail: 'Its time, venue and notes',
            onPress: () => navigate('ItemDetail', { tripId, itemId: id }),
          },
          {
            icon: Trash,
            label: 'Delete the limit',
            danger: true,
            onPress: () => sheets.open('lift'),
          },
        ]}
      />
      <ConfirmDelete
        {...sheets.props('lift')}
        name="the limit"
        consequence={`Forgets who has a place and who is waiting. ${title} becomes an ordinary item for all whom it is open to.`}
        order={{ name: 'experience.lift', input: { id } }}
        onConfirm={useGoBack()}
      />
    </>
  );
}
