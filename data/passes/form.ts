import { z } from 'zod';

import { isRefusal, type Refusal, refusalFor } from '../frame/refusal';
import { typedPlacesSchema } from '../groups/schema';
import { optionalText } from '../text/schemas';
import { readSeatRanges } from './ranges';
import { admissions, type Allotment, type AllotmentFields, type SeatRange } from './records';
import { allotmentFieldsSchema, referencesSchema } from './schema';
import { describeRange } from './words';

const typedSchema = allotmentFieldsSchema.pick({ area: true, gate: true }).extend({
  admission: z.enum(admissions),
  seats: optionalText(5000),
  places: z.string(),
  /** Empty for seats that are open to all. */
  packageId: z.string(),
});

type AllotmentForm = z.input<typeof typedSchema>;

function rangesTyped({ admission, seats, places }: AllotmentForm): SeatRange[] | Refusal {
  if (admission === 'seats') return readSeatRanges(seats);
  const { data: last, error } = typedPlacesSchema.safeParse(places);
  return error ? refusalFor(error) : [{ block: '', row: '', first: 1, last }];
}

export const allotmentFormSchema = typedSchema.transform((typed, context) => {
  const { admission, area, gate, packageId } = typed;
  const ranges = rangesTyped(typed);
  if (isRefusal(ranges)) {
    const path = [admission === 'seats' ? 'seats' : 'places'];
    context.addIssue({ code: 'custom', path, message: ranges.refusal });
    return z.NEVER;
  }
  const shared = { area, gate: gate.replace(/^gate\s+/i, ''), packageId: packageId || null };
  return { admission, allotments: ranges.map((each): AllotmentFields => ({ ...each, ...shared })) };
});

export const allotmentFormOf = (held: Allotment | undefined, packageId = ''): AllotmentForm => ({
  admission: held?.admission ?? 'seats',
  area: held?.area ?? '',
  gate: held?.gate ?? '',
  seats: held ? describeRange(held) : '',
  places: held ? String(held.last) : '',
  packageId: held ? (held.packageId ?? '') : packageId,
});

export const referencesFormSchema = z.object({
  references: z
    .string()
    .transform((typed) => typed.trimEnd().split('\n'))
    .pipe(referencesSchema),
});
