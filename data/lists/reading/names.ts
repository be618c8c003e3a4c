import { capitalize, compact, isSubset, partition, words } from 'es-toolkit';

import { fold } from '../../text/search';

const HONORIFIC = '(mrs?|ms|miss|mx|mstr|dr|prof|sir|dame|rev|herr|frau|mme|mlle|sig|sra)\\.?';
const ONLY_HONORIFIC = new RegExp(`^${HONORIFIC}$`, 'i');
const HONORIFIC_AT_AN_END = new RegExp(`^${HONORIFIC} | ${HONORIFIC}$`, 'i');
const SUFFIX = /^([js]n?r|i{2,3}|iv|esq|ph\.?d|m\.?d|[mock]be|[qk]c|mp|mba|cfa|cpa)\.?$/i;
const PARTICLE = /^(van|von|de[lnr]?|della|d[aiu]|dos|la|ter|bin)$/;

export const isHonorific = (text: string): boolean => ONLY_HONORIFIC.test(text);

/** Turns round a hotel's "*Holt, Mira, Ms" and an airline's "HOLT/MIRA MS", but not "Sam Okoro, Jr.". */
function firstNameFirst(name: string): string {
  const parts = name
    .replace(/^\*/, '')
    .split(/,|\/(?! )/)
    .map((part) => part.trim());
  const [suffixes, others] = partition(compact(parts), (part) => SUFFIX.test(part));
  const [last, first, ...more] = others.filter((part, index) => !index || !isHonorific(part));
  if (!first || more.length > 0 || /[=<]/.test(name)) return name;
  return [`${first.replace(HONORIFIC_AT_AN_END, '')} ${last}`, ...suffixes].join(', ');
}

/** Mends "mira holt" and "Mira HOLT", and keeps the capitals that were chosen in "AJ deVries". */
function withCapitals(name: string): string {
  if (!/^[\p{L}.'’-]+( [\p{L}.'’-]+)+$/u.test(name)) return name;
  const isOneCase = name === name.toLowerCase() || name === name.toUpperCase();
  return name
    .split(' ')
    .map((written, index, all) => {
      if (!isOneCase && (written.length < 3 || written !== written.toUpperCase())) return written;
      const word = written.toLowerCase();
      if (index > 0 && index < all.length - 1 && PARTICLE.test(word)) return word;
      if (/^(i{2,3}|iv)$/.test(word)) return word.toUpperCase();
      return word.replace(/mc|[^.'’-]+/g, capitalize);
    })
    .join(' ');
}

type NameParts = { whole: string; first: string; middle: string; last: string };

function joined({ whole, first, middle, last }: NameParts): string {
  // Beside "Surname" a column headed "Name" holds first names, and beside "Vorname" last ones.
  const isWhole =
    Boolean(first) === Boolean(last) ||
    (/[ ,/]/.test(whole) && isSubset(words(fold(whole)), words(fold(first || last))));
  if (whole && isWhole) return firstNameFirst(whole);
  return compact([first || whole, middle, last || whole]).join(' ');
}

export const nameFrom = (parts: NameParts): string => withCapitals(joined(parts));
