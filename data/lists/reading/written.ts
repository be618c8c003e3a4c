import { compact, partition, trim, uniq } from 'es-toolkit';

import type { ListField } from './fields';
import { groupKindOf, isDietFlagHeading, isFollowUpHeading, saysMobile } from './headings';
import type { Layout } from './layout';
import { buildFullName, stripListMarker } from './names';
import { isPlaceholder, type Row, tidy } from './rows';

export type GuestField = Exclude<
  ListField,
  'firstName' | 'middleName' | 'lastName' | 'secondSurname' | 'phoneKind' | 'diallingCode'
>;

export const DATE_FIELDS: GuestField[] = ['checkIn', 'checkOut', 'dateIn', 'dateOut'];

/** What a row says for each field, gathered from its columns and not yet checked. */
export type Written = Record<GuestField, string>;

type Cell = { text: string; heading: string };

const NOTHING =
  /^(na|no|none|nil|null|nan|0|x|pending|not (applicable|known|provided|required)|no (e-?mail|phone|mobile))\.?$/i;
const NOT_FLYING =
  /^\D*\b(own|self|driv(e|es|ing)|car|train|rail|eurostar|coach|local|no flights?|not flying)\b\D*$/i;
const NOT_YET_NUMBERED = /^tbc \d+$/i;
/** Google's "* myContacts" and "Imported on 1/5", and Mews's per-booking "Holt-5-3-A1B2". */
const GENERATED_GROUP = /^\* |^import\S+ (\S\S )?\d+[./-]\d|-\d\d?-\d\d?-[\dA-F]{4}$/i;
const AFFIRMATIVE = /^(y|yes|x|1|true|ja|oui|s[iíì]|[✓✔☑✅]\ufe0f?)$/i;
const NEGATIVE = /^(n|nope|false|nein|keine|non|aucune?|ningun[ao]|nessun[ao])\.?$/i;
const FLIGHT_AND_SUFFIX = /^(\w\w ?\d{1,4})(?:,| -| on)? (.+)$/i;
/** "10.05" is excluded, since it may be a time. */
const DATE_START =
  /^(\d\d?\/\d|\d\d?[.-]\d\d?[.-]|\d{4}-\d\d-|(\w{3} )?\d\d?(\w\w)?[ -]?[a-z]{3})/i;
const FLIGHT_IN_TEXT = /\b[A-Z]{2} ?\d/;
const EXCHANGE_PATH = /^\/o=/i;
const NUMBER_IN_TEXT = /\(?\+?\d[\d ().,+E-]{5,}\d/;

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** Google puts several values in a cell, and some programs write every number as 412.0. */
const firstOf = ([cell]: Cell[]): string =>
  oneLine(cell?.text.split(' ::: ')[0] ?? '').replace(/^(\d{3,})[.,]00?$/, '$1');

/** For an Exchange contact, Outlook exports an X.500 path, with the address in the display name. */
function selectEmail(cells: Cell[]): string {
  const candidates = cells.flatMap(({ text, heading }) => {
    const address = /display/i.test(heading) ? /[^\s(]+@[^\s)]+/.exec(text)?.[0] : text;
    return address ? { text: address, heading } : [];
  });
  const [paths, addresses] = partition(candidates, ({ text }) => EXCHANGE_PATH.test(text));
  return firstOf([...addresses, ...paths]).replace(/^[^@]*<|^mailto:|>?[;,]?$/gi, '');
}

/** Prefers a mobile, and prefixes `diallingCode` to a number in national format. */
function selectPhone(cells: Cell[], diallingCode: string): string {
  const phones = cells.filter(({ heading }) => !/fax|pager/i.test(heading));
  const mobilesFirst = partition(phones, ({ heading }) => saysMobile(heading)).flat();
  const number = firstOf(mobilesFirst).replace(/^tel:| \([a-z]+\)$/gi, '');
  const [code] = /[1-9]\d*/.exec(diallingCode) ?? [];
  const isNationalFormat = /^\(?(?!00)\d/.test(number);
  return code && isNationalFormat ? `+${code} ${number}` : number;
}

/** "Yes" under the heading "Nut allergy" gives "Nut allergy". */
function parseDietCell({ text, heading }: Cell): string[] {
  const flagName = isDietFlagHeading(heading) ? trim(heading, ['?', ':']) : '';
  if (flagName && AFFIRMATIVE.test(text)) return [flagName];
  if (NOTHING.test(text) || NEGATIVE.test(text)) return [];
  return (flagName ? `${flagName}: ${text}` : text).split(/\s*\n\s*/);
}

/** Omits a bare "Yes" if a follow-up cell gives the details. */
function joinDiets(cells: Cell[]): string {
  const diets = uniq(cells.flatMap(parseDietCell));
  const hasFollowUp = cells.some(({ heading }) => isFollowUpHeading(heading));
  return diets.filter((diet) => !(hasFollowUp && AFFIRMATIVE.test(diet))).join('; ');
}

/** Returns [flight, date]. If `dateCell` is empty, `flightCell` may hold both: "BA552 on 5 Mar". */
function splitFlightAndDate(flightCell: string, dateCell: string): [string, string] {
  const [, flight = '', suffix = ''] = FLIGHT_AND_SUFFIX.exec(flightCell) ?? [];
  const isDateSuffix = DATE_START.test(suffix) && !FLIGHT_IN_TEXT.test(suffix);
  if (isDateSuffix && !dateCell) return [flight, suffix];
  return [flightCell.replace(NOT_FLYING, ''), dateCell.replace(NOT_FLYING, '')];
}

/** Under "Coach", an "A" is the group "Coach A". */
const parseGroups = ({ text, heading }: Cell): string[] =>
  compact(text.split(/:::|[;,|\n]/).map((group) => group.trim()))
    .filter((group) => !GENERATED_GROUP.test(group))
    .map((group) => (group.length > 2 ? group : `${groupKindOf(heading)} ${group}`.trim()));

/** One cell often holds both, as in "Jo Holt, 020 7946 0099". */
function emergencyContact(
  text: string,
  phone: string,
): Pick<Written, 'emergencyName' | 'emergencyPhone'> {
  const [number] = NUMBER_IN_TEXT.exec(text) ?? [];
  if (phone || !number) return { emergencyName: text, emergencyPhone: phone };
  const isBracketed = number.startsWith('(') && !number.includes(')');
  const name = text.replace(isBracketed ? `${number})` : number, '');
  return {
    emergencyName: trim(oneLine(name), [...' ,;:/-–·']),
    emergencyPhone: isBracketed ? number.slice(1) : number,
  };
}

export function extractFields({ cells }: Row, { header, columns }: Layout): Written {
  const filled = columns.flatMap((field, index) => {
    const text = field ? tidy(cells[index]) : '';
    // Google heads its numbers "Phone 1" and says in the column before which is the mobile.
    const heading = columns[index - 1] === 'phoneKind' ? cells[index - 1] : header?.cells[index];
    return isPlaceholder(text) ? [] : { field, text, heading: heading ?? '' };
  });
  const getCells = (field: ListField): Cell[] => filled.filter((cell) => cell.field === field);
  const getNonBlankCells = (field: ListField): Cell[] =>
    getCells(field).filter(({ text }) => !NOTHING.test(text));
  const getValue = (field: ListField): string => firstOf(getNonBlankCells(field));
  // NOTHING does not apply, since Na and Nil are names.
  const getNamePart = (field: ListField): string => stripListMarker(firstOf(getCells(field)));
  const [flightIn, dateIn] = splitFlightAndDate(getValue('flightIn'), getValue('dateIn'));
  const [flightOut, dateOut] = splitFlightAndDate(getValue('flightOut'), getValue('dateOut'));

  return {
    name: buildFullName({
      whole: getNamePart('name'),
      first: getNamePart('firstName'),
      middle: getValue('middleName'),
      last: `${getNamePart('lastName')} ${getValue('secondSurname')}`.trim(),
    }),
    email: selectEmail(getNonBlankCells('email')),
    phone: selectPhone(getNonBlankCells('phone'), getValue('diallingCode')),
    company: getValue('company'),
    jobTitle: getValue('jobTitle'),
    dietary: joinDiets(getCells('dietary')),
    ...emergencyContact(getValue('emergencyName'), getValue('emergencyPhone')),
    rsvp: firstOf(getCells('rsvp')),
    groups: getNonBlankCells('groups').flatMap(parseGroups).join('; '),
    package: getValue('package'),
    host: buildFullName({ whole: getValue('host'), first: '', middle: '', last: '' }),
    hotel: getValue('hotel'),
    room: getValue('room')
      .replace(NOT_YET_NUMBERED, '')
      .replace(/^(room |#)(?=\d)/i, ''),
    roomType: getValue('roomType'),
    checkIn: getValue('checkIn'),
    checkOut: getValue('checkOut'),
    flightIn,
    dateIn,
    flightOut,
    dateOut,
  };
}
