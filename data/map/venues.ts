import { clamp, round, uniqBy } from 'es-toolkit';

import { normalizeText, searchBy } from '../text/search';
import { lngNear } from './globe';
import type { Place, Venue } from './place';

export type PinnedVenue = Venue & { place: Place };

/** Five decimals of a degree are about a metre. */
const DECIMALS = 5;

const plainName = ({ name }: Venue): string => normalizeText(name.trim());

export const venueKey = (venue: Venue): string =>
  [venue.place?.lat, venue.place?.lng, plainName(venue)].join();

export const venueLabel = ({ name }: Venue): string => name.trim() || 'Pinned spot';

export const isPinned = (venue: Venue): venue is PinnedVenue => venue.place !== null;

export const isSameVenue = (one: Venue, other: Venue | undefined): boolean =>
  other !== undefined && venueKey(one) === venueKey(other);

/** Each venue once, in the order given. */
export const distinctVenues = (venues: (Venue | undefined)[]): Venue[] =>
  uniqBy(
    venues.filter((venue) => venue !== undefined),
    venueKey,
  ).filter((venue) => venue.place || plainName(venue));

/** A spot on the map as a venue. A map panned round the world gives longitudes beyond 180. */
export const spotAt = ({ lat, lng }: Place): PinnedVenue => ({
  name: '',
  place: { lat: round(clamp(lat, -90, 90), DECIMALS), lng: round(lngNear(lng, 0), DECIMALS) },
});

/** The used venues that match what is typed. A name is offered bare only if it was never pinned. */
export function venuesToOffer(used: Venue[], typed: Venue): Venue[] {
  const named = distinctVenues(used).filter(plainName);
  const pinnedNames = new Set(named.filter(isPinned).map(plainName));
  return searchBy(named, typed.name, ({ name }) => name)
    .filter((venue) => venue.place || !pinnedNames.has(plainName(venue)))
    .filter((venue) => !isSameVenue({ ...venue, place: venue.place ?? typed.place }, typed));
}
