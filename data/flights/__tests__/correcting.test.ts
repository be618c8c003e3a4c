import { pick } from 'es-toolkit';

import { flown, flyingTrip } from '@/test/support/flights';

import { consequencesOf, missedWords } from '../consequences';
import { checkName } from '../watch';

const TIMES = flown('LHR NCE', '3 08:00', '3 10:00');

function mistyped() {
  const trip = flyingTrip();
  trip.addLeg('BA535', trip.guests(2));
  trip.report('BA535', TIMES);
  trip.planTransfers('arrival');
  return { trip, before: trip.leg('BA535') };
}

test('a corrected number keeps its people and transfers, and is looked up afresh', () => {
  const { trip, before } = mistyped();
  trip.type('BA535', { number: 'ba 0553' });
  expect(trip.leg('BA553')).toMatchObject({
    ...pick(before, ['id', 'travellerIds', 'transfers']),
    report: null,
  });

  trip.type('BA553', { number: 'BA535' });
  expect(checkName(trip.leg('BA535'))).not.toBe(checkName(before));
});

test('an answer about the wrong number that comes after the correction is ignored', () => {
  const { trip, before } = mistyped();
  trip.type('BA535', { number: 'BA553' });
  const sectors = [{ ...TIMES, status: 'cancelled', operatedBy: null }];
  const answers = [{ legId: before.id, number: 'BA535', date: before.date, sectors }];
  expect(trip.issue(undefined, 'leg.report', { answers })).toMatchObject({
    documents: [],
    alerts: [],
  });
});

test('no flight ends up with two legs, and no two flights with one', () => {
  const { trip } = mistyped();
  trip.type('BA535', { number: 'BA553' });
  trip.addLeg('BA553', trip.guests(1));
  trip.addLeg('BA535', trip.guests(1));
  expect(['BA553', 'BA535'].map((number) => trip.leg(number).travellerIds.length)).toEqual([3, 1]);
  expect(trip.type('BA535', { number: 'BA553' }).refusal).toMatch('BA 553 is already on the trip');
});

test.each([2, 4])('a flight moved to %i June misses its pick-up on the 3rd', (day) => {
  const { trip } = mistyped();
  trip.type('BA535', { date: `2027-06-0${day}` });
  trip.report('BA535', flown('LHR NCE', `${day} 08:00`, `${day} 10:00`));
  expect(missedWords(consequencesOf(trip.leg('BA535'), trip.records, trip.now))).toBe(
    'Will miss: Airport pick-up',
  );
});
