import { dotted } from '@/data/text/join';
import { searchBy } from '@/data/text/search';
import { isTimeZone } from '@/data/time/zoned';

import { allCountries, otherCountryNames } from '../countries';
import { suggestZone, zoneChoices } from '../zones';

test('every country offers zones that work, and one that has a single zone suggests it', () => {
  const faulty = allCountries().filter(({ code }) => {
    const zones = zoneChoices(code).map(({ value }) => value);
    return !zones.every(isTimeZone) || (zones.length < 2 && !zones.includes(suggestZone(code, '')));
  });
  expect(allCountries().length).toBeGreaterThan(240);
  expect(faulty).toEqual([]);
});

test.each([
  ['GB', 'Cardiff', 'Europe/London'],
  ['DE', 'Munich', 'Europe/Berlin'],
  ['MC', '', 'Europe/Monaco'],
  ['ES', 'Jerez', 'Europe/Madrid'],
  ['US', ' los angeles ', 'America/Los_Angeles'],
  ['US', 'Las Vegas', 'America/Los_Angeles'],
  ['AU', 'Perth', 'Australia/Perth'],
  ['AU', 'Melbourne', 'Australia/Sydney'],
  ['MX', 'Cancun', 'America/Cancun'],
  ['US', 'Portland', undefined],
  ['', 'Rome', undefined],
])('%s with the city "%s" suggests %s', (country, city, zone) => {
  expect(suggestZone(country, city)).toBe(zone);
});

test('zones go by the names that people use', () => {
  expect(zoneChoices('US')).toContainEqual({
    value: 'America/Chicago',
    label: 'Central Time (Chicago)',
  });
});

test.each([
  ['United States', 'US'],
  ['us', 'US'],
  ['UK', 'GB'],
  ['india', 'IN'],
  ['ireland', 'IE'],
  ['ger', 'DE'],
])('a search for "%s" lists %s first', (query, code) => {
  const [first] = searchBy(allCountries(), query, (it) =>
    dotted(it.name, otherCountryNames[it.code]),
  );
  expect(first.code).toBe(code);
});
