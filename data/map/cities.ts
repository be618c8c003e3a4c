// Over a megabyte, so the app reaches this file only through the browser's map, which loads late.
import { cityMapping } from 'city-timezones';
import { minBy, once, orderBy } from 'es-toolkit';

import { lineTo } from './globe';
import type { Place } from './place';

export type City = {
  id: number;
  name: string;
  countryCode: string;
  population: number;
  place: Place;
};

/** Some 7,000 cities and towns, largest first. */
export const allCities = once((): City[] =>
  orderBy(cityMapping, ['pop'], ['desc']).map(({ city, iso2, pop, lat, lng }, id) => ({
    id,
    name: city,
    countryCode: iso2,
    population: pop,
    place: { lat, lng },
  })),
);

/** A large city counts for more than a village that is a little nearer: Rome, not the Vatican. */
export const cityNear = (from: Place): City | undefined =>
  minBy(
    allCities(),
    ({ place, population }) => lineTo(from, place).metres / Math.log(Math.max(population, 100)),
  );
