import { compact, pick } from 'es-toolkit';
import { z } from 'zod';

import { EVERYONE } from '../frame/keys';
import { type Refusal, refuse } from '../frame/refusal';
import { addDays, type Day } from '../time/day';
import { type MomentChoice, momentChoiceAt, readMoment } from '../time/momentChoice';
import type { Instant } from '../time/instant';
import { dayAt } from '../time/zoned';
import type { Trip } from '../trips/records';
import type { ItemFields } from './records';
import { itemFieldsSchema } from './schema';
import { checkDay, checkOrder } from './times';

export type ItemForm = Omit<ItemFields, 'startAt' | 'endAt'> & {
  startAt: MomentChoice;
  /** With no day of its own, the end is the first such time after the start. */
  endAt: Omit<MomentChoice, 'day'> & { day: Day | '' };
};

export const fieldsOf = (item: ItemFields): ItemFields =>
  pick(item, itemFieldsSchema.keyof().options);

export function endOf({ startAt, endAt }: Pick<ItemForm, 'startAt' | 'endAt'>): MomentChoice {
  const passesMidnight = endAt.time !== '' && endAt.time < startAt.time;
  return { ...endAt, day: endAt.day || addDays(startAt.day, passesMidnight ? 1 : 0) };
}

export const noEnd: ItemForm['endAt'] = { day: '', time: '', pass: null };

/** Today during the trip, and its first day otherwise. */
export function likelyDay(trip: Trip, now: Instant): Day {
  const today = dayAt(now, trip.timeZone);
  return today >= trip.startDate && today <= trip.endDate ? today : trip.startDate;
}

export const blankItemForm = (day: Day): ItemForm => ({
  title: '',
  type: 'experience',
  startAt: { day, time: '', pass: null },
  endAt: noEnd,
  venueName: '',
  dressCode: '',
  notes: '',
  audience: [EVERYONE],
});

export function itemFormOf(item: ItemFields, zone: string): ItemForm {
  const startAt = momentChoiceAt(item.startAt, zone);
  const end = item.endAt === null ? noEnd : momentChoiceAt(item.endAt, zone);
  // An end day that goes without saying is left blank, so that it follows the start.
  const following = { ...end, day: '' } as const;
  const endAt = endOf({ startAt, endAt: following }).day === end.day ? following : end;
  return { ...fieldsOf(item), startAt, endAt };
}

function readTimes(
  form: Pick<ItemForm, 'startAt' | 'endAt'>,
  zone: string,
): { startAt: Instant | string; endAt: Instant | string | null } {
  return {
    startAt: readMoment(form.startAt, zone),
    endAt:
      form.endAt.time === '' && endOf(form).day === form.startAt.day
        ? null
        : readMoment(endOf(form), zone),
  };
}

function timeFaults(form: ItemForm, trip: Trip, before?: ItemFields): Refusal[] {
  const { startAt, endAt } = readTimes(form, trip.timeZone);
  const faultOf = (field: 'startAt' | 'endAt', read: typeof endAt): Refusal | undefined =>
    typeof read === 'string' ? refuse(read, field) : checkDay(trip, field, read, before);
  const isRead = typeof startAt !== 'string' && typeof endAt !== 'string';
  return compact([
    faultOf('startAt', startAt),
    faultOf('endAt', endAt) ?? (isRead && checkOrder({ startAt, endAt })),
  ]);
}

export const itemFormSchema = (trip: Trip, before?: ItemFields): z.ZodType<ItemFields, ItemForm> =>
  itemFieldsSchema
    .extend({ startAt: z.custom<ItemForm['startAt']>(), endAt: z.custom<ItemForm['endAt']>() })
    .superRefine((form, context) => {
      for (const { field = '', refusal } of timeFaults(form, trip, before)) {
        context.addIssue({ code: 'custom', path: [field], message: refusal });
      }
    })
    .transform((form) => ({ ...form, ...readTimes(form, trip.timeZone) }) as ItemFields);
