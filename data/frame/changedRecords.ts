import { isEqual, memoize } from 'es-toolkit';

import { type CarersByKey, getCarersByKey } from '../parties/care';
import { byTablesRead } from './byTablesRead';
import { hasSameKeys } from './keys';
import { hasRedaction } from './kinds';
import { type Kind, listTable, recordKinds, type Table, type TripRecords } from './records';
import { type Distribution, getDistribution } from './redaction';

type DistributionView = {
  /** The records whose `readers` differ from the computed readers. */
  outdatedIds: Set<string>;
  /** Omits the records that have no redacted copies. */
  copiesById: Map<string, Distribution['copies']>;
};

/**
 * Creates a view of the distributions of `kind`, cached until a table that it reads changes.
 * `carersByKey` is an argument, compared by value, so that not every kind reads the roster tables.
 */
const getDistributionView = memoize((kind: Kind) =>
  byTablesRead((records, carersByKey: CarersByKey): DistributionView => {
    const outdatedIds = new Set<string>();
    const copiesById = new Map<string, Distribution['copies']>();
    for (const record of listTable(records[kind])) {
      const { readers, copies } = getDistribution(record, records, carersByKey);
      if (!record.readers || !hasSameKeys(record.readers, readers)) outdatedIds.add(record.id);
      if (copies.size > 0) copiesById.set(record.id, copies);
    }
    return { outdatedIds, copiesById };
  }),
);

/** Returns the ids of the records of `kind` whose readers or redacted copies must change. */
function getRedistributedIds(kind: Kind, stored: TripRecords, decided: TripRecords): Set<string> {
  const getView = (records: TripRecords): DistributionView =>
    getDistributionView(kind)(records, getCarersByKey(records));
  if (!hasRedaction(kind)) return getView(decided).outdatedIds;

  const previous = getView(stored).copiesById;
  const { outdatedIds, copiesById: next } = getView(decided);
  if (previous === next) return outdatedIds;
  const idsWithCopies = new Set([...previous.keys(), ...next.keys()]);
  const changedIds = [...idsWithCopies].filter((id) => !isEqual(previous.get(id), next.get(id)));
  return new Set([...outdatedIds, ...changedIds]);
}

/** Returns the records of `decided` whose documents may differ from those of `stored`. */
export const listChangedRecords = (stored: TripRecords, decided: TripRecords): Table[string][] =>
  recordKinds.flatMap((kind) => {
    const storedTable: Table = stored[kind];
    const redistributedIds = getRedistributedIds(kind, stored, decided);
    if (storedTable === decided[kind] && redistributedIds.size === 0) return [];
    return listTable(decided[kind]).filter(
      (record) => record !== storedTable[record.id] || redistributedIds.has(record.id),
    );
  });

/** Returns the records of `stored` whose ids are not in `decided`. */
export const listDeletedRecords = (stored: TripRecords, decided: TripRecords): Table[string][] =>
  recordKinds
    .filter((kind) => stored[kind] !== decided[kind])
    .flatMap((kind) => listTable(stored[kind]).filter(({ id }) => !decided[kind][id]));
