import { byTables } from '../../frame/byTables';
import type { Copying } from '../../frame/kind';
import { movedAlong } from '../../itinerary/planMoves';
import type { Item, Supplier } from '../../itinerary/records';
import { isFixture } from '../fixtures/fixtures';

const airportRuns = byTables(
  ['leg'],
  ({ leg }) =>
    new Set(Object.values(leg).flatMap(({ transfers }) => transfers.map(({ itemId }) => itemId))),
);

/** Transfers stay behind with their flights, and what was cancelled is left for the admin to decide. */
export function itemCopied(item: Item, { source, move, now }: Copying): Item | null {
  if (airportRuns(source).has(item.id)) return null;
  const stateIfOff = item.isPostponed ? 'published' : 'draft';
  return {
    ...movedAlong(item, move),
    state: item.state === 'cancelled' ? stateIfOff : item.state,
    // Last time's start is only a guess at this time's.
    timing: isFixture(item) && item.timing === 'confirmed' ? 'pencilled' : item.timing,
    isPostponed: false,
    isOffWithFixture: false,
    organiserIds: [],
    change: null,
    edits: {},
    updatedAt: now,
  };
}

export function supplierCopied(supplier: Supplier, { source }: Copying): Supplier | null {
  const isWorthKeeping =
    supplier.supplierName + supplier.supplierPhone !== '' && !airportRuns(source).has(supplier.id);
  return isWorthKeeping ? { ...supplier, bookingReference: '' } : null;
}
