import { isTimeZone } from '@/data/time/zoned';

import { allCountries } from '../countries';
import { suggestZone, zoneChoices } from '../zones';

test('every country suggests one of the zones that it offers, and all of those work', () => {
  const faulty = allCountries().filter(({ code }) => {
    const zones = zoneChoices(code).map(({ value }) => value);
    return !zones.includes(suggestZone(code, '')) || !zones.every(isTimeZone);
  });
  expect(allCountries().length).toBeGreaterThan(240);
  expect(faulty).toEqual([]);
});

test.each([
  ['GB', 'Cardiff', 'Europe/London'],
  ['DE', 'Munich', 'Europe/Berlin'],
  ['ES', 'Barcelona', 'Europe/Madrid'],
  ['US', '', 'America/New_York'],
  ['US', ' los angeles ', 'America/Los_Angeles'],
  ['AU', 'Perth', 'Australia/Perth'],
  ['MX', 'Cancún', 'America/Cancun'],
])('%s with the city "%s" suggests %s', (country, city, zone) => {
  expect(suggestZone(country, city)).toBe(zone);
});

test('a zone shared with a neighbour goes by the country’s own name', () => {
  expect(zoneChoices('MC')).toMatchObject([{ label: 'Monaco time' }]);
});

test('no country gives no zone', () => {
  expect([zoneChoices(''), suggestZone('', 'Rome')]).toEqual([[], undefined]);
});
