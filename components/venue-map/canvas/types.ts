import type { ReactNode, Ref } from 'react';

import type { Frame } from '@/data/map/globe';
import type { Place, Venue } from '@/data/map/place';
import type { PinnedVenue } from '@/data/map/venues';

export type Camera = {
  centre: () => Place;
  panTo: (place: Place) => void;
  show: (frame: Frame) => void;
  /** Each step in doubles the scale. */
  zoomBy: (steps: number) => void;
};

/** A person, or a count of people or venues that are too close to tell apart. */
export type Badge = {
  key: string;
  place: Place;
  kind: 'person' | 'self' | 'people' | 'venues';
  text: string;
  label: string;
  onPress: () => void;
};

export type MapCanvasProps = {
  /** Where it opens. From then on only the person and the camera move it. */
  frame: Frame;
  pins: PinnedVenue[];
  chosen?: Venue;
  badges?: Badge[];
  /** Gets the whole zoom level, as the map opens and whenever that changes. */
  onZoom?: (zoom: number) => void;
  /** A picture that takes no gestures, so that a page can scroll over it. */
  still?: boolean;
  onPressPin?: (venue: Venue) => void;
  onPressMap?: (place: Place) => void;
  /** Controls, laid over the map once there is one. */
  children?: ReactNode;
  ref?: Ref<Camera>;
};
