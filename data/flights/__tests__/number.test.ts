import { normaliseFlightNumber } from '../number';

test.each([
  ['ba 283', 'BA283'],
  [' Ba283 ', 'BA283'],
  ['BA0283', 'BA283'],
  ['BA-553', 'BA553'],
  ['BA–553', 'BA553'],
  ['u2 3286', 'U23286'],
  ['6E 0012', '6E12'],
  ['QF1', 'QF1'],
  ['LH 400a', 'LH400A'],
])('%p is %p', (typed, number) => {
  expect(normaliseFlightNumber(typed)).toBe(number);
});

test.each(['', 'BA', '553', '12345', 'BA0', 'BA12345', 'EZY3286', 'BA553/BA554', 'TBC'])(
  '%p is not a flight number',
  (typed) => {
    expect(normaliseFlightNumber(typed)).toBeUndefined();
  },
);
