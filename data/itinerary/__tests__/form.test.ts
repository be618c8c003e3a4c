/** @jest-environment ./test/support/zoneEnvironment.js */
import { z } from 'zod';

import { at, MONACO, RACE } from '@/test/support/samples';
import { inEachPhoneZone } from '@/test/support/zones';

import { blankItemForm, itemFormOf, itemFormSchema, noEnd } from '../form';
import { plannedDays } from '../schedule';
import { describeSpan } from '../words';

const typed = (time, day = '') => ({ day, time, pass: null });

const formWith = (changes) => ({ ...blankItemForm('2027-06-06'), title: 'Race', ...changes });

const faultsOf = (changes) =>
  z.flattenError(itemFormSchema(MONACO).safeParse(formWith(changes)).error).fieldErrors;

const OUTSIDE = ['Choose a day from Wed 2 Jun to Tue 8 Jun'];

inEachPhoneZone(() => {
  test.each`
    timeZone                 | day             | time       | end                             | startAt                | endAt                  | span
    ${'Asia/Tokyo'}          | ${'2027-04-10'} | ${'09:00'} | ${typed('14:30')}               | ${'2027-04-10T00:00Z'} | ${'2027-04-10T05:30Z'} | ${'09:00 to 14:30'}
    ${'Asia/Singapore'}      | ${'2027-10-09'} | ${'22:30'} | ${typed('01:30')}               | ${'2027-10-09T14:30Z'} | ${'2027-10-09T17:30Z'} | ${'22:30 to Sun 10 Oct 01:30'}
    ${'Europe/Paris'}        | ${'2027-10-30'} | ${'22:00'} | ${typed('04:00')}               | ${'2027-10-30T20:00Z'} | ${'2027-10-31T03:00Z'} | ${'22:00 to Sun 31 Oct 04:00'}
    ${'America/Los_Angeles'} | ${'2027-02-11'} | ${'16:00'} | ${typed('11:00', '2027-02-15')} | ${'2027-02-12T00:00Z'} | ${'2027-02-15T19:00Z'} | ${'16:00 to Mon 15 Feb 11:00'}
  `('$span in $timeZone is listed once, under $day, and reopens as typed', (row) => {
    const { timeZone, day } = row;
    const trip = { ...MONACO, timeZone, startDate: day, endDate: row.end.day || day };
    const form = formWith({ startAt: typed(row.time, day), endAt: row.end });
    const item = itemFormSchema(trip).parse(form);

    expect(item).toMatchObject({ startAt: at(row.startAt), endAt: at(row.endAt) });
    expect(plannedDays({ item }, timeZone)).toEqual([{ day, items: [item] }]);
    expect(describeSpan(item, timeZone)).toBe(row.span);
    expect(itemFormOf(item, timeZone)).toEqual(form);
  });
});

test('every fault shows at its own field, all at once', () => {
  const changes = { title: ' ', notes: 'x'.repeat(2001), endAt: typed('10:00', '2027-06-09') };
  expect(faultsOf(changes)).toEqual({
    title: ['Give it a title'],
    notes: ['Keep this to 2,000 characters'],
    startAt: ['Choose a time'],
    endAt: OUTSIDE,
  });
});

test.each([
  [typed('23:59', '2027-06-01'), noEnd, { startAt: OUTSIDE }],
  [typed('23:00', '2027-06-08'), typed('00:00'), { endAt: OUTSIDE }],
  [
    typed('10:00', '2027-06-01'),
    typed('10:00', '2027-06-09'),
    { startAt: OUTSIDE, endAt: OUTSIDE },
  ],
  [typed('10:00', '2027-06-05'), typed('10:00'), { endAt: ['It must end after it starts'] }],
  [typed('10:00', '2027-06-05'), typed('', '2027-06-07'), { endAt: ['Choose a time'] }],
])('%j to %j gives %j', (startAt, endAt, faults) => {
  expect(faultsOf({ startAt, endAt })).toEqual(faults);
});

test('an item that the trip’s dates have left behind can still be edited', () => {
  const schema = itemFormSchema({ ...MONACO, endDate: '2027-06-03' }, RACE);
  const form = { ...itemFormOf(RACE, MONACO.timeZone), notes: 'Gate B' };
  expect(schema.parse(form)).toEqual({ ...RACE, notes: 'Gate B' });
});
