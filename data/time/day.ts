import { addDays as addCalendarDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar date such as 2027-03-06. It belongs to no time zone, and sorts as text. */
export type Day = `${number}-${number}-${number}`;

const isoDateThisCentury = z.iso.date().startsWith('20');

/** Takes a form's empty field too, and answers it with the message. */
export const daySchema = (message: string): z.ZodType<Day, Day | ''> =>
  z.custom<Day>((text) => isoDateThisCentury.safeParse(text).success, message);

/** The day that a Date shows on this device's own calendar, which is how pickers mean it. */
export const dayFromLocalDate = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd') as Day;

export const dayToLocalDate = (day: Day): Date => parseISO(day);

export const addDays = (day: Day, count: number): Day =>
  dayFromLocalDate(addCalendarDays(dayToLocalDate(day), count));

export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(dayToLocalDate(to), dayToLocalDate(from));

export const eachDay = (first: Day, last: Day): Day[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));
