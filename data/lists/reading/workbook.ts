import { type CellObject, read, SSF, type WorkSheet } from '@e965/xlsx';
import { range } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';

import { isRefusal, type Refusal } from '../../frame/refusal';
import { MAX_COLUMNS, MAX_ROWS, refuseUnpackedSize } from './limits';
import { filledRows, type Row, type Sheet } from './rows';
import type { Source } from './text';

const isZip = (bytes: Uint8Array): boolean => bytes.subarray(0, 4).join() === '80,75,3,4';

/** An .xls, or a workbook with a password. */
const isOfficeFile = (bytes: Uint8Array): boolean =>
  bytes.subarray(0, 4).join() === '208,207,17,224';

export const isWorkbook = (bytes: Uint8Array): boolean => isZip(bytes) || isOfficeFile(bytes);

/** SheetJS unpacks without limit, so it gets an archive that is unpacked already. */
function unpacked(zip: Uint8Array): Uint8Array | Refusal {
  let total = 0;
  const files = unzipSync(zip, {
    filter: ({ size, originalSize }) => {
      total += Math.max(size, originalSize);
      return !refuseUnpackedSize(total);
    },
  });
  return refuseUnpackedSize(total) ?? zipSync(files, { level: 0 });
}

function cellText(cell: CellObject | undefined, date1904?: boolean): string {
  const shown = cell?.w ?? String(cell?.v ?? '');
  if (cell?.t !== 'n') return shown;
  const isDate = SSF.is_date(cell.z ?? '') && Number(cell.v) >= 1;
  if (isDate) return SSF.format('yyyy-mm-dd', cell.v, { date1904 });
  // What is shown keeps the zero of 0412, but shortens a long number that the cell holds whole.
  return /E\+|,/.test(shown) ? String(cell.v) : shown;
}

function rowsOf(sheet: WorkSheet | undefined, date1904?: boolean): Row[] {
  const data: CellObject[][] = sheet?.['!data'] ?? [];
  const width = data.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  const columns = range(Math.min(width, MAX_COLUMNS + 1));
  const grid = data.map((cells) => columns.map((column) => cellText(cells[column], date1904)));
  // A room that is merged down two rows belongs to both guests.
  for (const { s: first, e: last } of sheet?.['!merges'] ?? []) {
    grid.slice(first.r + 1, last.r + 1).forEach((cells) => {
      if (cells.some(Boolean)) cells[first.c] = grid[first.r]?.[first.c] ?? '';
    });
  }
  return filledRows(grid);
}

/** Enough to show that a sheet is over the limit, whatever lies above its headings. */
const ROWS_TO_REFUSE = MAX_ROWS + 100;

function parseSheets(file: Source, sheetRows?: number): Sheet[] {
  const type = typeof file === 'string' ? 'string' : 'array';
  const book = read(file, {
    type,
    raw: true,
    dense: true,
    cellNF: true,
    cellHTML: false,
    sheetRows,
  });
  const sheets = book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map(
    (name) => ({ name, rows: rowsOf(book.Sheets[name], book.Workbook?.WBProps?.date1904) }),
  );
  const wasTruncated = sheetRows && sheets.some(({ name }) => book.Sheets[name]?.['!fullref']);
  const mayFit = sheets.every(({ rows }) => rows.length < ROWS_TO_REFUSE);
  return wasTruncated && mayFit ? parseSheets(file) : sheets;
}

/** Gives the visible sheets. One that is far past the row limit is not read to its end. */
export function readWorkbook(source: Source): Sheet[] | Refusal {
  const rowLimit = 2 * MAX_ROWS;
  if (typeof source === 'string' || !isZip(source)) return parseSheets(source, rowLimit);
  const archive = unpacked(source);
  return isRefusal(archive) ? archive : parseSheets(archive, rowLimit);
}
