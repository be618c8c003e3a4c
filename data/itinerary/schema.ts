import { z } from 'zod';

import { recordIdSchema } from '../frame/ids';
import { type Place, placeSchema } from '../map/place';
import { audienceSchema } from '../people/audience';
import { fixtureDetailsSchema } from '../sport/fixtures/details';
import { optionalText, requiredText } from '../text/schemas';
import { instantSchema } from '../time/instant';
import { type ItemFields, itemStates, itemTypes, timings } from './records';

export const MAX_NOTES_LENGTH = 2000;

/** A form has one field for a pin, so the fault is not put down to its latitude or longitude. */
const pinSchema = z
  .custom<Place>((pin) => placeSchema.safeParse(pin).success, 'Put the pin on the map')
  .pipe(placeSchema);

export const arrangementSchema = z.object({
  startAt: instantSchema,
  endAt: instantSchema.nullable(),
  meetAt: instantSchema.nullable(),
  timing: z.enum(timings),
  state: z.enum(itemStates),
  isPostponed: z.boolean(),
  venueName: optionalText(120),
  place: pinSchema.nullable(),
  meetPoint: optionalText(120),
});

export const supplierSchema = z.object({
  supplierName: optionalText(120),
  bookingReference: optionalText(60),
  supplierPhone: z.union([z.literal(''), z.e164('Check phone number')]),
});

export const itemFieldsSchema = z.object({
  title: requiredText(100, 'Give it a title'),
  type: z.enum(itemTypes, 'Choose a type'),
  ...arrangementSchema.shape,
  dressCode: optionalText(120),
  notes: optionalText(MAX_NOTES_LENGTH),
  audience: audienceSchema,
  fixtureId: recordIdSchema.nullable(),
  ...fixtureDetailsSchema.shape,
  ...supplierSchema.shape,
}) satisfies z.ZodType<ItemFields>;
