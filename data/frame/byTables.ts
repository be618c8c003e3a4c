import { pick } from 'es-toolkit';

import type { Kind, TripRecords } from './records';

/** A view that is worked out again only when one of the tables that it reads has changed. */
export function byTables<K extends Kind, View>(
  kinds: readonly [K, ...K[]],
  work: (tables: Pick<TripRecords, NoInfer<K>>) => View,
): (records: Pick<TripRecords, K>) => View {
  const known = new WeakMap<object, { tables: Pick<TripRecords, K>; view: View }>();
  return (records) => {
    const last = known.get(records[kinds[0]]);
    if (last && kinds.every((kind) => last.tables[kind] === records[kind])) return last.view;
    const tables = pick(records, kinds);
    const view = work(tables);
    known.set(records[kinds[0]], { tables, view });
    return view;
  };
}
