import { compact, pull, sortBy } from 'es-toolkit';

import type { TripRecords } from '../../frame/records';
import { dotted } from '../../text/join';
import { groupInOrder } from '../groupInOrder';
import { fromTo } from '../importing/difference';
import type { Imprint } from '../records';
import type { ListLine, ListTable } from '../tables/table';
import { cellMark, ownerMark, type SentCell, type SentLine, sentLines } from './imprint';

/** `notes` says what is different, or what a dropped line held. */
export type LineChange = ListLine & { change: 'Added' | 'Changed' | 'Dropped'; notes: string[] };

const BLANK: SentCell = { mark: '', text: '' };

/** A person can have several lines. Those that are the same cancel out, and the rest pair off in order. */
export function changesBetween(
  sent: Imprint,
  { columns, lines }: ListTable,
  records: TripRecords,
): LineChange[] {
  const waiting = new Map<string, SentLine[]>(
    groupInOrder(sentLines(sent), ({ owner }) => owner).map((theirs) => [theirs[0].owner, theirs]),
  );
  const earlierOf = ({ id }: ListLine): SentLine[] => waiting.get(ownerMark(id)) ?? [];

  const notesOn = (old: SentLine, { cells }: ListLine): string[] =>
    columns.flatMap(({ heading }, index) => {
      const [{ mark, text }, now] = [old.cells.get(heading) ?? BLANK, String(cells[index])];
      if (text !== undefined) return text === now ? [] : fromTo(heading, text, now);
      return mark === cellMark(now) ? [] : `${heading}: now ${now || 'none'}`;
    });

  const differing = lines.filter((line) => {
    const same = earlierOf(line).find((old) => notesOn(old, line).length === 0);
    if (same) pull(earlierOf(line), [same]);
    return !same;
  });
  const current = differing.map((line): LineChange => {
    const old = earlierOf(line).shift();
    return old
      ? { ...line, change: 'Changed', notes: notesOn(old, line) }
      : { ...line, change: 'Added', notes: [] };
  });

  const names = new Map(
    [...Object.values(records.member), ...Object.values(records.leaver)].map(({ id, name }) => [
      ownerMark(id),
      name,
    ]),
  );
  const dropped = [...waiting.values()].flat().map(({ owner, cells }): LineChange => {
    const [name, ...rest] = columns.map(({ heading }) => cells.get(heading)?.text ?? '');
    return {
      id: owner,
      cells: [names.get(owner) ?? (name || 'A former guest'), ...rest],
      change: 'Dropped',
      notes: [],
    };
  });
  return sortBy([...current, ...dropped], ['change']);
}

/** The text under a change's name. A name with several lines also gets the cell that identifies this one. */
export function describeLineChange(
  { columns, lines }: ListTable,
  { cells, notes }: LineChange,
): string {
  const labelledCells = columns.flatMap(({ heading }, index) =>
    index > 0 && cells[index] !== '' ? `${heading}: ${cells[index]}` : [],
  );
  if (notes.length === 0) return dotted(...labelledCells.slice(0, 2));
  const hasSeveralLines = lines.filter((line) => line.cells[0] === cells[0]).length > 1;
  return compact([hasSeveralLines && labelledCells[0], ...notes]).join('\n');
}

/** Just the changes, as a table to send. Its totals are those of the whole list as it now stands. */
export const changesTable = ({ columns, totals }: ListTable, changes: LineChange[]): ListTable => ({
  columns: [
    { heading: 'Change', isPlain: true },
    ...columns,
    { heading: 'What changed', isPlain: false },
  ],
  lines: changes.map(({ id, change, cells, notes }) => ({
    id,
    cells: [change, ...cells, notes.join('; ')],
  })),
  totals,
});
