import * as Location from 'expo-location';

import type { Fix } from '@/data/map/pings';

import { getPermissionState, type Permission } from './permission';

export const locationPermission: Permission = {
  check: async () => getPermissionState(await Location.getForegroundPermissionsAsync()),
  ask: async () => getPermissionState(await Location.requestForegroundPermissionsAsync()),
};

// Only browsers read `maximumAge`. Without it, Expo lets them give a fix of any age.
const FRESH_AND_EXACT = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export async function currentFix(): Promise<Fix> {
  const { coords } = await Location.getCurrentPositionAsync(FRESH_AND_EXACT);
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0 };
}
