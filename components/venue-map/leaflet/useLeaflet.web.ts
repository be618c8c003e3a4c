import { Map as Leaflet, type MapOptions } from 'leaflet';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';

import type { Frame } from '@/data/map/globe';

import { cameraOf } from './camera.web';
import { type Viewport, viewportOf } from './viewport.web';

const OPTIONS: MapOptions = {
  attributionControl: false,
  zoomControl: false,
  minZoom: 2,
  maxZoom: 18,
  // Leaflet drops taps on the zoom buttons while it animates, and throws if it is removed meanwhile.
  zoomAnimation: false,
  trackResize: false,
};

/** Keeps a Leaflet map in the element, from the moment that it has a size to fit the frame to. */
export function useLeaflet(
  holder: RefObject<HTMLElement | null>,
  frame: Frame,
  hasTiles: boolean,
): Viewport | undefined {
  const [viewport, setViewport] = useState<Viewport>();
  const open = useEffectEvent((element: HTMLElement) => {
    // Tiles blur and show their seams between whole zooms.
    const map = new Leaflet(element, { ...OPTIONS, zoomSnap: hasTiles ? 1 : 0.25 });
    map.on('moveend', () => setViewport(viewportOf(map)));
    cameraOf(map).show(frame);
    return map;
  });

  useEffect(() => {
    const element = holder.current;
    if (!element) return;
    let map: Leaflet | undefined;
    const observer = new ResizeObserver(() => {
      // A screen beneath another stays in the page, with no size.
      if (element.clientHeight === 0) return;
      if (map) map.invalidateSize();
      else map = open(element);
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      map?.remove();
      setViewport(undefined);
    };
  }, [holder]);

  return viewport;
}
