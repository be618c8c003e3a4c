import { lodgedTrip } from '@/test/support/lodgedTrip';
import { pureTrip } from '@/test/support/pureTrip';
import { june } from '@/test/support/samples';

import { leaving } from '../../groups/placing';
import { formatFieldLabel } from '../history/labels';
import { appendLogLine, emptyLog } from '../history/log';
import { sentences } from '../history/sentences';
import { buildHistory, narrowedTo } from '../history/story';

/** A trip whose commands, from here on, are logged as the runner logs them. */
function loggedTrip() {
  const trip = lodgedTrip();
  const [{ run }, entries] = [trip, []];
  return Object.assign(trip, {
    entries,
    run(sender, name, input, options) {
      const before = trip.records;
      const outcome = run(sender, name, input, options);
      expect(outcome.refusal).toBeUndefined();
      const step = {
        before,
        after: trip.records,
        operation: { name, input, madeAt: trip.now },
        by: sender.id,
      };
      entries.unshift({ seq: entries.length, at: trip.now, ...appendLogLine(emptyLog, step) });
      return outcome;
    },
    story: (aboutId) =>
      buildHistory(narrowedTo(aboutId, entries), trip.records).map(({ sentence }) => sentence),
  });
}

test('an item’s history says who did what, newest first', () => {
  const trip = loggedTrip();
  const raceId = trip.addItem();
  trip.addItem({ title: 'Dinner' });
  trip.editItem(raceId, { notes: 'Gate B', dressCode: 'Hats' });
  trip.editItem(raceId, { startAt: june(6, '16:30') });
  expect(trip.story(raceId)).toEqual([
    'Niamh moved Race from Sun 6 Jun 15:00 to Sun 6 Jun 16:30',
    'Niamh edited Race: dress code and notes',
    'Niamh added Race',
  ]);
});

test('a person’s history names the room that they went to, and not the one they left', () => {
  const trip = loggedTrip();
  const tom = trip.add('Tom');
  trip.addRooms('101-102');
  trip.putInRoom('101', tom);
  trip.putInRoom('102', tom);
  expect(trip.story(tom.id)).toEqual([
    'Niamh put Tom in Room 102',
    'Niamh put Tom in Room 101',
    'Niamh added Tom to the roster',
  ]);
});

test('joining a group and leaving it read differently', () => {
  const trip = loggedTrip();
  trip.addGroup('Coach A');
  trip.putInGroup('Coach A', trip.owner);
  trip.send('group.place', { moves: leaving(trip.group('Coach A').id, [trip.owner.id]) });
  expect(trip.story()).toEqual([
    'Niamh took Niamh out of Coach A',
    'Niamh put Niamh in Coach A',
    'Niamh made Coach A',
  ]);
});

test('unassigning a room names the vacated room', () => {
  const trip = loggedTrip();
  const tom = trip.add('Tom');
  trip.addRooms('101');
  trip.putInRoom('101', tom);
  const [roomId] = Object.keys(trip.records.room);
  trip.send('room.assign', { moves: [{ memberId: tom.id, from: roomId, to: null }] });
  expect(trip.story()[0]).toBe('Niamh took Tom out of Room 101');
});

test('a deleted item keeps its title in every sentence', () => {
  const trip = loggedTrip();
  trip.send('item.delete', { itemId: trip.addItem() });
  expect(trip.story()).toEqual([
    'Niamh deleted Race, planned for Sun 6 Jun 15:00',
    'Niamh added Race',
  ]);
});

test('a deleted group keeps its name', () => {
  const trip = loggedTrip();
  trip.addGroup('Coach A');
  trip.send('group.delete', { id: trip.group('Coach A').id });
  expect(trip.story()[0]).toBe('Niamh deleted Coach A');
});

test.each(['Taxi for tom reyne', 'Call 020 7946 0777', 'Write to reyne@example.com'])(
  'the deleted title "%s" is not logged, because it contains personal data',
  (title) => {
    const trip = loggedTrip();
    trip.add('Tom Reyne');
    trip.send('item.delete', { itemId: trip.addItem({ title }) });
    expect(JSON.stringify(trip.entries)).not.toContain(title);
  },
);

test('an edited field is described by a noun', () => {
  const trip = loggedTrip();
  trip.editItem(trip.addItem(), { endAt: june(6, '19:00') });
  expect(trip.story()[0]).toBe('Niamh edited Race: end time');
});

test('an acronym in a field label keeps its case', () => {
  expect(formatFieldLabel('VIP')).toBe('VIP');
});

test('a snooze is hidden from the history', () => {
  const trip = loggedTrip();
  trip.send('concern.snooze', { id: 'room-', causeIds: [], until: june(6, '08:00') });
  expect(trip.story()).toEqual([]);
});

test('a run of ticks is one sentence', () => {
  const trip = loggedTrip();
  const people = trip.addAll('Ana Ben Cal Dee');
  const { id: headcountId } = trip.send('headcount.open', { label: 'Coach' });
  for (const { id } of people)
    trip.send('headcount.mark', { headcountId, memberId: id, presence: 'here' });
  expect(trip.story()).toEqual([
    'Niamh marked 4 people as here in “Coach”',
    'Niamh started the headcount “Coach”',
    'Niamh added 4 people to the roster',
  ]);
});

test('the log contains no personal data of a removed member', () => {
  const trip = loggedTrip();
  trip.remove(trip.add('Tom Reyne', { email: 'reyne@example.com', notes: 'Ring Reyne' }));
  expect(JSON.stringify(trip.entries)).not.toMatch(/reyne/i);
  expect(trip.story()).toEqual([
    'Niamh removed 1 person from the trip',
    'Niamh added someone who has left to the roster',
  ]);
});

test('every visible command has a sentence when the records it references are missing', () => {
  const { records } = pureTrip();
  const bare = {
    by: null,
    madeAt: 0,
    named: {},
    fields: [],
    settings: {},
    start: { was: 0, now: 0 },
  };
  const visibleNames = Object.keys(sentences).filter((name) => sentences[name]);
  const operations = [...visibleNames, 'from.theFuture'].map((name) => ({
    ...bare,
    name,
  }));
  const story = buildHistory([{ seq: 1, at: 0, operations }], records);
  expect(story).toHaveLength(operations.length);
  for (const { sentence } of story) expect(sentence).toMatch(/^(?!.*(undefined| {2}))[A-Z].+\S$/);
});
