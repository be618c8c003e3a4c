import { compact, deburr, findKey, range, words } from 'es-toolkit';

import { normalizeText } from '../../text/search';
import type { Columns, ListField } from './fields';
import { mostly, type Row, sampleOf } from './rows';

const FLIGHT = /\b(flights?|flt|flug|flugnummer|vol|volo|vuelo|voo|vlucht)\b/;
const DATE = /\b(date|day|datum|data|fecha)\b/;
const WAYS = {
  home: /\b(return(ing|s)?|home(ward)?|back|ruck|retour|ritorno|vuelta|regreso)\b/,
  outbound: /\b(outbound|outward)\b/,
  inbound: /\binbound\b/,
  in: /\b(in|incoming|arr|arriv(al|es?|ing|ee|o)|hin|anreise|ankunft|aller|andata|ida|llegada|entrada|chegada|aankomst)\b/,
  out: /\b(out|outgoing|dep|depart(ure|s|ing)?|leav(es|ing)|abreise|partenza|salida|partida|vertrek)\b/,
};
const FILLER = /^(n[or]?|num|number|code|details|of|on|d[eiu]?|[12])$/;
const ASIDE = /\([^)]*(dd|yy|if |optional|e\.g)[^)]*\)|(\/|&|\band) ?time/gi;
const KNOWN = [FLIGHT, DATE, FILLER, ...Object.values(WAYS)];

const FLIGHT_VALUE = /^([a-z][a-z\d]|\d[a-z])[ -]?\d/i;
const NO_DATE_VALUE = /^(\D*|\d\d?:\d\d(:\d\d)?\D*)$/;

type Way = keyof typeof WAYS;
type Travel = { holds?: 'flight' | 'date'; way?: Way };

/** What a heading such as "Return flight no." says. "Arrival airport" gives nothing. */
export function travelHeading(heading: string): Travel | undefined {
  const parts = words(deburr(heading).replace(ASIDE, ''))
    .flatMap((word) => normalizeText(word).split(/(flight|flugnummer|flug|date|datum)/))
    .filter((part) => part && part !== 's');
  if (!parts.every((part) => KNOWN.some((pattern) => pattern.test(part)))) return undefined;
  const text = parts.join(' ');
  const way = findKey(WAYS, (pattern) => pattern.test(text));
  if (DATE.test(text)) return { holds: 'date', way };
  return FLIGHT.test(text) ? { holds: 'flight', way } : way && { way };
}

/** "Out" is the way there beside a "return", and "outbound" is unless it follows "inbound". */
function isWayThere(column: Travel, all: Travel[]): boolean {
  const alike = all.filter(({ holds }) => (holds === 'flight') === (column.holds === 'flight'));
  const later = all.slice(all.indexOf(column));
  const has = (columns: Travel[], wanted: Way): boolean =>
    columns.some(({ way }) => way === wanted);
  const startsOutbound =
    all.find(({ way }) => way === 'in' || way?.endsWith('bound'))?.way === 'outbound';
  switch (column.way) {
    case 'out':
      return has(alike, 'home') || (has(later, 'home') && !has(alike, 'in'));
    case 'outbound':
      return startsOutbound || has(all, 'home');
    case 'inbound':
      return !startsOutbound;
    default:
      return column.way === 'in';
  }
}

/** Finds the flights and their dates, whose headings make sense only beside each other. */
export function travelColumns(headings: string[], rows: Row[]): Columns {
  const travel = headings.map(travelHeading);

  const columns = travel.map((column, index): ListField | null => {
    if (!column?.way) return null;
    const values = sampleOf(rows, index);
    if (!column.holds && mostly(values, NO_DATE_VALUE)) return null;
    const holds = column.holds ?? (mostly(values, FLIGHT_VALUE) ? 'flight' : 'date');
    return `${holds}${isWayThere(column, compact(travel)) ? 'In' : 'Out'}`;
  });

  const bare = (holds: Travel['holds']): number[] =>
    range(travel.length).filter((index) => travel[index]?.holds === holds && !columns[index]);
  for (const index of bare('flight')) {
    const isHome =
      columns.includes('flightIn') ||
      (columns[index - 1] === 'dateOut' && !columns.includes('dateIn'));
    columns[index] = isHome ? 'flightOut' : 'flightIn';
  }
  for (const index of bare('date')) {
    const flights = [-1, 1, -2, -3]
      .map((step) => columns[index + step])
      .filter((field) => field?.startsWith('flight'));
    const dates = flights.map((flight): ListField =>
      flight === 'flightIn' ? 'dateIn' : 'dateOut',
    );
    columns[index] = dates.find((field) => !columns.includes(field)) ?? null;
  }
  return columns;
}
