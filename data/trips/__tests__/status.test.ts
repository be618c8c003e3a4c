/** @jest-environment ./test/support/zoneEnvironment.js */
import { nextDueAt } from '@/data/frame/timedWork';
import { pureTrip } from '@/test/support/pureTrip';
import { at, MONACO } from '@/test/support/samples';
import { inEachPhoneZone } from '@/test/support/zones';

import { dayNumberOf, describeProgress } from '../status';
import { tripOf } from '../trip';

const DATES = { startDate: '2027-02-12', endDate: '2027-02-15', timeZone: 'America/Los_Angeles' };

inEachPhoneZone(() => {
  test.each([
    ['2027-02-09T08:00Z', 'planning', 'In 3 days', '2027-02-12T08:00Z'],
    ['2027-02-12T07:59Z', 'planning', 'Tomorrow', '2027-02-12T08:00Z'],
    ['2027-02-12T08:00Z', 'active', 'Day 1 of 4', '2027-02-16T08:00Z'],
    ['2027-02-16T07:59Z', 'active', 'Day 4 of 4', '2027-02-16T08:00Z'],
    ['2027-02-16T08:00Z', 'completed', 'Finished', null],
  ])('at %s a trip to Los Angeles is %s: %s', (now, status, progress, nextChange) => {
    const trip = pureTrip(DATES);
    trip.now = at(now);
    trip.issue(undefined, 'trip.advance', {});
    expect(tripOf(trip.records).status).toBe(status);
    expect(describeProgress(tripOf(trip.records), trip.now)).toBe(progress);
    expect(nextDueAt(trip.records)).toBe(nextChange && at(nextChange));
  });

  test('a day’s number follows the trip’s dates', () => {
    expect(dayNumberOf(MONACO, '2027-06-06')).toBe('Day 4 of 5');
    expect(dayNumberOf({ ...MONACO, startDate: '2027-06-02' }, '2027-06-06')).toBe('Day 5 of 6');
  });
});
