import { lodgedTrip } from '@/test/support/lodgedTrip';

import { groupKey } from '../../frame/keys';
import { getMemberNames } from '../../people/memberNames';
import { describeGroups, groupLists } from '../groups';
import { partedBy, proposeSplit } from '../split';

let trip, people;
beforeEach(() => {
  trip = lodgedTrip();
  people = [...trip.addAll('A B C D E F G H I J K'), trip.owner];
  trip.addRooms('101-110 triples');
});

const share = (...rooms) =>
  rooms.forEach((indexes, room) =>
    trip.putInRoom(String(101 + room), ...indexes.map((index) => people[index])),
  );

function split(word, places, more) {
  const groups = proposeSplit(trip.records, {
    word,
    places,
    audience: ['all'],
    dealsAfresh: false,
    ...more,
  });
  const parted = getMemberNames(trip.records, partedBy(trip.records, groups));
  expect(trip.send('group.split', { groups }).refusal).toBeUndefined();
  return {
    sizes: Object.fromEntries(
      groupLists(trip.records).map((list) => [list.group.name, list.people.length]),
    ),
    parted,
  };
}

const groupOf = (index) => describeGroups(trip.records, people[index].id);

test('people are dealt evenly, with room-mates together', () => {
  share([0, 11], [1, 10, 5]);
  expect(split('Coach', 10)).toEqual({ sizes: { 'Coach A': 6, 'Coach B': 6 }, parted: [] });
  expect([groupOf(11), groupOf(10), groupOf(5)]).toEqual([groupOf(0), groupOf(1), groupOf(1)]);
});

test('a tight fit takes no extra table', () => {
  share([0, 1, 2], [3, 4, 5], [6, 7], [8, 9], [10, 11]);
  expect(split('Table', 6)).toEqual({ sizes: { 'Table 1': 6, 'Table 2': 6 }, parted: [] });
});

test('an extra table is laid before room-mates are parted', () => {
  share([0, 1, 2], [3, 4, 5], [6, 7, 8], [9, 10, 11]);
  expect(Object.values(split('Table', 4).sizes)).toEqual([3, 3, 3, 3]);
});

test('a room that is larger than a car is parted, and named', () => {
  share([0, 1, 2]);
  expect(split('Car', 2).parted.sort()).toEqual(['A', 'B', 'C']);
});

test('those who have a coach keep it, and their room-mates join them', () => {
  trip.addGroup('Coach 1', [people[0]], { capacity: 2 });
  share([0, 9]);
  expect(split('Coach', 10).sizes).toEqual({ 'Coach 1': 2, 'Coach 2': 10 });
  expect(groupOf(9)).toBe('Coach 1');
});

test('dealing again evens out the groups that exist', () => {
  trip.addGroup('Coach A', people, { capacity: 12 });
  trip.addGroup('Coach B', [], { capacity: 12 });
  expect(split('Coach', 12, { dealsAfresh: true }).sizes).toEqual({ 'Coach A': 6, 'Coach B': 6 });
});

test('only the chosen people are dealt', () => {
  const { id } = trip.addGroup('Golfers', people.slice(0, 7));
  expect(split('Team', 4, { audience: [groupKey(id)] }).sizes).toEqual({
    Golfers: 7,
    'Team 1': 4,
    'Team 2': 3,
  });
});
