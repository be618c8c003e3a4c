import { itemEdit } from '@/test/support/edits';
import { flown } from '@/test/support/flights';
import { june } from '@/test/support/samples';

import { previewOf } from '../fixtures/preview';
import { from, raceDay } from './raceDay';

function preview(trip, changes, stayIds = []) {
  const { records, race, now, owner } = trip;
  const edit = itemEdit(records, race, changes);
  return previewOf(
    records,
    { fixture: records.item[race], edit, stayIds },
    { actor: records.member[owner.id], now },
  );
}

test('it names what would clash, but not what moves out of the way', () => {
  const trip = raceDay();
  trip.addItem({
    title: 'Dinner',
    type: 'meal',
    startAt: june(6, '19:00'),
    audience: [trip.tom.key],
  });

  expect(preview(trip, from(6, '17:30'))).toMatchObject({
    people: 2,
    clashes: [
      { title: 'Now clashes with Dinner', detail: '1 person is also due at Race at 19:00' },
    ],
  });
  expect(preview(trip, from(6, '13:00')).clashes).toEqual([]);
  expect(preview(trip, from(6, '13:00'), [trip.lunch]).clashes).toMatchObject([
    { title: 'Now clashes with Lunch' },
  ]);
});

test.each([
  [6, '16:00', []],
  [
    6,
    '17:30',
    [
      'Now clashes with a flight home: 1 person on BA 343 would have to leave before the end of Race',
    ],
  ],
  [
    7,
    '15:00',
    [
      'Now clashes with a flight home: 1 person on BA 343 would have to leave before the end of Race and Coaches',
    ],
  ],
  [
    5,
    '15:00',
    ['Now clashes with a flight in: 1 person on BA 342 would land too late for Coaches'],
  ],
])('a move to the %ith at %s is held against the flights', (date, time, warnings) => {
  const trip = raceDay();
  trip.addLeg('BA342', [trip.tom], flown('LHR NCE', '5 09:00', '5 11:00'), { date: '2027-06-05' });
  trip.addLeg('BA343', [trip.tom], flown('NCE LHR', '6 21:30', '6 23:30'), {
    date: '2027-06-06',
    direction: 'home',
  });

  expect(
    preview(trip, from(date, time)).clashes.map(({ title, detail }) => `${title}: ${detail}`),
  ).toEqual(warnings);
});

test('a move that would be refused still lists what can be unticked', () => {
  const trip = raceDay();

  const { fault, steps } = preview(trip, from(2, '02:00'));

  expect(fault).toBe('Coaches would fall outside the trip’s dates');
  expect(steps.map(({ was }) => was.title)).toEqual(['Coaches', 'Lunch']);
});

test('a clash that a move only eases is not called new', () => {
  const trip = raceDay();
  trip.addLeg('BA342', [trip.tom], flown('LHR NCE', '6 12:00', '6 14:00'), { date: '2027-06-06' });

  expect(preview(trip, from(6, '17:30')).clashes).toMatchObject([
    { title: 'Still clashes with a flight in' },
  ]);
});
