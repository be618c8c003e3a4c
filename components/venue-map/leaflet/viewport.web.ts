import type { Map as Leaflet } from 'leaflet';

import { type Frame, lngNear } from '@/data/map/globe';
import type { Point, Size } from '@/data/map/labels';
import type { Place } from '@/data/map/place';

/** What a map showed when it last came to rest. */
export type Viewport = Size & {
  map: Leaflet;
  zoom: number;
  centre: Place;
  /** The view and a screen more on each side, which a drag can uncover. */
  reach: Frame;
  metresPerPoint: number;
  /** The world repeats sideways, and Leaflet draws a place only in the copy that it is given. */
  inSight: (place: Place) => Place;
  pointOf: (place: Place) => Point;
};

export function viewportOf(map: Leaflet): Viewport {
  const size = map.getSize();
  const zoom = map.getZoom();
  const centre = map.getCenter();
  const middle = map.project(centre, zoom);
  const origin = middle.subtract(size.divideBy(2));
  const reach = map.getBounds().pad(1);
  const inSight = ({ lat, lng }: Place): Place => ({ lat, lng: lngNear(lng, centre.lng) });
  return {
    map,
    zoom,
    centre,
    width: size.x,
    height: size.y,
    reach: {
      west: reach.getWest(),
      south: reach.getSouth(),
      east: reach.getEast(),
      north: reach.getNorth(),
    },
    metresPerPoint: centre.distanceTo(map.unproject(middle.add([1, 0]), zoom)),
    inSight,
    pointOf: (place) => map.project(inSight(place), zoom).subtract(origin),
  };
}
