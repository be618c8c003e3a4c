import { utils, write } from '@e965/xlsx';
import Papa from 'papaparse';

import type { ListCell, ListTable } from '../tables/table';

// This brings SheetJS with it, so the app loads it with `import()`.

function gridOf({ columns, lines, totals }: ListTable): ListCell[][] {
  const padded = (cells: ListCell[]): ListCell[] => columns.map((_, index) => cells[index] ?? '');
  const foot = totals.map(({ label, value }) => [`Total: ${label}`, value]);
  return [
    columns.map(({ heading }) => heading),
    ...lines.map(({ cells }) => cells),
    ...(foot.length > 0 ? [[], ...foot] : []).map(padded),
  ];
}

/** What Excel would turn into another number or a date: +44…, 0412, 1-2, 12E3 or 16 digits. */
const MANGLED = /^(?![1-9]\d{0,9}$)\+?\d[\d ./E-]*$/i;
const FORMULA = /^(?!="[\d +./E-]+"$)[=+\-@\t\r]/i;

/** With a byte-order mark, without which Excel misreads accents. */
export function csvOf(table: ListTable): string {
  const rows = gridOf(table).map((cells) =>
    cells.map((cell) => (typeof cell === 'string' && MANGLED.test(cell) ? `="${cell}"` : cell)),
  );
  return `\ufeff${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

const WIDEST_COLUMN = 50;

/** Text cells have the Text format, so they stay text when someone edits them. */
export function workbookOf(table: ListTable, title: string): Uint8Array<ArrayBuffer> {
  const grid = gridOf(table);
  const sheet = utils.aoa_to_sheet(
    grid.map((cells) => cells.map((v) => (typeof v === 'string' ? { t: 's', v, z: '@' } : v))),
  );
  sheet['!cols'] = table.columns.map((_, index) => ({
    wch: Math.min(WIDEST_COLUMN, 4 + Math.max(...grid.map((cells) => String(cells[index]).length))),
  }));
  sheet['!autofilter'] = {
    ref: utils.encode_range({ r: 0, c: 0 }, { r: table.lines.length, c: table.columns.length - 1 }),
  };
  return new Uint8Array(
    write(utils.book_new(sheet, title), {
      type: 'array',
      bookSST: true,
      compression: true,
    }) as ArrayBuffer,
  );
}
