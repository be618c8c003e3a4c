import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { emailSchema } from '../account/signIn';
import type { Description } from '../frame/command';
import { typedLines } from '../frame/typedLines';
import { optionalText, requiredText } from '../text/schemas';
import { withoutSpaces } from '../text/spaces';
import { displayPhone, phoneSchema } from './phone';

/** All that an admin can say about a person, whichever records hold it. A blank is an empty string. */
export type PersonDetails = {
  name: string;
  email: string;
  phoneE164: string;
  dietary: string;
  emergencyName: string;
  emergencyPhoneE164: string;
  notes: string;
};

export const noDetails: PersonDetails = {
  name: '',
  email: '',
  phoneE164: '',
  dietary: '',
  emergencyName: '',
  emergencyPhoneE164: '',
  notes: '',
};

const emailOrBlank = z
  .string()
  .overwrite(withoutSpaces)
  .toLowerCase()
  .refine((email) => email === '' || emailSchema.safeParse(email).success, 'Check e-mail address');

type DetailsSchema = z.ZodObject<Record<keyof PersonDetails, z.ZodType<string, string>>>;

/** Numbers without a country code are read in `homeCountry`. A command has none, so they need one. */
export const detailsSchema: (homeCountry?: string) => DetailsSchema = memoize(
  (homeCountry: string = '') =>
    z.object({
      name: requiredText(80, 'Enter their name'),
      email: emailOrBlank,
      phoneE164: phoneSchema(homeCountry),
      dietary: optionalText(500),
      emergencyName: optionalText(80),
      emergencyPhoneE164: phoneSchema(homeCountry),
      notes: optionalText(2000),
    }),
);

export const describeDetails = (details: Partial<PersonDetails>): Description['typed'] =>
  typedLines<PersonDetails>(details, {
    name: ['Name'],
    email: ['E-mail'],
    phoneE164: ['Mobile number', displayPhone],
    dietary: ['Dietary notes'],
    emergencyName: ['Emergency contact'],
    emergencyPhoneE164: ['Emergency number', displayPhone],
    notes: ['Notes'],
  });

/** With the country in which its numbers are read. */
export type PersonForm = PersonDetails & { country: string };

export const personFormSchema: z.ZodType<PersonDetails, PersonForm> = z
  .custom<PersonForm>()
  .transform((form, context) => {
    const { data, error } = detailsSchema(form.country).safeParse(form);
    error?.issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message }),
    );
    return data ?? z.NEVER;
  });
