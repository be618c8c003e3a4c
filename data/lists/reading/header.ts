import { maxBy } from 'es-toolkit';

import { likelyField, normaliseHeading, sureField } from './headings';
import { type Row, type Sheet, tidy } from './rows';
import { travelHeading } from './travelColumns';

const ROWS_SEARCHED = 30;

const SECTION = /^(emergency|next of kin|host|hotel|buyer|assistant)/i;
const UNDER_A_SECTION = /^((full)?name|(tele)?phone|tel|mobile|email|flight|date|)(no|number)?$/;

const isKnown = (heading: string): boolean =>
  Boolean(sureField(heading) ?? likelyField(heading) ?? travelHeading(heading));

const isSection = (heading: string): boolean =>
  SECTION.test(heading) || Boolean(travelHeading(heading)?.way);

/** Joins headings in two tiers, such as "Arrival" across "Flight" and "Date". */
function underSections(above: string[], headings: string[]): string[] {
  // A title that starts with "Hotel" is in the first column, where no section is.
  if (!above.slice(1).some(isSection) || (above[0] && /:$|^hotel/i.test(above[0]))) return headings;
  return headings.map((heading, index) => {
    if (!heading) return above[index] ?? '';
    const section = above.slice(0, index + 1).findLast(Boolean) ?? '';
    return isSection(section) && UNDER_A_SECTION.test(normaliseHeading(heading))
      ? `${section} ${heading}`
      : heading;
  });
}

function mayBeHeader({ cells }: Row): boolean {
  if (cells.some((cell) => /\w@\w|^\+?[\d ]{9,}$/.test(cell))) return false;
  const known = cells.filter(isKnown);
  const isAlone = cells.filter(Boolean).length === 1;
  return (
    known.length > 1 ||
    known.some((heading) => (sureField(heading) ?? (isAlone && likelyField(heading))) === 'name')
  );
}

/** The row with the most known headings. A list can have none. */
export function findHeader(rows: Row[]): Row | undefined {
  const top = rows.slice(0, ROWS_SEARCHED).map((row) => ({ ...row, cells: row.cells.map(tidy) }));
  const candidates = top.filter(mayBeHeader).map(({ number, cells }) => {
    const above = top.find((row) => row.number === number - 1);
    return { number, cells: underSections(above?.cells ?? [], cells) };
  });
  return maxBy(candidates, ({ cells }) => cells.filter(isKnown).length);
}

export const rowsUnder = (header: Row | undefined, { rows }: Sheet): Row[] =>
  header ? rows.filter(({ number }) => number > header.number) : rows;
