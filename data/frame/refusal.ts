import type { ZodError } from 'zod';

/** Why something cannot be done, in the user's words, and the form field at fault if one is. */
export type Refusal = { refusal: string; field?: string };

export const refuse = (refusal: string, field?: string): Refusal =>
  field ? { refusal, field } : { refusal };

export const ORGANISERS_ONLY = 'Only organisers can do that';
export const NO_PROFILE = 'Finish your profile first';

export const isRefusal = (value: object): value is Refusal => 'refusal' in value;

export const refusalFor = ({ issues: [issue] }: ZodError): Refusal =>
  refuse(
    issue?.message ?? 'Check what you entered',
    issue?.path.findLast((part) => typeof part === 'string'),
  );
