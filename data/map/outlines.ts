// Several megabytes, so the app reaches this file only through the browser's map, which loads late.
import { once } from 'es-toolkit';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-10m.json';

import { boxOf, type Frame, lngNear } from './globe';
import type { Place } from './place';

/** One unbroken piece of a country. */
export type Outline = { isoNumber: string; ring: Place[]; frame: Frame };

/** The atlas jumps from 180 to -180 within Russia and Fiji, which a flat map draws as a stripe. */
function unbroken(positions: number[][]): Place[] {
  let last = positions[0]?.[0] ?? 0;
  return positions.map(([lng = 0, lat = 0]) => {
    last = lngNear(lng, last);
    return { lat, lng: last };
  });
}

export const allOutlines = once((): Outline[] =>
  feature(atlas, atlas.objects.countries).features.flatMap(({ id, geometry }) => {
    if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return [];
    const pieces = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    // The holes are left out, since each is another country with an outline of its own.
    return pieces.map(([edge = []]) => {
      const ring = unbroken(edge);
      return { isoNumber: String(id), ring, frame: boxOf(ring) };
    });
  }),
);
