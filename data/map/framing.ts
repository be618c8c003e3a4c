import { clamp } from 'es-toolkit';

import countryFrames from './countryFrames.json';
import { centreOf, type Frame, narrowingAt, shortestBoxOf } from './globe';
import type { Place, Venue } from './place';

const COUNTRIES: Partial<Record<string, Frame>> = countryFrames;
const WORLD: Frame = { west: -120, south: -50, east: 150, north: 65 };

/** Room for the pins at the edge and their labels, as a multiple of what the pins span. */
const ROOM = 1.4;
/** About 3 km, in degrees of latitude, so that a lone pin has its neighbourhood around it. */
const SMALLEST_SPAN = 0.027;
/** Flat maps end here. */
const LAST_LATITUDE = 85;

export function frameAround(places: Place[], smallestSpan = SMALLEST_SPAN): Frame {
  const box = shortestBoxOf(places);
  const { lat, lng } = centreOf(box);
  const height = Math.max((box.north - box.south) * ROOM, smallestSpan);
  const middle = clamp(lat, -LAST_LATITUDE, LAST_LATITUDE);
  const width = clamp((box.east - box.west) * ROOM, smallestSpan / narrowingAt(middle), 359);
  return {
    west: lng - width / 2,
    south: Math.max(middle - height / 2, -LAST_LATITUDE),
    east: lng + width / 2,
    north: Math.min(middle + height / 2, LAST_LATITUDE),
  };
}

/** What a map opens on: the chosen venue, or else all that have a pin, or else the country. */
export function openingFrame(countryCode: string, venues: Venue[], chosen?: Venue): Frame {
  const places = chosen?.place ? [chosen.place] : venues.flatMap(({ place }) => place ?? []);
  return places.length > 0 ? frameAround(places) : (COUNTRIES[countryCode] ?? WORLD);
}
