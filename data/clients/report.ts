import { sortBy, sumBy } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { carerIdOf } from '../parties/parties';
import { allotmentsOf, passesOf, passesTo, seatCount } from '../passes/passes';
import { getParticipants } from '../people/participants';
import { fixturesOf } from '../sport/fixtures/fixtures';
import { countOf } from '../text/plural';
import type { Instant } from '../time/instant';
import { statusByClock } from '../trips/status';
import { tripOf } from '../trips/trip';
import { lastCountedAt } from '../updates/lastCounted';
import { companyOf, gatherBy, NO_HOST } from './guestLists';
import { affiliationOf, hostOf } from './hosts';
import type { Money } from './money';
import {
  approvalsOwed,
  checkIsCleared,
  type RegisterLine,
  registerLines,
  registrantId,
} from './register';

/** Until the trip starts, `attending` counts acceptances and `absent` counts declines. */
export type Turnout = { name: string; invited: number; attending: number; absent: number };

/** The labels of a `Turnout`'s counts, and a note on how they are computed. */
export type TurnoutText = { attending: string; absent: string; method: string };

export type TripReport = {
  hasStarted: boolean;
  text: TurnoutText;
  turnout: Turnout;
  byCompany: Turnout[];
  byHost: Turnout[];
  passes: { id: string; name: string; held: number; given: number; used: number }[];
  byCostCentre: { name: string; guests: number; value: Money }[];
  value: Money;
  /** The part of the value that was held for guests who neither declined nor came. */
  unusedValue: Money;
  approved: number;
  owed: number;
};

const TURNOUT_TEXT: TurnoutText = {
  attending: 'Came',
  absent: 'Did not',
  method:
    'A guest came if they were counted here or handed a ticket. So did one who accepted and was never missing from a count. A pass is used if its fixture has started and its holder came. Passes include those of staff.',
};

const REPLIES_TEXT: TurnoutText = {
  attending: 'Accepted',
  absent: 'Declined',
  method:
    'The trip has not started, so these are replies. Guests who have neither accepted nor declined count only as invited. Passes include those of staff.',
};

const hasAccepted = (records: TripRecords, memberId: string): boolean =>
  records.member[carerIdOf(records, memberId) ?? memberId]?.rsvp === 'joined';

/** The members who came or, if `hasStarted` is false, who have accepted. */
function getAttendingIds(records: TripRecords, hasStarted: boolean): Set<string> {
  const memberIds = getParticipants(records).map(({ id }) => id);
  if (!hasStarted) return new Set(memberIds.filter((id) => hasAccepted(records, id)));

  const counted = lastCountedAt(records, Object.values(records.marks));
  const missed = new Set(
    Object.values(records.headcountResult).flatMap(({ missingIds }) => missingIds),
  );
  const wasSeen = (id: string): boolean =>
    counted.has(id) || passesOf(records, id).some(({ isHandedOver }) => isHandedOver);
  return new Set(
    memberIds.filter((id) => wasSeen(id) || (hasAccepted(records, id) && !missed.has(id))),
  );
}

export function buildTripReport(records: TripRecords, now: Instant): TripReport {
  const hasStarted = statusByClock(tripOf(records), now) !== 'planning';
  const attendingIds = getAttendingIds(records, hasStarted);
  const isAttending = (id: string): boolean => attendingIds.has(id);
  const isAbsent = (id: string): boolean =>
    hasStarted ? !isAttending(id) : records.member[id]?.rsvp === 'declined';
  const guestIds = Object.keys(records.member).filter((id) => !affiliationOf(records, id).isStaff);
  const lines = registerLines(records);
  const sumValues = (subset: RegisterLine[]): Money => sumBy(subset, ({ value }) => value);

  function countTurnout({ name, entries }: { name: string; entries: string[] }): Turnout {
    return {
      name,
      invited: entries.length,
      attending: entries.filter(isAttending).length,
      absent: entries.filter(isAbsent).length,
    };
  }

  const hostIdFor = (id: string): string =>
    (hostOf(records, id) ?? hostOf(records, registrantId(records, id)))?.id ?? '';
  const hosted = gatherBy(guestIds, hostIdFor, '').map(({ name: hostId, entries }) =>
    countTurnout({ name: records.member[hostId]?.name ?? NO_HOST, entries }),
  );
  const largestFirst = (rows: Turnout[]): Turnout[] =>
    sortBy(rows, [({ invited }) => -invited, 'name']);
  const centres = gatherBy(
    lines,
    ({ affiliation }) => affiliation.costCentre,
    'No cost centre',
  ).map(({ name, entries }) => ({
    name,
    guests: sumBy(entries, ({ companions }) => 1 + companions.length),
    value: sumValues(entries),
  }));

  return {
    hasStarted,
    text: hasStarted ? TURNOUT_TEXT : REPLIES_TEXT,
    turnout: countTurnout({ name: 'All guests', entries: guestIds }),
    byCompany: largestFirst(
      gatherBy(guestIds, (id) => companyOf(records, id), 'No company').map(countTurnout),
    ),
    byHost: largestFirst(hosted),
    passes: fixturesOf(records).flatMap(({ id, title: name, state, startAt }) => {
      const held = sumBy(allotmentsOf(records, id), seatCount);
      const given = passesTo(records, id).filter(
        ({ memberId }) => !checkIsCleared(records, memberId),
      );
      const hasFixtureStarted = state === 'published' && startAt <= now;
      const used = hasFixtureStarted
        ? given.filter(({ memberId }) => isAttending(memberId)).length
        : 0;
      return held > 0 ? { id, name, held, given: given.length, used } : [];
    }),
    byCostCentre: sortBy(centres, [({ value }) => -value]),
    value: sumValues(lines),
    unusedValue: sumValues(
      lines.filter(({ member, companions }) =>
        [member, ...companions].every(({ id }) => isAbsent(id)),
      ),
    ),
    approved: lines.filter(({ owed, grants }) => !owed && grants.length > 0).length,
    owed: approvalsOwed(records).length,
  };
}

export const describeApprovals = ({ approved, owed }: TripReport): string =>
  `${countOf(approved, 'approval')} given, ${owed === 0 ? 'none' : owed} still owed`;
