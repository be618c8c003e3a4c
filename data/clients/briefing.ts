import { differenceBy, isEmptyObject, isEqual, omit, pick, sortBy } from 'es-toolkit';

import { endOf, factsOf } from '../flights/facts';
import { journeysOf, lastLegOf } from '../flights/journeys';
import { legName } from '../flights/words';
import type { FollowUp } from '../frame/followUps';
import { applyChanges, type TripRecords } from '../frame/records';
import { tripOf } from '../trips/trip';
import { lastCountedAt } from '../updates/lastCounted';
import { peopleCounted } from '../updates/recipients';
import { latestOn, linesFor, marksIn, withMarks } from '../updates/roll';
import { checkHosting } from './guestCommands';
import { affiliationOf, guestsByHost } from './hosts';
import type { Briefing, GuestBrief } from './records';

function landingOf(records: TripRecords, memberId: string): GuestBrief['landing'] {
  const leg = journeysOf(records, memberId)
    .map(lastLegOf)
    .findLast(({ direction }) => direction === 'in');
  if (!leg) return null;
  const { status, destination } = factsOf(leg);
  const zone = destination?.zone ?? tripOf(records).timeZone;
  return { flight: legName(leg), status, day: leg.date, at: endOf(leg, 'arrival').at, zone };
}

/** A count runs until its result is stored. An excuse's reason stays with the admins. */
function runningCounts(records: TripRecords): Map<string, GuestBrief['count']> {
  const running = Object.values(records.headcount).filter(({ id }) => !records.headcountResult[id]);
  return new Map(
    sortBy(running, ['startedAt']).flatMap((count) =>
      withMarks(linesFor(peopleCounted(count, records), []), marksIn(records.marks, count.id)).map(
        (line) => {
          const mark = latestOn(line);
          const about = pick(count, ['id', 'label', 'isRollCall']);
          return [line.memberId, { ...about, mark: mark && omit(mark, ['reason']) }];
        },
      ),
    ),
  );
}

function briefingsFor(records: TripRecords): Briefing[] {
  const counts = runningCounts(records);
  const countedAt = lastCountedAt(records, []);
  return Object.entries(guestsByHost(records)).map(([hostId, hosted]) => ({
    kind: 'briefing',
    id: hostId,
    guests: hosted.map(({ id }) => ({
      memberId: id,
      ...pick(affiliationOf(records, id), ['company', 'jobTitle', 'isVip']),
      landing: landingOf(records, id),
      count: counts.get(id) ?? null,
      lastCountedAt: countedAt.get(id) ?? null,
    })),
  }));
}

/** Ends any hosting that a change has made wrong, and brings each host's briefing up to date. */
export const settleHosts: FollowUp = (records) => {
  if (isEmptyObject(records.hosting)) return { remove: Object.values(records.briefing) };
  const lapsed = Object.values(records.hosting).filter((each) => checkHosting(records, each));
  const briefings = briefingsFor(applyChanges(records, { remove: lapsed }));
  return {
    put: briefings.filter(({ id, guests }) => !isEqual(guests, records.briefing[id]?.guests)),
    remove: [
      ...lapsed,
      ...differenceBy(Object.values(records.briefing), briefings, ({ id }) => id),
    ],
  };
};
