import { difference, mapValues } from 'es-toolkit';

import { isOver } from '@/data/trips/status';

import type { Ports } from '../ports';
import type { HeldTrip, Holdings } from '../state';
import { namesUnder, parseRow, removeRows, rowNames, type Rows } from './rows';
import { planSave, readTrip, type SavedTrip, type TripIndex } from './savedTrip';

export type TripShelf = {
  trips: Holdings['trips'];
  /** Writes what has changed since the last save, and says whether the unfinished trips fitted. */
  save(trips: Holdings['trips']): Promise<boolean>;
  /** Writes a row that matters more than any saved trip. */
  writeEssential(name: string, text: string): Promise<void>;
};

const rowsOf = (index: TripIndex): string[] => Object.values(index.rows).flat();

export function openTripShelf(
  { storage, now, randomUuid }: Ports,
  uid: string,
  rows: Rows,
): TripShelf {
  const indexPrefix = rowNames.trips(uid);
  const saved: Record<string, SavedTrip> = {};
  for (const [name, text] of rows) {
    const index = name.startsWith(indexPrefix) ? parseRow<TripIndex>(text, 'access') : undefined;
    if (index) saved[name.slice(indexPrefix.length)] = readTrip(index, rows);
  }

  const fitted: Record<string, boolean> = {};

  // Left by a save that was cut off or an index that was damaged, perhaps of a trip since lost.
  const strays = difference(
    [...rows.keys()].filter((name) =>
      [indexPrefix, rowNames.listRecords(uid)].some((prefix) => name.startsWith(prefix)),
    ),
    Object.entries(saved).flatMap(([tripId, { index }]) => [
      indexPrefix + tripId,
      ...rowsOf(index),
    ]),
  );

  function isFinished(tripId: string): boolean {
    const cover = saved[tripId]?.index.cover;
    return cover !== undefined && isOver(cover, now());
  }

  const removeRecords = async (tripId: string): Promise<void> =>
    removeRows(storage, await namesUnder(storage, rowNames.records(uid, tripId)));

  /** Finished trips, oldest first, and then the others, furthest off first. */
  function leastNeededFirst(): string[] {
    const need = (tripId: string): number => {
      const cover = saved[tripId]?.index.cover;
      if (!cover) return 0;
      const start = Date.parse(cover.startDate);
      return isFinished(tripId) ? start : Number.MAX_SAFE_INTEGER - start;
    };
    return Object.keys(saved).sort((a, b) => need(a) - need(b));
  }

  /** While storage is full, gives up the records of one spare trip after another. */
  async function write(name: string, text: string, [spare, ...others]: string[]): Promise<void> {
    try {
      await storage.setItem(name, text);
    } catch (error) {
      if (spare === undefined) throw error;
      await removeRecords(spare);
      fitted[spare] = false;
      await write(name, text, others);
    }
  }

  async function saveTrip(tripId: string, held: HeldTrip): Promise<boolean> {
    const prefix = rowNames.records(uid, tripId);
    const stored = await namesUnder(storage, prefix);
    const { index, newRows } = planSave(held, saved[tripId], stored, () => prefix + randomUuid());
    saved[tripId] = { held, index };

    const order = leastNeededFirst();
    const spare = order.slice(0, order.indexOf(tripId));
    try {
      for (const [name, text] of newRows) await write(name, text, spare);
      await write(indexPrefix + tripId, JSON.stringify(index), spare);
    } catch {
      await removeRows(
        storage,
        newRows.map(([name]) => name),
      );
      return false;
    }
    await removeRows(storage, difference(stored, rowsOf(index)));
    return true;
  }

  return {
    trips: mapValues(saved, ({ held }) => held),

    writeEssential: (name, text) => write(name, text, leastNeededFirst()),

    async save(trips) {
      await removeRows(storage, strays.splice(0));
      for (const tripId of difference(Object.keys(saved), Object.keys(trips))) {
        await removeRecords(tripId);
        await removeRows(storage, [indexPrefix + tripId]);
        delete saved[tripId];
      }
      for (const [tripId, held] of Object.entries(trips)) {
        if (held !== saved[tripId]?.held) fitted[tripId] = await saveTrip(tripId, held);
      }
      return Object.keys(trips).every((tripId) => fitted[tripId] !== false || isFinished(tripId));
    },
  };
}
