import { june } from '@/test/support/samples';

import { fixtureWords } from '../../trips/sports';
import { tripOf } from '../../trips/trip';
import { gatesLeadOf, gatesTime } from '../fixtures/gates';
import { describeCountdown, fixtureAtHand, organisersToCall } from '../fixtures/matchDay';
import { POSTPONED, raceDay } from './raceDay';

test.each([
  [3, '23:00', 'Lights out in 3 days'],
  [5, '13:00', 'Lights out in 1 day 2 h'],
  [6, '11:20', 'Lights out in 3 h 40 min'],
  [6, '15:00', 'On now'],
  [6, '17:00', 'Finished'],
])('the countdown on the %ith at %s', (date, time, words) => {
  const { records, race } = raceDay();

  expect(describeCountdown(records.item[race], tripOf(records), june(date, time))).toBe(words);
});

test('the fixture at hand is the next, but today’s lasts until midnight', () => {
  const trip = raceDay();
  trip.addItem({ title: 'Qualifying', startAt: june(5, '16:00') });
  const atHand = (date, time) => fixtureAtHand(trip.records, june(date, time))?.title;

  expect([atHand(1, '09:00'), atHand(5, '22:00'), atHand(6, '00:10'), atHand(7, '09:00')]).toEqual([
    'Qualifying',
    'Qualifying',
    'Race',
    undefined,
  ]);
  trip.change(POSTPONED);
  expect(atHand(7, '09:00')).toBe('Race');
});

test('the organiser to call is the one named, and the owner once they step down', () => {
  const trip = raceDay();
  const ola = trip.join('Ola', 'coadmin');
  const names = () =>
    organisersToCall(trip.records.item[trip.race], trip.records).map(({ name }) => name);

  trip.change({ organiserIds: [ola.id] });
  expect(names()).toEqual(['Ola']);
  trip.send('member.setRole', { memberId: ola.id, role: 'traveller' });
  expect(names()).toEqual(['Niamh']);
});

test('gates may open the evening before a night race, but not after the start', () => {
  expect(gatesLeadOf('00:30', '22:00')).toBe(150);
  expect(gatesTime('00:30', 150)).toBe('22:00');
  expect(raceDay().change({ gatesLead: gatesLeadOf('15:00', '15:30') })).toEqual({
    refusal: 'Gates open in the 12 hours before it starts',
    field: 'gatesLead',
  });
});

test.each([
  ['motor', 'Sprint', '', 'lights out', 'Race day'],
  ['motor', 'Free practice 2', '', 'green light', 'Practice day'],
  ['motor', 'Monaco Grand Prix', 'Qualifying', 'green light', 'Qualifying day'],
  ['football', 'World Cup qualifying', '', 'kick-off', 'Match day'],
])('in %s, %s %s starts with %s on %s', (sport, title, lineUp, start, day) => {
  expect(fixtureWords(sport, { title, lineUp })).toEqual({ start, day });
});
