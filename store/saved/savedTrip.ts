import { applyChanges, type Kind, noRecords, type TripRecord } from '@/data/frame/records';
import type { Trip } from '@/data/trips/records';
import { findTrip } from '@/data/trips/trip';

import type { HeldTrip } from '../state';
import { packRows, parseRow, type Rows } from './rows';

/**
 * Names the rows that hold a trip's records. It is written after them and they are never written
 * over, so its cursor cannot run ahead of its records, wherever a save is cut off.
 */
export type TripIndex = Omit<HeldTrip, 'copy'> & {
  cursor: number;
  /** Keeps the trip on the list even when its rows are gone. */
  cover?: Trip;
  rows: Partial<Record<Kind, string[]>>;
};

export type SavedTrip = { held: HeldTrip; index: TripIndex };

/** A trip with a row missing or damaged opens as its cover, and is loaded again from the server. */
export function readTrip(index: TripIndex, rows: Rows): SavedTrip {
  const { cursor, cover, rows: names, ...rest } = index;
  const lists = Object.values(names)
    .flat()
    .map((name) => parseRow<TripRecord[]>(rows.get(name), 0));

  if (lists.every((list) => Array.isArray(list))) {
    const records = applyChanges(noRecords, { put: lists.flat() });
    return { index, held: { ...rest, copy: { cursor, records } } };
  }
  const records = applyChanges(noRecords, { put: cover && [cover] });
  return {
    index: { ...index, rows: {} },
    held: { ...rest, copyKeys: null, copy: { cursor: 0, records } },
  };
}

/** The index for a trip as it is now, and new rows for those of its tables that need them. */
export function planSave(
  held: HeldTrip,
  last: SavedTrip | undefined,
  stored: string[],
  newRowName: () => string,
): { index: TripIndex; newRows: [string, string][] } {
  const { copy, ...rest } = held;
  const index: TripIndex = {
    ...rest,
    cursor: copy.cursor,
    cover: findTrip(copy.records),
    rows: {},
  };
  const newRows: [string, string][] = [];

  for (const kind of Object.keys(copy.records) as Kind[]) {
    const isUnchanged = copy.records[kind] === last?.held.copy.records[kind];
    const names = last?.index.rows[kind];
    if (isUnchanged && names?.every((name) => stored.includes(name))) {
      index.rows[kind] = names;
      continue;
    }
    const rows = packRows(Object.values(copy.records[kind])).map((text): [string, string] => [
      newRowName(),
      text,
    ]);
    index.rows[kind] = rows.map(([name]) => name);
    newRows.push(...rows);
  }
  return { index, newRows };
}
