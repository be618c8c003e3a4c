import { flown, flyingTrip, when } from '@/test/support/flights';
import { june } from '@/test/support/samples';

import { leadFor } from '../now';
import { getNextLeg } from '../ownFacts';

const trip = flyingTrip();
const tom = trip.join('Tom');
trip.addLeg('BA342', [tom], flown('LHR NCE', '3 08:00', '3 10:00'));
trip.addItem({
  title: 'Coach',
  type: 'transfer',
  startAt: june(6, '11:30'),
  meetAt: june(6, '11:15'),
  meetPoint: 'hotel lobby',
});
trip.addItem({
  title: 'Staff briefing',
  type: 'meal',
  startAt: june(6, '12:00'),
  audience: [trip.owner.key],
});
trip.addItem({ title: 'Maybe lunch', type: 'meal', startAt: june(6, '13:00'), state: 'draft' });
trip.addItem({ endAt: june(6, '17:00') });

test.each([
  ['1 09:00', 'Countdown: 2 days to go'],
  ['2 20:00', 'Next · in 12 h: BA 342 leaves 07:00'],
  ['6 10:42', 'Next · in 33 min: Meet 11:15, hotel lobby'],
  ['6 11:20', 'Now: Meet 11:15, hotel lobby'],
  ['6 11:31', 'Next · in 3 h 29 min: Race'],
  ['6 16:00', 'Now: Race'],
  ['6 17:00', undefined],
])('on June %s Tom’s home leads with %s', (time, words) => {
  const lead = leadFor(trip.records, trip.records.member[tom.id], when(time));
  expect(lead && `${lead.eyebrow}: ${lead.title}`).toBe(words);
});

test('a flight is next until it has landed', () => {
  const getNextFlightNumber = (time) => getNextLeg(trip.records, tom.id, when(time))?.number;
  expect(['3 09:59', '3 10:00'].map(getNextFlightNumber)).toEqual(['BA342', undefined]);
});
