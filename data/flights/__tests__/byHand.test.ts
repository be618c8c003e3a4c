import { flown, flyingTrip, idsOf, when } from '@/test/support/flights';

import { airportWithCode } from '../airports';
import { consequenceName, consequencesOf } from '../consequences';
import { offersOnRebooking } from '../rebooking';
import { planTransfers } from '../transferPlan';
import { usualRules } from '../transfers';

/** Two land at 10:00 and fly home at 12:00, with a coach that was put in the itinerary by hand. */
function scene(coach) {
  const trip = flyingTrip();
  const guests = trip.guests(2);
  trip.addLeg('BA1', guests, flown('LHR NCE', '3 08:00', '3 10:00'));
  trip.addLeg('BA2', guests, flown('NCE LHR', '7 12:00', '7 14:00'), {
    date: '2027-06-07',
    direction: 'home',
  });
  trip.addLeg('BA3', [], flown('LHR NCE', '3 16:00', '3 18:00'));
  trip.addItem({
    type: 'transfer',
    title: 'Airport coach',
    startAt: when('3 10:40'),
    endAt: null,
    audience: guests.map(({ key }) => key),
    ...coach,
  });
  function rebook(people) {
    const [from, to, memberIds] = [trip.leg('BA1'), trip.leg('BA3'), idsOf(people)];
    const offers = offersOnRebooking(trip.records, { from, to, memberIds }, []);
    trip.send('leg.rebook', {
      fromLegId: from.id,
      toLegId: to.id,
      alsoLegIds: [],
      memberIds,
      offers,
      tell: true,
    });
  }
  return { trip, guests, rebook };
}

test.each([
  [{}, 0],
  [{ title: 'Coach from NCE' }, 0],
  [{ title: 'Coach', place: airportWithCode('NCE').place }, 0],
  [{ title: 'Coach to the circuit' }, 1],
  [{ startAt: when('3 15:00') }, 1],
  [{ type: 'meal' }, 1],
])('with a coach of %j, %i more are proposed', (coach, proposed) => {
  const { records } = scene(coach).trip;
  expect(planTransfers(records, 'arrival', usualRules.arrival).runs).toHaveLength(proposed);
});

test.each([
  ['3 10:20', 'BA1', {}, []],
  ['3 10:40', 'BA1', { estArr: when('3 10:25') }, ['Airport coach']],
  ['3 11:30', 'BA1', { estArr: when('3 10:40') }, []],
  ['3 10:40', 'BA1', { status: 'cancelled' }, ['Airport coach']],
  ['7 10:00', 'BA2', {}, []],
  ['7 11:15', 'BA2', {}, ['Check-in, as their transfer is too late']],
  ['7 09:00', 'BA2', { status: 'cancelled' }, ['Airport coach']],
])('with a coach on %s, %s with %j misses %j', (time, number, news, expected) => {
  const { trip } = scene({ startAt: when(time) });
  trip.type(number, news);
  expect(consequencesOf(trip.leg(number), trip.records, trip.now).map(consequenceName)).toEqual(
    expected,
  );
});

test.each([
  [1, ['10:40 ×1', '18:40 ×1']],
  [2, ['18:40 ×2']],
])('rebooking %i leaves each with one pick-up', (count, expected) => {
  const { trip, guests, rebook } = scene();
  rebook(guests.slice(0, count));
  expect(trip.transfers()).toEqual(expected);
});

test('deleting a flight leaves the coach alone', () => {
  const { trip } = scene();
  trip.send('leg.delete', { legId: trip.leg('BA1').id });
  expect(trip.transfers()).toEqual(['10:40 ×2']);
});
