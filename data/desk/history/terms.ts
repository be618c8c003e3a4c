import { compact, lowerFirst, mapValues, uniq } from 'es-toolkit';

import { legName } from '../../flights/words';
import type { TripRecords } from '../../frame/records';
import { type Subject, subjects, type SubjectWording } from '../../notices/subjects';
import { describeAllotment } from '../../passes/words';
import { nameOf } from '../../people/members';
import { roomName } from '../../rooms/words';
import { listed } from '../../text/join';
import { opening } from '../../text/opening';
import { countOf, countOfPeople } from '../../text/plural';
import type { Instant } from '../../time/instant';
import { formatMoment } from '../../time/words';
import { tripOf } from '../../trips/trip';
import type { LogLine, ThingKind } from './log';

type Naming = [
  one: string,
  many: string,
  nameOf: (records: TripRecords, id: string) => string | undefined,
];

const quoted = (text: string | undefined): string | undefined => text && `“${opening(text, 50)}”`;

const namings: Record<ThingKind | 'member', Naming> = {
  member: ['someone who has left', 'people', ({ member }, id) => member[id]?.name],
  item: ['an item', 'items', ({ item }, id) => item[id]?.title],
  leg: ['a flight', 'flights', ({ leg }, id) => leg[id] && legName(leg[id])],
  room: ['a room', 'rooms', ({ room }, id) => room[id] && roomName(room[id])],
  hotel: ['a hotel', 'hotels', ({ hotel }, id) => hotel[id]?.name],
  group: ['a group', 'groups', ({ group }, id) => group[id]?.name],
  package: ['a package', 'packages', (records, id) => records.package[id]?.name],
  allotment: [
    'some seats',
    'rows of seats',
    ({ allotment }, id) => allotment[id] && describeAllotment(allotment[id]),
  ],
  headcount: ['a count', 'counts', ({ headcount }, id) => quoted(headcount[id]?.label)],
  announcement: [
    'an announcement',
    'announcements',
    ({ announcement }, id) => quoted(announcement[id]?.body),
  ],
  question: ['a question', 'questions', ({ question }, id) => quoted(question[id]?.text)],
};

const MOST_NAMED = 3;

/** A line of the log in today's words, for its sentence to draw on. */
export type Terms = Record<ThingKind | 'member' | 'who' | 'howMany', string> &
  LogLine['settings'] & {
    has: (kind: ThingKind | 'member') => boolean;
    /** One of the people that it names, in the order of the command's input. */
    person: (place: number) => string;
    /** ": notes and dress code", by the labels of that kind's form. */
    fields: (kind: Subject['kind']) => string;
    was: string;
    now: string;
  };

export function termsOf(
  { by, named, fields, settings, start }: LogLine,
  records: TripRecords,
): Terms {
  const moment = (at: Instant | null): string =>
    at === null ? '' : formatMoment(at, tripOf(records).timeZone);

  const names = mapValues(namings, ([one, many, find], kind) => {
    const { ids = [], more = 0 } = named[kind] ?? {};
    const known = compact(ids.map((id) => find(records, id)));
    if (ids.length <= 1 || (kind === 'item' && uniq(known).length === 1)) return known[0] ?? one;
    return known.length === ids.length && ids.length <= MOST_NAMED
      ? listed(known)
      : countOf(ids.length + more, one, many);
  });

  function labels(kind: Subject['kind']): string {
    const { typed }: SubjectWording = subjects[kind];
    const lines = typed(Object.fromEntries(fields.map((name) => [name, null])), records, '');
    return lines.length === 0 ? '' : `: ${listed(lines.map(({ label }) => lowerFirst(label)))}`;
  }

  return {
    ...names,
    ...settings,
    who: records.member[by ?? '']?.name ?? 'Someone who has left',
    howMany: countOfPeople((named.member?.ids.length ?? 0) + (named.member?.more ?? 0)),
    has: (kind) => kind in named,
    person: (place) => nameOf(records, named.member?.ids[place] ?? ''),
    fields: labels,
    was: moment(start.was),
    now: moment(start.now),
  };
}
