import { nextDueAt } from '@/data/frame/timedWork';
import { tripEdit } from '@/test/support/edits';
import { pureTrip } from '@/test/support/pureTrip';
import { inEitherOrder } from '@/test/support/rivals';
import { june } from '@/test/support/samples';

import { describeNotice } from '../../notices/describe';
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
