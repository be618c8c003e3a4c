import { getTimezonesForCountry } from 'countries-and-timezones';
import { sortBy } from 'es-toolkit';

import { fold } from '../text/search';
import { countryName } from './countries';

export type ZoneChoice = { value: string; label: string };

/** Where a country has several zones, the one that most trips go to. */
const mainZones: Record<string, string> = {
  AU: 'Australia/Sydney',
  BR: 'America/Sao_Paulo',
  CA: 'America/Toronto',
  CL: 'America/Santiago',
  CY: 'Asia/Nicosia',
  ES: 'Europe/Madrid',
  GL: 'America/Nuuk',
  KI: 'Pacific/Tarawa',
  MN: 'Asia/Ulaanbaatar',
  MX: 'America/Mexico_City',
  PF: 'Pacific/Tahiti',
  PG: 'Pacific/Port_Moresby',
  PT: 'Europe/Lisbon',
  RU: 'Europe/Moscow',
  US: 'America/New_York',
  UZ: 'Asia/Tashkent',
};

export const cityOf = (zone: string): string =>
  zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** A neighbour's zone is offered only where the country has none of its own. */
function zonesOf(countryCode: string): string[] {
  const zones = getTimezonesForCountry(countryCode) ?? [];
  const own = zones.filter(({ countries }) => countries[0] === countryCode);
  return (own.length > 0 ? own : zones).map(({ name }) => name);
}

export function zoneChoices(countryCode: string): ZoneChoice[] {
  const zones = zonesOf(countryCode);
  const choices = zones.map((zone) => ({
    value: zone,
    label: `${zones.length === 1 ? countryName(countryCode) : cityOf(zone)} time`,
  }));
  return sortBy(choices, ['label']);
}

export function suggestZone(countryCode: string, city: string): string | undefined {
  const zones = zonesOf(countryCode);
  const ofThatCity = zones.find((zone) => fold(cityOf(zone)) === fold(city.trim()));
  return ofThatCity ?? mainZones[countryCode] ?? zones[0];
}
