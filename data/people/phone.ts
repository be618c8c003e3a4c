import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import { z } from 'zod';

import { withoutSpaces } from '../text/spaces';

/** Turns a typed number into E.164. A blank stays blank. */
export const phoneSchema = (homeCountry: string): z.ZodType<string, string> =>
  z.string().transform((typed, context) => {
    // The parser takes brackets anywhere but before the plus, as in (+44).
    const text = withoutSpaces(typed).replace(/^\(\+/, '+(');
    if (text === '') return '';
    const defaultCountry = isSupportedCountry(homeCountry) ? homeCountry : undefined;
    const phone = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
    if (phone?.isValid()) return phone.number;
    context.addIssue('Check phone number');
    return z.NEVER;
  });

export const displayPhone = (phoneE164: string): string =>
  parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;

export const phoneHint = (homeCountry: string): string =>
  isSupportedCountry(homeCountry)
    ? `Read as +${getCountryCallingCode(homeCountry)} unless it starts with another country code`
    : 'Start with + and the country code';
