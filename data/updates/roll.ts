import { groupBy, sortBy } from 'es-toolkit';

import type { Table, TripRecords } from '../frame/records';
import type { Member } from '../people/records';
import { peopleCounted } from './recipients';
import type { Answer, Headcount, Marks, Reply, RollLine, Sighting, Tally } from './records';

export const replyNames: Record<Reply, string> = { here: "I'm here", away: 'Not with group' };

export type RollEntry = { member: Member; sighting: Sighting | null; isMark: boolean };

export const marksIn = (marks: Table<Marks>, headcountId: string): Marks[] =>
  Object.values(marks).filter((each) => each.headcountId === headcountId);

/** One line for each person counted, so an answer from someone who has gone counts for nothing. */
export function linesFor(counted: Member[], answers: Answer[]): RollLine[] {
  // Someone whose lead has changed can have two answers.
  const answerOf = new Map(
    sortBy(answers, ['at']).map(({ memberId, answer, at }) => [
      memberId,
      { presence: answer, by: memberId, at },
    ]),
  );
  return counted.map(({ id }) => ({ memberId: id, answer: answerOf.get(id) ?? null, marks: [] }));
}

export function withMarks(lines: RollLine[], marks: Marks[]): RollLine[] {
  const marksOn = groupBy(marks, ({ memberId }) => memberId);
  return lines.map((line) => {
    const held = marksOn[line.memberId];
    return held ? { ...line, marks: held.flatMap(({ sightings }) => sightings) } : line;
  });
}

/** The later of a mark and an answer stands. */
export const latestOn = ({ answer, marks }: RollLine): Sighting | null =>
  marks.reduce((latest, mark) => (mark.at >= (latest?.at ?? 0) ? mark : latest), answer);

export const rollOf = (lines: RollLine[], members: Table<Member>): RollEntry[] =>
  lines.flatMap((line) => {
    const [member, sighting] = [members[line.memberId], latestOn(line)];
    return member ? { member, sighting, isMark: sighting !== line.answer } : [];
  });

export function stillMissing(count: Headcount, records: TripRecords, answers: Answer[]): Member[] {
  const lines = linesFor(peopleCounted(count, records), answers);
  return missingFrom(rollOf(withMarks(lines, marksIn(records.marks, count.id)), records.member));
}

export const missingFrom = (roll: RollEntry[]): Member[] =>
  roll.filter(isMissing).map(({ member }) => member);

export const isMissing = ({ sighting }: Pick<RollEntry, 'sighting'>): boolean =>
  !sighting || sighting.presence === 'away';

export function tallyOf(roll: RollEntry[]): Tally {
  const tally: Tally = { here: 0, away: 0, excused: 0, noAnswer: 0 };
  for (const { sighting } of roll) tally[sighting?.presence ?? 'noAnswer'] += 1;
  return tally;
}

export const missingIn = ({ away, noAnswer }: Tally): number => away + noAnswer;

/** Nobody waits for those who are excused. */
export const expectedIn = (tally: Tally): number => tally.here + missingIn(tally);

export const describeTally = ({ here, away, excused, noAnswer }: Tally): string =>
  `${here} here, ${away} away, ${noAnswer} no answer${excused > 0 ? `, ${excused} excused` : ''}`;

/** Among the missing, those who are known to be away come first. */
export function missingFirst(roll: RollEntry[]): RollEntry[] {
  const {
    away = [],
    noAnswer = [],
    excused = [],
    here = [],
  } = groupBy(roll, ({ sighting }) => sighting?.presence ?? 'noAnswer');
  return [...away, ...noAnswer, ...excused, ...here];
}
