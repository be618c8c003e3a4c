import { z } from 'zod';

import { NO_ORGANISATION } from '../../clients/schema';
import { requiredText } from '../../text/schemas';
import { addDays, daySchema } from '../../time/day';
import type { ClockTime } from '../../time/instant';
import { type MomentChoice, readMoment } from '../../time/momentChoice';
import type { TripFields } from '../../trips/records';
import { tripFieldsSchema } from '../../trips/schema';
import { dayNumberOf } from '../../trips/status';

const templateChoiceSchema = z.object({
  /** Null until one is chosen, so that it follows the trip's dates. */
  day: daySchema('Choose a day').nullable(),
  time: z.custom<ClockTime | ''>(
    (time) => time === '' || z.iso.time({ precision: -1 }).safeParse(time).success,
  ),
  pass: z.enum(['first', 'second']).nullable(),
  isToConfirm: z.boolean(),
});

/** When the main fixture starts. */
export type TemplateChoice = z.input<typeof templateChoiceSchema>;

export const blankTemplateChoice: TemplateChoice = {
  day: null,
  time: '',
  pass: null,
  isToConfirm: false,
};

type Dates = Pick<TripFields, 'startDate' | 'endDate'>;

/** Most groups go home the day after the main fixture. */
export const mainStartOf = (
  { day, time, pass }: TemplateChoice,
  { startDate, endDate }: Dates,
): MomentChoice => ({
  day: day || (endDate > startDate ? addDays(endDate, -1) : startDate),
  time,
  pass,
});

export const newTripSchema = tripFieldsSchema
  .safeExtend({
    template: templateChoiceSchema.nullish(),
    /** Given for a corporate trip. */
    organisation: requiredText(80, NO_ORGANISATION).nullish(),
  })
  .superRefine(({ template, ...trip }, context) => {
    if (!template || !tripFieldsSchema.safeParse(trip).success) return;
    const start = mainStartOf(template, trip);
    const read = dayNumberOf(trip, start.day)
      ? readMoment(start, trip.timeZone)
      : 'Choose a day of the trip';
    if (typeof read === 'string')
      context.addIssue({ code: 'custom', path: ['template'], message: read });
  });

export type NewTripForm = z.input<typeof newTripSchema>;
