import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { Item } from '@/data/itinerary/records';
import { allotmentsOf } from '@/data/passes/passes';
import { useTrip } from '@/hooks/useTrip';

export function SeatEveryoneButton({
  fixture: { id: fixtureId },
}: {
  fixture: Item;
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  return allotmentsOf(records, fixtureId).length > 0 ? (
    <ActionButton
      label="Seat everyone"
      onPress={() => navigate('SeatEveryone', { tripId, fixtureId })}
    />
  ) : (
    <ActionButton
      icon={Plus}
      label="Add seats"
      onPress={() => navigate('SeatsEditor', { tripId, fixtureId })}
    />
  );
}
