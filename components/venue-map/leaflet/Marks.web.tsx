import { type ReactElement, useContext } from 'react';

import { venueKey, venueLabel } from '@/data/map/venues';

import type { MapCanvasProps } from '../canvas/types';
import { MapSettingsContext } from '../settings';
import { Anchor } from './Anchor.web';
import { BadgeMark } from './BadgeMark';
import { CityMark } from './CityMark';
import { layOut } from './layout.web';
import { PinMark } from './PinMark';
import { Signpost } from './Signpost';
import { riseOf } from './shapes';
import type { Viewport } from './viewport.web';

type Props = Pick<MapCanvasProps, 'pins' | 'chosen' | 'badges' | 'still' | 'onPressPin'> & {
  viewport: Viewport;
  /** A map that picks has sights at its centre, which labels keep clear of. */
  hasSights: boolean;
};

/** The venues' pins, and on a map with no streets, cities to tell where they are. */
export function Marks({
  viewport,
  pins,
  chosen,
  badges = [],
  still = false,
  hasSights,
  onPressPin,
}: Props): ReactElement {
  const hasStreets = Boolean(useContext(MapSettingsContext).tilesUrl);
  const layout = layOut(viewport, pins, chosen, { still, hasSights, badges });
  return (
    <>
      {layout.pins.map(({ venue, isChosen, label }) => (
        <Anchor
          key={venueKey(venue)}
          viewport={viewport}
          place={venue.place}
          layer={isChosen ? 'chosen' : 'venue'}
          label={venueLabel(venue)}
          // While picking, taps go through the chosen pin, so that it can be moved by a little.
          onPress={onPressPin && !(isChosen && hasSights) ? () => onPressPin(venue) : undefined}
        >
          <PinMark name={venueLabel(venue)} isChosen={isChosen} label={label} />
        </Anchor>
      ))}
      {badges.map((badge) => (
        <Anchor
          key={badge.key}
          viewport={viewport}
          place={badge.place}
          layer={badge.kind === 'venues' ? 'venue' : 'person'}
          label={badge.label}
          rise={riseOf(badge)}
          onPress={badge.onPress}
        >
          <BadgeMark kind={badge.kind} text={badge.text} />
        </Anchor>
      ))}
      {!hasStreets &&
        layout.cities.map(({ city, label }) => (
          <Anchor key={city.id} viewport={viewport} place={city.place} layer="city">
            <CityMark name={city.name} label={label} />
          </Anchor>
        ))}
      {!hasStreets && layout.cities.length === 0 && <Signpost from={viewport.centre} />}
    </>
  );
}
