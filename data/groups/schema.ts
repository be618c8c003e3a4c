import { z } from 'zod';

import { MAX_MEMBERS } from '../people/members';
import { requiredText } from '../text/schemas';
import type { GroupFields } from './records';

export const MAX_GROUPS = 500;

const OUT_OF_RANGE = `Enter a number from 1 to ${MAX_MEMBERS}`;
const placesSchema = z.int(OUT_OF_RANGE).min(1, OUT_OF_RANGE).max(MAX_MEMBERS, OUT_OF_RANGE);

export const typedPlacesSchema = z.string().transform(Number).pipe(placesSchema);

export const groupFieldsSchema = z.object({
  name: requiredText(60, 'Give it a name'),
  capacity: placesSchema.nullable(),
  standsAlone: z.boolean(),
}) satisfies z.ZodType<GroupFields>;

export const groupFormSchema = groupFieldsSchema.extend({
  capacity: z
    .string()
    .trim()
    .transform((typed) => (typed === '' ? null : Number(typed)))
    .pipe(groupFieldsSchema.shape.capacity),
});
