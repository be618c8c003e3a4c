import { compact, once } from 'es-toolkit';

import { memoizeByIdentity } from '../../frame/memoizeByIdentity';
import { displayPhone } from '../../people/phone';
import { normalizeText } from '../../text/search';
import type { Day } from '../../time/day';
import { formatDay } from '../../time/words';
import type { Tally } from '../../documents/page';
import { groupInOrder } from '../groupInOrder';

export type ListCell = string | number;

/** Its id is that of the member whom it is about, or else of the item. */
export type ListLine = { id: string; cells: ListCell[] };

/** The first column is the name. Only a column marked `plain` may be remembered in words. */
export type ListTable = {
  columns: { heading: string; isPlain: boolean }[];
  lines: ListLine[];
  totals: Tally[];
};

export type ListType =
  | 'rooming'
  | 'arrivals'
  | 'departures'
  | 'transfers'
  | 'coaches'
  | 'dietary'
  | 'passes'
  | 'answers'
  | 'register'
  | 'emergency'
  | 'roster';

type ListCover = {
  type: ListType;
  /** The hotel or fixture, for a type of list that each has one of. */
  subject?: { id: string; name: string };
  title: string;
  reader: string;
  /** Who is left off it, and should not be. */
  gap?: string | false;
};

export type TripList = ListCover & { id: string; size: number; table: () => ListTable };

export type ListColumn<Entry> = [
  heading: string,
  cell: (entry: Entry) => ListCell | false | undefined,
  kind?: 'plain',
];

type Definition<Entry> = ListCover & {
  entries: Entry[];
  columns: (ListColumn<Entry> | false)[];
  totals?: () => Tally[];
};

/** One definition serves the screen, each kind of file, and what has changed. Cells wait until needed. */
export function defineList<Entry extends { id: string; name: string }>({
  entries,
  columns,
  totals,
  ...cover
}: Definition<Entry>): TripList {
  const all: ListColumn<Entry>[] = [['Name', ({ name }) => name], ...compact(columns)];
  return {
    ...cover,
    id: compact([cover.type, cover.subject?.id]).join('-'),
    size: entries.length,
    table: once(() => ({
      columns: all.map(([heading, , kind]) => ({ heading, isPlain: kind === 'plain' })),
      lines: entries.map((entry) => ({
        id: entry.id,
        cells: all.map(([, cell]) => cell(entry)).map((value) => (value === 0 ? 0 : value || '')),
      })),
      totals: totals?.() ?? [],
    })),
  };
}

/** How often each label comes up, however it is spelt. */
export const tallied = (labels: string[]): Tally[] =>
  groupInOrder(labels, normalizeText).map((same) => ({ label: same[0], value: same.length }));

// One number appears in several lists, and parsing it costs more than any other cell.
const formatRecordPhone = memoizeByIdentity(({ phoneE164 }: { phoneE164: string }) =>
  displayPhone(phoneE164),
);

export const formatPhoneCell = (record: { phoneE164: string } | undefined): string =>
  record ? formatRecordPhone(record) : '';

/** With the month as a word, which no reader can take for the day. */
export const dayCell = (day: Day): string => formatDay(day, 'withYear');
