import { capitalize, compact, isSubset, partition, words } from 'es-toolkit';

import { normalizeText } from '../../text/search';

const HONORIFIC = '(mrs?|ms|miss|mx|mstr|dr|prof|sir|dame|rev|herr|frau|mme|mlle|sig|sra)\\.?';
const ONLY_HONORIFIC = new RegExp(`^${HONORIFIC}$`, 'i');
const HONORIFIC_AT_AN_END = new RegExp(`^${HONORIFIC} | ${HONORIFIC}$`, 'i');
const SUFFIX = /^([js]n?r|i{2,3}|iv|esq|ph\.?d|m\.?d|[mock]be|[qk]c|mp|mba|cfa|cpa)\.?$/i;
const PARTICLE = /^(van|von|de[lnr]?|della|d[aiu]|dos|la|ter|bin)$/;

export const isHonorific = (text: string): boolean => ONLY_HONORIFIC.test(text);

/** Strips the "1. " or "• " of a list pasted from a message. */
export const stripListMarker = (text: string): string =>
  text.replace(/^(\d+[.)]|[-•]) (?=\p{L})/u, '');

const stripHonorific = (name: string): string => name.replace(HONORIFIC_AT_AN_END, '');

/** Strips an honorific only if the remainder equals `parts`, since Herr and Dame are also surnames. */
export function normaliseDisplayName(displayName: string, parts: string[]): string {
  const stripped = stripHonorific(displayName);
  return stripped === compact(parts).join(' ') ? stripped : displayName;
}

/** Reorders a hotel's "*Holt, Mira, Ms" and an airline's "HOLT/MIRA MS", but not "Sam Okoro, Jr.". */
function reorderName(name: string): string {
  const parts = name
    .replace(/^\*/, '')
    .split(/,|\/(?! )/)
    .map((part) => part.trim());
  const [suffixes, others] = partition(compact(parts), (part) => SUFFIX.test(part));
  const [last, first, ...more] = others.filter((part, index) => !index || !isHonorific(part));
  if (!first || more.length > 0 || /[=<]/.test(name)) return name;
  return [`${stripHonorific(first)} ${last}`, ...suffixes].join(', ');
}

/** Capitalises "mira holt" and "Mira HOLT", and preserves the mixed case of "AJ deVries". */
function normaliseCase(name: string): string {
  if (!/^[\p{L}.'’-]+( [\p{L}.'’-]+)+$/u.test(name)) return name;
  const isOneCase = name === name.toLowerCase() || name === name.toUpperCase();
  return name
    .split(' ')
    .map((written, index, all) => {
      const isInitials = written.length < 3 && !/^(D[AEIU]|L[AE])$/.test(written);
      if (!isOneCase && (isInitials || written !== written.toUpperCase())) return written;
      const word = written.toLowerCase();
      if (index > 0 && index < all.length - 1 && PARTICLE.test(word)) return word;
      if (/^(i{2,3}|iv)$/.test(word)) return word.toUpperCase();
      return word.replace(/mc|[^.'’-]+/g, capitalize);
    })
    .join(' ');
}

type NameParts = { whole: string; first: string; middle: string; last: string };

function joinNameParts({ whole, first, middle, last }: NameParts): string {
  // Beside "Surname" a column headed "Name" holds first names, and beside "Vorname" last ones.
  const isWhole =
    Boolean(first) === Boolean(last) ||
    (/[ ,/]/.test(whole) &&
      isSubset(words(normalizeText(whole)), words(normalizeText(first || last))));
  if (whole && isWhole) return reorderName(normaliseDisplayName(whole, [first, middle, last]));
  return compact([first || whole, middle, last || whole]).join(' ');
}

export const buildFullName = (parts: NameParts): string => normaliseCase(joinNameParts(parts));
