import { compact, mapValues, uniq } from 'es-toolkit';

import type { TripRecords } from '../../frame/records';
import { type Subject, subjects, type SubjectWording } from '../../notices/subjects';
import { nameOf } from '../../people/members';
import { listed } from '../../text/join';
import { countOf, countOfPeople } from '../../text/plural';
import type { Instant } from '../../time/instant';
import { formatMoment } from '../../time/words';
import { tripOf } from '../../trips/trip';
import { formatFieldLabel, labelRules, type LabelsById } from './labels';
import type { IdSample, LogLine, ThingKind } from './log';

const MOST_NAMED = 3;

/** A line of the log in today's words, for its sentence to draw on. */
export type Terms = Record<ThingKind | 'member' | 'who' | 'howMany', string> &
  LogLine['settings'] & {
    has: (kind: ThingKind | 'member') => boolean;
    /** One of the people that it names, in the order of the command's input. */
    person: (place: number) => string;
    /** ": notes and dress code", by the labels of that kind's form. */
    fields: (kind: Subject['kind']) => string;
    /** The group or room that the members were moved out of. */
    origin: (kind: 'group' | 'room') => string;
    was: string;
    now: string;
  };

export function buildTerms(
  { by, named, origins, fields, settings, start }: LogLine,
  records: TripRecords,
  deletedLabels: LabelsById,
): Terms {
  const formatStart = (at: Instant | null): string =>
    at === null ? '' : formatMoment(at, tripOf(records).timeZone);

  function describeRecords(kind: ThingKind | 'member', sample: IdSample | undefined): string {
    const [singular, plural, getLabel] = labelRules[kind];
    const { ids = [], more = 0 } = sample ?? {};
    const labels = compact(ids.map((id) => getLabel(records, id) ?? deletedLabels[id]));
    if (ids.length <= 1 || (kind === 'item' && uniq(labels).length === 1))
      return labels[0] ?? singular;
    return labels.length === ids.length && ids.length <= MOST_NAMED
      ? listed(labels)
      : countOf(ids.length + more, singular, plural);
  }

  function describeFields(kind: Subject['kind']): string {
    const { typed }: SubjectWording = subjects[kind];
    const lines = typed(Object.fromEntries(fields.map((name) => [name, null])), records, '');
    return lines.length === 0
      ? ''
      : `: ${listed(lines.map(({ label }) => formatFieldLabel(label)))}`;
  }

  return {
    ...mapValues(labelRules, (_rule, kind) => describeRecords(kind, named[kind])),
    ...settings,
    who: records.member[by ?? '']?.name ?? 'Someone who has left',
    howMany: countOfPeople((named.member?.ids.length ?? 0) + (named.member?.more ?? 0)),
    has: (kind) => kind in named,
    person: (index) => nameOf(records, named.member?.ids[index] ?? ''),
    fields: describeFields,
    origin: (kind) => describeRecords(kind, origins),
    was: formatStart(start.was),
    now: formatStart(start.now),
  };
}
