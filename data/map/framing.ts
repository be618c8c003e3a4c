import { clamp } from 'es-toolkit';

import { normalizeText } from '../text/search';
import cityCentres from './cityCentres.json';
import countryFrames from './countryFrames.json';
import { centreOf, type Frame, narrowingAt, shortestBoxOf } from './globe';
import type { Destination, Place, Venue } from './place';

const COUNTRIES: Partial<Record<string, Frame>> = countryFrames;
/** `[lat, lng]` by country code, then by normalized city name. */
const CITIES: Partial<Record<string, Record<string, number[]>>> = cityCentres;
const WORLD: Frame = { west: -120, south: -50, east: 150, north: 65 };

/** Room for the pins at the edge and their labels, as a multiple of what the pins span. */
const ROOM = 1.4;
/** About 3 km, in degrees of latitude, so that a lone pin has its neighbourhood around it. */
const SMALLEST_SPAN = 0.027;
/** About 17 km, in degrees of latitude. */
const CITY_SPAN = 0.15;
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

export const getCountryFrame = (countryCode: string): Frame => COUNTRIES[countryCode] ?? WORLD;

function findCityCentre({ countryCode, city }: Destination): Place | undefined {
  const centresByName = new Map(Object.entries(CITIES[countryCode] ?? {}));
  const [lat, lng] = centresByName.get(normalizeText(city)) ?? [];
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Frames the first that has coordinates of: `chosen`, `venues`, the city and the country. */
export function getOpeningFrame(destination: Destination, venues: Venue[], chosen?: Venue): Frame {
  const places = chosen?.place ? [chosen.place] : venues.flatMap(({ place }) => place ?? []);
  if (places.length > 0) return frameAround(places);
  const cityCentre = findCityCentre(destination);
  return cityCentre
    ? frameAround([cityCentre], CITY_SPAN)
    : getCountryFrame(destination.countryCode);
}
