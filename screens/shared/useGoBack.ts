import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useContext } from 'react';

import { OpenTripContext } from '@/hooks/useTrip';

/** A screen within a trip goes back to that trip, even when a link or a restart opened it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const tripId = useContext(OpenTripContext)?.tripId;
  return () => {
    const routes = navigation.getState()?.routes ?? [];
    // A slow answer can arrive after the user has left by themselves.
    if (routes.at(-1)?.key !== key) return;
    if (tripId === undefined || routes.some(({ name }) => name === 'TripHome')) navigation.goBack();
    else navigation.dispatch(StackActions.replace('TripHome', { tripId }));
  };
}
