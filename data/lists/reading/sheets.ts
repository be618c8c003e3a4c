import { attempt } from 'es-toolkit';
import Papa from 'papaparse';

import { isRefusal, type Refusal, refuse } from '../../frame/refusal';
import { countOf } from '../../text/plural';
import { type Decoding, listDecodings } from './decodings';
import { findHeader, rowsUnder } from './header';
import { MAX_COLUMNS, MAX_ROWS, refuseFileSize } from './limits';
import { filledRows, type Row, type Sheet } from './rows';
import { decodeText, type Source } from './text';
import { readContactCards } from './vcard';
import { isWorkbook, readWorkbook } from './workbook';

const UNREADABLE = refuse(
  'This file cannot be read. Save it as .xlsx, .csv or .vcf, with no password.',
);

/** Many hotel systems export HTML or SpreadsheetML with an .xls extension. */
const MARKUP_START = /^\s*<(\?xml|!doctype|html|table)/i;

const onlySheet = (rows: Row[]): Sheet[] => [{ name: '', rows }];

function readDelimited(text: string): Sheet[] | Refusal {
  // Excel obeys a first line of sep=; and does not count it as a row.
  const [sepLine = '', delimiter] = /^\ufeff?sep=(.)\r?\n/i.exec(text) ?? [];
  const lines = text.slice(sepLine.length).split(/\r\n?|\n/);
  // Titles and empty lines would mislead Papa's choice of separator, but they count as rows.
  const table = lines.filter((line) => /[,;|\t]/.test(line));
  const { meta } = Papa.parse(table.join('\n'), { delimiter, preview: 1 });
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter: meta.delimiter });
  const [error] = errors;
  return error
    ? refuse(`Row ${(error.row ?? 0) + 1} has a stray quotation mark. Remove it and try again.`)
    : onlySheet(filledRows(data));
}

function readCards(text: string): Sheet[] | Refusal {
  const cards = readContactCards(text);
  if (isRefusal(cards)) return cards;
  return onlySheet(
    [
      ['Name', 'E-mail', 'Phone', 'Company', 'Job title'],
      ...cards.map((card) => [card.name, card.email, card.phone, card.company, card.jobTitle]),
    ].map((cells, number) => ({ number, cells })),
  );
}

function parseSource(source: Source): Sheet[] | Refusal {
  if (typeof source !== 'string' && isWorkbook(source)) return readWorkbook(source);
  const text = decodeText(source);
  if (text.includes('\0')) return UNREADABLE;
  if (MARKUP_START.test(text)) return readWorkbook(text.trim());
  return /^\s*begin:vcard/i.test(text) ? readCards(text) : readDelimited(text);
}

function refuseShape(sheet: Sheet): Refusal | undefined {
  const overLimit = (limit: string): Refusal =>
    refuse(
      `${sheet.name ? `The sheet “${sheet.name}”` : 'This list'} is over the limit of ${limit}`,
    );
  if (sheet.rows.some(({ cells }) => cells.length > MAX_COLUMNS)) {
    return overLimit(countOf(MAX_COLUMNS, 'column'));
  }
  if (rowsUnder(findHeader(sheet.rows), sheet).length > MAX_ROWS) {
    return overLimit(countOf(MAX_ROWS, 'row'));
  }
}

/** The first step. It brings SheetJS with it, so the app loads this module with `import()`. */
export function readSheets(source: Source): [Sheet, ...Sheet[]] | Refusal {
  const parsed =
    refuseFileSize(source.length) ?? attempt(() => parseSource(source))[1] ?? UNREADABLE;
  if (isRefusal(parsed)) return parsed;
  const [first, ...others] = parsed.filter(({ rows }) => rows.length > 0);
  if (!first) return refuse('This list is empty');
  return parsed.map(refuseShape).find(Boolean) ?? [first, ...others];
}

/** Empty unless `source` is a text file whose encoding is ambiguous. */
export const listEncodingOptions = (source: Source): Decoding[] =>
  typeof source === 'string' || isWorkbook(source) ? [] : listDecodings(source);
