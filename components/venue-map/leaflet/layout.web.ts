import { compact, once, sortBy } from 'es-toolkit';

import { allCities, type City } from '@/data/map/cities';
import {
  type Box,
  boxOfDot,
  type Dot,
  firstFree,
  overlaps,
  placeLabels,
  type Size,
  spacesBeside,
} from '@/data/map/labels';
import type { Venue } from '@/data/map/place';
import { isSameVenue, type PinnedVenue, venueLabel } from '@/data/map/venues';
import { typeScale, type TypeVariant } from '@/theme';

import { BADGE_HEIGHT } from '../BadgeFace';
import type { Badge } from '../canvas/types';
import { CITY, PIN, riseOf } from './shapes';
import type { Viewport } from './viewport.web';

/** Each label's box is measured from the middle of its dot. */
export type Layout = {
  pins: { venue: PinnedVenue; isChosen: boolean; label?: Box }[];
  cities: { city: City; label: Box }[];
};

/** The clear space around a city's name, which keeps a whole country from filling with them. */
const CITY_SPACING = 24;
const MOST_CITIES = 28;
const SIGHTS = 46;
const SIGNPOST: Box = { x: 0, y: 0, width: 132, height: 34 };

const ruler = once(() => document.createElement('canvas').getContext('2d'));

function widthOf(text: string, variant: TypeVariant): number {
  const context = ruler();
  if (!context) return PIN.widestLabel;
  context.font = `${typeScale[variant].fontSize}px ${typeScale[variant].fontFamily}`;
  // Tabular figures are all as wide as a nought.
  return Math.ceil(context.measureText(text.replace(/\d/g, '0')).width) + 2;
}

/** The corners that the buttons, the scale and the credit lie over. */
const coveredIn = ({ width, height }: Size, still: boolean, hasSights: boolean): Box[] => [
  { x: width - 56, y: 0, width: 56, height: still ? 48 : 146 },
  { x: 0, y: height - 34, width: 108, height: 34 },
  hasSights
    ? { x: width - 164, y: height - 78, width: 164, height: 78 }
    : { x: width - 116, y: height - 22, width: 116, height: 22 },
];

const sightsIn = ({ width, height }: Size): Box => ({
  x: (width - SIGHTS) / 2,
  y: (height - SIGHTS) / 2,
  width: SIGHTS,
  height: SIGHTS,
});

function boxOfBadge(viewport: Viewport, badge: Badge): Box {
  const { x, y } = viewport.pointOf(badge.place);
  const width = widthOf(badge.text, 'label') + BADGE_HEIGHT;
  const above = riseOf(badge) + BADGE_HEIGHT / 2;
  return { x: x - width / 2, y: y - above, width, height: Math.max(above, BADGE_HEIGHT) };
}

const from = (dot: Dot, box: Box): Box => ({ ...box, x: box.x - dot.x, y: box.y - dot.y });

const spaced = ({ x, y, width, height }: Box): Box => ({
  x: x - CITY_SPACING,
  y: y - CITY_SPACING,
  width: width + CITY_SPACING * 2,
  height: height + CITY_SPACING * 2,
});

/** The largest cities that there is room to name. */
function placeCities(viewport: Viewport, covered: Box[]): Layout['cities'] {
  const view = { x: 0, y: 0, width: viewport.width, height: viewport.height };
  const taken = [...covered];
  return allCities().flatMap((city) => {
    const point = { ...viewport.pointOf(city.place), width: 1, height: 1 };
    if (!overlaps(point, view) || taken.some((box) => overlaps(box, point))) return [];
    const label = { width: widthOf(city.name, 'small'), height: CITY.labelHeight };
    const dot = { ...point, radius: CITY.radius, label };
    const space = firstFree(spacesBeside(dot), viewport, taken);
    if (!space) return [];
    taken.push(spaced(space));
    return { city, label: from(dot, space) };
  });
}

/** Finds room for the chosen venue's name, then for the other venues', then for cities'. */
export function layOut(
  viewport: Viewport,
  venues: PinnedVenue[],
  chosen: Venue | undefined,
  { still, hasSights, badges }: { still: boolean; hasSights: boolean; badges: Badge[] },
): Layout {
  const dots = sortBy(venues, [(venue) => !isSameVenue(venue, chosen)]).map((venue) => {
    const isChosen = isSameVenue(venue, chosen);
    const width = widthOf(venueLabel(venue), 'label') + PIN.labelPadding * 2;
    return {
      venue,
      isChosen,
      ...viewport.pointOf(venue.place),
      radius: isChosen ? PIN.chosenRoom : PIN.radius,
      label: {
        width: Math.min(width, PIN.widestLabel, viewport.width / 2 - PIN.chosenRoom - 8),
        height: PIN.labelHeight,
      },
    };
  });
  const covered = [
    ...coveredIn(viewport, still, hasSights),
    ...badges.map((badge) => boxOfBadge(viewport, badge)),
  ];
  const sights = hasSights ? [sightsIn(viewport)] : [];
  const labels = placeLabels(dots, viewport, [...covered, SIGNPOST, ...sights]);
  return {
    pins: dots.map((dot, index) => ({
      venue: dot.venue,
      isChosen: dot.isChosen,
      label: labels[index] && from(dot, labels[index]),
    })),
    cities: placeCities(viewport, [...covered, ...dots.map(boxOfDot), ...compact(labels)]).slice(
      0,
      MOST_CITIES,
    ),
  };
}
