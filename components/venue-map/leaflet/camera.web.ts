import type { Map as Leaflet } from 'leaflet';

import { lngNear } from '@/data/map/globe';

import type { Camera } from '../canvas/types';

export const cameraOf = (map: Leaflet): Camera => ({
  centre: () => map.getCenter(),
  panTo: ({ lat, lng }) => map.panTo({ lat, lng: lngNear(lng, map.getCenter().lng) }),
  show: ({ west, south, east, north }) =>
    map.fitBounds([
      [south, west],
      [north, east],
    ]),
  zoomBy: (steps) => map.setZoom(map.getZoom() + steps),
});
