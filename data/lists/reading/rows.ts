/** The number is the one that a spreadsheet shows. */
export type Row = { number: number; cells: string[] };

/** Holds no empty rows. Only a workbook's sheets have names. */
export type Sheet = { name: string; rows: Row[] };

export const filledRows = (grid: string[][]): Row[] =>
  grid.flatMap((cells, index) =>
    cells.some((cell) => cell.trim()) ? { number: index + 1, cells } : [],
  );

/** Longer than any field may be, so a cell that is cut is still refused. */
const LONGEST_CELL = 1000;

/** Takes off stray spaces, and the ="0412" and '+44 with which files keep text from Excel. */
export const tidy = (cell = ''): string =>
  cell
    .trim()
    .slice(0, LONGEST_CELL)
    .normalize()
    .replace(/[！-～]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '')
    .trim();

export const isPlaceholder = (text: string): boolean =>
  /^([-–—?._=*`]*|#?n[/.]a\.?|t\.?b\.?[acd]\.?|to be (confirmed|advised)|unknown|info requested)$/i.test(
    text,
  );

const SAMPLE_ROWS = 50;

/** The first values of a column, from which to tell what it holds. */
export const sampleOf = (rows: Row[], column: number): string[] =>
  rows
    .slice(0, SAMPLE_ROWS)
    .map(({ cells }) => tidy(cells[column]))
    .filter((value) => !isPlaceholder(value));

export const mostly = (values: string[], pattern: RegExp): boolean =>
  values.filter((value) => pattern.test(value)).length * 2 > values.length;
