import { z } from 'zod';

import { audienceSchema } from '../people/audience';
import { optionalText, requiredText } from '../text/schemas';
import { instantSchema } from '../time/instant';
import { type ItemFields, itemTypes } from './records';

export const MAX_NOTES_LENGTH = 2000;

export const itemFieldsSchema = z.object({
  title: requiredText(100, 'Give it a title'),
  type: z.enum(itemTypes, 'Choose a type'),
  startAt: instantSchema,
  endAt: instantSchema.nullable(),
  venueName: optionalText(120),
  dressCode: optionalText(120),
  notes: optionalText(MAX_NOTES_LENGTH),
  audience: audienceSchema,
}) satisfies z.ZodType<ItemFields>;
