import { nextDueAt } from '@/data/frame/timedWork';
import { tripEdit } from '@/test/support/edits';
import { pureTrip } from '@/test/support/pureTrip';
import { inEitherOrder } from '@/test/support/rivals';
import { june } from '@/test/support/samples';

import { describeNotice } from '../../notices/describe';
import { endFollowing } from '../schema';
import { tripOf } from '../trip';

const A_WEEK_ON = { startDate: '2027-06-10', endDate: '2027-06-14' };
const TWO_WEEKS_ON = { startDate: '2027-06-17', endDate: '2027-06-21' };

let trip, race;
beforeEach(() => {
  trip = pureTrip();
  race = trip.addItem();
});

const edit = (changes) => ['trip.edit', tripEdit(trip.records, changes)];
const stored = () => ({ ...tripOf(trip.records), raceAt: trip.records.item[race].startAt });

test.each([
  ['name', 'Name the trip', ' '],
  ['name', 'Keep this to 80 characters', 'x'.repeat(81)],
  ['endDate', 'The end date must be on or after the start date', '2027-06-02'],
  ['endDate', 'A trip can last at most 60 days', '2027-08-02'],
  ['startDate', 'Choose the first day', '2027-02-30'],
  ['timeZone', 'Choose a time zone', 'Europe/Atlantis'],
])('a bad %s is refused at that field: %s', (field, refusal, value) => {
  expect(trip.editTrip({ [field]: value })).toEqual({ field, refusal });
});

test('an edit can neither archive nor delete', () => {
  expect(trip.editTrip({ status: 'archived', deletedAt: 1 }).documents).toEqual([]);
});

test('new dates bring a finished trip back, with its start due again', () => {
  trip.now = june(9, '12:00');
  trip.issue(undefined, 'trip.advance', {});
  trip.editTrip(A_WEEK_ON);
  expect([stored().status, nextDueAt(trip.records)]).toEqual(['planning', june(10, '00:00')]);
});

inEitherOrder((contest, first) => {
  test('the later name stands, other fields merge, and the loser is shown what they typed', () => {
    const told = contest(
      trip,
      edit({ name: 'Riviera', city: 'Nice' }),
      edit({ name: 'Monaco 27' }),
    );
    expect(stored()).toMatchObject({ name: 'Monaco 27', city: 'Nice' });
    expect(told).toEqual([{ to: 'Mira', lost: { name: 'Riviera' } }]);
    expect(describeNotice(Object.values(trip.records.notice).at(-1), trip.records)).toEqual({
      title: 'Updated by someone else',
      detail: 'Niamh edited the trip after you did, so their version stands.',
      typed: [{ label: 'Trip name', text: 'Riviera' }],
    });
  });

  test('of two postponements the items follow the later, and not both', () => {
    expect(contest(trip, edit(A_WEEK_ON), edit(TWO_WEEKS_ON))).toEqual([
      { to: 'Mira', lost: A_WEEK_ON },
    ]);
    expect(stored()).toMatchObject({ ...TWO_WEEKS_ON, raceAt: june(20, '15:00') });
  });

  test('the same postponement made twice moves the items once', () => {
    expect(contest(trip, edit(A_WEEK_ON), edit(A_WEEK_ON))).toEqual([]);
    expect(stored().raceAt).toBe(june(13, '15:00'));
  });

  test('of dates that cannot both stand, one admin’s stand whole and the other is told', () => {
    const longer = { endDate: '2027-06-08' };
    const told = contest(trip, edit(A_WEEK_ON), edit(longer));
    expect([stored(), ...told]).toMatchObject(
      first === 'earlier'
        ? [
            { ...A_WEEK_ON, raceAt: june(13, '15:00') },
            { to: 'Niamh', refusal: 'Updated by someone else' },
          ]
        : [
            { ...longer, startDate: '2027-06-03', raceAt: june(6, '15:00') },
            { to: 'Mira', lost: A_WEEK_ON },
          ],
    );
  });
});

test.each([
  ['2027-06-10', '2027-06-07', '2027-06-14'],
  ['2027-06-07', '2027-06-07', '2027-06-07'],
  ['2027-06-10', '', ''],
])('a start moved to %s takes the end from "%s" to "%s"', (startDate, endDate, followed) => {
  expect(endFollowing({ startDate: '2027-06-03', endDate }, startDate)).toBe(followed);
});

describe('telling everyone', () => {
  const telling = (changes, fate) => ({ ...tripEdit(trip.records, changes, fate), tell: true });
  const alertsOf = (input) => trip.run(trip.owner, 'trip.edit', input).alerts;

  test.each([
    [
      A_WEEK_ON,
      'move',
      'Dates: now Thu 10 Jun to Mon 14 Jun, was Thu 3 Jun to Mon 7 Jun.\nThe itinerary has moved with it.',
    ],
    [
      { endDate: '2027-06-08' },
      'move',
      'Dates: now Thu 3 Jun to Tue 8 Jun, was Thu 3 Jun to Mon 7 Jun.',
    ],
    [
      { startDate: '2028-06-03', endDate: '2028-06-03' },
      'keep',
      'Dates: now Sat 3 Jun 2028, was Thu 3 Jun 2027 to Mon 7 Jun 2027.',
    ],
    [
      { timeZone: 'Asia/Tokyo' },
      'keep',
      'Time zone: now Japan Time (Tokyo), was Central European Time (Monaco).',
    ],
  ])('writes out old and new for %j', (changes, fate, lines) => {
    const mira = trip.join('Mira');
    const body = `Monaco weekend has changed.\n${lines}`;
    expect(alertsOf(telling(changes, fate))).toMatchObject([{ memberIds: [mira.id], body }]);
    expect(Object.values(trip.records.announcement)).toMatchObject([{ body, urgent: true }]);
  });

  test('happens only when asked for, and once for the same move made twice', () => {
    trip.join('Mira');
    expect(trip.editTrip(A_WEEK_ON).alerts).toEqual([]);
    const input = telling(TWO_WEEKS_ON);
    expect([alertsOf(input).length, alertsOf(input).length]).toEqual([1, 0]);
  });
});
