import type { Place } from './place';

/** A box on the map. Across the 180th meridian `east` runs on past 180, so it is never below `west`. */
export type Frame = { west: number; south: number; east: number; north: number };

const METRES_PER_DEGREE = 111_195;

/** The same meridian, numbered so that it lies within half a turn of `near`. */
export const lngNear = (lng: number, near: number): number =>
  lng + 360 * Math.round((near - lng) / 360);

/** How long a degree of longitude is at this latitude, as a share of one at the equator. */
export const narrowingAt = (lat: number): number => Math.cos((lat * Math.PI) / 180);

export const centreOf = ({ west, south, east, north }: Frame): Place => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

export const boxOf = (places: Place[]): Frame =>
  places.reduce(
    (box, { lat, lng }) => ({
      west: Math.min(box.west, lng),
      south: Math.min(box.south, lat),
      east: Math.max(box.east, lng),
      north: Math.max(box.north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );

/** The box around places that may lie on both sides of the 180th meridian, as Fiji's do. */
export const shortestBoxOf = (places: Place[]): Frame =>
  boxOf(places.map(({ lat, lng }) => ({ lat, lng: lngNear(lng, places[0]?.lng ?? 0) })));

/** The degrees between two frames, which are negative when they overlap. */
export function gapBetween(one: Frame, other: Frame): number {
  const { lng } = centreOf(other);
  const turn = lngNear(lng, centreOf(one).lng) - lng;
  return Math.max(
    one.west - (other.east + turn),
    other.west + turn - one.east,
    one.south - other.north,
    other.south - one.north,
  );
}

/** The straight line to a place nearby, with its bearing in degrees clockwise from north. */
export function lineTo(from: Place, to: Place): { metres: number; bearing: number } {
  const north = to.lat - from.lat;
  const east = (lngNear(to.lng, from.lng) - from.lng) * narrowingAt(from.lat + north / 2);
  return {
    metres: Math.hypot(north, east) * METRES_PER_DEGREE,
    bearing: (Math.atan2(east, north) * 180) / Math.PI,
  };
}

const haversine = (degrees: number): number => Math.sin((degrees * Math.PI) / 360) ** 2;

/** The shortest way over the globe, which holds for someone who is still at home. */
export function metresBetween(from: Place, to: Place): number {
  const share =
    haversine(to.lat - from.lat) +
    narrowingAt(from.lat) * narrowingAt(to.lat) * haversine(to.lng - from.lng);
  return (Math.asin(Math.sqrt(Math.min(share, 1))) * 360 * METRES_PER_DEGREE) / Math.PI;
}
