import Supercluster from 'supercluster';

import type { Place } from '@/data/map/place';

/** Things too close together to be told apart at some zoom, or one thing that stands alone. */
export type Cluster<Thing> = { place: Place; things: Thing[] };

/** The world's width in points at zoom 0, on every map that the app uses. */
export const WORLD_POINTS = 256;
const DEEPEST_ZOOM = 22;

/** Sorts things once, and gives their clusters at any zoom. `radius` is in points. */
export function clustering<Thing>(
  things: Thing[],
  placeOf: (thing: Thing) => Place,
  radius: number,
): (zoom: number) => Cluster<Thing>[] {
  const index = new Supercluster<{ thing: Thing }, object>({
    radius,
    extent: WORLD_POINTS,
    maxZoom: DEEPEST_ZOOM,
  }).load(
    things.map((thing) => ({
      type: 'Feature',
      properties: { thing },
      geometry: { type: 'Point', coordinates: [placeOf(thing).lng, placeOf(thing).lat] },
    })),
  );

  return (zoom) =>
    index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const leaves =
        'cluster' in properties
          ? index.getLeaves(properties.cluster_id, Infinity)
          : [{ properties }];
      return { place: { lat, lng }, things: leaves.map((leaf) => leaf.properties.thing) };
    });
}
