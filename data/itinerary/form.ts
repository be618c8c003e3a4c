import { compact, omit } from 'es-toolkit';
import { z } from 'zod';

import { type Refusal, refuse } from '../frame/refusal';
import { displayPhone, phoneSchema } from '../people/phone';
import type { Day } from '../time/day';
import type { Instant } from '../time/instant';
import { momentChoiceAt, noTime, readMoment } from '../time/momentChoice';
import type { Trip } from '../trips/records';
import { usualFields } from './fields';
import { endAsTyped, endOf, type FormTimes, meetingOf } from './formTimes';
import type { ItemFields, ItemTimes } from './records';
import { itemFieldsSchema } from './schema';
import { checkDay, checkEnd, checkMeeting, lastMinuteOf } from './times';

export type ItemForm = Omit<ItemFields, keyof ItemTimes | 'timing'> & FormTimes;

export const noEnd: ItemForm['endAt'] = { day: '', ...noTime };

export const blankItemForm = (day: Day): ItemForm => ({
  ...omit(usualFields, ['timing']),
  startAt: { day, ...noTime },
  endAt: noEnd,
  meetAt: noTime,
  isToConfirm: false,
});

export function itemFormOf({ timing, ...item }: ItemFields, zone: string): ItemForm {
  const start = momentChoiceAt(item.startAt, zone);
  return {
    ...item,
    startAt: timing === 'unknown' ? { ...start, ...noTime } : start,
    endAt:
      item.endAt === null ? noEnd : endAsTyped(item.type, start, momentChoiceAt(item.endAt, zone)),
    meetAt: item.meetAt === null ? noTime : omit(momentChoiceAt(item.meetAt, zone), ['day']),
    isToConfirm: timing !== 'confirmed',
    supplierPhone: displayPhone(item.supplierPhone),
  };
}

const hasEnd = (form: FormTimes): boolean =>
  form.endAt.time !== '' || endOf(form).day !== form.startAt.day;

function timingOf(form: FormTimes): ItemFields['timing'] {
  if (!form.isToConfirm) return 'confirmed';
  return form.startAt.time === '' && form.meetAt.time === '' && !hasEnd(form)
    ? 'unknown'
    : 'pencilled';
}

/** Each time as an instant, or as the reason why it is not one yet. */
function readTimes(
  form: FormTimes,
  zone: string,
): { [Name in keyof ItemTimes]: ItemTimes[Name] | string } {
  return {
    startAt:
      timingOf(form) === 'unknown'
        ? lastMinuteOf(form.startAt.day, zone)
        : readMoment(form.startAt, zone),
    endAt: hasEnd(form) ? readMoment(endOf(form), zone) : null,
    meetAt: form.meetAt.time === '' ? null : readMoment(meetingOf(form), zone),
  };
}

function timeFaults(form: FormTimes, trip: Trip, before?: ItemTimes): Refusal[] {
  const times = readTimes(form, trip.timeZone);
  const start = typeof times.startAt === 'string' ? undefined : times.startAt;
  const faultOf = (
    field: keyof ItemTimes,
    check: (instant: Instant | null) => Refusal | undefined,
  ): Refusal | undefined => {
    const read = times[field];
    return typeof read === 'string' ? refuse(read, field) : check(read);
  };
  return compact([
    faultOf('startAt', (startAt) => checkDay(trip, 'startAt', startAt, before)),
    faultOf(
      'endAt',
      (endAt) =>
        checkDay(trip, 'endAt', endAt, before) ??
        (start === undefined ? undefined : checkEnd(start, endAt)),
    ),
    faultOf('meetAt', (meetAt) => (start === undefined ? undefined : checkMeeting(start, meetAt))),
  ]);
}

export const itemFormSchema = (trip: Trip, before?: ItemTimes): z.ZodType<ItemFields, ItemForm> =>
  itemFieldsSchema
    .omit({ timing: true })
    .extend({
      startAt: z.custom<FormTimes['startAt']>(),
      endAt: z.custom<FormTimes['endAt']>(),
      meetAt: z.custom<FormTimes['meetAt']>(),
      isToConfirm: z.boolean(),
      // A driver or a restaurant is most often at the destination.
      supplierPhone: phoneSchema(trip.countryCode),
    })
    .superRefine(
      (form, context) => {
        for (const { field = '', refusal } of timeFaults(form, trip, before)) {
          context.addIssue({ code: 'custom', path: [field], message: refusal });
        }
      },
      { when: () => true },
    )
    .transform((form) => ({
      ...omit(form, ['isToConfirm']),
      ...(readTimes(form, trip.timeZone) as ItemTimes),
      timing: timingOf(form),
    }));
