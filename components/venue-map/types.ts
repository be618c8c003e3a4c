import type { Destination, Venue } from '@/data/map/place';

export type VenueMapProps = {
  /** Where the map opens while nothing has a pin. */
  destination: Destination;
  venues: Venue[];
  /** The venue that stands out, and that the map opens on. */
  chosen?: Venue;
  /** Gets the venue whose pin was tapped, or a spot with no name. */
  onPick?: (venue: Venue) => void;
  /** `full` fills its parent. `small` is a card that opens the full map in a sheet. */
  form?: 'small' | 'full';
};
