import { legName } from '../../flights/words';
import type { TripRecords } from '../../frame/records';
import { describeAllotment } from '../../passes/words';
import { roomName } from '../../rooms/words';
import { opening } from '../../text/opening';
import { fold } from '../../text/search';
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

export type LabelsById = Record<string, string>;

/** Excludes `member` and `announcement`: removing either must erase its text. */
const RETAINED_KINDS = [
  'item',
  'leg',
  'room',
  'hotel',
  'group',
  'package',
  'allotment',
  'question',
] as const;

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

  const memberNames = Object.values(before.member).map(({ name }) => fold(name));
  const hasPersonalData = (text: string): boolean =>
    EMAIL_OR_PHONE_NUMBER.test(text) || memberNames.some((name) => text.includes(name));
  return Object.fromEntries(entries.filter(([, label]) => !hasPersonalData(fold(label))));
}
