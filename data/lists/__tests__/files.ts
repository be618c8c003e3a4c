import { utils, write } from '@e965/xlsx';
import Papa from 'papaparse';

import { guessLayout, likeliestSheet } from '../reading/layout';
import { readPeople } from '../reading/people';
import { readSheets } from '../reading/sheets';

export const ROME = { homeCountry: 'GB', startDate: '2027-03-05', endDate: '2027-03-08' };

/** All three steps, with nothing corrected. */
export function read(source, { fixes, ...trip } = {}) {
  const sheets = readSheets(source);
  if (sheets.refusal) return sheets;
  const sheet = likeliestSheet(sheets);
  return readPeople(sheet, guessLayout(sheet), { ...ROME, ...trip }, fixes);
}

/** The person or the first problem that one row gives, from its cells by heading. */
export function readRow(cells, options) {
  const { people, problems } = read(Papa.unparse([{ Name: 'Tom Reyne', ...cells }]), options);
  return people[0] ?? problems[0];
}

/** A sheet is its rows, or `{ rows, merges, hidden, origin }`. */
export function workbook(sheets, { bookType = 'xlsx', date1904 = false } = {}) {
  const book = { ...utils.book_new(), Workbook: { WBProps: { date1904 }, Sheets: [] } };
  for (const [name, sheet] of Object.entries(sheets)) {
    const { rows = sheet, merges = [], hidden, origin } = sheet;
    const cells = utils.aoa_to_sheet(rows, { origin });
    utils.book_append_sheet(book, { ...cells, '!merges': merges.map(utils.decode_range) }, name);
    book.Workbook.Sheets.push({ Hidden: hidden ? 1 : 0 });
  }
  return new Uint8Array(write(book, { type: 'array', bookType, compression: true }));
}
