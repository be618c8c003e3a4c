import { memoize, once, range, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { normalizeText } from '../../text/search';
import { addDays, type Day, daySchema } from '../../time/day';
import { formatDay } from '../../time/words';

export type TripDates = { startDate: Day; endDate: Day };

/** How far from the trip a date may be at all, and how near settles its day and month. */
const MARGIN_DAYS = 30;
const NEAR_DAYS = 3;

const TIME = /t?\d\d?[:h]\d\d(:\d\d(\.\d+)?)? ?([ap]m)?(z|[+-]\d\d:?\d\d)?/g;
/** A time with no colon after a date, as in "5 Mar 9am" or "5 Mar 10.05". Group 1 is the date. */
const TRAILING_TIME = /(\d.*) \d\d?((\.\d\d)? ?[ap]m|\.\d\d)$/;
const EXCEL_DAY_ZERO = '1899-12-30';

const monthNames = once(() => {
  const formats = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt'].map(
    (language) => new Intl.DateTimeFormat(language, { month: 'long' }),
  );
  return range(12).map((month) =>
    formats.map((it) => normalizeText(it.format(new Date(2000, month, 15)))),
  );
});

/** From 1, or 0 for any other word. The German and Dutch for March are shortened oddly. */
const monthOf = (word: string): number =>
  /^mr[zt]$/.test(word)
    ? 3
    : monthNames().findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

/** The order is that of the numbers as written, such as "dmy". */
type Reading = { day: Day; order: string };

const anyDay = daySchema('');

function parseDateCandidates(written: string, years: string[]): Reading[] {
  const text = normalizeText(written).replace(TIME, ' ').replace(TRAILING_TIME, '$1').trim();
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return [{ day: addDays(EXCEL_DAY_ZERO, parseInt(text, 10)), order: '' }];
  }
  // The last such word, since a French or Spanish Tuesday is "mar".
  const month = text
    .match(/[a-z]{3,}/g)
    ?.map(monthOf)
    .findLast(Boolean);
  const numbers = text.replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3').match(/\d+/g) ?? [];
  const orders = month ? [['d'], ['dy', 'yd']] : [[], ['dm', 'md'], ['dmy', 'mdy', 'ymd']];
  return (orders.slice(0, numbers.length).at(-1) ?? []).flatMap((order) => {
    const part = (letter: string): string =>
      String(numbers[order.indexOf(letter)] ?? month).padStart(2, '0');
    return (order.includes('y') ? [part('y').padStart(4, '20')] : years).flatMap((year) => {
      const { data: day } = anyDay.safeParse(`${year}-${part('m')}-${part('d')}`);
      return day ? { day, order } : [];
    });
  });
}

/** A date cell's text, and the day that the admin selected in its place, if any. */
export type DateCell = { text: string; correction: string | undefined };

/** Resolves day/month order by the trip's dates, then by the unambiguous or corrected `dateCells`. */
export function createDateCellSchema(
  dateCells: DateCell[],
  { startDate, endDate }: TripDates,
): z.ZodType<Day | '', string> {
  const around = (days: number): [Day, Day] => [addDays(startDate, -days), addDays(endDate, days)];
  const years = uniq(around(MARGIN_DAYS).map((day) => day.slice(0, 4)));
  const spans = [NEAR_DAYS, MARGIN_DAYS].map(around);
  const getCandidatesInRange = memoize((text: string): Reading[] => {
    const readings = parseDateCandidates(text, years);
    const fits = spans.map(([first, last]) =>
      readings.filter(({ day }) => day >= first && day <= last),
    );
    return fits.find((found) => found.length > 0) ?? [];
  });
  const resolved = dateCells
    .map(({ text, correction }) =>
      getCandidatesInRange(text).filter(
        ({ day }) => correction === undefined || day === correction,
      ),
    )
    .filter((candidates) => candidates.length === 1);
  const ordersUsed = new Set(resolved.flat().map(({ order }) => order));

  function getErrorMessage(text: string): string {
    const days = uniq(getCandidatesInRange(text).map(({ day }) => formatDay(day)));
    if (days.length > 1) return `It could be ${days.join(' or ')}.`;
    return parseDateCandidates(text, years).length > 0
      ? `It is more than ${MARGIN_DAYS} days from the trip.`
      : 'It is not a date.';
  }

  return z.string().transform((text, context) => {
    if (!text) return '';
    const readings = uniqBy(getCandidatesInRange(text), ({ day }) => day);
    const [only, rival] =
      readings.length > 1 ? readings.filter(({ order }) => ordersUsed.has(order)) : readings;
    if (only && !rival) return only.day;
    context.addIssue(getErrorMessage(text));
    return z.NEVER;
  });
}
