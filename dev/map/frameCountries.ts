// Rewrites data/map/countryFrames.json, so that phones need no outlines: npx tsx dev/map/frameCountries.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues, minBy, orderBy, round } from 'es-toolkit';
import { alpha2ToNumeric } from 'i18n-iso-countries';

import { allCities } from '@/data/map/cities';
import {
  boxOf,
  centreOf,
  type Frame,
  gapBetween,
  narrowingAt,
  shortestBoxOf,
} from '@/data/map/globe';
import { allOutlines, type Outline } from '@/data/map/outlines';
import { allCountries } from '@/data/trips/countries';

/** An island counts as mainland when it is this near, in degrees, and this share of its size. */
const NEAR = 2;
const SHARE = 0.02;
/** In degrees. The smallest countries would otherwise open on a street or two. */
const SMALLEST_MARGIN = 0.015;

const box = (west: number, south: number, east: number, north: number): Frame => ({
  west,
  south,
  east,
  north,
});

const EXCEPTIONS: Partial<Record<string, Frame>> = {
  // Too wide for a phone, so these open where most of their people live.
  CA: box(-128, 42, -52, 60),
  RU: box(27, 42, 66, 66),
  AQ: box(-75, -72, -53, -61),
  // Chains of atolls, with no mainland.
  MV: box(72.5, -0.8, 73.9, 7.2),
  TK: box(-172.6, -9.5, -171.1, -8.5),
  // The atlas draws these as parts of another country.
  BQ: box(-68.45, 12, -68.17, 12.33),
  CC: box(96.8, -12.22, 96.95, -12.05),
  CX: box(105.52, -10.59, 105.73, -10.4),
  GF: box(-54.7, 2, -51.5, 5.9),
  GP: box(-61.85, 15.8, -60.98, 16.55),
  MQ: box(-61.26, 14.37, -60.78, 14.9),
  RE: box(55.18, -21.42, 55.87, -20.84),
  SJ: box(10, 76.4, 28, 80.6),
  YT: box(45, -13.03, 45.32, -12.62),
};

const areaOf = ({ frame }: Outline): number =>
  (frame.east - frame.west) * (frame.north - frame.south) * narrowingAt(centreOf(frame).lat);

/** The land under the largest city, with each sizeable island that can be reached from it. */
function mainlandOf(code: string): Outline[] {
  const own = allOutlines().filter(({ isoNumber }) => isoNumber === alpha2ToNumeric(code));
  const pieces = orderBy(own, [areaOf], ['desc']);
  const city = allCities().find(({ countryCode }) => countryCode === code);
  const start = city
    ? minBy(pieces, ({ frame }) => gapBetween(frame, boxOf([city.place])))
    : pieces[0];
  if (!start) throw new Error(`The atlas has no outline of ${code}. Add it to EXCEPTIONS.`);

  const mainland = [start];
  const joins = (piece: Outline): boolean =>
    !mainland.includes(piece) &&
    mainland.every((part) => areaOf(piece) >= areaOf(part) * SHARE) &&
    mainland.some((part) => gapBetween(part.frame, piece.frame) < NEAR);
  for (let next = pieces.find(joins); next; next = pieces.find(joins)) mainland.push(next);
  return mainland;
}

function frameOf(code: string): Frame {
  const { west, south, east, north } = shortestBoxOf(mainlandOf(code).flatMap(({ ring }) => ring));
  const margin = Math.max((east - west) * 0.04, SMALLEST_MARGIN);
  const frame = box(west - margin, south - margin, east + margin, north + margin);
  return mapValues(frame, (degrees) => round(degrees, 2));
}

const lines = allCountries().map(({ code }) => {
  const sides = Object.entries(EXCEPTIONS[code] ?? frameOf(code));
  return `  "${code}": { ${sides.map(([side, degrees]) => `"${side}": ${degrees}`).join(', ')} }`;
});
writeFileSync(
  path.join(__dirname, '../../data/map/countryFrames.json'),
  `{\n${lines.sort().join(',\n')}\n}\n`,
);
