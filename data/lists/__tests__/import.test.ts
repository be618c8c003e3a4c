import Papa from 'papaparse';

import { guestRows } from '@/test/support/guestRows';
import { pureTrip } from '@/test/support/pureTrip';
import { MONACO } from '@/test/support/samples';

import { hostOf } from '../../clients/hosts';
import { legsInOrder } from '../../flights/journeys';
import { describeGroups } from '../../groups/groups';
import { packageLists } from '../../packages/packages';
import { detailsOf } from '../../people/person';
import { roomsOf } from '../../rooms/beds';
import { nightsOf } from '../../rooms/nights';
import { describeNights } from '../../rooms/words';
import { ofLength, called, cellsOf, linesOf, preview, save } from './importing';

const FIRST = `Name,Email,Mobile,Diet,Groups,Package,Hotel,Room,Room type,Role
Mira Holt,mira@example.com,07400 123001,Vegan,Coach A; Golfers,Gold,Rocher,0412,DBL,owner
Tom Reyne,tom@example.com,07400 123002,,Coach B,Gold,Rocher,0412,,coadmin
Ola Berg,,,,Coach B,,Rocher,118,,`;

let trip;
beforeEach(() => void (trip = pureTrip()));

test('makes the people and their places, gives no role, and changes nothing a second time', () => {
  save(trip, FIRST);
  expect(cellsOf(trip, 'rooming').map((cells) => cells.slice(0, 3))).toEqual([
    ['Ola Berg', '118', 'Single'],
    ['Mira Holt', '0412', 'Double'],
    ['Tom Reyne', '0412', 'Double'],
  ]);
  expect(describeGroups(trip.records, called(trip, 'Mira Holt').id)).toBe('Coach A · Golfers');
  expect(packageLists(trip.records)).toMatchObject([
    { name: 'Gold', bought: 2, people: ofLength(2) },
  ]);
  expect(
    Object.values(trip.records.member).filter(({ role }) => role !== 'traveller'),
  ).toHaveLength(1);
  expect(preview(trip, FIRST)).toMatchObject({ unchanged: ofLength(3), input: { people: [] } });
});

test('the next version shows old and new, and neither a blank nor a missing row erases anything', () => {
  save(trip, FIRST);
  const { added, changed, absent } = save(
    trip,
    'Name,Diet,Coach,Room\n"HOLT, MIRA",,B,120\nTom Reyne,No shellfish,,\nIvan Petrov,,,0412',
  );
  expect(linesOf(changed)).toEqual([
    ['Mira Holt', 'Coach A → Coach B', 'Room 0412 → 120'],
    ['Tom Reyne', 'Dietary: none → No shellfish'],
  ]);
  expect(linesOf(added)).toEqual([['Ivan Petrov', 'Room 0412']]);
  expect(absent).toMatchObject([{ id: called(trip, 'Ola Berg').id }]);
  expect(cellsOf(trip, 'dietary')).toEqual([
    ['Mira Holt', 'Vegan'],
    ['Tom Reyne', 'No shellfish'],
  ]);
  expect(describeGroups(trip.records, called(trip, 'Mira Holt').id)).toBe('Coach B · Golfers');
});

test('what someone gave themselves stays, and the file fills only their blanks', () => {
  const tom = trip.join('Tom');
  const file = 'Name,Email,Mobile,Diet\nThomas Reyne,tom@example.com,07400 123002,Halal';
  expect(preview(trip, file).lookalikes).toMatchObject([
    { shared: 'e-mail', members: [{ id: tom.id }] },
  ]);

  save(trip, file, { identities: { 2: tom.id } });
  expect(detailsOf(trip.records, trip.records.member[tom.id])).toMatchObject({
    name: 'Tom',
    phoneE164: tom.phoneE164,
    dietary: 'Halal',
  });
  expect(preview(trip, file).unchanged).toMatchObject([
    { kept: ['Phone: they gave +44 7400 123456 themselves. The file says +44 7400 123002.'] },
  ]);
});

test('people who share an e-mail, a phone or a name stay apart, in any order', () => {
  const rows = [
    'Mira Holt,holts@example.com,07400 123001,1',
    'Jo Holt,holts@example.com,07400 123001,1',
    'Sam Taylor,sam@example.com,,2',
    'Sam Taylor,,,3',
    'Sam Taylor,,,4',
  ];
  const fileOf = (some) => ['Name,Email,Mobile,Room', ...some].join('\n');
  expect(save(trip, fileOf(rows)).added).toHaveLength(5);
  expect(preview(trip, fileOf(rows.toReversed())).unchanged).toHaveLength(5);

  const { lookalikes, input } = preview(
    trip,
    fileOf(['Sam Taylor,other@example.com,,', 'Kit Holt,holts@example.com,,']),
  );
  expect(lookalikes.map(({ shared }) => shared)).toEqual(['name', 'e-mail']);
  expect(input.people).toEqual([]);
});

test('a problem holds back only its own row, and its person is not taken for gone', () => {
  save(trip, FIRST);
  const file =
    'Name,Email,Mobile\nMira Holt,mira@example.com,4.474E+11\nTom Reyne,tom@example.com,07400 123002\nTom Reyne,tom@home.example.com,07400 123002\nOla Berg,ola@example.com,';
  expect(save(trip, file)).toMatchObject({
    problems: [
      { row: 2, message: 'Check phone number' },
      { row: 4, message: 'Likely duplicate' },
    ],
    changed: [{ to: { email: 'ola@example.com' } }],
    absent: [],
  });
  expect(linesOf(save(trip, file, { fixes: { 2: { phone: '07400 123009' } } }).changed)).toEqual([
    ['Mira Holt', 'Phone: +44 7400 123001 → +44 7400 123009'],
  ]);
});

test('a new emergency contact never inherits the last one’s number', () => {
  save(trip, 'Name,Next of kin\nMira Holt,Jo Holt 020 7946 0099');
  expect(preview(trip, 'Name,Next of kin\nMira Holt,Kit Dunn').problems).toMatchObject([
    { field: 'emergencyPhone' },
  ]);
});

test('two sheets share one leg, and another day is another leg', () => {
  const sheet = (names, date = '3 Jun') =>
    ['Name,Flight in,Arrival date', ...names.map((name) => `${name},ba 0283,${date}`)].join('\n');
  const legs = () =>
    legsInOrder(trip.records).map(({ date, travellerIds }) => [date, travellerIds.length]);
  const sheets = [sheet(['Mira Holt', 'Tom Reyne']), sheet(['Tom Reyne', 'Ola Berg'])];
  for (const file of sheets) save(trip, file);
  expect(legs()).toEqual([['2027-06-03', 3]]);
  expect(sheets.flatMap((file) => preview(trip, file).input.people)).toEqual([]);

  expect(linesOf(save(trip, sheet(['Ola Berg'], '4 Jun')).changed)).toEqual([
    ['Ola Berg', 'BA 283 on 3 Jun → BA 283 on 4 Jun'],
  ]);
  expect(legs()).toEqual([
    ['2027-06-03', 2],
    ['2027-06-04', 1],
  ]);
});

test.each(['cancelled', 'diverted'])(
  'an outdated row moves nobody back to a %s flight',
  (status) => {
    const createSheet = (flightNumber) =>
      `Name,Flight in,Arrival date\nMira Holt,${flightNumber},3 Jun`;
    save(trip, createSheet('BA283'));
    const [originalLeg] = legsInOrder(trip.records);
    trip.run(trip.owner, 'leg.edit', { legId: originalLeg.id, from: {}, to: { status } });
    save(trip, createSheet('AZ201'));

    expect(preview(trip, createSheet('BA283')).unchanged).toMatchObject([
      { kept: [`BA 283 on 3 Jun is ${status}, so they stay on AZ 201 on 3 Jun.`] },
    ]);
  },
);

test('full rooms can swap, and a row that does not fit waits until the admin makes space', () => {
  save(trip, FIRST);
  const swap = 'Name,Room\nOla Berg,0412\nTom Reyne,118';
  expect(preview(trip, swap, { unticked: [3] }).problems).toMatchObject([
    { row: 2, reason: 'Room 0412 takes 2 people, and is full.' },
  ]);
  expect(save(trip, swap).changed).toHaveLength(2);

  const more = 'Name,Room,Package\nIvan Petrov,118,Gold';
  expect(preview(trip, more)).toMatchObject({
    problems: [{ row: 2 }],
    tooSmall: ofLength(2),
    input: { people: [], sizes: [] },
  });
  save(trip, more, { makesSpace: true });
  expect(cellsOf(trip, 'rooming')[0].slice(0, 3)).toEqual(['Ivan Petrov', '118', 'Twin']);
});

test('a second hotel’s list keeps the first stay, and one guest can come early', () => {
  const files = [
    'Name,Hotel,Room,Check-in,Check-out\nMira Holt,Rocher,1,3 Jun,5 Jun\nOla Berg,Rocher,1,3 Jun,5 Jun\nTom Reyne,Rocher,2,2 Jun,5 Jun',
    'Name,Hotel,Room,Check-in,Check-out\nTom Reyne,Plage,9,5 Jun,7 Jun',
  ];
  for (const file of files) save(trip, file);
  const { id } = called(trip, 'Tom Reyne');
  expect(
    roomsOf(trip.records, id).map(({ hotelId }) =>
      describeNights(nightsOf(trip.records, id, hotelId)),
    ),
  ).toEqual(['2–5 Jun · 3 nights', '5–7 Jun · 2 nights']);
  expect(files.flatMap((file) => preview(trip, file).input.people)).toEqual([]);
});

describe('a row with a hotel and no room number', () => {
  const file = 'Name,Hotel\nMira Holt,Plage';
  const expectedNote = 'No room number, so no bed at Plage yet. Give them one in Rooms.';

  test('creates the hotel', () => {
    save(trip, file);
    expect(Object.values(trip.records.hotel)).toMatchObject([{ name: 'Plage' }]);
  });

  test('reports that a new guest gets no bed', () => {
    expect(preview(trip, file).added).toMatchObject([{ kept: [expectedNote] }]);
  });

  test('reports that a guest in another hotel is not moved', () => {
    save(trip, 'Name,Hotel,Room\nMira Holt,Rocher,1\nTom Reyne,Plage,2');
    expect(preview(trip, file).unchanged).toMatchObject([{ kept: [expectedNote] }]);
  });

  test('reports nothing for a guest with a bed in that hotel', () => {
    save(trip, 'Name,Hotel,Room\nMira Holt,Plage,1');
    expect(preview(trip, file).unchanged).toMatchObject([{ kept: [] }]);
  });
});

test('a host column makes nobody a host until the admin agrees', () => {
  trip.run(trip.owner, 'booking.edit', {
    from: {},
    to: { clientType: 'corporate', organisation: 'Northgate' },
  });
  const file = 'Name,Host\nCallum Reid,\nMira Holt,Callum Reid\nTom Reyne,Niamh';
  const hosts = () =>
    ['Mira Holt', 'Tom Reyne'].map((name) => hostOf(trip.records, called(trip, name).id)?.name);
  expect(preview(trip, file, { makesHosts: true }).input.newHosts).toEqual([2]);
  save(trip, file);
  expect(hosts()).toEqual([undefined, 'Niamh']);
  save(trip, file, { makesHosts: true });
  expect(hosts()).toEqual(['Callum Reid', 'Niamh']);
  expect(preview(trip, file).input.people).toEqual([]);
});

test('an import lands whole or not at all', () => {
  const { input } = save(trip, FIRST);
  expect(trip.run(trip.owner, 'list.import', input).refusal).toContain(
    'has just come on to the trip',
  );

  const late = preview(trip, 'Name,Room\nHana Sato,200\nOla Berg,201').input;
  save(trip, 'Name,Room\nIvan Petrov,201');
  const before = trip.records;
  expect(trip.run(trip.owner, 'list.import', late)).toEqual({ refusal: 'Room 201 is full' });
  expect(trip.records).toBe(before);
});

test('a list that would pass 500 says by how many', () => {
  expect(preview(trip, Papa.unparse(guestRows(503, MONACO))).refusal).toEqual({
    refusal: 'That is 4 people too many: a trip takes 500',
  });
});

test('a full trip fits one commit several times over', () => {
  const { documents } = save(trip, Papa.unparse(guestRows(499, MONACO)));
  const PATH_AND_FRAMING = 300;
  expect(Object.keys(trip.records.bed)).toHaveLength(499);
  expect(JSON.stringify(documents).length + documents.length * PATH_AND_FRAMING).toBeLessThan(
    3 * 2 ** 20,
  );
});
