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

export function withoutMentions(text: string, { name, email, phoneE164 }: Identity): string {
  const mentions = compact([email, ...spellingsOf(phoneE164, text), name]).map(escapeRegExp);
  if (mentions.length === 0) return text;
  return text.replace(new RegExp(`(?<!\\p{L})(${mentions.join('|')})(?!\\p{L})`, 'gu'), REMOVED);
}
