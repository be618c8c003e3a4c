import { z } from 'zod';

import { requiredText } from '../text/schemas';
import { type Instant, instantSchema } from '../time/instant';

/** What an official source says of one country. */
export const guidanceSchema = z.object({
  summary: requiredText(20_000, 'The advice is empty'),
  source: requiredText(200, 'The advice names no source'),
  /** Where the advice can be read in full. */
  url: z
    .url({ protocol: /^https$/ })
    .max(2000)
    .nullable(),
  updatedAt: instantSchema,
});

export type Guidance = z.infer<typeof guidanceSchema>;

/** The trip's cached copy. As a record, it reaches every member's phone before they ask for it. */
export type Advice = Guidance & {
  kind: 'advice';
  id: 'advice';
  countryCode: string;
  fetchedAt: Instant;
};

export const noAdviceRecords = { advice: {} };
