import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { Item } from '@/data/itinerary/records';
import { dayAt } from '@/data/time/zoned';
import { useTrip } from '@/hooks/useTrip';

export function NewExperienceButton({ fixture }: { fixture: Item }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip } = useTrip();
  const day = dayAt(fixture.startAt, trip.timeZone);
  return (
    <ActionButton
      label="New experience"
      onPress={() => navigate('ItemEditor', { tripId, day, then: 'places' })}
    />
  );
}
