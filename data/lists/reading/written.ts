import { compact, partition, trim, uniq } from 'es-toolkit';

import type { ListField } from './fields';
import { groupKindOf, saysMobile } from './headings';
import type { Layout } from './layout';
import { nameFrom } from './names';
import { isPlaceholder, type Row, tidy } from './rows';

export type GuestField = Exclude<ListField, 'firstName' | 'middleName' | 'lastName' | 'phoneKind'>;

/** What a row says for each field, gathered from its columns and not yet checked. */
export type Written = Record<GuestField, string>;

type Cell = { text: string; heading: string };

const NOTHING =
  /^(na|no|none|nil|null|nan|0|x|pending|not (applicable|known|provided|required)|no (e-?mail|phone|mobile))\.?$/i;
const NOT_FLYING =
  /^\D*\b(own|self|driv(e|es|ing)|car|train|rail|eurostar|coach|local|no flights?|not flying)\b\D*$/i;
const NOT_YET_NUMBERED = /^tbc \d+$/i;
const GOOGLES_OWN_LABEL = /^(\* |imported (on )?\d)/i;
const NUMBER_IN_TEXT = /\(?\+?\d[\d ().,+E-]{5,}\d/;

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** Google puts several values in a cell, and some programs write every number as 412.0. */
const firstOf = ([cell]: Cell[]): string =>
  oneLine(cell?.text.split(' ::: ')[0] ?? '').replace(/^(\d{3,})[.,]00?$/, '$1');

function bestPhone(cells: Cell[]): string {
  const phones = cells.filter(({ heading }) => !/fax|pager/i.test(heading));
  const mobilesFirst = partition(phones, ({ heading }) => saysMobile(heading)).flat();
  return firstOf(mobilesFirst).replace(/^tel:/i, '');
}

/** Under "Coach", an "A" is the group "Coach A". */
const groupsIn = ({ text, heading }: Cell): string[] =>
  compact(text.split(/:::|[;,|\n]/).map((group) => group.trim()))
    .filter((group) => !GOOGLES_OWN_LABEL.test(group))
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

export function writtenIn({ cells }: Row, { header, columns }: Layout): Written {
  const filled = columns.flatMap((field, index) => {
    const text = field ? tidy(cells[index]) : '';
    // Google heads its numbers "Phone 1" and says in the column before which is the mobile.
    const heading = columns[index - 1] === 'phoneKind' ? cells[index - 1] : header?.cells[index];
    return isPlaceholder(text) ? [] : { field, text, heading: heading ?? '' };
  });
  const under = (field: ListField): Cell[] => filled.filter((cell) => cell.field === field);
  const all = (field: ListField): Cell[] => under(field).filter(({ text }) => !NOTHING.test(text));
  const one = (field: ListField): string => firstOf(all(field));
  const diets = all('dietary').flatMap(({ text }) => text.split(/\s*\n\s*/));

  return {
    // Na and Nil are names.
    name: nameFrom({
      whole: firstOf(under('name')),
      first: firstOf(under('firstName')),
      middle: one('middleName'),
      last: firstOf(under('lastName')),
    }),
    email: one('email').replace(/^[^@]*<|^mailto:|>?[;,]?$/gi, ''),
    phone: bestPhone(all('phone')),
    company: one('company'),
    jobTitle: one('jobTitle'),
    dietary: uniq(diets).join('; '),
    ...emergencyContact(one('emergencyName'), one('emergencyPhone')),
    rsvp: firstOf(under('rsvp')),
    groups: all('groups').flatMap(groupsIn).join('; '),
    package: one('package'),
    host: nameFrom({ whole: one('host'), first: '', middle: '', last: '' }),
    hotel: one('hotel'),
    room: one('room').replace(NOT_YET_NUMBERED, ''),
    roomType: one('roomType'),
    checkIn: one('checkIn'),
    checkOut: one('checkOut'),
    flightIn: one('flightIn').replace(NOT_FLYING, ''),
    dateIn: one('dateIn').replace(NOT_FLYING, ''),
    flightOut: one('flightOut').replace(NOT_FLYING, ''),
    dateOut: one('dateOut').replace(NOT_FLYING, ''),
  };
}
