import { range } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { listEncodingOptions } from '../reading/sheets';
import { read, workbook } from './files';

const ROWS = [
  ['Name', 'Email', 'Company', 'Room'],
  ['Núñez, José', 'jose@example.com', 'Byrne, Hale & Co', '0412'],
  ['Zoë Ångström', 'zoe@example.com', 'Lumen; Nordic', '413'],
];
const PEOPLE = [
  { name: 'José Núñez', email: 'jose@example.com', company: 'Byrne, Hale & Co', room: '0412' },
  { name: 'Zoë Ångström', email: 'zoe@example.com', company: 'Lumen; Nordic', room: '413' },
];
const HTML_TABLE = `<table>${ROWS.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`).join('')}</table>`;
const csv = (options) => Papa.unparse(ROWS, options);

test.each([
  ['UTF-8', Buffer.from(csv())],
  ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff${csv({ quotes: true })}`)],
  ['Windows-1252 with semicolons', iconv.encode(csv({ delimiter: ';' }), 'win1252')],
  ["Excel's Unicode text", iconv.encode(csv({ delimiter: '\t' }), 'utf16')],
  ['bars and old Mac line ends', csv({ delimiter: '|', newline: '\r' })],
  ['accents as separate marks', csv().normalize('NFD')],
  ['a sep= line', `sep=;\r\n${csv({ delimiter: ';' })}`],
  ['a title and empty lines', `Rome, March, v4\n\n\n${csv({ delimiter: ';' })}\n\n\n`],
  ['totals and a footer', `${csv()}\n,,Total,2\nTotal: 2,,,\n2 guests\nPage 1 of 1`],
  ['headings on each page', Papa.unparse([ROWS[0], ROWS[1], ROWS[0], ROWS[2]])],
  ['.xlsx', workbook({ Guests: ROWS })],
  ['.xls', workbook({ Guests: ROWS }, { bookType: 'biff8' })],
  ['.ods', workbook({ Guests: ROWS }, { bookType: 'ods' })],
  ['SpreadsheetML', workbook({ Guests: ROWS }, { bookType: 'xlml' })],
  ['an HTML table', Buffer.from(HTML_TABLE)],
])('reads %s', (_, file) => {
  expect(read(file)).toMatchObject({ people: PEOPLE, problems: [] });
});

test('a byte-order mark is no part of the e-mail after it', () => {
  const file = Buffer.from([0xef, 0xbb, 0xbf, ...Buffer.from('ola@example.com,Ola Reyne')]);
  expect(read(file).people).toMatchObject([{ email: 'ola@example.com', name: 'Ola Reyne' }]);
});

test('rows have the numbers that a spreadsheet shows', () => {
  const numbers = (file) => read(file).people.map(({ row }) => row);
  expect(numbers('Rome,\n\nName,Diet\nTom Reyne,"Vegan\nNo nuts"\n\nOla Reyne,')).toEqual([4, 6]);
  expect(numbers(workbook({ Guests: { rows: ROWS, origin: 'C5' } }))).toEqual([6, 7]);
});

describe('a workbook', () => {
  test('gives what its number and date cells hold', () => {
    const rows = (serial) => [
      ['Name', 'Mobile', 'Room', 'Check-in'],
      ['Tom Reyne', 442079460012, { t: 'n', v: 412, z: '0000' }, { t: 'n', v: serial, z: 'dddd' }],
    ];
    const tom = [{ phoneE164: '+442079460012', room: '0412', checkIn: '2027-03-05' }];
    expect(read(workbook({ A: rows(46451.99) })).people).toMatchObject(tom);
    expect(read(workbook({ A: rows(44989) }, { date1904: true })).people).toMatchObject(tom);
  });

  test('gives a merged room to both guests', () => {
    const rows = [
      ['Room', 'Name'],
      [214, 'Tom Reyne'],
      [null, 'Ola Reyne'],
      [null, 'Kit Reyne'],
    ];
    const { people } = read(workbook({ Rooms: { rows, merges: ['A2:A3'] } }));
    expect(people.map(({ room }) => room)).toEqual(['214', '214', '']);
  });

  test('opens at the guests, past notes, staff and a hidden old version', () => {
    const file = workbook({
      Notes: [['Please return this by Friday']],
      Staff: [
        ['Name', 'Phone'],
        ['Mira Holt', '020 7946 0021'],
      ],
      Old: { rows: [...ROWS, ['Kit Reyne']], hidden: true },
      Guests: ROWS,
    });
    expect(read(file).people).toMatchObject(PEOPLE);
  });

  test('loses no row after a long gap', () => {
    const rows = [ROWS[0], ROWS[1], ...range(12_000).map(() => []), ROWS[2]];
    expect(read(workbook({ Guests: rows })).people).toMatchObject(PEOPLE);
  });
});

describe('limits', () => {
  const guests = (count) => [['Rome'], ['Name'], ...range(count).map((n) => [`Guest ${n}`])];
  const padded = (bytes) =>
    zipSync({ ...unzipSync(workbook({ Guests: ROWS })), 'padding.xml': new Uint8Array(bytes) });

  test('5,000 rows are read', () => {
    expect(read(Papa.unparse(guests(5000))).people).toHaveLength(5000);
  });

  test.each([
    ['limit of 5,000 rows', () => Papa.unparse(guests(5001))],
    ['“Guests” is over the limit of 5,000 rows', () => workbook({ Guests: guests(11_000) })],
    ['limit of 500 columns', () => `Name${',x'.repeat(500)}`],
    ['limit of 5 MB', () => new Uint8Array(5 * 2 ** 20 + 1)],
    ['limit of 25 MB unpacked', () => padded(25 * 2 ** 20)],
    ['is empty', () => new Uint8Array()],
    ['is empty', () => ',,\n,,\n'],
    ['cannot be read', () => workbook({ Guests: ROWS }).slice(0, 900)],
    ['cannot be read', () => zipSync({ 'word/document.xml': new Uint8Array(9) })],
    ['cannot be read', () => Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\0\0', 'latin1')],
    ['Row 3 has a stray quotation mark', () => 'Name,Room\nTom,1\n"Ola,2\nKit,3'],
  ])('refuses with "%s"', (words, file) => {
    expect(read(file()).refusal).toContain(words);
  });
});

test.each([
  'Name\nReyne, Tom\nReyne, Ola',
  'Guest list\n\nName;Room\nReyne, Tom;214\nReyne, Ola;\n2;1',
  'Name\tEmail\nTom Reyne\ttom@example.com\n----\nOla Reyne',
  'Tom Reyne\nOla Reyne',
  '1. Tom Reyne\n2. Ola Reyne',
  'Name\n- Tom Reyne\n• Ola Reyne',
])('reads the narrow list %j', (text) => {
  expect(read(text)).toMatchObject({
    people: [{ name: 'Tom Reyne' }, { name: 'Ola Reyne' }],
    problems: [],
  });
});

describe('listEncodingOptions', () => {
  test.each([
    ['windows-1252', ['Søren O’Neil', 'Hélène Côté', 'João Simões']],
    ['macintosh', ['Zoë Ångström', 'René Müller', 'Iñaki Muñoz']],
    ['windows-1250', ['Łukasz Wałęsa', 'Jiří Dvořák', 'Ernő Szűcs']],
    ['windows-1254', ['Ayşe Yılmaz', 'Çağrı Öztürk']],
    ['windows-1251', ['Иван Петров']],
    ['cp850', ['Jürgen Weiß', 'José Núñez']],
  ])('includes an option that decodes %s', (encoding, names) => {
    const text = ['Name', ...names].join('\n');
    expect(listEncodingOptions(iconv.encode(text, encoding))).toContainEqual(
      expect.objectContaining({ text }),
    );
  });

  test('samples the non-ASCII words', () => {
    const options = listEncodingOptions(iconv.encode('Name\nJiří Dvořák', 'windows-1250'));
    expect(options.map(({ sample }) => sample)).toContain('Jiří, Dvořák');
  });

  test('lists the default decoding first', () => {
    const bytes = iconv.encode('Name\nJiří Dvořák', 'windows-1250');
    expect(read(listEncodingOptions(bytes)[0].text)).toEqual(read(bytes));
  });

  test.each([
    ['ASCII', Buffer.from('Name\nTom Reyne')],
    ['UTF-8', Buffer.from(csv())],
    ['UTF-16', iconv.encode(csv(), 'utf16')],
    ['a workbook', workbook({ Guests: ROWS })],
  ])('is empty for %s', (_, bytes) => {
    expect(listEncodingOptions(bytes)).toEqual([]);
  });
});
