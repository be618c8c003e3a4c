import { createContext, useContext } from 'react';
import { Platform } from 'react-native';

export type MapSettings = {
  hasAndroidKey: boolean;
  /** Street tiles for browsers, as an address with {z}, {x} and {y} in it. */
  tilesUrl?: string;
  tilesCredit?: string;
};

export const MapSettingsContext = createContext<MapSettings>({ hasAndroidKey: false });

/** Google's map crashes an Android app that was built without a key. */
export function useCanDrawMap(): boolean {
  const { hasAndroidKey } = useContext(MapSettingsContext);
  return hasAndroidKey || Platform.OS !== 'android';
}
