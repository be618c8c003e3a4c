import { compact, maxBy, range } from 'es-toolkit';

import type { Columns, ListField } from './fields';
import { findHeader, rowsUnder } from './header';
import { isFollowUpHeading, likelyField, sureField } from './headings';
import { isHonorific, stripListMarker } from './names';
import { mostly, type Row, sampleOf, type Sheet, tidy } from './rows';
import { travelColumns } from './travelColumns';

/** An admin corrects a match by changing `columns`. */
export type Layout = { header: Row | undefined; columns: Columns };

const SHARED: Columns = ['email', 'phone', 'phoneKind', 'dietary', 'groups'];

function matchColumnsByHeading(headings: string[], rows: Row[]): Columns {
  const travel = travelColumns(headings, rows);
  const sure = headings.map((heading, index) => sureField(heading) ?? travel[index] ?? null);
  const taken = sure.includes('firstName') ? [...sure, 'name'] : sure;
  return headings
    .map((heading, index): ListField | null => {
      if (sure[index - 1] === 'dietary' && isFollowUpHeading(heading)) return 'dietary';
      const likely = likelyField(heading);
      if (sure[index] || taken.includes(likely)) return sure[index] ?? null;
      return sampleOf(rows, index).some(isHonorific) ? null : likely;
    })
    .map((field, index, all) =>
      SHARED.includes(field) || all.indexOf(field) === index ? field : null,
    );
}

const WORDS = /^\p{L}[\p{L} .,'’-]*$/u;
const WHOLE_NAME = /^\p{Lu}\S*( (\p{Lu}\S*|v[ao]n|d[aeiu]\w?|la|bin)){0,3} \p{Lu}\S+$/u;

function nameColumns(rows: Row[], column: number, hasContacts: boolean): ListField[] {
  const names = sampleOf(rows, column);
  const nextIsWords = mostly(sampleOf(rows, column + 1), WORDS);
  // A pasted "Holt, Mira" is split at its comma, and keeps the space.
  const isSplit = rows.every(({ cells }) => cells.length === 2 && cells[1]?.startsWith(' '));
  if (isSplit && nextIsWords) return ['lastName', 'firstName'];
  if (mostly(names, WHOLE_NAME)) return ['name'];
  if (!hasContacts) return [];
  return nextIsWords && !mostly(names, / /) ? ['firstName', 'lastName'] : ['name'];
}

function matchColumnsByContent(rawRows: Row[]): Columns {
  const rows = rawRows.map((row) => ({ ...row, cells: row.cells.map(stripListMarker) }));
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const samples = range(width).map((index) => sampleOf(rows, index));
  const columns = samples.map((values): ListField | null => {
    if (mostly(values, /\S@\S/)) return 'email';
    return mostly(values, /^(?!\d{4}-\d\d-|\d\d-\d\d-\d{4})[+(\d][\d ()+-]{8,}$/) ? 'phone' : null;
  });
  const first = samples.findIndex((values) => mostly(values, WORDS));
  const names = first < 0 ? [] : nameColumns(rows, first, columns.some(Boolean));
  return columns.map((field, index) => names[index - first] ?? field);
}

/** The second step. Without headings, it finds only names, e-mails and phones. */
export function guessLayout(sheet: Sheet): Layout {
  const header = findHeader(sheet.rows);
  const rows = rowsUnder(header, sheet);
  return {
    header,
    columns: header ? matchColumnsByHeading(header.cells, rows) : matchColumnsByContent(rows),
  };
}

export const hasNames = ({ columns }: Layout): boolean =>
  columns.some((field) => field === 'name' || field === 'firstName' || field === 'lastName');

/** The sheet that says most about people, and not the notes before it. */
export const likeliestSheet = (sheets: [Sheet, ...Sheet[]]): Sheet =>
  maxBy(sheets, (sheet) => {
    const layout = guessLayout(sheet);
    if (!hasNames(layout)) return 0;
    const cells = compact(layout.columns).length * rowsUnder(layout.header, sheet).length;
    return layout.header ? 2 + cells : 1;
  });

export type FilledColumn = {
  index: number;
  heading: string;
  first: string;
  field: ListField | null;
};

/** The columns that hold something, each with its first value. */
export function filledColumns(sheet: Sheet, { header, columns }: Layout): FilledColumn[] {
  const rows = rowsUnder(header, sheet);
  return columns.flatMap((field, index) => {
    const first = tidy(rows.find(({ cells }) => cells[index]?.trim())?.cells[index]);
    return first
      ? { index, heading: header?.cells[index] || `Column ${index + 1}`, first, field }
      : [];
  });
}

/** A field that only one column can give is taken from the column that had it. */
export const withColumn = (
  { header, columns }: Layout,
  column: number,
  field: ListField | null,
): Layout => ({
  header,
  columns: columns.map((held, index) => {
    if (index === column) return field;
    return held === field && !SHARED.includes(field) ? null : held;
  }),
});
