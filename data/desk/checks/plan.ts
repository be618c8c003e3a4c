import { inRange, sortBy, uniq } from 'es-toolkit';

import { hasLanded, isDisrupted } from '../../flights/facts';
import { legName, travellerNames } from '../../flights/words';
import { byTablesRead } from '../../frame/byTablesRead';
import { clashingPairs } from '../../itinerary/clashes';
import type { Item } from '../../itinerary/records';
import { dueAt } from '../../itinerary/schedule';
import { fixturesOf, isFixture } from '../../sport/fixtures/fixtures';
import { listFlightClashes } from '../../sport/fixtures/flightClashes';
import { dotted, listedBriefly } from '../../text/join';
import { countOf, countOfPeople } from '../../text/plural';
import type { Instant } from '../../time/instant';
import { formatDay, formatMoment } from '../../time/words';
import { dayAt, startOfDay } from '../../time/zoned';
import { tripOf } from '../../trips/trip';
import { type Case, type Check, HORIZON, idsIn, peopleHave } from '../concern';

const allClashes = byTablesRead(clashingPairs);

export const itemClashes: Check = (records, now) => {
  const pairs = allClashes(records).filter(({ from }) => inRange(from - now, HORIZON));
  const cases = pairs.map(({ item, other, people, from }): Case => ({
    id: `${item.id}-${other.id}`,
    label: `${item.title} and ${other.title}`,
    detail: dotted(formatMoment(from, tripOf(records).timeZone), countOfPeople(people)),
    // A kick-off is not the organiser's to move.
    to: { screen: 'ItemEditor', itemId: (isFixture(other) ? item : other).id },
  }));
  if (!cases[0]) return [];
  return [
    {
      topic: 'clash',
      title: `${countOf(cases.length, 'clash', 'clashes')} in the itinerary`,
      detail: dotted(
        cases[0].label,
        cases.length > 1 ? `${cases.length - 1} more` : cases[0].detail,
      ),
      bitesAt: Math.min(...pairs.map(({ from }) => from)),
      causeIds: uniq(pairs.flatMap(({ item, other }) => [item.id, other.id])),
      remedies: [{ label: 'Change a time', cases }],
    },
  ];
};

export const unconfirmedTimes: Check = (records, now) => {
  const items = sortBy(
    Object.values(records.item).filter(
      ({ timing, state, startAt }) =>
        timing !== 'confirmed' && state !== 'cancelled' && inRange(startAt - now, HORIZON),
    ),
    ['startAt'],
  );
  if (!items[0]) return [];

  const { timeZone } = tripOf(records);
  const cases = items.map(({ id, title, startAt }): Case => ({
    id,
    label: title,
    detail: formatDay(dayAt(startAt, timeZone)),
    to: { screen: 'ItemEditor', itemId: id },
  }));
  const earliest = (item: Item): Instant =>
    item.timing === 'unknown' ? startOfDay(dayAt(item.startAt, timeZone), timeZone) : dueAt(item);
  return [
    {
      topic: 'time',
      title: `${countOf(items.length, 'time is', 'times are')} not confirmed`,
      detail: listedBriefly(items.map(({ title }) => title)),
      bitesAt: Math.min(...items.map(earliest)),
      causeIds: idsIn(items),
      remedies: [{ label: 'Set the time', cases }],
    },
  ];
};

const flightsAgainstFixtures = byTablesRead((records) =>
  fixturesOf(records).flatMap((fixture) =>
    listFlightClashes(fixture, records).map((clash) => ({ ...clash, fixture })),
  ),
);

/** As booked, that is. What a delay breaks is on the flight's own row. */
export const flightsThatMissAFixture: Check = (records, now) => {
  const clashes = flightsAgainstFixtures(records).filter(
    ({ fixture, leg }) =>
      inRange(fixture.startAt - now, HORIZON) && !isDisrupted(leg) && !hasLanded(leg),
  );
  if (!clashes[0]) return [];

  const causeIds = uniq(clashes.flatMap(({ memberIds }) => memberIds));
  const cases = clashes.map(({ fixture, leg, memberIds }): Case => ({
    id: `${fixture.id}-${leg.id}`,
    label: `${legName(leg)} and ${fixture.title}`,
    detail: travellerNames(memberIds, records),
    to: { screen: 'Rebook', legId: leg.id, memberIds },
  }));
  return [
    {
      topic: 'clash',
      aboutId: 'flights',
      title: `${peopleHave(causeIds.length)} a flight that clashes with a fixture`,
      detail: dotted(cases[0]?.label, cases.length > 1 && `${cases.length - 1} more`),
      bitesAt: dueAt(clashes[0].fixture),
      causeIds,
      remedies: [{ label: 'Rebook them', cases }],
    },
  ];
};
