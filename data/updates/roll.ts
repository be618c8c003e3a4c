import { groupBy, keyBy } from 'es-toolkit';

import type { Table } from '../frame/records';
import type { Member } from '../people/records';
import type { Answer, HeadcountResult, Reply, Tally } from './records';

export const replyNames: Record<Reply, string> = { here: "I'm here", away: 'Not with group' };

export type RollEntry = { member: Member; answer: Answer | undefined };

/** One entry for each person counted, so an answer from someone who has gone counts for nothing. */
export function rollOf(counted: Member[], answers: Answer[]): RollEntry[] {
  const answerOf = keyBy(answers, ({ memberId }) => memberId);
  return counted.map((member) => ({ member, answer: answerOf[member.id] }));
}

export function tallyOf(roll: RollEntry[]): Tally {
  const tally: Tally = { here: 0, away: 0, noAnswer: 0 };
  for (const { answer } of roll) tally[answer?.answer ?? 'noAnswer'] += 1;
  return tally;
}

export const totalOf = ({ here, away, noAnswer }: Tally): number => here + away + noAnswer;

/** Who was in a closed count, which leaves out anyone who joined after it. */
export const countedIn = (
  result: HeadcountResult,
  answers: Answer[],
  members: Table<Member>,
): Member[] =>
  [...result.silentIds, ...answers.map(({ memberId }) => memberId)].flatMap(
    (id) => members[id] ?? [],
  );

export const describeTally = ({ here, away, noAnswer }: Tally): string =>
  `${here} here, ${away} away, ${noAnswer} no answer`;

/** Among the missing, those who have said that they are away come first. */
export function splitRoll(roll: RollEntry[]): { here: RollEntry[]; missing: RollEntry[] } {
  const {
    here = [],
    away = [],
    silent = [],
  } = groupBy(roll, ({ answer }) => answer?.answer ?? 'silent');
  return { here, missing: [...away, ...silent] };
}
