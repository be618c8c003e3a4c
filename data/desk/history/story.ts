import { isEqual, union, upperFirst } from 'es-toolkit';

import { type CommandName, isCommandName } from '../../frame/commands';
import type { TripRecords } from '../../frame/records';
import type { Member } from '../../people/records';
import { type Instant, MINUTE } from '../../time/instant';
import type { LogEntry, LogLine } from './log';
import { sentences } from './sentences';
import { termsOf } from './terms';

export type Happening = {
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

/** Newest first, as the entries come. The same thing done to one person after another is told once. */
export function storyOf(entries: LogEntry[], records: TripRecords): Happening[] {
  const runs: { id: string; sentAt: Instant; line: LogLine }[] = [];
  for (const { seq, at, operations } of entries) {
    for (const [place, line] of [...operations.entries()].reverse()) {
      const last = runs.at(-1);
      if (last && isRunOf(last.line, line)) last.line = together(last.line, line);
      else runs.push({ id: `${seq}-${place}`, sentAt: at, line });
    }
  }
  return runs.map(({ line, ...run }) => {
    const terms = termsOf(line, records);
    // A newer version of the app may have made it.
    const sentence = isCommandName(line.name)
      ? sentences[line.name](terms)
      : `${terms.who} made a change`;
    return {
      ...run,
      at: line.madeAt,
      by: records.member[line.by ?? ''],
      sentence: upperFirst(sentence),
    };
  });
}

/** A commit can hold many operations, of which only some are about one person or item. */
export const narrowedTo = (aboutId: string | undefined, entries: LogEntry[]): LogEntry[] =>
  entries.map((entry) => {
    const place = entry.aboutIds.indexOf(aboutId ?? '');
    return aboutId
      ? { ...entry, operations: entry.operations.filter(({ about }) => about.includes(place)) }
      : entry;
  });
