import { isEqual, omitBy } from 'es-toolkit';

import { rulesFor } from './kinds';
import type { Heirs, Tie } from './mentions';
import {
  listRecords,
  applyChanges,
  type Changes,
  mergeChanges,
  recordAt,
  type TripRecord,
  type TripRecords,
} from './records';

// Removing, declining, merging and replacing are one walk over what each kind declares.

type Estate = Record<Tie, Heirs>;

const isBlank = (value: unknown): boolean => value === '' || value === null || isEqual(value, []);

const fillBlanks = (heirs: object, leavers: object): TripRecord =>
  ({ ...heirs, ...leavers, ...omitBy(heirs, isBlank) }) as TripRecord;

function passMentions(records: TripRecords, estate: Estate): Required<Changes> {
  const changes: Required<Changes> = { put: [], remove: [] };
  for (const record of listRecords(records)) {
    let left: TripRecord | null = record;
    for (const mention of rulesFor(record).mentions ?? []) {
      left &&= mention.pass(left, estate[mention.tie], records);
    }
    if (left === null) changes.remove.push({ kind: record.kind, id: record.id });
    else if (left !== record) changes.put.push(left);
  }
  return changes;
}

function passOwnRecords(records: TripRecords, estate: Estate): Required<Changes> {
  const changes: Required<Changes> = { put: [], remove: [] };
  for (const record of listRecords(records)) {
    const { own } = rulesFor(record);
    const heir = own && estate[own.tie].get(record.id);
    if (!own || heir === undefined) continue;
    changes.remove.push({ kind: record.kind, id: record.id });
    if (heir === null) continue;
    const passed = { ...record, id: heir } as TripRecord;
    const held = recordAt(records, passed);
    changes.put.push(held ? (own.join ?? fillBlanks)(held, passed, records) : passed);
  }
  return changes;
}

function handOver(records: TripRecords, estate: Estate): Required<Changes> {
  const mentions = passMentions(records, estate);
  return mergeChanges(mentions, passOwnRecords(applyChanges(records, mentions), estate));
}

const toNobody = (memberIds: string[]): Heirs => new Map(memberIds.map((id) => [id, null]));

/** Leaves nothing that is theirs or names them. */
export function removing(records: TripRecords, memberIds: string[]): Required<Changes> {
  const nobody = toNobody(memberIds);
  return handOver(records, { detail: nobody, booking: nobody, place: nobody });
}

/** They stay on the roster with their details, and give up the rest. */
export function freeing(records: TripRecords, memberIds: string[]): Required<Changes> {
  const nobody = toNobody(memberIds);
  return handOver(records, { detail: new Map(), booking: nobody, place: nobody });
}

/** Two rows are one person, so the row that stays gets everything but a role. */
export function merging(records: TripRecords, leaverId: string, heirId: string): Required<Changes> {
  const heirs = new Map([[leaverId, heirId]]);
  return handOver(records, { detail: heirs, booking: heirs, place: heirs });
}

/** A substitute takes the leaver's places, and the rest goes with the leaver. */
export function replacing(
  records: TripRecords,
  leaverId: string,
  heirId: string,
): Required<Changes> {
  const nobody = toNobody([leaverId]);
  return handOver(records, {
    detail: nobody,
    booking: nobody,
    place: new Map([[leaverId, heirId]]),
  });
}
