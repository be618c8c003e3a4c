import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Destination } from '@/data/desk/destination';
import { useTrip } from '@/hooks/useTrip';
import type { Routes } from '@/navigation/routes';

type Reachable = {
  [Name in Destination['screen']]: { screen: Name } & Omit<Routes[Name], 'tripId'>;
}[Destination['screen']];

export function useFollow(): (destination: Destination) => void {
  const navigation = useNavigation();
  const { tripId } = useTrip();
  return ({ screen, ...params }: Reachable) =>
    navigation.dispatch(
      CommonActions.navigate(screen, { tripId, ...params }, { pop: screen === 'TripHome' }),
    );
}
