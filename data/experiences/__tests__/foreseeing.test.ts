import { hospitalityTrip } from '@/test/support/hospitalityTrip';

import { groupKey, packageKey } from '../../frame/keys';
import { joining } from '../../groups/placing';
import { toPackage } from '../../packages/giving';
import { foreseeLapses } from '../foreseeing';

let trip, mira, tom, ola, coachA, coachB, gold;
beforeEach(() => {
  trip = hospitalityTrip();
  [mira, tom, ola] = ['Mira', 'Tom', 'Ola'].map((name) => trip.join(name));
  [coachA, coachB] = [trip.addGroup('Coach A', [mira, tom]).id, trip.addGroup('Coach B').id];
  gold = trip.addPackage('Gold', 2, [tom, ola]);
  const itemId = trip.addExperience({ places: 2, audience: [groupKey(coachA), packageKey(gold)] });
  trip.claim(itemId, mira, tom, ola);
});

const costOf = (name, input) => foreseeLapses(trip.records, { name, input }, trip.owner, trip.now);
const coachC = () => ({
  name: 'Coach C',
  capacity: null,
  standsAlone: false,
  memberIds: [mira.id],
});

test.each([
  ['group.place', () => ({ moves: joining(coachB, [mira.id]) })],
  ['group.add', coachC],
  ['group.split', () => ({ groups: [coachC()] })],
  [
    'list.import',
    () => ({
      people: [{ row: 2, memberId: mira.id, listedAs: 'Mira', to: { groups: ['Coach C'] } }],
      hotels: [],
      sizes: [],
      newHosts: [],
      seenIds: Object.keys(trip.records.member),
    }),
  ],
])('the place that %s would cost is named beforehand', (name, input) => {
  expect(costOf(name, input())).toBe('Mira would lose their place at Garage tour');
  trip.send(name, input());
  expect(trip.reaching(mira)).toContain('"news":"lost"');
});

test('so is a turn on the waiting list', () => {
  expect(costOf('package.give', { moves: toPackage(null, [ola.id]) })).toBe(
    'Ola would lose their turn for Garage tour',
  );
});

test('nothing is lost by someone it is still open to, or by deleting the group', () => {
  expect(costOf('group.place', { moves: joining(coachB, [tom.id]) })).toBeUndefined();
  expect(costOf('group.delete', { id: coachA })).toBeUndefined();
});
