import { divIcon, marker } from 'leaflet';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { Place } from '@/data/map/place';
import { size } from '@/theme';

import type { Viewport } from './viewport.web';

/** Leaflet stacks markers by their height on the screen, plus this. */
const LIFTS = { city: 0, venue: 10_000, chosen: 20_000, person: 30_000 } as const;

type Props = {
  viewport: Viewport;
  place: Place;
  layer: keyof typeof LIFTS;
  /** What a screen reader says. Without it the marker is decoration. */
  label?: string;
  /** How many points above the place its middle is. */
  rise?: number;
  onPress?: () => void;
  children: ReactNode;
};

/** Holds its children to a place. React draws them, since Leaflet would read a name as markup. */
export function Anchor({
  viewport,
  place,
  layer,
  label,
  rise = 0,
  onPress,
  children,
}: Props): ReactElement {
  const { map } = viewport;
  const { lat, lng } = viewport.inSight(place);
  const [origin] = useState(() => {
    const element = document.createElement('div');
    element.style.cssText = 'position: absolute; left: 50%; top: 50%';
    element.ariaHidden = 'true';
    return element;
  });
  const press = useEffectEvent(() => onPress?.());
  const interactive = onPress !== undefined;

  useEffect(() => {
    const icon = divIcon({
      html: origin,
      className: '',
      iconSize: [size.touch, size.touch],
      iconAnchor: [size.touch / 2, size.touch / 2 + rise],
    });
    const options = { icon, interactive, keyboard: interactive, zIndexOffset: LIFTS[layer] };
    const pin = marker([lat, lng], options)
      .on('click', () => press())
      .on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press())
      .addTo(map);
    if (label) {
      pin.getElement()?.setAttribute('role', interactive ? 'button' : 'img');
      pin.getElement()?.setAttribute('aria-label', label);
    }
    return () => void pin.remove();
  }, [map, lat, lng, layer, label, rise, interactive, origin]);

  return createPortal(children, origin);
}
