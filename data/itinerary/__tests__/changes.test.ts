import { pureTrip } from '@/test/support/pureTrip';
import { at, june, MONACO, RACE, SUPPLIER } from '@/test/support/samples';

import { changeLines, changeMessage } from '../changes';
import { standingOf } from '../entryWords';
import { fieldsOf } from '../fields';

const HARBOUR = { lat: 43.735, lng: 7.425 };
const LATER = { startAt: june(6, '16:00') };

let trip, mira, tom, ola, itemId;
beforeEach(() => {
  trip = pureTrip();
  [mira, tom, ola] = [trip.join('Mira', 'coadmin'), trip.join('Tom'), trip.join('Ola')];
  itemId = trip.addItem({ audience: [tom.key, trip.owner.key], venueName: 'Stand K' });
});

const item = () => trip.records.item[itemId];
const edit = (...edits) => edits.forEach((changes) => trip.editItem(itemId, changes));
const tell = (admin = trip.owner) => trip.run(admin, 'item.tell', { itemId });
const news = () => changeMessage(item(), MONACO.timeZone)?.split('\n').slice(1);

test.each([
  [LATER, ['Time: now 16:00, was 15:00.']],
  [{ endAt: june(6, '17:00') }, ['Time: now 15:00 to 17:00, was 15:00.']],
  [{ startAt: june(7, '15:00') }, ['Day: now Mon 7 Jun, was Sun 6 Jun.']],
  [{ timing: 'unknown', startAt: june(6, '23:59') }, ['Time: now To be confirmed, was 15:00.']],
  [{ venueName: 'Stand T' }, ['Venue: now Stand T, was Stand K.']],
  [
    { meetAt: june(6, '14:15'), meetPoint: 'Lobby' },
    ['Meeting time: now 14:15, was not set.', 'Meeting point: now Lobby, was not set.'],
  ],
])('%j is written out as %j', (changes, lines) => {
  edit(changes);
  expect(news()).toEqual(lines);
});

test.each([
  ['other fields change', [{ title: 'Grand Prix', notes: 'Gate B', ...SUPPLIER }]],
  ['a venue gets its first pin', [{ place: HARBOUR }]],
  ['a change is undone', [LATER, { startAt: RACE.startAt }]],
  ['a cancellation is undone', [{ state: 'cancelled' }, { state: 'published' }]],
  ['a draft changes and is published', [{ state: 'draft' }, LATER, { state: 'published' }]],
])('there is nothing to tell when %s', (_, edits) => {
  edit(...edits);
  expect(item().change).toBeNull();
  expect(tell()).toMatchObject({ documents: [], alerts: [] });
});

test('telling reaches the item’s people alone, once, however many admins ask', () => {
  edit(LATER);
  const body = 'Race (Sun 6 Jun) has changed.\nTime: now 16:00, was 15:00.';
  expect(tell().alerts).toMatchObject([{ memberIds: [tom.id], body }]);
  expect(tell(mira)).toMatchObject({ documents: [], alerts: [] });
  expect(Object.values(trip.getSyncedRecords(tom).announcement)).toMatchObject([{ body }]);
  expect(trip.getSyncedRecords(ola).announcement).toEqual({});
});

test('changes add up until they are told, and the next starts from there', () => {
  edit(LATER, { startAt: june(6, '17:00') });
  expect(news()).toEqual(['Time: now 17:00, was 15:00.']);
  tell();
  edit({ startAt: RACE.startAt });
  expect(tell().alerts[0].body).toContain('Time: now 15:00, was 17:00.');
});

test('an item shows what changed through edits that are no news, and is tagged until it is over', () => {
  edit(LATER);
  tell();
  edit({ notes: 'Gate B' }, { place: HARBOUR });
  expect(changeLines(item(), MONACO.timeZone)).toEqual([
    { label: 'Time', was: '15:00', now: '16:00' },
  ]);
  expect(standingOf(item(), MONACO.timeZone, june(6, '12:00'))).toBe('Changed');
  expect(standingOf(item(), MONACO.timeZone, june(6, '18:00'))).toBeUndefined();
});

test('a pin that moves is news', () => {
  edit({ place: HARBOUR }, { place: { lat: 43.739, lng: 7.427 } });
  expect(news()).toEqual(['Map pin: now as the item shows, was somewhere else.']);
});

test('people told of a cancellation can be told that it is back on', () => {
  edit({ state: 'cancelled' });
  expect(tell().alerts[0].body).toBe('Race (Sun 6 Jun) is cancelled.');
  edit(LATER);
  expect(tell().alerts).toEqual([]);
  edit({ state: 'published' });
  expect(news()).toEqual([
    'Status: now going ahead, was cancelled.',
    'Time: now 16:00, was 15:00.',
  ]);
});

test('a move from the first 02:30 to the second is news', () => {
  trip.editTrip({ startDate: '2027-10-30', endDate: '2027-11-02' });
  itemId = trip.addItem({ startAt: at('2027-10-31T00:30Z') });
  edit({ startAt: at('2027-10-31T01:30Z') });
  expect(news()).toEqual(['Time: now 02:30 after the clocks go back, was 02:30.']);
});

test('news that is still to be told outlasts a move of the whole plan', () => {
  edit({ venueName: 'Stand T' });
  trip.editTrip({ startDate: '2027-06-10', endDate: '2027-06-14' });
  expect(tell().alerts[0].body).toBe(
    'Race (Sun 13 Jun) has changed.\nVenue: now Stand T, was Stand K.',
  );
});

test('it also outlasts a deletion that is undone', () => {
  edit(LATER);
  const undo = { ...item(), itemId, fields: fieldsOf(item()) };
  trip.run(trip.owner, 'item.delete', { itemId });
  trip.run(trip.owner, 'item.restore', undo);
  expect(tell().alerts[0].body).toContain('Time: now 16:00, was 15:00.');
});
