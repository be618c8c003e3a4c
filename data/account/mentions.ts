import { compact, escapeRegExp } from 'es-toolkit';
import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { Identity } from './commands';

export const REMOVED = '[removed]';

function spellingsOf(phoneE164: string, text: string): string[] {
  const defaultCallingCode = parsePhoneNumberFromString(phoneE164)?.countryCallingCode;
  return findPhoneNumbersInText(text, { defaultCallingCode })
    .filter(({ number }) => number.number === phoneE164)
    .map(({ startsAt, endsAt }) => text.slice(startsAt, endsAt));
}

function redactTerms(text: string, terms: string[], flags: 'gu' | 'giu'): string {
  const pattern = compact(terms).map(escapeRegExp).join('|');
  if (pattern === '') return text;
  return text.replace(new RegExp(`(?<!\\p{L})(${pattern})(?!\\p{L})`, flags), REMOVED);
}

export function redactIdentity(text: string, { name, email, phoneE164 }: Identity): string {
  const withoutContacts = redactTerms(text, [email, ...spellingsOf(phoneE164, text)], 'giu');
  // In another letter case, a one-word name such as Will can be an ordinary word.
  return redactTerms(withoutContacts, [name], name.includes(' ') ? 'giu' : 'gu');
}
