import { z } from 'zod';

import { recordIdSchema } from '../frame/ids';
import { MAX_MEMBERS } from '../people/members';
import { countOf } from '../text/plural';
import { optionalText } from '../text/schemas';
import type { AllotmentFields } from './records';

export const MAX_SEATS = 2000;
export const MAX_ALLOTMENTS = 500;
export const TOO_MANY_SEATS = `A fixture holds at most ${countOf(MAX_SEATS, 'seat')}, in ${MAX_ALLOTMENTS} ranges`;

const NO_SUCH_SEAT = 'Seat numbers run from 1 to 99,999';
export const seatNumberSchema = z.int(NO_SUCH_SEAT).min(1, NO_SUCH_SEAT).max(99_999, NO_SUCH_SEAT);

export const referencesSchema = z
  .array(optionalText(120))
  .min(1)
  .max(MAX_MEMBERS, `Enter at most ${MAX_MEMBERS} at once`);

export const allotmentFieldsSchema = z.object({
  block: optionalText(20),
  row: optionalText(20),
  first: seatNumberSchema,
  last: seatNumberSchema,
  area: optionalText(60),
  gate: optionalText(20),
  packageId: recordIdSchema.nullable(),
}) satisfies z.ZodType<AllotmentFields>;

export const seatMoveSchema = z.object({
  memberId: recordIdSchema,
  /** Null takes their pass back. */
  seat: z.object({ allotmentId: recordIdSchema, number: seatNumberSchema }).nullable(),
  /** For Undo, which gives a pass back as it was. */
  isHandedOver: z.boolean().optional(),
});

export type SeatMove = z.infer<typeof seatMoveSchema>;
