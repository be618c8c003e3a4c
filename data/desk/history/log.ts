import { isNil, isPlainObject, omitBy, pick, union, uniq } from 'es-toolkit';

import { commands, isCommandName } from '../../frame/commands';
import type { Operation } from '../../frame/protocol';
import type { Kind, TripRecords } from '../../frame/records';
import type { Instant } from '../../time/instant';
import { subjectsChanged } from '../subjects';

const thingKinds = [
  'item',
  'leg',
  'room',
  'hotel',
  'group',
  'package',
  'allotment',
  'headcount',
  'announcement',
  'question',
] as const;

export type ThingKind = (typeof thingKinds)[number];

const settingNames = [
  'role',
  'rsvp',
  'presence',
  'state',
  'way',
  'privacy',
  'admits',
  'isOn',
  'isMet',
  'isOwnWay',
  'isPinned',
  'isHandedOver',
  'isPostponed',
] as const;

/** The first few of some ids, and how many more there were. */
type Few = { ids: string[]; more: number };

/** One operation. It holds nothing that anyone typed, so a name that is erased is in no entry. */
export type LogLine = {
  name: string;
  by: string | null;
  madeAt: Instant;
  /** Places in its entry's `aboutIds`, which take far less room than the ids again. */
  about: number[];
  named: Partial<Record<ThingKind | 'member', Few>>;
  /** The names of the fields that an edit set. */
  fields: string[];
  /** What was picked from a fixed set of choices. */
  settings: Partial<Record<(typeof settingNames)[number], string | boolean>>;
  /** When its item started, before and after. */
  start: { was: Instant | null; now: Instant | null };
};

/** One commit. `aboutIds` are the people and items in whose own history it stands. */
export type LogEntry = Log & { seq: number; at: Instant };

export type Log = { aboutIds: string[]; operations: LogLine[] };

export const emptyLog: Log = { aboutIds: [], operations: [] };

export const LOG_PAGE = 100;

export type LogQuery = { tripId: string; aboutId?: string; beforeSeq?: number };

const MOST_IDS = 10;

/** Inputs that say how things stood, or who else was there, and not what is changed. */
const BYSTANDERS =
  /^(from|leave$|by$|sleeperIds|afterIds|stayIds|alsoLegIds|causeIds|counterIds|fixtureId|occasionId|organiserIds|shareWith)/;

function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, part]) =>
    BYSTANDERS.test(name) ? [] : textsIn(part),
  );
}

type Step = { before: TripRecords; after: TripRecords; operation: Operation; by: string | null };

export function logged(log: Log, { before, after, operation, by }: Step): Log {
  const { name, madeAt } = operation;
  // Parsed again, so that only what the command's schema lets through can be stored.
  const input = (isCommandName(name) ? commands[name].input.parse(operation.input) : {}) as Record<
    string,
    unknown
  >;
  const edit = isPlainObject(input.to) ? input.to : {};
  const changed = [...subjectsChanged(before, after)];
  const mentioned = uniq(textsIn(input));
  const those = (kind: Kind, ids: string[]): string[] =>
    ids.filter((id) => Object.hasOwn(before[kind], id) || Object.hasOwn(after[kind], id));

  function namedOf(kind: ThingKind | 'member'): string[] {
    const touched = those(kind, changed);
    const ids = union(
      those(kind, mentioned),
      touched.filter((id) => !before[kind][id]),
    );
    // Someone joins, and a flight is added again, without being named.
    return ids.length === 0 && (kind === 'member' || kind === 'leg' || kind === 'headcount')
      ? touched
      : ids;
  }

  const named: LogLine['named'] = {};
  for (const kind of ['member', ...thingKinds] as const) {
    const ids = namedOf(kind);
    if (ids.length > 0)
      named[kind] = { ids: ids.slice(0, MOST_IDS), more: Math.max(0, ids.length - MOST_IDS) };
  }
  const [itemId = ''] = named.item?.ids ?? [];
  const ownIds = new Set(
    (['member', 'item'] as const).flatMap((kind) => those(kind, [...mentioned, ...changed])),
  );
  const aboutIds = union(log.aboutIds, [...ownIds]);
  const line: LogLine = {
    name,
    by,
    madeAt,
    named,
    fields: Object.keys(edit),
    settings: omitBy(pick({ ...input, ...edit }, settingNames), isNil) as LogLine['settings'],
    start: {
      was: before.item[itemId]?.startAt ?? null,
      now: after.item[itemId]?.startAt ?? null,
    },
    about: aboutIds.flatMap((id, place) => (ownIds.has(id) ? place : [])),
  };
  return { aboutIds, operations: [...log.operations, line] };
}
