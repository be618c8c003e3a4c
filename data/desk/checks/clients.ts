import { uniq, upperFirst } from 'es-toolkit';

import { approvalsOwed } from '../../clients/register';
import { dueAt } from '../../itinerary/schedule';
import { overdueAnswers } from '../../questions/questions';
import { describeDue } from '../../questions/words';
import { fixturesOf } from '../../sport/fixtures/fixtures';
import { dotted, listedBriefly } from '../../text/join';
import { opening } from '../../text/opening';
import { countOf } from '../../text/plural';
import { tripOf } from '../../trips/trip';
import { type Case, type Check, idsIn, tripStartsAt } from '../concern';

export const approvalsWaiting: Check = (records, now) => {
  const cases = approvalsOwed(records).map(({ member, owed = '' }): Case => ({
    id: member.id,
    label: member.name,
    detail: upperFirst(owed),
    to: { screen: 'RegisterEntry', memberId: member.id },
  }));
  if (cases.length === 0) return [];

  const fixture = fixturesOf(records).find(
    ({ state, startAt }) => state !== 'cancelled' && startAt > now,
  );
  return [
    {
      topic: 'approval',
      title: `${countOf(cases.length, 'guest needs', 'guests need')} approval`,
      detail: listedBriefly(cases.map(({ label }) => label)),
      bitesAt: fixture ? dueAt(fixture) : tripStartsAt(records),
      causeIds: idsIn(cases),
      remedies: [{ label: 'Record approval', cases }],
    },
  ];
};

export const lateAnswers: Check = (records, now) => {
  const owed = overdueAnswers(records, now);
  const cases = uniq(owed.map(({ question }) => question)).map((question): Case => ({
    id: question.id,
    label: question.text,
    detail: describeDue(question, tripOf(records), now),
    to: { screen: 'Question', questionId: question.id },
  }));
  if (cases.length === 0) return [];

  const people = uniq(owed.map(({ member }) => member));
  return [
    {
      topic: 'answer',
      title: `${countOf(people.length, 'person is', 'people are')} late with answers`,
      detail: opening(dotted(...cases.map(({ label }) => label))),
      bitesAt: now,
      causeIds: idsIn([...cases, ...people]),
      remedies: [{ label: 'Remind or answer', cases }],
    },
  ];
};
