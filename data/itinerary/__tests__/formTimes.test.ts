import { endOf, followingStart } from '../formTimes';

const moment = (day, time) => ({ day, time, pass: null });
const lunch = {
  type: 'meal',
  startAt: moment('2027-06-05', '12:30'),
  endAt: moment('', '14:00'),
  meetAt: { time: '12:15', pass: null },
};

test('the end and the meeting follow a start that moves past them', () => {
  expect(followingStart(lunch, moment('2027-06-05', '15:00'))).toEqual({
    endAt: moment('', '16:30'),
    meetAt: { time: '14:45', pass: null },
  });
});

test('an end that is carried past midnight falls on the next day', () => {
  const startAt = moment('2027-06-06', '23:30');
  expect(endOf({ ...lunch, startAt, ...followingStart(lunch, startAt) })).toEqual(
    moment('2027-06-07', '01:00'),
  );
});

test('an item of two days is still two days long on another day', () => {
  const cruise = { ...lunch, endAt: moment('2027-06-07', '09:00') };
  expect(followingStart(cruise, moment('2027-06-04', '12:30')).endAt).toEqual(
    moment('2027-06-06', '09:00'),
  );
});

test('a later check-in leaves the check-out alone', () => {
  const stay = { ...lunch, type: 'hotel', endAt: moment('2027-06-07', '11:00') };
  expect(followingStart(stay, moment('2027-06-06', '15:00')).endAt).toEqual(stay.endAt);
});

test.each([
  ['meal', '22:30', '01:30', '2027-06-06'],
  ['meal', '12:30', '12:00', '2027-06-05'],
  ['hotel', '15:00', '11:00', '2027-06-06'],
])('a %s from %s to %s ends on %s', (type, from, to, day) => {
  expect(endOf({ type, startAt: moment('2027-06-05', from), endAt: moment('', to) }).day).toBe(day);
});
