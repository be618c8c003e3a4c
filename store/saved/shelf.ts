import { compact, difference, differenceBy, sortBy } from 'es-toolkit';

import { createQueue } from '@/data/frame/queue';

import type { Ports } from '../ports';
import type { Account, Holdings, OutboxEntry } from '../state';
import { namesUnder, parseRow, removeRows, rowNames } from './rows';
import { openTripShelf } from './tripShelf';

/** One user's account, trips and outbox in the phone's own storage. */
export type Shelf = {
  /** Rejects if there is no room even with every saved trip given up. */
  saveEntry(entry: OutboxEntry): Promise<void>;
  /** Writes what has changed since the last save, and says whether every trip fitted. */
  save(holdings: Holdings): Promise<boolean>;
  erase(): Promise<void>;
};

export async function openShelf(
  ports: Ports,
  uid: string,
): Promise<{ shelf: Shelf; holdings: Holdings }> {
  const { storage } = ports;
  const names = await namesUnder(storage, rowNames.user(uid));
  const rows = new Map(names.length > 0 ? await storage.multiGet(names) : []);
  const tripShelf = openTripShelf(ports, uid, rows);

  const entries = names
    .filter((name) => name.startsWith(rowNames.outbox(uid)))
    .map((name) => parseRow<OutboxEntry>(rows.get(name)));
  const account = parseRow<Account>(rows.get(rowNames.account(uid)));
  let saved: Holdings = {
    account: { hasListedTrips: false, departures: [], ...account, uid },
    trips: tripShelf.trips,
    outbox: sortBy(compact(entries), ['turn']),
  };

  const inTurn = createQueue();
  const nameOf = ({ operation }: OutboxEntry): string => rowNames.outbox(uid) + operation.id;
  const writeEntry = (entry: OutboxEntry): Promise<void> =>
    tripShelf.writeEssential(nameOf(entry), JSON.stringify(entry));

  async function save(holdings: Holdings): Promise<boolean> {
    // Trips go first: an entry leaves storage only once the records that replace it are there.
    const fitted = await tripShelf.save(holdings.trips);
    await removeRows(storage, differenceBy(saved.outbox, holdings.outbox, nameOf).map(nameOf));
    for (const entry of difference(holdings.outbox, saved.outbox)) await writeEntry(entry);
    if (holdings.account !== saved.account) {
      await tripShelf.writeEssential(rowNames.account(uid), JSON.stringify(holdings.account));
      await tripShelf.writeEssential(rowNames.lastUser, uid);
    }
    saved = holdings;
    return fitted;
  }

  return {
    holdings: saved,
    shelf: {
      saveEntry: (entry) => inTurn(() => writeEntry(entry)),
      save: (holdings) => inTurn(() => save(holdings)),
      erase: () =>
        inTurn(async () => removeRows(storage, await namesUnder(storage, rowNames.user(uid)))),
    },
  };
}
