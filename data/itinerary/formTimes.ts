import { omit, pick } from 'es-toolkit';

import { addDays, type Day, daysBetween } from '../time/day';
import { clockParts, type ClockTime, clockTime, DAY, MINUTE } from '../time/instant';
import type { MomentChoice } from '../time/momentChoice';
import type { ItemType } from './records';

export type FormTimes = {
  type: ItemType;
  startAt: MomentChoice;
  /** With no day of its own, it ends on the day it starts, or in the night after. */
  endAt: Omit<MomentChoice, 'day'> & { day: Day | '' };
  /** The last such time before the start. */
  meetAt: Omit<MomentChoice, 'day'>;
  isToConfirm: boolean;
};

const MINUTES_A_DAY = DAY / MINUTE;

function minutesOf(time: ClockTime): number {
  const { hours, minutes } = clockParts(time);
  return hours * 60 + minutes;
}

const minutesBetween = (from: ClockTime | '', to: ClockTime | ''): number =>
  from && to ? minutesOf(to) - minutesOf(from) : 0;

/** An end just before the start is a slip, and not a lunch of 23 hours. */
export function endOf({
  type,
  startAt,
  endAt,
}: Omit<FormTimes, 'meetAt' | 'isToConfirm'>): MomentChoice {
  const ahead = minutesBetween(startAt.time, endAt.time);
  const passesMidnight = type === 'hotel' ? ahead < 0 : ahead <= -MINUTES_A_DAY / 2;
  return { ...endAt, day: endAt.day || addDays(startAt.day, passesMidnight ? 1 : 0) };
}

/** An end day that goes without saying is left blank, so that it follows the start. */
export function endAsTyped(
  type: ItemType,
  startAt: MomentChoice,
  end: MomentChoice,
): FormTimes['endAt'] {
  const following = { ...end, day: '' } as const;
  return endOf({ type, startAt, endAt: following }).day === end.day ? following : end;
}

export function meetingOf({ startAt, meetAt }: FormTimes): MomentChoice {
  const ahead = minutesBetween(startAt.time, meetAt.time);
  // When the clocks go back, the first 02:45 comes before the second 02:30.
  const isEveningBefore = startAt.pass === 'second' ? ahead >= 60 : ahead > 0;
  return { ...meetAt, day: addDays(startAt.day, isEveningBefore ? -1 : 0) };
}

function laterBy(minutes: number, { day, time }: MomentChoice): MomentChoice {
  if (time === '') return { day, time, pass: null };
  const total = minutesOf(time) + minutes;
  const days = Math.floor(total / MINUTES_A_DAY);
  const rest = total - days * MINUTES_A_DAY;
  return { day: addDays(day, days), time: clockTime(Math.floor(rest / 60), rest % 60), pass: null };
}

/** An item that moves keeps its length and its meeting. A stay's check-out is booked by itself. */
export function followingStart(
  form: FormTimes,
  startAt: MomentChoice,
): Pick<FormTimes, 'endAt' | 'meetAt'> {
  const minutes =
    daysBetween(form.startAt.day, startAt.day) * MINUTES_A_DAY +
    minutesBetween(form.startAt.time, startAt.time);
  if (minutes === 0) return pick(form, ['endAt', 'meetAt']);
  const keepsItsEnd = form.type === 'hotel' || form.endAt.time === '';
  return {
    endAt: keepsItsEnd ? form.endAt : endAsTyped(form.type, startAt, laterBy(minutes, endOf(form))),
    meetAt: omit(laterBy(minutes, meetingOf(form)), ['day']),
  };
}
