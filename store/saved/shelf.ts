import { difference } from 'es-toolkit';

import { createQueue } from '@/data/frame/queue';

import type { Ports } from '../ports';
import type { Account, Holdings, OutboxEntry } from '../state';
import { namesUnder, parseRow, readRows, removeRows, rowNames, type Rows } from './rows';
import { entryRowName, readOutbox } from './savedOutbox';
import { openTripShelf } from './tripShelf';

/** One user's account, trips and outbox in the phone's own storage. */
export type Shelf = {
  /**
   * Rejects if there is no room even with every saved trip given up. `onSaved` must add the entry
   * to the holdings, since from then on a save without it removes it.
   */
  saveEntry(entry: OutboxEntry, onSaved: () => void): Promise<void>;
  /** Writes what has changed since the last save, and says whether the unfinished trips fitted. */
  save(holdings: Holdings): Promise<boolean>;
  /** Nothing is written after this. */
  erase(sparing?: 'outbox'): Promise<void>;
};

export async function openShelf(
  ports: Ports,
  uid: string,
): Promise<{ shelf: Shelf; holdings: Holdings }> {
  const { storage } = ports;
  // Storage that cannot be read must not stop the app from starting.
  const rows = await readRows(storage, rowNames.user(uid)).catch((): Rows => new Map());
  const tripShelf = openTripShelf(ports, uid, rows);

  const account = parseRow<Account>(rows.get(rowNames.account(uid)), 'uid');
  const holdings: Holdings = {
    account: account ?? { uid, hasListedTrips: false, departures: [] },
    trips: tripShelf.trips,
    outbox: readOutbox(uid, rows, ports.now()),
  };

  const inTurn = createQueue();
  const nameOf = (entry: OutboxEntry): string => entryRowName(uid, entry);
  const savedEntries = new Map(holdings.outbox.map((entry) => [nameOf(entry), entry]));
  let savedAccount = holdings.account;
  let isErased = false;

  async function writeEntry(entry: OutboxEntry, onSaved?: () => void): Promise<void> {
    if (isErased || savedEntries.get(nameOf(entry)) === entry) return;
    await tripShelf.writeEssential(nameOf(entry), JSON.stringify(entry));
    savedEntries.set(nameOf(entry), entry);
    onSaved?.();
  }

  async function writeAccount(next: Account): Promise<void> {
    if (next === savedAccount) return;
    await tripShelf.writeEssential(rowNames.account(uid), JSON.stringify(next));
    await tripShelf.writeEssential(rowNames.lastUser, uid);
    savedAccount = next;
  }

  function save(next: Holdings): Promise<boolean> {
    // Worked out before waiting, during which entries that `next` does not know may be saved.
    const finished = difference([...savedEntries.keys()], next.outbox.map(nameOf));
    return inTurn(async () => {
      if (isErased) return true;
      // In this order, a trip goes only after word of its loss, and an entry after its records.
      await writeAccount(next.account);
      const fitted = await tripShelf.save(next.trips);
      await removeRows(storage, finished);
      for (const name of finished) savedEntries.delete(name);
      for (const entry of next.outbox) await writeEntry(entry);
      return fitted;
    });
  }

  async function erase(sparing?: 'outbox'): Promise<void> {
    isErased = true;
    const names = await namesUnder(storage, rowNames.user(uid));
    await removeRows(storage, difference(names, sparing ? [...savedEntries.keys()] : []));
  }

  return {
    holdings,
    shelf: {
      saveEntry: (entry, onSaved) => inTurn(() => writeEntry(entry, onSaved)),
      save,
      erase: (sparing) => inTurn(() => erase(sparing)),
    },
  };
}
