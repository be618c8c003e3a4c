import { rawTimeZones } from '@vvo/tzdb';
import { once, sortBy, uniqBy } from 'es-toolkit';

import { normalizeText } from '../text/search';

export type Country = { code: string; name: string };

export const allCountries = once((): Country[] => {
  const countries = rawTimeZones.map((zone) => ({
    code: zone.countryCode,
    name: zone.countryName.replace(/^The /, ''),
  }));
  return sortBy(
    uniqBy(countries, ({ code }) => code),
    [({ name }) => normalizeText(name)],
  );
});

export const countryName = (code: string): string | undefined =>
  allCountries().find((country) => country.code === code)?.name;

export const isCountryCode = (code: string): boolean => countryName(code) !== undefined;

/** What supporters type when they look for a country that is listed as something else. */
export const otherCountryNames: Record<string, string> = {
  AE: 'UAE, Dubai, Abu Dhabi',
  CZ: 'Czech Republic',
  GB: 'UK, England, Scotland, Wales, Northern Ireland',
  NL: 'Holland',
  TR: 'Türkiye',
  US: 'US, USA, America',
};
