import { hospitalityTrip } from '@/test/support/hospitalityTrip';

import { editBetween } from '../../frame/edit';
import { packageKey } from '../../frame/keys';
import { describeAudience, knowsAllIn } from '../../people/audience';
import { describePlaces } from '../../people/removal';
import { getRosterFilters } from '../../people/roster';
import { getVisibleRecords } from '../../people/viewAs';
import { packageMovesBack, toPackage } from '../giving';
import { packageLists, packageOf } from '../packages';

let trip, mira, tom, ola, gold, platinum;
beforeEach(() => {
  trip = hospitalityTrip();
  [mira, tom, ola] = [trip.join('Mira'), trip.join('Tom'), trip.add('Ola')];
  platinum = trip.addPackage('Platinum', 1);
  gold = trip.addPackage('Gold', 2, [mira, ola]);
});

const held = ({ id }) => packageOf(trip.records, id)?.name;
const edit = (id, to) =>
  trip.send('package.edit', { id, ...editBetween(trip.records.package[id], to) });

test('an upgrade swaps a person’s key, so their itinerary and what they see included follow', () => {
  trip.addItem({ title: 'Suite lunch', audience: [packageKey(platinum)] });
  expect(trip.reaching(mira)).toContain('Gold lounge');
  expect(trip.reaching(mira)).not.toMatch(/Suite lunch|Platinum/);

  const { access } = trip.givePackage(platinum, mira);

  expect(access).toMatchObject([{ access: { keys: ['all', mira.key, `package:${platinum}`] } }]);
  expect(trip.reaching(mira)).toMatch(/Suite lunch/);
  expect(trip.reaching(mira)).not.toContain('Gold');
  expect(trip.reaching(tom)).not.toMatch(/Gold|Platinum|holding/);
});

test('no package is over-allocated, by giving it or by buying fewer', () => {
  expect(trip.givePackage(gold, tom).refusal).toBe('Gold was bought for 2, and that would make 3');
  expect(edit(gold, { bought: 1 })).toEqual({
    refusal: '2 people have it. Take it from someone first.',
    field: 'bought',
  });
  expect(held(tom)).toBeUndefined();
});

test('two people change places between full packages, and that can be undone', () => {
  trip.givePackage(platinum, tom);
  const moves = [...toPackage(platinum, [mira.id]), ...toPackage(gold, [tom.id])];
  const back = packageMovesBack(trip.records, moves);

  trip.send('package.give', { moves });
  expect([mira, tom].map(held)).toEqual(['Platinum', 'Gold']);
  trip.send('package.give', { moves: back });
  expect([mira, tom].map(held)).toEqual(['Gold', 'Platinum']);
});

test('declining frees a package, and a substitute inherits one', () => {
  trip.decline(ola);
  expect(trip.givePackage(gold, ola).refusal).toBe('Ola is not coming');
  trip.givePackage(platinum, tom);
  trip.send('member.replace', { memberId: mira.id, substitute: tom.id });

  expect(packageLists(trip.records)).toMatchObject([{ people: [] }, { people: [{ name: 'Tom' }] }]);
});

test('a name is used once', () => {
  expect(edit(gold, { name: ' platinum' }).refusal).toBe(
    'There is already a package called Platinum',
  );
});

test('a package is a named audience and a filter on the roster', () => {
  expect(describeAudience([packageKey(gold), tom.key], trip.records)).toBe('Gold and 1 other');
  const { rows } = getRosterFilters(trip.records, true).find(({ label }) => label === 'Gold');
  expect(rows.map(({ member }) => member.name)).toEqual(['Mira', 'Ola']);
});

test('deleting a package leaves its people their places and passes, and opens its seats', () => {
  const tour = trip.addExperience({ places: 1, audience: [packageKey(gold)] });
  trip.claim(tour, mira);
  trip.hold({ seats: 'Row A, seats 1-3', packageId: gold });
  trip.seatEveryone();

  trip.send('package.delete', { id: gold });
  trip.seatEveryone();

  expect(trip.queueFor(tour)).toEqual(['Mira']);
  expect(trip.seating()).toEqual(['A1 Mira', 'A2 Ola', 'A3 Tom']);
  expect(trip.editItem(tour, { audience: [packageKey(gold)] }).refusal).toContain(
    'has been deleted',
  );
});

test('a removal names the seat, the place and the package that it frees', () => {
  trip.claim(trip.addExperience({ places: 1 }), mira);
  trip.hold({ seats: 'Row A, seats 1-3' });
  trip.seatEveryone();
  expect(describePlaces(trip.records, [trip.records.member[mira.id]])).toBe(
    '1 seat, 1 experience and Gold',
  );
});

test('a traveller’s phone can count their own package, and knows that it cannot count another', () => {
  const trip = hospitalityTrip();
  const [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  const both = [trip.addPackage('Gold', 1, [mira]), trip.addPackage('Platinum', 1, [tom])].map(
    packageKey,
  );
  const hers = getVisibleRecords(trip.records.member[mira.id], trip.records);

  expect([
    knowsAllIn(both.slice(0, 1), hers),
    knowsAllIn(both, hers),
    knowsAllIn(both, trip.records),
  ]).toEqual([true, false, true]);
});
