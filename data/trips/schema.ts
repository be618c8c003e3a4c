import { pick } from 'es-toolkit';
import { z } from 'zod';

import { requiredText } from '../text/schemas';
import { addDays, type Day, daySchema } from '../time/day';
import { isTimeZone } from '../time/zoned';
import { isCountryCode } from './countries';
import type { TripFields } from './records';
import { sports } from './sports';
import { lengthInDays } from './status';

export const MAX_TRIP_DAYS = 60;

const datesSchema = z.object({
  startDate: daySchema('Choose the first day'),
  endDate: daySchema('Choose the last day'),
});

/** Lets a date error show together with the errors of other fields. */
const onceBothAreChosen = {
  path: ['endDate'],
  when: ({ value }: { value: unknown }): boolean => datesSchema.safeParse(value).success,
};

const eachFieldSchema = z.object({
  name: requiredText(80, 'Name the trip'),
  sport: z.enum(sports, 'Choose a sport'),
  eventName: requiredText(80, 'Say what you are going to see'),
  city: requiredText(80, 'Enter the city'),
  countryCode: z.string().refine(isCountryCode, 'Choose a country'),
  timeZone: z.string().refine(isTimeZone, 'Choose a time zone'),
  ...datesSchema.shape,
});

export const someTripFieldsSchema = eachFieldSchema.partial();

export const tripFieldsSchema = eachFieldSchema
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    ...onceBothAreChosen,
    message: 'The end date must be on or after the start date',
  })
  .refine((dates) => lengthInDays(dates) <= MAX_TRIP_DAYS, {
    ...onceBothAreChosen,
    message: `A trip can last at most ${MAX_TRIP_DAYS} days`,
  });

export type TripForm = z.input<typeof tripFieldsSchema>;

/** A trip that is put off until after its own last day keeps its length. */
export function endFollowing(form: TripForm, startDate: Day): TripForm['endDate'] {
  const { data: dates } = datesSchema.safeParse(form);
  return dates && startDate > dates.endDate
    ? addDays(startDate, Math.max(0, lengthInDays(dates) - 1))
    : form.endDate;
}

export const tripFieldsOf = (trip: TripFields): TripFields =>
  pick(trip, eachFieldSchema.keyof().options);

export const blankTripForm: TripForm = {
  name: '',
  sport: 'other',
  eventName: '',
  city: '',
  countryCode: '',
  timeZone: '',
  startDate: '',
  endDate: '',
};
