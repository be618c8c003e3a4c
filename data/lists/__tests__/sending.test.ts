import { read as readWorkbook } from '@e965/xlsx';
import { noop, uniq } from 'es-toolkit';
import Papa from 'papaparse';

import { guestRows } from '@/test/support/guestRows';
import { lodgedTrip } from '@/test/support/lodgedTrip';
import { june, MONACO, SUPPLIER } from '@/test/support/samples';

import { memberKey } from '../../frame/keys';
import { printedItinerary } from '../personal/letters';
import { cellMark, imprintOf } from '../sent/imprint';
import { changesSinceSent, outOfDateLists, tripLists } from '../tables/lists';
import { printedList } from '../writing/printedList';
import { csvOf, workbookOf } from '../writing/spreadsheet';
import { ofLength, called, cellsOf, listOf, preview, save } from './importing';

let trip;
beforeEach(() => {
  trip = lodgedTrip();
  save(
    trip,
    'Name,Email,Mobile,Diet,Room\nMira Holt,mira@example.com,07400 123001,Vegan,0412\nTom Reyne,tom@example.com,,vegan,0412\nOla Berg,ola@example.com,07400 123003,No lupin,118',
  );
});

const sending = (type) => ({
  ...imprintOf(listOf(trip, type).table(), trip.records),
  id: listOf(trip, type).id,
});
const send = (type) => expect(trip.send('list.markSent', sending(type)).refusal).toBeUndefined();
const changesTo = (type) =>
  changesSinceSent(trip.records, listOf(trip, type)).map(({ change, cells, notes }) => [
    change,
    ...cells.slice(0, 2),
    ...notes,
  ]);
const deleteOla = () =>
  trip.issue(undefined, 'account.erase', {
    uid: 'ola',
    email: 'ola@example.com',
    name: 'O. Berg',
    phoneE164: '',
  });

test('the caterer gets diets with totals, and only lists for calling people hold numbers', () => {
  expect(listOf(trip, 'dietary').table().totals.map(Object.values)).toEqual([
    ['Covers', 4],
    ['No diet given', 1],
    ['Vegan', 2],
    ['No lupin', 1],
  ]);
  const withContacts = tripLists(trip.records).filter((list) => /7400|@/.test(csvOf(list.table())));
  expect(withContacts.map(({ type }) => type)).toEqual(['emergency', 'roster']);
});

test('text stays text in a CSV, a workbook and a PDF', () => {
  for (const name of ['=1+1', 'Sam "Ace" Okoro, Jr.', 'Zoë Ångström', '<i>Jo</i>']) trip.add(name);
  const table = listOf(trip, 'roster').table();
  const csv = csvOf(table);
  expect([...Buffer.from(csv).subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 0x4e]);
  for (const cell of [
    `"'=1+1"`,
    '"Sam ""Ace"" Okoro, Jr."',
    'Zoë Ångström',
    '"=""0412"""',
    '"=""+44 7400 123001"""',
  ])
    expect(csv).toContain(cell);
  expect(uniq(Papa.parse(csv.trim()).data.map(({ length }) => length))).toEqual([
    table.columns.length,
  ]);

  const cells = Object.values(readWorkbook(workbookOf(table, 'Roster')).Sheets.Roster);
  for (const v of ['=1+1', '0412', '+44 7400 123001'])
    expect(cells).toContainEqual(expect.objectContaining({ t: 's', v }));
  expect(cells.filter(({ f }) => f)).toEqual([]);
  expect(printedList(trip.records, 'Roster', table, trip.now).html).toContain('&lt;i&gt;Jo');
});

test.each([
  ['.csv', csvOf],
  ['.xlsx', (table) => workbookOf(table, 'Roster')],
])('the whole roster imports again unchanged from %s', (_, write) => {
  save(trip, Papa.unparse(guestRows(6, MONACO)));
  const odd = ['=1+1', 'Sam "Ace" Okoro, Jr.', 'zoë ångström', 'Holt, Jo'].map((name) =>
    trip.add(name, { dietary: 'No nuts\nNo eggs' }),
  );
  trip.addGroup('Smith, Jones and Co', odd);
  trip.decline(trip.add('Kit Dunn'));
  trip.setNeeds(called(trip, 'Mira Holt'), { arrival: '2027-06-02' });
  trip.send('leg.add', {
    number: 'QF1',
    date: '2027-06-02',
    direction: 'in',
    memberIds: [called(trip, 'Alex Maas').id],
    typed: {},
  });

  expect(preview(trip, write(listOf(trip, 'roster').table()))).toMatchObject({
    problems: [],
    changed: [],
    added: [],
    unchanged: ofLength(15),
  });
});

test('numbers written on the hotel’s list go to the rooms that were waiting for them', () => {
  trip.send(...trip.roomEdit('0412', { number: '' }));
  const file = csvOf(listOf(trip, 'rooming').table());
  expect(preview(trip, file)).toMatchObject({ problems: [], input: { people: [] } });
  save(trip, file.replaceAll('TBC 1', '305'));
  expect(
    Object.values(trip.records.room)
      .map(({ number }) => number)
      .sort(),
  ).toEqual(['118', '305']);
  expect(trip.sleepersIn('305')).toEqual(['Mira Holt', 'Tom Reyne']);
});

test('a sent list shows what was added, changed and dropped, until it is sent again', () => {
  ['rooming', 'dietary'].forEach(send);
  expect(outOfDateLists(trip.records)).toEqual([]);
  save(trip, 'Name,Room\nTom Reyne,120\nIvan Petrov,120');
  expect(outOfDateLists(trip.records)).toMatchObject([{ list: { type: 'rooming' } }]);

  trip.remove(called(trip, 'Ola Berg'));
  expect(changesTo('rooming')).toEqual([
    ['Added', 'Ivan Petrov', '120'],
    ['Changed', 'Tom Reyne', '120', 'Room: 0412 → 120'],
    ['Dropped', 'Ola Berg', '118'],
  ]);
  ['rooming', 'dietary'].forEach(send);
  expect(outOfDateLists(trip.records)).toEqual([]);
  expect(JSON.stringify(trip.records)).not.toMatch(/Ola Berg|ola@/);
});

test.each([
  ['on the trip', noop],
  ['already removed', () => trip.remove(called(trip, 'Ola Berg'))],
])('a deleted account that was %s shows as dropped, with nothing of theirs', (_, before) => {
  ['rooming', 'roster'].forEach(send);
  const waitingOffline = sending('emergency');
  before();
  deleteOla();
  trip.send('list.markSent', waitingOffline);

  expect(changesTo('rooming')).toEqual([['Dropped', 'A former guest', '118']]);
  const traces = ['Ola Berg', 'ola@example.com', '+44 7400 123003', 'No lupin'].flatMap((text) => [
    text,
    cellMark(text),
  ]);
  expect(traces.filter((trace) => JSON.stringify(trip.records).includes(trace))).toEqual([]);
});

test('all the lists of a full trip are remembered in under 150 KB, and reach no traveller', () => {
  const zoe = trip.join('Zoe');
  save(trip, Papa.unparse(guestRows(495, MONACO)));
  for (const { type } of tripLists(trip.records)) send(type);
  expect(Object.keys(trip.records.sentList).length).toBeGreaterThan(6);
  expect(JSON.stringify(trip.records.sentList).length).toBeLessThan(150_000);
  expect(trip.readableBy(zoe, { ...trip.records.sentList, ...trip.records.listedNames })).toEqual(
    [],
  );
});

test('travel lists name each flier and rider, and give a whole group one line', () => {
  save(trip, 'Name,Coach,Flight in,Arrival date\nMira Holt,A,BA283,3 Jun');
  trip.addItem({
    type: 'transfer',
    title: 'Pick-up',
    startAt: june(3, '11:00'),
    audience: [memberKey(called(trip, 'Mira Holt').id)],
  });
  const coaches = trip.addItem({
    type: 'transfer',
    title: 'To the race',
    startAt: june(6, '09:00'),
  });
  expect(cellsOf(trip, 'arrivals')).toEqual([
    ['Mira Holt', 'BA 283', '3 Jun 2027', '', '', '', '+44 7400 123001'],
  ]);
  expect(cellsOf(trip, 'coaches')).toEqual([
    ['To the race', 'Coach A', '09:00', '6 Jun 2027', ''],
    ['Mira Holt', 'Coach A', '', '', ''],
  ]);
  expect(cellsOf(trip, 'transfers').map((cells) => cells.slice(0, 5))).toEqual([
    ['Mira Holt', 'Pick-up', '3 Jun 2027', '11:00', 1],
    ['Everyone', 'To the race', '6 Jun 2027', '09:00', 4],
  ]);
  send('transfers');
  trip.editItem(coaches, { state: 'cancelled' });
  expect(changesTo('transfers')).toEqual([['Dropped', 'Everyone', 'To the race']]);
});

test('a personal itinerary holds their own days, flight and room, and nothing of anyone else’s', () => {
  save(trip, 'Name,Flight in,Arrival date\nMira Holt,BA283,3 Jun\nOla Berg,AZ201,3 Jun');
  const mira = called(trip, 'Mira Holt');
  trip.addItem({ meetPoint: 'the lobby', ...SUPPLIER });
  trip.addItem({ title: 'Surprise', state: 'draft' });
  trip.addItem({ title: 'Board dinner', audience: [trip.owner.key] });

  const [mail] = trip.issue(trip.owner, 'itinerary.mail', { memberIds: [mira.id] }).deliveries;
  expect(mail.recipients).toEqual(['mira@example.com']);
  for (const text of [mail.body, printedItinerary(trip.records, mira, trip.now).html]) {
    expect(text).toMatch(/BA 283[^]*Room 0412[^]*Sun 6 Jun[^]*15:00[^]*Race[^]*Meet at the lobby/i);
    expect(text).not.toMatch(/Surprise|Board dinner|AZ 201|Riviera|Tom Reyne/);
  }
  expect(trip.issue(trip.join('Zoe'), 'itinerary.mail', { memberIds: [mira.id] })).toEqual({
    refusal: 'Only organisers can do that',
  });
});
