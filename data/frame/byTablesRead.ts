import { isEqual } from 'es-toolkit';

import type { Kind, Table, TripRecords } from './records';

/**
 * Like `byTables`, for a view that draws on several areas and cannot know what each of them reads.
 * It notes the tables as they are read. Any further arguments must be the same as well.
 */
export function byTablesRead<Rest extends unknown[], View>(
  work: (records: TripRecords, ...rest: Rest) => View,
): (records: TripRecords, ...rest: Rest) => View {
  const known = new WeakMap<object, { read: Map<Kind, Table>; rest: Rest; view: View }>();
  return (records, ...rest) => {
    const last = known.get(records.trip);
    const isCurrent =
      last &&
      isEqual(last.rest, rest) &&
      [...last.read].every(([kind, table]) => records[kind] === table);
    if (isCurrent) {
      // The next `isEqual` then succeeds by identity, with no deep comparison.
      last.rest = rest;
      return last.view;
    }

    const read = new Map<Kind, Table>();
    const watched = new Proxy(records, {
      get(tables, kind: Kind) {
        read.set(kind, tables[kind]);
        return tables[kind];
      },
    });
    const view = work(watched, ...rest);
    known.set(records.trip, { read, rest, view });
    return view;
  };
}
