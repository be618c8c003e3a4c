import { getAllCountries } from 'countries-and-timezones';
import { once, sortBy } from 'es-toolkit';

import { fold } from '../text/search';

export type Country = { code: string; name: string };

export const allCountries = once((): Country[] => {
  const inhabited = Object.values(getAllCountries()).filter(({ timezones }) => timezones.length);
  return sortBy(
    inhabited.map(({ id, name }) => ({ code: id, name })),
    [({ name }) => fold(name)],
  );
});

export const countryName = (code: string): string | undefined =>
  allCountries().find((country) => country.code === code)?.name;

export const isCountryCode = (code: string): boolean => countryName(code) !== undefined;

/** What supporters type when they look for a country whose official name is something else. */
export const otherCountryNames: Record<string, string> = {
  AE: 'UAE, Dubai, Abu Dhabi',
  CZ: 'Czech Republic',
  GB: 'UK, England, Scotland, Wales, Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA',
};
