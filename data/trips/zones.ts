import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb';

import { normalizeText } from '../text/search';

export type ZoneChoice = { value: string; label: string };

/** Countries whose other zones are on far islands or borders. */
const mainlandZones = [
  'America/Guayaquil',
  'America/Santiago',
  'Asia/Shanghai',
  'Europe/Kyiv',
  'Europe/Lisbon',
  'Europe/Madrid',
  'Pacific/Auckland',
  'Pacific/Port_Moresby',
  'Pacific/Tahiti',
];

/** Sporting cities that are not among their zone's four largest. */
const hostCities: Record<string, string[]> = {
  'America/Los_Angeles': ['Las Vegas', 'Seattle', 'Indian Wells', 'Pebble Beach'],
  'America/Chicago': ['Austin', 'Nashville', 'New Orleans', 'Kansas City'],
  'America/New_York': ['New York', 'Miami', 'Boston', 'Atlanta', 'Augusta', 'Orlando'],
};

const zonesOf = (country: string): RawTimeZone[] =>
  rawTimeZones.filter(({ countryCode }) => countryCode === country);

/** "Pacific Time (Los Angeles)". */
export function zoneName(zone: string): string {
  const known =
    rawTimeZones.find(({ name }) => name === zone) ??
    rawTimeZones.find(({ group }) => group.includes(zone));
  return known ? `${known.alternativeName} (${known.mainCities[0]})` : 'Local time';
}

export const zoneChoices = (countryCode: string): ZoneChoice[] =>
  zonesOf(countryCode).map(({ name }) => ({ value: name, label: zoneName(name) }));

/** Gives nothing in a wide country for a city it does not know, since a guess can be hours out. */
export function suggestZone(countryCode: string, city: string): string | undefined {
  const zones = zonesOf(countryCode);
  const hasCity = ({ name, mainCities }: RawTimeZone): boolean =>
    [...mainCities, ...(hostCities[name] ?? [])].some(
      (each) => normalizeText(each) === normalizeText(city.trim()),
    );
  return (
    zones.find(hasCity) ??
    zones.find(({ name }) => zones.length === 1 || mainlandZones.includes(name))
  )?.name;
}
