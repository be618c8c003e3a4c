import { isEqual, union, upperFirst } from 'es-toolkit';

import { type CommandName, isCommandName } from '../../frame/commands';
import type { TripRecords } from '../../frame/records';
import type { Member } from '../../people/records';
import { type Instant, MINUTE } from '../../time/instant';
import type { LabelsById } from './labels';
import type { LogEntry, LogLine } from './log';
import { sentences } from './sentences';
import { buildTerms, type Terms } from './terms';

export type HistoryRow = {
  id: string;
  at: Instant;
  by: Member | undefined;
  sentence: string;
  sentAt: Instant;
};

const ONE_SITTING = 10 * MINUTE;

const deedOf = ({ madeAt: _madeAt, about: _about, named, ...rest }: LogLine): object => ({
  ...rest,
  named: { ...named, member: Boolean(named.member) },
});

function together(later: LogLine, earlier: LogLine): LogLine {
  const [one, other] = [earlier.named.member, later.named.member];
  if (!one || !other) return later;
  return {
    ...later,
    named: { ...later.named, member: { ids: union(one.ids, other.ids), more: 0 } },
  };
}

const isRunOf = (later: LogLine, earlier: LogLine): boolean =>
  Math.abs(later.madeAt - earlier.madeAt) < ONE_SITTING &&
  !later.named.member?.more &&
  !earlier.named.member?.more &&
  !PAIRINGS.includes(later.name) &&
  isEqual(deedOf(later), deedOf(earlier));

/** Their sentences tell two people apart, so they cannot be added up. */
const PAIRINGS: string[] = [
  'member.keepApart',
  'member.replace',
  'member.merge',
  'party.place',
] satisfies CommandName[];

/** A newer version of the app can log a command that this version does not define. */
const describeUnknownCommand = ({ who }: Terms): string => `${who} made a change`;

type Run = { id: string; sentAt: Instant; line: LogLine; format: (terms: Terms) => string };

/** Newest first, like `entries`. Consecutive lines that differ only in their members become one row. */
export function buildHistory(entries: LogEntry[], records: TripRecords): HistoryRow[] {
  const runs: Run[] = [];
  const deletedLabels: LabelsById = {};
  for (const { seq, at, operations } of entries) {
    for (const [index, line] of [...operations.entries()].reverse()) {
      const format = isCommandName(line.name) ? sentences[line.name] : describeUnknownCommand;
      if (!format) continue;
      Object.assign(deletedLabels, line.deletedLabels);
      const last = runs.at(-1);
      if (last && isRunOf(last.line, line)) last.line = together(last.line, line);
      else runs.push({ id: `${seq}-${index}`, sentAt: at, line, format });
    }
  }
  return runs.map(({ line, format, ...run }) => ({
    ...run,
    at: line.madeAt,
    by: records.member[line.by ?? ''],
    sentence: upperFirst(format(buildTerms(line, records, deletedLabels))),
  }));
}

/** A commit can hold many operations, of which only some are about one person or item. */
export const narrowedTo = (aboutId: string | undefined, entries: LogEntry[]): LogEntry[] =>
  entries.map((entry) => {
    const place = entry.aboutIds.indexOf(aboutId ?? '');
    return aboutId
      ? { ...entry, operations: entry.operations.filter(({ about }) => about.includes(place)) }
      : entry;
  });
