import { partition, sortBy, sumBy } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { peopleComing } from '../groups/groups';
import { carerIdOf } from '../parties/parties';
import { allotmentsOf, passesOf, passesTo, seatCount } from '../passes/passes';
import { fixturesOf } from '../sport/fixtures/fixtures';
import { countOf } from '../text/plural';
import type { Instant } from '../time/instant';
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

export type Turnout = { name: string; invited: number; came: number; absent: number };

export type TripReport = {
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

export const HOW_TURNOUT_IS_JUDGED =
  'A guest came if they were counted here or handed a ticket. So did one who accepted and was never missing from a count. A pass is used if its fixture has started and its holder came. Passes include those of staff.';

function thoseWhoCame(records: TripRecords): Set<string> {
  const counted = lastCountedAt(records, Object.values(records.marks));
  const missed = new Set(
    Object.values(records.headcountResult).flatMap(({ missingIds }) => missingIds),
  );
  const hasAccepted = (id: string): boolean =>
    records.member[carerIdOf(records, id) ?? id]?.rsvp === 'joined';
  const wasSeen = (id: string): boolean =>
    counted.has(id) || passesOf(records, id).some(({ isHandedOver }) => isHandedOver);
  return new Set(
    peopleComing(records)
      .map(({ id }) => id)
      .filter((id) => wasSeen(id) || (hasAccepted(id) && !missed.has(id))),
  );
}

export function buildTripReport(records: TripRecords, now: Instant): TripReport {
  const came = thoseWhoCame(records);
  const guestIds = Object.keys(records.member).filter((id) => !affiliationOf(records, id).isStaff);
  const lines = registerLines(records);
  const sumValues = (subset: RegisterLine[]): Money => sumBy(subset, ({ value }) => value);

  function turnoutOf({ name, entries }: { name: string; entries: string[] }): Turnout {
    const [present, absent] = partition(entries, (id) => came.has(id));
    return { name, invited: entries.length, came: present.length, absent: absent.length };
  }

  const hostIdFor = (id: string): string =>
    (hostOf(records, id) ?? hostOf(records, registrantId(records, id)))?.id ?? '';
  const hosted = gatherBy(guestIds, hostIdFor, '').map(({ name: hostId, entries }) =>
    turnoutOf({ name: records.member[hostId]?.name ?? NO_HOST, entries }),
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
    turnout: turnoutOf({ name: 'All guests', entries: guestIds }),
    byCompany: largestFirst(
      gatherBy(guestIds, (id) => companyOf(records, id), 'No company').map(turnoutOf),
    ),
    byHost: largestFirst(hosted),
    passes: fixturesOf(records).flatMap(({ id, title: name, state, startAt }) => {
      const held = sumBy(allotmentsOf(records, id), seatCount);
      const given = passesTo(records, id).filter(
        ({ memberId }) => !checkIsCleared(records, memberId),
      );
      const hasStarted = state === 'published' && startAt <= now;
      const used = hasStarted ? given.filter(({ memberId }) => came.has(memberId)).length : 0;
      return held > 0 ? { id, name, held, given: given.length, used } : [];
    }),
    byCostCentre: sortBy(centres, [({ value }) => -value]),
    value: sumValues(lines),
    unusedValue: sumValues(
      lines.filter(
        ({ member, companions }) => ![member, ...companions].some(({ id }) => came.has(id)),
      ),
    ),
    approved: lines.filter(({ owed, grants }) => !owed && grants.length > 0).length,
    owed: approvalsOwed(records).length,
  };
}

export const describeApprovals = ({ approved, owed }: TripReport): string =>
  `${countOf(approved, 'approval')} given, ${owed === 0 ? 'none' : owed} still owed`;
