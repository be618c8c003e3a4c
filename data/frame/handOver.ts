import { isEqual, omitBy } from 'es-toolkit';

import { getKindRules } from './kinds';
import type { Heirs, Tie } from './mentions';
import {
  recordKinds,
  listTable,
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
  for (const kind of recordKinds) {
    const mentions = getKindRules(kind).mentions?.filter(({ tie }) => estate[tie].size > 0) ?? [];
    if (mentions.length === 0) continue;
    for (const record of listTable(records[kind])) {
      let updated: TripRecord | null = record;
      for (const mention of mentions) {
        updated &&= mention.pass(updated, estate[mention.tie], records);
      }
      if (updated === null) changes.remove.push({ kind, id: record.id });
      else if (updated !== record) changes.put.push(updated);
    }
  }
  return changes;
}

function passOwnRecords(records: TripRecords, estate: Estate): Required<Changes> {
  const changes: Required<Changes> = { put: [], remove: [] };
  for (const kind of recordKinds) {
    const { own } = getKindRules(kind);
    if (!own) continue;
    for (const [id, heirId] of estate[own.tie]) {
      const record = recordAt(records, { kind, id });
      if (!record) continue;
      changes.remove.push({ kind, id });
      if (heirId === null) continue;
      const inherited = { ...record, id: heirId } as TripRecord;
      const existing = recordAt(records, inherited);
      const join = own.join ?? fillBlanks;
      changes.put.push(existing ? join(existing, inherited, records) : inherited);
    }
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
