/** @jest-environment ./test/support/zoneEnvironment.js */
import { titlesByDay } from '@/test/support/itinerary';
import { pureTrip } from '@/test/support/pureTrip';
import { at, june, RACE, SUPPLIER } from '@/test/support/samples';
import { inEachPhoneZone } from '@/test/support/zones';

import { timesOn } from '../moving';

const SPRING = { startDate: '2027-03-26', endDate: '2027-03-29' };
const AUTUMN = { startDate: '2027-10-29', endDate: '2027-11-01' };

/** Gives the refusal, or else the documents written. */
function repeat(dates, item, days, pass = null) {
  const trip = pureTrip(dates);
  const result = trip.run(trip.owner, 'item.repeat', { itemId: trip.addItem(item), days, pass });
  return result.documents ?? result;
}

const times = (meetAt, startAt, endAt) => ({
  meetAt: at(meetAt),
  startAt: at(startAt),
  endAt: at(endAt),
});

inEachPhoneZone(() => {
  test('a repeat keeps its clock times across a change of the clocks', () => {
    const breakfast = times('2027-03-27T06:45Z', '2027-03-27T07:00Z', '2027-03-27T08:00Z');
    expect(repeat(SPRING, breakfast, ['2027-03-28'])).toMatchObject([
      times('2027-03-28T05:45Z', '2027-03-28T06:00Z', '2027-03-28T07:00Z'),
    ]);
  });

  test.each([
    { startAt: at('2027-03-26T01:30Z') },
    { startAt: at('2027-03-26T00:00Z'), endAt: at('2027-03-26T01:30Z') },
    { startAt: at('2027-03-26T04:00Z'), meetAt: at('2027-03-26T01:30Z') },
  ])('a repeat onto a skipped time is refused whole, naming the day: %j', (item) => {
    expect(repeat(SPRING, item, ['2027-03-27', '2027-03-28'])).toEqual({
      refusal: 'Sun 28 Mar: The clocks go forward, so there is no 02:30 that night',
    });
  });

  test.each([
    [null, { field: 'pass', refusal: expect.stringContaining('Sun 31 Oct: The clocks go back') }],
    ['first', [{ startAt: at('2027-10-31T00:30Z') }]],
    ['second', [{ startAt: at('2027-10-31T01:30Z') }]],
  ])('a repeat onto a time that happens twice goes by the choice %s', (pass, result) => {
    const coach = { startAt: at('2027-10-30T00:30Z') };
    expect(repeat(AUTUMN, coach, ['2027-10-31'], pass)).toMatchObject(result);
  });

  test('a move takes along a meeting the evening before, and an end after the clocks go back', () => {
    const party = {
      ...RACE,
      ...times('2027-10-28T21:30Z', '2027-10-28T22:30Z', '2027-10-29T02:00Z'),
    };
    expect(timesOn('2027-10-31', party, 'Europe/Paris', null)).toEqual(
      times('2027-10-30T21:30Z', '2027-10-30T22:30Z', '2027-10-31T03:00Z'),
    );
  });

  test('nobody is asked which 23:59 they mean for an item with no time', () => {
    const item = { ...RACE, timing: 'unknown', startAt: at('2027-04-03T02:59Z') };
    expect(timesOn('2027-04-03', item, 'America/Santiago', null).startAt).toBe(
      at('2027-04-04T03:59Z'),
    );
  });
});

test('each day gets one copy, with the supplier, in its place by time', () => {
  const trip = pureTrip();
  trip.addItem();
  const itemId = trip.addItem({ title: 'Coach', startAt: june(4, '09:00'), ...SUPPLIER });
  const days = ['2027-06-05', '2027-06-06', '2027-06-06'];
  trip.run(trip.owner, 'item.repeat', { itemId, days, pass: null });
  expect(titlesByDay(trip.records)).toEqual({
    '2027-06-04': ['Coach'],
    '2027-06-05': ['Coach'],
    '2027-06-06': ['Coach', 'Race'],
  });
  expect(Object.values(trip.records.supplier)).toMatchObject([SUPPLIER, SUPPLIER, SUPPLIER]);
});

test.each([
  ['draft', 'draft'],
  ['cancelled', 'published'],
])('the copy of a %s item is %s', (state, ofCopy) => {
  expect(repeat({}, { state }, ['2027-06-07'])).toMatchObject([{ state: ofCopy, change: null }]);
});

test('a copy may not end outside the dates', () => {
  expect(repeat({}, { endAt: june(7, '01:00') }, ['2027-06-08']).field).toBe('endAt');
});
