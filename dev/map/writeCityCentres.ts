// Rewrites data/map/cityCentres.json, so that phones need no city database: npx tsx dev/map/writeCityCentres.ts
import { writeFileSync } from 'node:fs';

import { round, uniqBy } from 'es-toolkit';

import { allCities } from '@/data/map/cities';
import { normalizeText } from '@/data/text/search';
import { allCountries } from '@/data/trips/countries';

import { fromRoot } from '../process/root';

const MIN_POPULATION = 150_000;

function getCityCentres(countryCode: string): Record<string, number[]> {
  const cities = allCities().filter(
    (city) => city.countryCode === countryCode && city.population >= MIN_POPULATION,
  );
  // `allCities` is sorted by population, so the largest of two cities with one name is kept.
  return Object.fromEntries(
    uniqBy(cities, ({ name }) => normalizeText(name)).map(({ name, place }) => [
      normalizeText(name),
      [round(place.lat, 2), round(place.lng, 2)],
    ]),
  );
}

const lines = allCountries().map(
  ({ code }) => `  "${code}": ${JSON.stringify(getCityCentres(code))}`,
);
writeFileSync(fromRoot('data/map/cityCentres.json'), `{\n${lines.sort().join(',\n')}\n}\n`);
