/** @jest-environment ./test/support/zoneEnvironment.js */
import { z } from 'zod';

import { titlesByDay } from '@/test/support/itinerary';
import { pureTrip } from '@/test/support/pureTrip';
import { at, MONACO, PLANNING_TIME, RACE } from '@/test/support/samples';
import { inEachPhoneZone } from '@/test/support/zones';

import { blankItemForm, itemFormOf, itemFormSchema, noEnd } from '../form';
import { dayToPlan } from '../times';
import { describeLength, describeSpan } from '../words';

const typed = (time, day = '') => ({ day, time, pass: null });

const formWith = (changes) => ({ ...blankItemForm('2027-06-06'), title: 'Race', ...changes });

const tripOn = (day, timeZone = 'Europe/Paris') => ({
  ...MONACO,
  timeZone,
  startDate: day,
  endDate: day,
});

const faultsOf = (changes, trip = MONACO) =>
  z.flattenError(itemFormSchema(trip).safeParse(formWith(changes)).error).fieldErrors;

const OUTSIDE = ['Choose a day from Wed 2 Jun to Tue 8 Jun'];

inEachPhoneZone(() => {
  test.each`
    timeZone                 | day             | time       | end                             | startAt                | endAt                  | span                           | length
    ${'Asia/Tokyo'}          | ${'2027-04-10'} | ${'09:00'} | ${typed('14:30')}               | ${'2027-04-10T00:00Z'} | ${'2027-04-10T05:30Z'} | ${'09:00 to 14:30'}            | ${'5 h 30 min'}
    ${'Asia/Singapore'}      | ${'2027-10-09'} | ${'22:30'} | ${typed('01:30')}               | ${'2027-10-09T14:30Z'} | ${'2027-10-09T17:30Z'} | ${'22:30 to Sun 10 Oct 01:30'} | ${'3 h'}
    ${'Europe/Paris'}        | ${'2027-10-30'} | ${'22:00'} | ${typed('04:00')}               | ${'2027-10-30T20:00Z'} | ${'2027-10-31T03:00Z'} | ${'22:00 to Sun 31 Oct 04:00'} | ${'7 h'}
    ${'America/Los_Angeles'} | ${'2027-02-11'} | ${'16:00'} | ${typed('11:00', '2027-02-15')} | ${'2027-02-12T00:00Z'} | ${'2027-02-15T19:00Z'} | ${'16:00 to Mon 15 Feb 11:00'} | ${'4 days'}
    ${'America/Los_Angeles'} | ${'2027-02-13'} | ${'20:30'} | ${noEnd}                        | ${'2027-02-14T04:30Z'} | ${null}                | ${'20:30'}                     | ${''}
    ${'Asia/Kolkata'}        | ${'2027-04-18'} | ${'19:30'} | ${noEnd}                        | ${'2027-04-18T14:00Z'} | ${null}                | ${'19:30'}                     | ${''}
    ${'Asia/Calcutta'}       | ${'2027-04-18'} | ${'19:30'} | ${noEnd}                        | ${'2027-04-18T14:00Z'} | ${null}                | ${'19:30'}                     | ${''}
  `('$span in $timeZone is listed once, under $day, and reopens as typed', (row) => {
    const { timeZone, day } = row;
    const trip = { ...MONACO, timeZone, startDate: day, endDate: row.end.day || day };
    const form = formWith({ startAt: typed(row.time, day), endAt: row.end });
    const item = itemFormSchema(trip).parse(form);
    const server = pureTrip(trip);
    server.addItem(item);

    expect(item).toMatchObject({ startAt: at(row.startAt), endAt: row.endAt && at(row.endAt) });
    expect(titlesByDay(server.records)).toEqual({ [day]: ['Race'] });
    expect(describeLength(item, timeZone)).toBe(row.length);
    expect(describeSpan(item, timeZone)).toBe(row.span);
    expect(itemFormOf(item, timeZone)).toEqual(form);
  });

  test.each([
    ['2027-03-28', 'The clocks go forward, so there is no 02:30 that night'],
    ['2027-10-31', 'The clocks go back, so choose which 02:30 you mean'],
  ])('02:30 on %s is refused at whichever field holds it', (day, reason) => {
    const faults = (changes) => faultsOf(changes, tripOn(day));
    expect(faults({ startAt: typed('02:30', day), endAt: typed('05:00') })).toEqual({
      startAt: [reason],
    });
    expect(faults({ startAt: typed('01:00', day), endAt: typed('02:30') })).toEqual({
      endAt: [reason],
    });
    expect(faults({ startAt: typed('05:00', day), meetAt: typed('02:30') })).toEqual({
      meetAt: [reason],
    });
  });

  test.each([
    [{ time: '02:45', pass: 'first' }, '2027-10-31T00:45Z'],
    [{ time: '23:30', pass: null }, '2027-10-30T21:30Z'],
  ])('a coach at the second 02:30 can be met at %j', (meetAt, stored) => {
    const form = formWith({
      startAt: { day: '2027-10-31', time: '02:30', pass: 'second' },
      meetAt,
    });
    const item = itemFormSchema(tripOn('2027-10-31')).parse(form);
    expect(item).toMatchObject({ startAt: at('2027-10-31T01:30Z'), meetAt: at(stored) });
    expect(itemFormOf(item, 'Europe/Paris')).toEqual(form);
  });

  test.each([
    ['Europe/Monaco', '2027-06-06', '2027-06-06T21:59Z'],
    // On these days 23:59 happens twice, and not at all.
    ['America/Santiago', '2027-04-03', '2027-04-04T03:59Z'],
    ['America/Nuuk', '2027-03-27', '2027-03-28T00:59Z'],
  ])('in %s, an item on %s needs no time if that is to be confirmed', (zone, day, stored) => {
    const form = formWith({ startAt: typed('', day), isToConfirm: true });
    const item = itemFormSchema(tripOn(day, zone)).parse(form);
    expect(item).toMatchObject({ timing: 'unknown', startAt: at(stored), endAt: null });
    expect(itemFormOf(item, zone)).toEqual(form);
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

test('a time that is typed but still to be confirmed is pencilled in', () => {
  const form = formWith({ startAt: typed('15:00', '2027-06-06'), isToConfirm: true });
  expect(itemFormSchema(MONACO).parse(form)).toMatchObject({
    timing: 'pencilled',
    startAt: RACE.startAt,
  });
});

test('a supplier’s number is read as one of the trip’s country', () => {
  const form = { ...itemFormOf(RACE, MONACO.timeZone), supplierPhone: '93 15 26 00' };
  expect(itemFormSchema(MONACO).parse(form).supplierPhone).toBe('+37793152600');
  expect(faultsOf({ ...form, supplierPhone: '12' })).toEqual({
    supplierPhone: ['Check phone number'],
  });
});

test.each([
  ['2027-06-08', '2027-06-08'],
  ['2027-06-09', '2027-06-03'],
  ['soon', '2027-06-03'],
])('a new item asked for on %s starts on %s', (asked, day) => {
  expect(dayToPlan(MONACO, asked, PLANNING_TIME)).toBe(day);
});
