import { pureTrip } from '@/test/support/pureTrip';
import { june } from '@/test/support/samples';

import { DAY } from '../../time/instant';
import { currentAdvice, nextAdviceCheck } from '../cache';

const CALM = {
  countryCode: 'MC',
  summary: 'No warnings.',
  source: 'FCDO',
  url: null,
  updatedAt: 0,
};

let trip, mira, tom;
beforeEach(() => {
  trip = pureTrip();
  [mira, tom] = [trip.join('Mira', 'coadmin'), trip.join('Tom')];
});

const store = (changes = {}) => trip.issue(undefined, 'advice.store', { ...CALM, ...changes });

test('a first copy reaches everyone, and is good for a day', () => {
  expect(nextAdviceCheck(trip.records)).toBe(0);
  expect(store().alerts).toEqual([]);
  expect(trip.readableBy(tom, trip.records.advice)).toMatchObject([CALM]);
  expect(nextAdviceCheck(trip.records)).toBe(trip.now + DAY);
});

test.each([
  ['before', june(1, '09:00'), true],
  ['during', june(7, '23:59'), true],
  ['after', june(8, '00:00'), false],
])('a change %s the trip', (_, now, isNews) => {
  store();
  trip.now = now;
  const alerts = [store({ summary: 'Rail strike.' }), store({ summary: 'Rail strike.' })].flatMap(
    (each) => each.alerts,
  );

  const admins = isNews ? [trip.owner.id, mira.id] : [];
  expect(alerts.flatMap(({ memberIds }) => memberIds)).toEqual(admins);
  expect(
    Object.values(trip.records.notice)
      .filter(({ topic }) => topic === 'advice')
      .map(({ memberId }) => memberId),
  ).toEqual(admins);
});

test('a new country never has the old one’s advice, even if that arrives late', () => {
  store();
  trip.editTrip({ countryCode: 'FR' });
  store({ summary: 'Still about Monaco.' });
  expect([currentAdvice(trip.records), nextAdviceCheck(trip.records)]).toEqual([undefined, 0]);

  expect(store({ countryCode: 'FR', summary: 'About France.' }).alerts).toEqual([]);
  expect(currentAdvice(trip.records).summary).toBe('About France.');
});
