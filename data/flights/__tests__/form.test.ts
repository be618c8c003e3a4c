import { flyingTrip } from '@/test/support/flights';
import { at } from '@/test/support/samples';

import { refusalFor } from '../../frame/refusal';
import { airportChoices, airportWithCode } from '../airports';
import { blankLegForm, legFormOf, legFormSchema } from '../form';
import { flightFactsSchema } from '../schema';
import { lengthWords, routeWords, statusWords } from '../words';

const time = (text) => ({ time: text, pass: null });

function typeIn(date, route, leaves, lands, more = {}) {
  const [origin, destination] = route
    .split(' ')
    .map((code) => (code === '?' ? null : airportWithCode(code)));
  const form = {
    ...blankLegForm(date, 'in', []),
    number: 'nh 106',
    origin,
    destination,
    schedDep: time(leaves),
    schedArr: time(lands),
    ...more,
  };
  const { data, error } = legFormSchema().safeParse(form);
  if (error) return refusalFor(error);
  const trip = flyingTrip();
  const result = trip.send('leg.add', data);
  return trip.leg('NH106') ?? result;
}

test('a flight over the date line lands the day before it leaves', () => {
  const leg = typeIn('2027-04-13', 'HND LAX', '00:30', '18:30');
  expect(leg).toMatchObject({
    date: '2027-04-13',
    typed: { schedDep: at('2027-04-12T15:30Z'), schedArr: at('2027-04-13T01:30Z') },
  });
  expect(routeWords(leg)).toBe('HND 00:30 to LAX 18:30 -1');
  expect(lengthWords(leg)).toBe('10 h');
});

test('an overnight flight needs no arrival date', () => {
  const leg = typeIn('2027-07-01', 'JFK LHR', '21:30', '09:35');
  expect(leg).toMatchObject({
    date: '2027-07-01',
    typed: { schedDep: at('2027-07-02T01:30Z'), schedArr: at('2027-07-02T08:35Z') },
  });
  expect(routeWords(leg)).toBe('JFK 21:30 to LHR 09:35 +1');
  expect(lengthWords(leg)).toBe('7 h 5 min');
});

test('a delay past midnight is the next day, and carries the arrival with it', () => {
  const leg = typeIn('2027-07-01', 'JFK LHR', '21:30', '09:35', { estDep: '00:15' });
  expect(routeWords(leg)).toBe('JFK 00:15 +1 to LHR 12:20 +1');
  expect(statusWords(leg)).toBe('Late 2 h 45 min');
});

test('an arrival can be typed alone, on a day of its own', () => {
  expect(routeWords(typeIn('2027-07-01', '? LHR', '', '09:35', { arrDay: '2027-07-02' }))).toBe(
    'to LHR 09:35 +1',
  );
});

test.each([
  ['origin', 'Choose the airport', ['2027-07-01', '? LHR', '21:30', '']],
  ['schedDep', 'The clocks go forward', ['2027-03-28', 'CDG LHR', '02:30', '']],
  ['schedArr', 'The clocks go forward', ['2027-03-27', 'LHR CDG', '23:30', '02:30']],
  ['schedArr', 'The clocks go back', ['2027-10-30', 'LHR CDG', '23:30', '02:30']],
  [
    'schedArr',
    'It must land after',
    ['2027-07-01', 'JFK LHR', '21:30', '09:35', { arrDay: '2027-07-01' }],
  ],
  ['estDep', 'Enter the timetabled time', ['2027-07-01', 'JFK LHR', '', '', { estDep: '10:00' }]],
  ['number', 'Enter a flight number', ['2027-07-01', 'JFK LHR', '', '', { number: 'soon' }]],
])('a fault at %s says "%s"', (field, words, typing) => {
  expect(typeIn(...typing)).toEqual({ field, refusal: expect.stringContaining(words) });
});

test.each([
  ['2027-04-13', 'HND LAX', '00:30', '18:30', { estDep: '02:00' }],
  ['2027-07-01', '? LHR', '', '09:35', { arrDay: '2027-07-02' }],
  ['2027-07-01', 'LHR SYD', '20:00', '06:00', { arrDay: '2027-07-03' }],
  ['2027-10-30', 'LHR CDG', '23:30', '', { schedArr: { time: '02:30', pass: 'second' } }],
])('reopening and saving %s %s changes nothing', (...typing) => {
  const leg = typeIn(...typing);
  expect(legFormSchema().parse(legFormOf(leg)).typed).toEqual(leg.typed);
});

test('every airport on offer can be saved', () => {
  const refused = airportChoices().filter(
    ({ value }) => !flightFactsSchema.shape.origin.safeParse(airportWithCode(value)).success,
  );
  expect(refused).toEqual([]);
});
