import { lowerFirst, without } from 'es-toolkit';

import { legName } from '../../flights/words';
import type { TripRecords } from '../../frame/records';
import { describeAllotment } from '../../passes/words';
import { roomName } from '../../rooms/words';
import { opening } from '../../text/opening';
import { normalizeText } from '../../text/search';
import { createSubstringMatcher } from '../../text/substringMatcher';
import type { ThingKind } from './log';

type LabelRule = [
  singular: string,
  plural: string,
  getLabel: (records: TripRecords, id: string) => string | undefined,
];

const quoteText = (text: string | undefined): string | undefined =>
  text && `“${opening(text, 50)}”`;

export const labelRules: Record<ThingKind | 'member', LabelRule> = {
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
  headcount: ['a count', 'counts', ({ headcount }, id) => quoteText(headcount[id]?.label)],
  announcement: [
    'an announcement',
    'announcements',
    ({ announcement }, id) => quoteText(announcement[id]?.body),
  ],
  question: ['a question', 'questions', ({ question }, id) => quoteText(question[id]?.text)],
};

/** Nouns for the form labels that are verbs or prepositions. */
const fieldNouns: Record<string, string> = {
  'Answer with': 'kind of answer',
  Arrives: 'arrival day',
  Ask: 'who is asked',
  'Claims close': 'when claims close',
  Due: 'due date',
  Ends: 'end time',
  For: 'who it is for',
  From: 'where it starts',
  'Gates open': 'when the gates open',
  Lands: 'landing time',
  Leaves: 'departure',
  Map: 'pin on the map',
  'Meet afterwards': 'where to meet afterwards',
  'Needs a room': 'whether they need a room',
  'Now lands': 'expected landing',
  'Now leaves': 'expected departure',
  'Share with': 'who they share with',
  Starts: 'start time',
  'Tied to': 'the fixture it follows',
  To: 'arrival airport',
  'Up to': 'last seat',
};

/** A form label for use mid-sentence. An acronym such as "VIP" keeps its case. */
export const formatFieldLabel = (label: string): string =>
  fieldNouns[label] ?? (label === label.toUpperCase() ? label : lowerFirst(label));

export type LabelsById = Record<string, string>;

/** Removing a member or withdrawing an announcement must erase its text. */
const RETAINED_KINDS = without(Object.keys(labelRules), 'member', 'announcement') as ThingKind[];

const EMAIL_OR_PHONE_NUMBER = /\S@\S|(\d[\s().-]*){7}/;

/**
 * The labels of the records that exist in `before` but not in `after`. The log is immutable, so a
 * label containing a member's name, an e-mail address or a phone number is omitted.
 */
export function getDeletedLabels(before: TripRecords, after: TripRecords): LabelsById {
  const entries = RETAINED_KINDS.filter((kind) => before[kind] !== after[kind]).flatMap((kind) => {
    const [singular, , getLabel] = labelRules[kind];
    return Object.keys(before[kind])
      .filter((id) => !after[kind][id])
      .map((id) => [id, getLabel(before, id) ?? singular] as const);
  });
  if (entries.length === 0) return {};

  const memberNames = Object.values(before.member).map(({ name }) => normalizeText(name));
  const includesMemberName = createSubstringMatcher(memberNames);
  const hasPersonalData = (text: string): boolean =>
    EMAIL_OR_PHONE_NUMBER.test(text) || includesMemberName(text);
  return Object.fromEntries(entries.filter(([, label]) => !hasPersonalData(normalizeText(label))));
}
