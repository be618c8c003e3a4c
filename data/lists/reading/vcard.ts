import { compact, minBy } from 'es-toolkit';
import ICAL from 'ical.js';
import iconv from 'iconv-lite';

import { type Refusal, refuse } from '../../frame/refusal';
import { normaliseDisplayName } from './names';
import { decodeText, type Source } from './text';

/** All as written on the card, and blank where it says nothing. */
export type ContactCard = {
  name: string;
  email: string;
  phone: string;
  company: string;
  jobTitle: string;
};

const WANTED_LINE = /^([\w-]+\.)?(begin|end|fn|n|email|tel|org|title)[;:]/i;

function unquoted(value: string, charset = 'utf-8'): string {
  const bytes = (value.match(/=[\da-f]{2}|./gi) ?? []).map((part) =>
    part.length === 3 ? parseInt(part.slice(1), 16) : part.charCodeAt(0),
  );
  return iconv.decode(Uint8Array.from(bytes), charset).replace(/\s+/g, ' ');
}

/** ical.js lacks the 2.1 that Android and Outlook write: bare types and commas, quoted-printable. */
const inVersion3 = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/^[^:\n]*quoted-printable(.*=\n)+/gim, (lines) => lines.replaceAll('=\n', ''))
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => WANTED_LINE.test(line))
    .map((line) =>
      line.replace(/^([^:]*):(.*)/, (_, head: string, value: string) => {
        const charset = /charset=([\w-]+)/i.exec(head)?.[1];
        const plain = /quoted-printable/i.test(head) ? unquoted(value, charset) : value;
        return `${head.replace(/;(?=[^;=]+(;|$))/g, ';TYPE=')}:${plain.replace(/\\?,/g, '\\,')}`;
      }),
    )
    .join('\n');

const partsOf = (property: ICAL.Property | null | undefined): string[] =>
  [property?.getFirstValue() ?? ''].flat().map((part) => String(part).trim());

function preference(property: ICAL.Property): number {
  const types = String(property.getParameter('type'));
  if (/fax|pager/i.test(types)) return Infinity;
  const preferred = /pref/i.test(types) || property.getParameter('pref') === '1';
  return (/cell|mobile|iphone/i.test(types) ? 0 : 2) + (preferred ? 0 : 1);
}

function readCard(card: ICAL.Component): ContactCard {
  const best = (name: string): string => {
    const usable = card.getAllProperties(name).filter((it) => preference(it) < Infinity);
    return partsOf(minBy(usable, preference))[0] ?? '';
  };
  const [family, given, middle] = partsOf(card.getFirstProperty('n'));
  const nameParts = compact([given, middle, family]);
  return {
    name: normaliseDisplayName(best('fn'), nameParts) || nameParts.join(' '),
    email: best('email'),
    phone: best('tel').replace(/^tel:/i, ''),
    company: best('org'),
    jobTitle: best('title'),
  };
}

/** Reads vCard 2.1, 3 and 4, taking a mobile before other numbers. */
export function readContactCards(source: Source): ContactCard[] | Refusal {
  try {
    // The parser gives one card bare, and several as a list.
    const parsed: unknown[] = ICAL.parse(inVersion3(decodeText(source)));
    const cards = (typeof parsed[0] === 'string' ? [parsed] : (parsed as unknown[][]))
      .map((card) => new ICAL.Component(card))
      .filter(({ name }) => name === 'vcard');
    return cards.length > 0 ? cards.map(readCard) : refuse('This file holds no contacts');
  } catch {
    return refuse('This contacts file is damaged. Export it again.');
  }
}
