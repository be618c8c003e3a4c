/** @jest-environment ./test/support/zoneEnvironment.js */
import { range } from 'es-toolkit';

import { at } from '@/test/support/samples';
import { inEachPhoneZone } from '@/test/support/zones';

import { addDays, dayFromLocalDate, daysBetween, eachDay } from '../day';
import { DAY, MINUTE } from '../instant';
import { clockChangeAt, momentChoiceAt, readMoment } from '../momentChoice';
import { formatDay, formatDayRange, formatMoment, formatMomentFrom } from '../words';
import { instantsAt, isTimeZone, startOfDay, wallTimeAt } from '../zoned';

const typed = (day, time, pass = null) => ({ day, time, pass });

inEachPhoneZone(() => {
  test.each([
    ['America/Los_Angeles', '2027-02-13', '20:30', '2027-02-14T04:30Z', 'Sat 13 Feb 20:30'],
    ['Asia/Kolkata', '2027-04-18', '19:30', '2027-04-18T14:00Z', 'Sun 18 Apr 19:30'],
    ['Asia/Calcutta', '2027-04-18', '19:30', '2027-04-18T14:00Z', 'Sun 18 Apr 19:30'],
    // Times that the clocks skip in Los Angeles, London and Auckland, but not on the trip.
    ['Asia/Tokyo', '2027-03-14', '02:30', '2027-03-13T17:30Z', 'Sun 14 Mar 02:30'],
    ['Asia/Tokyo', '2027-03-28', '01:30', '2027-03-27T16:30Z', 'Sun 28 Mar 01:30'],
    ['Asia/Tokyo', '2027-09-26', '02:30', '2027-09-25T17:30Z', 'Sun 26 Sep 02:30'],
  ])('in %s, %s %s is stored as %s and shown as typed', (zone, day, time, stored, shown) => {
    expect(isTimeZone(zone)).toBe(true);
    expect(readMoment(typed(day, time), zone)).toBe(at(stored));
    expect(formatMoment(at(stored), zone)).toBe(shown);
  });

  test('a time that the clocks skip is refused, and the next one offered', () => {
    const skipped = typed('2027-03-28', '02:30');
    expect(readMoment(skipped, 'Europe/Paris')).toContain('there is no 02:30');
    expect(clockChangeAt(skipped, 'Europe/Paris')).toEqual({ kind: 'skipped', instead: '03:30' });
    expect(readMoment(typed('2027-03-28', '03:30'), 'Europe/Paris')).toBe(at('2027-03-28T01:30Z'));
  });

  test.each([
    ['first', '2027-10-31T00:30Z'],
    ['second', '2027-10-31T01:30Z'],
  ])('of a time that happens twice, the %s must be chosen to get %s', (pass, stored) => {
    expect(readMoment(typed('2027-10-31', '02:30'), 'Europe/Paris')).toContain('which 02:30');
    const chosen = typed('2027-10-31', '02:30', pass);
    expect(readMoment(chosen, 'Europe/Paris')).toBe(at(stored));
    expect(momentChoiceAt(at(stored), 'Europe/Paris')).toEqual(chosen);
  });

  test('a day with no midnight starts when the clocks change', () => {
    expect(startOfDay('2027-09-05', 'America/Santiago')).toBe(at('2027-09-05T04:00Z'));
  });

  test('the day tapped in a picker is the day stored and shown', () => {
    expect(dayFromLocalDate(new Date(2027, 5, 3))).toBe('2027-06-03');
    expect(formatDay('2027-06-03')).toBe('Thu 3 Jun');
    expect(formatDayRange('2027-06-03', '2027-06-07', '2027-01-01')).toBe('3–7 Jun');
    expect(formatDayRange('2027-12-30', '2028-01-02', '2027-01-01')).toBe('30 Dec – 2 Jan 2028');
  });

  test('days are counted whole across clock changes', () => {
    expect(new Set(eachDay('2027-01-01', '2027-12-31')).size).toBe(365);
    expect(addDays('2027-03-01', 40)).toBe('2027-04-10');
    expect(daysBetween('2027-03-01', '2027-04-10')).toBe(40);
  });

  test('today and tomorrow are the trip’s', () => {
    const from = (now) => formatMomentFrom(at(now), at('2027-02-14T04:30Z'), 'America/Los_Angeles');
    expect(from('2027-02-13T07:59Z')).toBe('Tomorrow 20:30');
    expect(from('2027-02-13T08:00Z')).toBe('20:30');
  });
});

describe.each([
  ['Europe/Paris', '2027-10-31T01:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  // This offset changes exactly at a UTC midnight, where the cached offsets are sampled.
  ['Asia/Jerusalem', '2027-03-26T00:00Z'],
])('in %s, within 3 days of the offset change at %s', (timeZone, changeTime) => {
  const instants = range(at(changeTime) - 3 * DAY, at(changeTime) + 3 * DAY, 30 * MINUTE);

  test('`wallTimeAt` agrees with `Intl`', () => {
    const { format } = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const wallTimes = instants.map((instant) => wallTimeAt(instant, timeZone));
    expect(wallTimes.map(({ day, time }) => `${day} ${time}`)).toEqual(instants.map(format));
  });

  test('`instantsAt` inverts `wallTimeAt`', () => {
    for (const instant of instants) {
      expect(instantsAt(wallTimeAt(instant, timeZone), timeZone)).toContain(instant);
    }
  });
});
