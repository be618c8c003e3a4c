import { z } from 'zod';

import { phoneSchema } from '../people/phone';
import { optionalText, requiredText } from '../text/schemas';
import { currencies, moneySchema, typedMoneySchema } from './money';
import {
  type AffiliationFields,
  type BookingFields,
  clientTypes,
  type RegisterTerms,
} from './records';

export const NO_ORGANISATION = 'Name the organisation';

export const bookingFieldsSchema = (
  homeCountry = '',
): z.ZodObject<{
  [Name in keyof BookingFields]: z.ZodType<BookingFields[Name], BookingFields[Name]>;
}> =>
  z.object({
    clientType: z.enum(clientTypes),
    organisation: optionalText(80),
    travelCompany: optionalText(80),
    reference: optionalText(40),
    helpline: phoneSchema(homeCountry),
  });

export const affiliationSchema = z.object({
  isStaff: z.boolean(),
  company: optionalText(80),
  jobTitle: optionalText(80),
  costCentre: optionalText(40),
  isVip: z.boolean(),
  isOfficial: z.boolean(),
  ownValue: moneySchema.nullable(),
}) satisfies z.ZodType<AffiliationFields>;

export const affiliationFormSchema = affiliationSchema.extend({ ownValue: typedMoneySchema });

type Terms = Pick<RegisterTerms, 'currency' | 'limit' | 'prices'>;

/** Each package's price is a field under its id, so that an error shows beside it. */
export const termsFormSchema = z
  .object({ currency: z.enum(currencies), limit: typedMoneySchema })
  .catchall(typedMoneySchema)
  .transform(({ currency, limit, ...prices }) => ({ currency, limit, prices })) as z.ZodType<
  Terms,
  Record<string, string>
>;

export const grantSchema = z.object({
  approver: requiredText(80, 'Say who approved it'),
  reason: requiredText(500, 'Say why it was approved'),
});
