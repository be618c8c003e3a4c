import { keyBy } from 'es-toolkit';

import { type Advice, noAdviceRecords } from '../advice/records';
import { type ClientsRecord, noClientsRecords } from '../clients/records';
import { type DeskRecord, noDeskRecords } from '../desk/records';
import { type ExperiencesRecord, noExperiencesRecords } from '../experiences/records';
import { type FlightsRecord, noFlightsRecords } from '../flights/records';
import { type GroupRecord, noGroupRecords } from '../groups/records';
import { type ItineraryRecord, noItineraryRecords } from '../itinerary/records';
import { type JoiningRecord, noJoiningRecords } from '../joining/records';
import { type ListsRecord, noListsRecords } from '../lists/records';
import { noPackagesRecords, type PackagesRecord } from '../packages/records';
import { type Companion, noPartyRecords } from '../parties/records';
import { noPassesRecords, type PassesRecord } from '../passes/records';
import { noPeopleRecords, type PeopleRecord } from '../people/records';
import { noQuestionsRecords, type QuestionsRecord } from '../questions/records';
import { noRoomsRecords, type RoomsRecord } from '../rooms/records';
import { noTripsRecords, type TripsRecord } from '../trips/records';
import { noUpdatesRecords, type UpdatesRecord } from '../updates/records';
import type { Key } from './keys';
import { memoizeByIdentity } from './memoizeByIdentity';

export type TripRecord =
  | TripsRecord
  | Advice
  | PeopleRecord
  | JoiningRecord
  | GroupRecord
  | RoomsRecord
  | ItineraryRecord
  | PackagesRecord
  | PassesRecord
  | ExperiencesRecord
  | FlightsRecord
  | ListsRecord
  | ClientsRecord
  | Companion
  | QuestionsRecord
  | DeskRecord
  | UpdatesRecord;

export type Kind = TripRecord['kind'];
export type RecordOf<K extends Kind> = Extract<TripRecord, { kind: K }>;
export type RecordRef = { kind: Kind; id: string };

/** What the server adds on storing a record. One that only a phone has decided may lack it. */
export type Stamp = { seq: number; readers: Key[] };

export type Table<R = TripRecord> = Readonly<Record<string, R & Partial<Stamp>>>;

/** A trip, or the part that one member may read. A change replaces only the tables it touches. */
export type TripRecords = { readonly [K in Kind]: Table<RecordOf<K>> };

export type Changes = { put?: TripRecord[]; remove?: RecordRef[] };

export const mergeChanges = (...all: Changes[]): Required<Changes> => ({
  put: all.flatMap(({ put = [] }) => put),
  remove: all.flatMap(({ remove = [] }) => remove),
});

export const noRecords: TripRecords = {
  ...noTripsRecords,
  ...noAdviceRecords,
  ...noPeopleRecords,
  ...noJoiningRecords,
  ...noGroupRecords,
  ...noRoomsRecords,
  ...noItineraryRecords,
  ...noPackagesRecords,
  ...noPassesRecords,
  ...noExperiencesRecords,
  ...noFlightsRecords,
  ...noListsRecords,
  ...noClientsRecords,
  ...noPartyRecords,
  ...noQuestionsRecords,
  ...noDeskRecords,
  ...noUpdatesRecords,
};

export const recordKinds = Object.keys(noRecords) as Kind[];

/** Cached, because `Object.values` sorts the keys of a large object on every call. */
export const listTable = memoizeByIdentity((table: Table): readonly Table[string][] =>
  Object.values(table),
);

export const listRecords = (records: Partial<TripRecords>): Table[string][] =>
  Object.values(records).flatMap((table: Table) => listTable(table));

/** Also answers for a kind that only a newer server knows. */
export const recordAt = (
  records: Partial<Record<Kind, Table>>,
  { kind, id }: RecordRef,
): Table[string] | undefined => records[kind]?.[id];

// Not a spread, for which V8 can build a hidden class for each key, in quadratic time.
const copyTable = (table: Table = {}): Record<string, TripRecord> =>
  keyBy(listTable(table), ({ id }) => id);

export function applyChanges(
  records: TripRecords,
  { put = [], remove = [] }: Changes,
): TripRecords {
  if (put.length + remove.length === 0) return records;
  const touched: Partial<Record<Kind, Record<string, TripRecord>>> = {};
  const tableOf = (kind: Kind): Record<string, TripRecord> =>
    (touched[kind] ??= copyTable(records[kind]));

  for (const record of put) tableOf(record.kind)[record.id] = record;
  for (const { kind, id } of remove) delete tableOf(kind)[id];
  return { ...records, ...touched } as TripRecords;
}
