import { z } from 'zod';

import type { TripRecords } from '../../frame/records';
import { hashText } from '../../text/hashText';
import type { Imprint } from '../records';
import type { ListCell, ListTable } from '../tables/table';

const hashToBase36 = (text: string, prime: number): string => hashText(text, prime).toString(36);

/** A third of the length of the id. */
export const ownerMark = (id: string): string => hashToBase36(id, 2 ** 41 - 21);

/** Enough to tell that a value has changed, and too short to hold a name or a number. */
export const cellMark = (cell: ListCell): string =>
  cell === '' ? '' : `#${hashToBase36(String(cell), 2 ** 25 - 39)}`;

export const imprintSchema = z.object({
  headings: z.array(z.string().max(300)).max(120),
  words: z.array(z.string().max(2000)).max(10_000),
  lines: z
    .array(
      z
        .string()
        .max(1000)
        .regex(/^[\da-z# ]*$/),
    )
    .max(10_000),
}) satisfies z.ZodType<Imprint>;

export function imprintOf({ columns, lines }: ListTable, { member }: TripRecords): Imprint {
  const places = new Map<string, number>();
  function placeOf(word: string): string {
    const place = places.get(word) ?? places.size;
    places.set(word, place);
    return place.toString(36);
  }
  const marked = lines.map(({ id, cells }) =>
    [
      ownerMark(id),
      ...cells.map((cell, index) =>
        cell !== '' && (columns[index]?.isPlain || !member[id])
          ? placeOf(String(cell))
          : cellMark(cell),
      ),
    ].join(' '),
  );
  return {
    headings: columns.map(({ heading }) => heading),
    words: [...places.keys()],
    lines: marked,
  };
}

/** A cell as it was sent. Its text is known only if it was blank, or in a plain column. */
export type SentCell = { mark: string; text: string | undefined };

export type SentLine = { owner: string; cells: Map<string, SentCell> };

export const ownerOf = (line: string): string => line.slice(0, line.indexOf(' '));

export const sentLines = ({ headings, words, lines }: Imprint): SentLine[] =>
  lines.map((line) => {
    const cells = line
      .split(' ')
      .slice(1)
      .map((mark, index): [string, SentCell] => [
        headings[index] ?? '',
        { mark, text: mark && words[parseInt(mark, 36)] },
      ]);
    return { owner: ownerOf(line), cells: new Map(cells) };
  });
