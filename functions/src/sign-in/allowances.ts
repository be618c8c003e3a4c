import { SIGN_IN_CODE_MINUTES } from '@/data/account/signIn';
import { DAY, MINUTE } from '@/data/time/instant';

import type { Allowance } from '../limits/takeTurn';

// Nothing is counted by network address, since a whole party signs in from one hotel.

export const CODE_LIFETIME = SIGN_IN_CODE_MINUTES * MINUTE;
export const CODE_REQUEST_MINUTES = 15;

export const codesSentTo = (email: string): Allowance => ({
  name: `sign-in-codes:${email}`,
  limit: 5,
  window: CODE_REQUEST_MINUTES * MINUTE,
});

export const attemptsAt = (codeId: string): Allowance => ({
  name: `sign-in-attempts:${codeId}`,
  limit: 5,
  window: CODE_LIFETIME,
});

/** Counted across codes, so that asking for new ones does not give endless guesses. */
export const wrongGuessesFor = (email: string): Allowance => ({
  name: `sign-in-guesses:${email}`,
  limit: 15,
  window: DAY,
});
