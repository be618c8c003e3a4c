import { sumBy, uniq } from 'es-toolkit';
import * as fc from 'fast-check';

import { flown, flyingTrip, when } from '@/test/support/flights';

import { clockTime, MINUTE } from '../../time/instant';
import { consequencesOf, missedWords } from '../consequences';
import { endOf } from '../facts';
import { acceptedRun, planTransfers } from '../transferPlan';
import { idealStart, usualRules } from '../transfers';

const HOME = { date: '2027-06-07', direction: 'home' };

function arrivals(...flights) {
  const trip = flyingTrip();
  flights.forEach(([people, lands, airport = 'NCE'], index) =>
    trip.addLeg(
      `BA${index + 1}`,
      trip.guests(people),
      flown(`LHR ${airport}`, '3 07:00', `3 ${lands}`),
    ),
  );
  return trip;
}

test.each([
  [
    'flights within the wait share a vehicle',
    [
      [3, '10:00'],
      [4, '10:45'],
      [1, '10:50'],
    ],
    ['11:30 ×7', '11:35 ×1'],
  ],
  [
    'a flight is not split to fill a vehicle',
    [
      [5, '10:00'],
      [4, '10:10'],
    ],
    ['10:45 ×5', '10:55 ×4'],
  ],
  [
    'a full vehicle leaves at once',
    [
      [10, '10:00'],
      [2, '10:20'],
    ],
    ['10:45 ×8', '11:05 ×4'],
  ],
  [
    'airports share nothing',
    [
      [1, '10:00'],
      [1, '10:00', 'MRS'],
    ],
    ['10:45 ×1', '10:45 ×1'],
  ],
])('%s', (_, flights, expected) => {
  const trip = arrivals(...flights);
  trip.planTransfers('arrival', { seats: 8 });
  expect(trip.transfers()).toEqual(expected);
});

test('the way home is counted back from the earliest timetabled departure', () => {
  const trip = flyingTrip();
  trip.addLeg('BA1', trip.guests(2), flown('NCE LHR', '7 11:57', '7 14:00'), HOME);
  trip.addLeg('BA2', trip.guests(3), flown('NCE LHR', '7 12:30', '7 14:30'), HOME);
  trip.addLeg('BA3', trip.guests(1), flown('NCE LHR', '7 16:00', '7 18:00'), HOME);
  trip.type('BA3', { estDep: when('7 18:00') });
  trip.planTransfers('departure');
  expect(trip.transfers()).toEqual(['08:55 ×5', '13:00 ×1']);

  const missed = () => missedWords(consequencesOf(trip.leg('BA3'), trip.records, trip.now));
  expect(missed()).toBe('');
  trip.type('BA3', { schedDep: when('7 14:30'), estDep: null });
  expect(missed()).toBe('Will miss: Check-in, as their transfer is too late');
});

test('a flight that is cancelled, has no time or is outside the dates is left out', () => {
  const trip = arrivals([1, '10:00'], [2, '10:00']);
  trip.type('BA2', { status: 'cancelled' });
  trip.addLeg('BA3', trip.guests(3));
  trip.addLeg('BA4', trip.guests(4), flown('LHR NCE', '1 07:00', '1 09:00'), {
    date: '2027-06-01',
  });
  const { runs, leftOut } = planTransfers(trip.records, 'arrival', usualRules.arrival);
  expect([runs.length, leftOut.length]).toEqual([1, 9]);
});

test('a transfer reaches just its people, and a plan accepted twice adds it once', () => {
  const trip = flyingTrip();
  const [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  trip.addLeg('BA1', [mira], flown('LHR NCE', '3 08:00', '3 10:00', { arrTerminal: 'T1' }));
  const rules = usualRules.arrival;
  const plan = {
    side: 'arrival',
    rules,
    runs: planTransfers(trip.records, 'arrival', rules).runs.map(acceptedRun),
  };
  trip.send('transfer.plan', plan);
  expect(trip.send('transfer.plan', plan).documents).toEqual([]);

  expect(trip.readableBy(mira, trip.records.item)).toMatchObject([
    { venueName: 'Nice airport (NCE)', meetPoint: 'Terminal 1 arrivals' },
  ]);
  expect(trip.readableBy(tom, trip.records.item)).toEqual([]);
});

test('any plan seats everyone once, within the seats and the wait', () => {
  const flight = fc.tuple(
    fc.integer({ min: 1, max: 9 }),
    fc
      .integer({ min: 0, max: 179 })
      .map((minutes) => clockTime(10 + Math.floor(minutes / 60), minutes % 60)),
  );
  fc.assert(
    fc.property(
      fc.array(flight, { maxLength: 6 }),
      fc.integer({ min: 1, max: 12 }),
      fc.nat(90),
      (flights, seats, wait) => {
        const rules = { ...usualRules.arrival, seats, longestWait: wait * MINUTE };
        const { runs } = planTransfers(arrivals(...flights).records, 'arrival', rules);
        const seated = runs.flatMap(({ passengers }) => passengers.map(({ memberId }) => memberId));
        expect([seated.length, uniq(seated).length]).toEqual(
          Array(2).fill(sumBy(flights, ([people]) => people)),
        );
        for (const { startAt, passengers } of runs) {
          const waits = passengers.map(
            ({ leg }) => startAt - idealStart(endOf(leg, 'arrival'), 'arrival', rules),
          );
          expect(passengers.length).toBeLessThanOrEqual(seats);
          expect(Math.min(...waits)).toBe(0);
          expect(Math.max(...waits)).toBeLessThanOrEqual(rules.longestWait);
        }
      },
    ),
    { numRuns: 30 },
  );
});
