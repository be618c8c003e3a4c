import { pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { noFacts } from '../../flights/facts';
import { applyChanges } from '../../frame/records';
import { DAY, HOUR, MINUTE } from '../../time/instant';
import { countChoices } from '../countChoices';
import { openingsFor } from '../suggestions';
import { describeArrival } from '../whereabouts';

const startAt = Date.parse('2027-06-05T09:30Z');
const now = startAt - 10 * MINUTE;
let trip, tom, ola;

beforeEach(() => {
  trip = pureTrip();
  [tom, ola] = [trip.join('Tom'), trip.join('Ola')];
  trip.addItem({
    title: 'Surprise for Ola',
    startAt: startAt - MINUTE,
    endAt: null,
    audience: [tom.key],
  });
  trip.addItem({ title: 'Coaches', startAt, endAt: null, meetPoint: 'hotel lobby' });
});

const withLeg = (facts) =>
  applyChanges(trip.records, {
    put: [
      {
        kind: 'leg',
        id: newId(),
        number: 'BA342',
        date: '2027-06-05',
        direction: 'in',
        travellerIds: [ola.id],
        typed: { ...noFacts, schedArr: now + HOUR, ...facts },
        report: null,
        overrides: [],
      },
    ],
  });

test('openings come from the next item that the whole audience may see', () => {
  const openings = (audience, at = now) =>
    openingsFor(audience, trip.records.item, at, 'Europe/Monaco');
  expect(openings(['all']).slice(0, 2)).toEqual([
    'Leaving the hotel lobby in 10 minutes.',
    'Meet at the hotel lobby at 11:30.',
  ]);
  expect(openings(['all'], now - DAY)).toContain('Meet at the hotel lobby at 11:30 on Sat 5 Jun.');
  expect(openings([tom.key]).join()).toContain('Surprise');
  expect(openings([tom.key, ola.key]).join()).not.toContain('Surprise');
});

test('everyone, an item, a flight and a group can be counted, labelled by what they do next', () => {
  trip.run(trip.owner, 'group.add', {
    name: 'Coach A',
    capacity: null,
    standsAlone: false,
    memberIds: [ola.id],
  });
  expect(countChoices(withLeg({}), now)).toMatchObject([
    { name: 'Everyone', label: 'Coaches' },
    { name: 'Surprise for Ola', audience: [tom.key] },
    { name: 'Flight BA 342, 5 Jun', audience: [ola.key] },
    { name: 'Coach A', label: 'Coaches' },
  ]);
});

test.each([
  [{ status: 'active' }, 'BA 342 not landed'],
  [{ status: 'landed', schedArr: now - HOUR }, 'BA 342 landed'],
  [{ status: 'unknown' }, 'BA 342 status unavailable'],
  [{ status: 'landed', schedArr: now - DAY }, ''],
])('a flight with %j gives the clue "%s"', (facts, clue) => {
  expect(describeArrival(withLeg(facts), ola.id, now)).toBe(clue);
});
