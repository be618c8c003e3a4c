import { partition } from 'es-toolkit';

import {
  applyChanges,
  noRecords,
  recordAt,
  type RecordRef,
  type Stamp,
  type TripRecord,
  type TripRecords,
} from './records';

/** Tells those who could read some records that they no longer can. */
export type Drop = { kind: 'drop'; id: string; targets: RecordRef[] };

/** A document of a trip's records collection, with the last operation of the commit it came in. */
export type RecordDocument = (TripRecord | Drop) &
  Stamp & {
    operationId: string;
    /** Set only on a redacted copy: the id of the member who reads it. */
    recipientId?: string;
  };

/** Confirmed records, complete up to the commit that `cursor` numbers. */
export type Copy = { cursor: number; records: TripRecords };

export const emptyCopy: Copy = { cursor: 0, records: noRecords };

/** Brings a copy up to date, on a phone or a server. Documents may repeat, and need no sorting. */
export function catchUp(copy: Copy, documents: RecordDocument[]): Copy {
  let { cursor } = copy;
  const put: (TripRecord & Stamp)[] = [];
  const drops: (Drop & Stamp)[] = [];

  // The server reads redacted copies too. At an equal `seq`, the record overwrites its copies.
  const copiesFirst = partition(documents, ({ recipientId }) => recipientId !== undefined).flat();
  for (const { operationId: _operationId, recipientId: _recipientId, ...document } of copiesFirst) {
    cursor = Math.max(cursor, document.seq);
    if (document.kind === 'drop') drops.push(document);
    else if (document.seq > (recordAt(copy.records, document)?.seq ?? 0)) put.push(document);
  }

  const records = applyChanges(copy.records, { put: put.sort((a, b) => a.seq - b.seq) });
  // Someone who lost one key to a record but holds another gets both with the same number.
  const remove = drops.flatMap(({ seq, targets }) =>
    targets.filter((target) => seq > (recordAt(records, target)?.seq ?? Infinity)),
  );
  return { cursor, records: applyChanges(records, { remove }) };
}
