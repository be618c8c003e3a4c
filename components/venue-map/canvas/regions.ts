import { clamp } from 'es-toolkit';
import type { LatLng, Region } from 'react-native-maps';

import { centreOf, type Frame, lngNear } from '@/data/map/globe';
import type { Place } from '@/data/map/place';

import { WORLD_POINTS } from '../clusters';

/** About 50 m, in degrees. */
const SMALLEST_SPAN = 0.0005;

export const toLatLng = ({ lat, lng }: Place): LatLng => ({
  latitude: lat,
  longitude: lngNear(lng, 0),
});

export const toPlace = ({ latitude, longitude }: LatLng): Place => ({
  lat: latitude,
  lng: longitude,
});

export const toRegion = (frame: Frame): Region => ({
  ...toLatLng(centreOf(frame)),
  latitudeDelta: frame.north - frame.south,
  longitudeDelta: frame.east - frame.west,
});

/** Android reports a negative width while the 180th meridian is in view. */
export const mended = (region: Region): Region => ({
  ...region,
  longitudeDelta: region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0),
});

/** Stops short of the poles and of a whole turn, past which a region is not valid. */
export function zoomed(region: Region, steps: number): Region {
  const { latitude, latitudeDelta, longitudeDelta } = region;
  return {
    ...region,
    latitudeDelta: clamp(latitudeDelta / 2 ** steps, SMALLEST_SPAN, 2 * (90 - Math.abs(latitude))),
    longitudeDelta: clamp(longitudeDelta / 2 ** steps, SMALLEST_SPAN, 179),
  };
}

export const zoomOf = ({ longitudeDelta }: Region, width: number): number =>
  Math.floor(Math.log2((360 * width) / (WORLD_POINTS * longitudeDelta)));
