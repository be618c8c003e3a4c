import { pick } from 'es-toolkit';

import { memoizeByIdentity } from './memoizeByIdentity';
import type { Kind, TripRecords } from './records';

/** A view that is worked out again only when one of the tables that it reads has changed. */
export function byTables<K extends Kind, View>(
  kinds: readonly [K, ...K[]],
  work: (tables: Pick<TripRecords, NoInfer<K>>) => View,
): (records: Pick<TripRecords, K>) => View {
  const known = new WeakMap<object, { tables: Pick<TripRecords, K>; view: View }[]>();
  // Loops call a view once for each record, so a repeated `records` skips comparing the tables.
  return memoizeByIdentity((records) => {
    const recent = known.get(records[kinds[0]]) ?? [];
    const same = recent.find(({ tables }) => kinds.every((kind) => tables[kind] === records[kind]));
    if (same) return same.view;
    const tables = pick(records, kinds);
    const view = work(tables);
    // Two, since a bulk change looks at the trip before and after it for each row.
    known.set(records[kinds[0]], [{ tables, view }, ...recent.slice(0, 1)]);
    return view;
  });
}
