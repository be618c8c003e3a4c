import { compact, keyBy, pick, sumBy } from 'es-toolkit';

import { hostOf } from '../../clients/hosts';
import { formatMoney } from '../../clients/money';
import { registerLines, registerTermsOf } from '../../clients/register';
import { registerStanding } from '../../clients/words';
import type { TripRecords } from '../../frame/records';
import { packageOf } from '../../packages/packages';
import { isChild, whoToCall } from '../../parties/parties';
import { getParticipants } from '../../people/participants';
import type { Member } from '../../people/records';
import { answerTotals, askingsOf, questionsInOrder } from '../../questions/questions';
import { describeRoom } from '../../rooms/words';
import { dotted } from '../../text/join';
import { countOfPeople } from '../../text/plural';
import { formatYesNo } from '../../text/yesNo';
import { dayAt } from '../../time/zoned';
import { tripOf } from '../../trips/trip';
import {
  dayCell,
  defineList,
  formatPhoneCell,
  type ListColumn,
  tallied,
  type TripList,
} from './table';
import { numberToCall } from './travel';

export function answersList(records: TripRecords): TripList {
  const questions = questionsInOrder(records).map((question, index, all) => {
    const askings = askingsOf(records, question);
    const isRepeat =
      all.findIndex(({ text }) => text === question.text) < index || question.text === 'Name';
    return {
      question,
      askings,
      heading: isRepeat ? `${question.text} (${index + 1})` : question.text,
      byMember: keyBy(askings, ({ member }) => member.id),
    };
  });

  return defineList<Member>({
    type: 'answers',
    title: 'Answers',
    reader: 'the organisers',
    entries: getParticipants(records).filter(({ id }) =>
      questions.some(({ byMember }) => byMember[id]),
    ),
    columns: questions.map(({ heading, byMember }) => [
      heading,
      ({ id }) => byMember[id] && (byMember[id].answer ?? 'No answer'),
    ]),
    totals: () =>
      questions.flatMap(({ question, askings, heading }) =>
        answerTotals(question, askings).map(({ choice, total }) => ({
          label: dotted(heading, choice),
          value: total,
        })),
      ),
  });
}

export function registerList(records: TripRecords): TripList {
  const [{ currency, limit }, { timeZone }] = [registerTermsOf(records), tripOf(records)];
  const entries = registerLines(records).map((line) => ({
    ...line,
    ...pick(line.member, ['id', 'name']),
    grant: line.owed ? undefined : line.grants.at(-1),
  }));

  return defineList({
    type: 'register',
    title: 'Hospitality register',
    reader: 'compliance',
    entries,
    columns: [
      ['Company', ({ affiliation }) => affiliation.company],
      [`Value (${currency})`, ({ value }) => value / 100],
      ['Standing', (line) => dotted(registerStanding(line), line.owed)],
      ['Job title', ({ affiliation }) => affiliation.jobTitle],
      ['Public official', ({ isOfficial }) => formatYesNo(isOfficial)],
      ['Host', ({ id }) => hostOf(records, id)?.name],
      ['Cost centre', ({ affiliation }) => affiliation.costCentre, 'plain'],
      ['Package', ({ id }) => packageOf(records, id)?.name, 'plain'],
      ['Companions', ({ companions }) => companions.length, 'plain'],
      ['Approved by', ({ grant }) => grant?.approver],
      ['Approved on', ({ grant }) => grant && dayCell(dayAt(grant.at, timeZone)), 'plain'],
      ['Reason', ({ grant }) => grant?.reason],
    ],
    totals: () =>
      compact([
        {
          label: 'Value',
          value: formatMoney(
            sumBy(entries, ({ value }) => value),
            currency,
          ),
        },
        limit !== null && { label: 'Limit a guest', value: formatMoney(limit, currency) },
        ...tallied(entries.map(registerStanding)),
      ]),
  });
}

export const kinColumns = ({ emergency }: TripRecords): ListColumn<{ id: string }>[] => [
  ['Emergency contact', ({ id }) => emergency[id]?.name],
  ['Emergency phone', ({ id }) => formatPhoneCell(emergency[id])],
];

export function emergencySheet(records: TripRecords): TripList {
  const entries = getParticipants(records);
  const { length: waiting } = entries.filter(({ id }) => !records.emergency[id]?.phoneE164);

  return defineList<Member>({
    type: 'emergency',
    title: 'Emergency sheet',
    reader: 'whoever is on duty',
    gap: waiting > 0 && `${countOfPeople(waiting)} with no emergency number`,
    entries,
    columns: [
      ['Mobile', ({ id }) => numberToCall(records, id)],
      entries.some(({ id }) => isChild(records, id)) && [
        'Child with',
        (member) => isChild(records, member.id) && whoToCall(records, member).name,
      ],
      ['Room', ({ id }) => describeRoom(records, id), 'plain'],
      ...kinColumns(records),
      ['Diet and allergies', ({ id }) => records.stay[id]?.dietary],
    ],
  });
}
