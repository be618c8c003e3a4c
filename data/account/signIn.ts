import { z } from 'zod';

import { withoutSpaces } from '../text/spaces';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

/** The token claim that holds the address proved at sign-in. Nothing else identifies anyone. */
export const VERIFIED_EMAIL_CLAIM = 'verifiedEmail';

export type SignedInUser = { uid: string; email: string };

export const emailSchema = z
  .string()
  .max(254, 'Check your e-mail address')
  .overwrite(withoutSpaces)
  .toLowerCase()
  .pipe(z.email('Check your e-mail address'));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeAttemptSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(withoutSpaces)
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH} digits`),
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeAttempt = z.infer<typeof codeAttemptSchema>;
