import { isNil, isPlainObject, omitBy, pick, union, uniq } from 'es-toolkit';

import { commands, isCommandName } from '../../frame/commands';
import type { Operation } from '../../frame/protocol';
import type { Kind, TripRecords } from '../../frame/records';
import type { Instant } from '../../time/instant';
import { getChangedSubjectIds } from '../subjects';
import { getDeletedLabels, type LabelsById } from './labels';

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

/** At most `MAX_SAMPLE_IDS` ids. `more` is the number omitted. */
export type IdSample = { ids: string[]; more: number };

/** One operation. `deletedLabels` is its only user-entered text, so no entry needs redacting. */
export type LogLine = {
  name: string;
  by: string | null;
  madeAt: Instant;
  /** Places in its entry's `aboutIds`, which take far less room than the ids again. */
  about: number[];
  named: Partial<Record<ThingKind | 'member', IdSample>>;
  /** The groups or rooms that the operation's `moves` took members out of. */
  origins?: IdSample;
  deletedLabels?: LabelsById;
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

const MAX_SAMPLE_IDS = 10;

const sampleIds = (ids: string[]): IdSample => ({
  ids: ids.slice(0, MAX_SAMPLE_IDS),
  more: Math.max(0, ids.length - MAX_SAMPLE_IDS),
});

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

function getOriginIds({ name, input }: Operation): string[] {
  if (name === 'group.place')
    return commands[name].input.parse(input).moves.flatMap(({ leave }) => leave);
  if (name === 'room.assign')
    return commands[name].input.parse(input).moves.flatMap(({ from }) => from ?? []);
  return [];
}

export function appendLogLine(log: Log, { before, after, operation, by }: Step): Log {
  const { name, madeAt } = operation;
  // Parsing strips the properties that the command's schema does not declare.
  const input = (isCommandName(name) ? commands[name].input.parse(operation.input) : {}) as Record<
    string,
    unknown
  >;
  const edit = isPlainObject(input.to) ? input.to : {};
  const changedIds = [...getChangedSubjectIds(before, after)];
  const inputIds = uniq(textsIn(input));
  const filterByKind = (kind: Kind, ids: string[]): string[] =>
    ids.filter((id) => Object.hasOwn(before[kind], id) || Object.hasOwn(after[kind], id));

  function getNamedIds(kind: ThingKind | 'member'): string[] {
    const addedIds =
      before[kind] === after[kind]
        ? []
        : changedIds.filter((id) => Object.hasOwn(after[kind], id) && !before[kind][id]);
    const ids = union(filterByKind(kind, inputIds), addedIds);
    // `member.join`, and a repeated `leg.add` or `headcount.open`, change a record that `input` omits.
    return ids.length === 0 && (kind === 'member' || kind === 'leg' || kind === 'headcount')
      ? filterByKind(kind, changedIds)
      : ids;
  }

  const named: LogLine['named'] = {};
  for (const kind of ['member', ...thingKinds] as const) {
    const ids = getNamedIds(kind);
    if (ids.length > 0) named[kind] = sampleIds(ids);
  }
  const [itemId = ''] = named.item?.ids ?? [];
  const subjectIds = new Set(
    (['member', 'item'] as const).flatMap((kind) =>
      filterByKind(kind, [...inputIds, ...changedIds]),
    ),
  );
  const aboutIds = union(log.aboutIds, [...subjectIds]);
  const originIds = uniq(getOriginIds(operation));
  const deletedLabels = getDeletedLabels(before, after);
  const line: LogLine = {
    name,
    by,
    madeAt,
    named,
    ...(originIds.length > 0 && { origins: sampleIds(originIds) }),
    ...(Object.keys(deletedLabels).length > 0 && { deletedLabels }),
    fields: Object.keys(edit),
    settings: omitBy(pick({ ...input, ...edit }, settingNames), isNil) as LogLine['settings'],
    start: {
      was: before.item[itemId]?.startAt ?? null,
      now: after.item[itemId]?.startAt ?? null,
    },
    about: aboutIds.flatMap((id, index) => (subjectIds.has(id) ? index : [])),
  };
  return { aboutIds, operations: [...log.operations, line] };
}
