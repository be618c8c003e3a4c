import { orderBy, range } from 'es-toolkit';
import { circle, type LatLng, layerGroup, polygon, polyline, svg, tileLayer } from 'leaflet';
import { useContext, useEffect, useState } from 'react';

import { centreOf, gapBetween } from '@/data/map/globe';
import { allOutlines } from '@/data/map/outlines';
import type { Place } from '@/data/map/place';
import { scaleMetres } from '@/data/map/scale';
import { usePalette } from '@/theme';

import { MapSettingsContext } from '../settings';
import type { Viewport } from './viewport.web';

const GRID_SQUARE = 64;
const RINGS = [1, 2, 3, 4];
/** Further out than this many metres to a ring, the outlines are guide enough. */
const WIDEST_RING = 20_000;

/** Small pieces come last, so that a country within another is drawn over it. */
const pieces = orderBy(allOutlines(), [({ ring }) => ring.length], ['desc']);

const landIn = ({ reach, inSight }: Viewport): Place[][] =>
  pieces
    .filter(({ frame }) => frame.east > frame.west && gapBetween(reach, frame) < 0)
    .map(({ ring, frame }) => {
      const centre = centreOf(frame);
      const turn = inSight(centre).lng - centre.lng;
      return turn === 0 ? ring : ring.map(({ lat, lng }) => ({ lat, lng: lng + turn }));
    });

/** Lines fixed to the ground, so that a map with no streets is still seen to move. */
function gridIn({ map, zoom, reach }: Viewport): LatLng[][] {
  const step = GRID_SQUARE * 2 ** (zoom - Math.ceil(zoom));
  const min = map.project([reach.north, reach.west], zoom).divideBy(step).floor();
  const max = map.project([reach.south, reach.east], zoom).divideBy(step).ceil();
  const at = (column: number, row: number): LatLng =>
    map.unproject([column * step, row * step], zoom);
  return [
    ...range(min.x, max.x).map((column) => [at(column, min.y), at(column, max.y)]),
    ...range(min.y, max.y).map((row) => [at(min.x, row), at(max.x, row)]),
  ];
}

type Props = {
  viewport: Viewport;
  /** Gets rings around it, as far apart as the scale is long. */
  ringed?: Place | null;
};

/** Land, a grid and rings. Street tiles cover them, so they show wherever a tile fails to load. */
export function Ground({ viewport, ringed }: Props): null {
  const { map } = viewport;
  const { tilesUrl } = useContext(MapSettingsContext);
  const palette = usePalette();
  const [renderer] = useState(() => svg({ pane: 'ground', padding: 1 }));

  useEffect(() => {
    if (!map.getPane('ground')) map.createPane('ground').style.zIndex = '0';
    const line = { renderer, interactive: false, weight: 1, color: palette.quiet };
    const land = { ...line, opacity: 0.35, fillColor: palette.ground, fillOpacity: 1 };
    const ground = layerGroup([
      ...landIn(viewport).map((ring) => polygon(ring, land)),
      polyline(gridIn(viewport), { ...line, opacity: 0.08 }),
    ]).addTo(map);
    return () => void ground.remove();
  }, [map, viewport, palette, renderer]);

  useEffect(() => {
    const step = scaleMetres(viewport.metresPerPoint);
    if (!ringed || step > WIDEST_RING) return;
    const line = { renderer, interactive: false, fill: false, weight: 1, color: palette.accent };
    const rings = layerGroup(
      RINGS.map((nth) =>
        circle(viewport.inSight(ringed), {
          ...line,
          radius: nth * step,
          opacity: 0.5 - nth * 0.09,
        }),
      ),
    ).addTo(map);
    return () => void rings.remove();
  }, [map, viewport, palette, renderer, ringed]);

  useEffect(() => {
    if (!tilesUrl) return;
    const streets = tileLayer(tilesUrl).addTo(map);
    return () => void streets.remove();
  }, [map, tilesUrl]);

  return null;
}
