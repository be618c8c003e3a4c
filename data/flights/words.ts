import { compact } from 'es-toolkit';

import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { typedLines } from '../frame/typedLines';
import type { NoticeWords } from '../notices/wording';
import { byName, membersAmong } from '../people/members';
import { dotted, listed, listedBriefly } from '../text/join';
import { type Day, daysBetween } from '../time/day';
import type { Instant } from '../time/instant';
import { formatAge, formatDay, formatDuration, formatMoment } from '../time/words';
import { wallTimeAt } from '../time/zoned';
import {
  endOf,
  factsOf,
  isBroken,
  isDisrupted,
  knownFacts,
  knownNames,
  lateBy,
  showsTyping,
} from './facts';
import { type Journey, lastLegOf, timeToConnect } from './journeys';
import { flightNumberWords } from './number';
import {
  type Airport,
  type Direction,
  type FlightReport,
  type FlightStatus,
  type Leg,
  type LegFields,
  sides,
  type Way,
} from './records';

export const flightStatusNames: Record<FlightStatus, string> = {
  unknown: 'Status unavailable',
  scheduled: 'Scheduled',
  active: 'In the air',
  landed: 'Landed',
  cancelled: 'Cancelled',
  diverted: 'Diverted',
};

export const directionNames: Record<Direction, string> = {
  in: 'Flight in',
  home: 'Flight home',
  during: 'During the trip',
};

export const legName = (leg: Leg | undefined): string =>
  leg ? flightNumberWords(leg.number) : 'a flight';

export const airportWords = ({ code, city }: Airport): string => dotted(code, city);

/** "Terminal 3", whether it came as "3", "T3" or "Terminal 3". */
export const terminalWords = (terminal: string): string =>
  terminal === '' || /terminal/i.test(terminal)
    ? terminal
    : `Terminal ${terminal.replace(/^T(?=\d)/i, '')}`;

export function statusWords(leg: Leg): string {
  const { status, estDep, estArr } = factsOf(leg);
  if (status === 'diverted' && leg.report?.divertedTo)
    return `Diverted to ${leg.report.divertedTo.code}`;
  const isDelayTyped =
    (estDep && estDep === leg.typed.estDep) || (estArr && estArr === leg.typed.estArr);
  const isLate = isDisrupted(leg) && !isBroken(leg) && (status !== 'unknown' || isDelayTyped);
  return isLate ? `Late ${formatDuration(lateBy(leg))}` : flightStatusNames[status];
}

/** "09:35", or "09:35 +1" on the day after the leg's date. */
export function clockAtAirport(
  instant: Instant | null,
  airport: Airport | null,
  date: Day,
): string {
  if (instant === null || !airport) return '';
  const { day, time } = wallTimeAt(instant, airport.zone);
  const days = daysBetween(date, day);
  return days === 0 ? time : `${time} ${days > 0 ? '+' : ''}${days}`;
}

/** "FCO 11:55 to LHR 13:45", or as much of it as is known. */
export function routeWords(leg: Leg): string {
  const [from, to] = sides.map((side) => {
    const { airport, at } = endOf(leg, side);
    return compact([airport?.code, clockAtAirport(at, airport, leg.date)]).join(' ');
  });
  return compact([from, to && `to ${to}`]).join(' ');
}

export function operatorWords({ report }: Leg): string {
  const operator = report?.sector.operatedBy;
  return operator ? `Flown as ${flightNumberWords(operator)}` : '';
}

export const lastTypedAt = ({ edits, addedAt, typed }: Leg): Instant =>
  Math.max(addedAt, ...knownNames(typed).map((name) => edits[name]?.at ?? 0));

/** A check that learns nothing is not stored on the leg, so it is known only after asking. */
export const lastHeardAt = ({ heardAt, isCurrent }: FlightReport, checkedAt = 0): Instant =>
  isCurrent ? Math.max(heardAt, checkedAt) : heardAt;

/** Whose word a leg shows, and how old it is. */
export function provenanceWords(leg: Leg, now: Instant, checkedAt?: Instant): string {
  const { report } = leg;
  const heard = report && formatAge(lastHeardAt(report, checkedAt), now);
  return dotted(
    (showsTyping(leg) || !report) && `Typed ${formatAge(lastTypedAt(leg), now)}`,
    report && `${report.isCurrent ? 'Checked' : 'Last heard'} ${heard}`,
  );
}

export const travellerNames = (memberIds: string[], records: TripRecords): string =>
  listedBriefly(byName(membersAmong(records, memberIds)).map(({ name }) => name));

/** Whichever of a leg's fields are given, in words. */
export function describeLegFields(fields: Partial<LegFields>, leg?: Leg): Description['typed'] {
  const { origin, destination } = { ...(leg && factsOf(leg)), ...knownFacts(fields) };
  const momentAt = (airport?: Airport | null) => (instant: Instant) =>
    airport ? formatMoment(instant, airport.zone) : `${formatMoment(instant, 'UTC')} UTC`;
  return typedLines<LegFields>(fields, {
    number: ['Flight number', flightNumberWords],
    date: ['Day it leaves', (date) => formatDay(date)],
    direction: ['Journey', (direction) => directionNames[direction]],
    origin: ['From', airportWords],
    schedDep: ['Leaves', momentAt(origin)],
    depTerminal: ['Departure terminal'],
    destination: ['To', airportWords],
    schedArr: ['Lands', momentAt(destination)],
    arrTerminal: ['Arrival terminal'],
    status: ['Status', (status) => flightStatusNames[status]],
    estDep: ['Now leaves', momentAt(origin)],
    estArr: ['Now lands', momentAt(destination)],
  });
}

export const peopleLine = (memberIds: string[], records: TripRecords): Description['typed'] =>
  memberIds.length === 0 ? [] : [{ label: 'People', text: travellerNames(memberIds, records) }];

/** Kept in words, since the leg goes on changing and its reader may have left it. It names nobody. */
export type FlightNews = { title: string; detail: string; legId?: string };

export const describeFlightNews = ({ title, detail }: FlightNews): NoticeWords => ({
  title,
  detail,
  typed: [],
});

export function lengthWords(leg: Leg): string {
  const { schedDep, schedArr } = factsOf(leg);
  return schedDep && schedArr && schedArr > schedDep ? formatDuration(schedArr - schedDep) : '';
}

export function legDetailWords(leg: Leg): string {
  const { depTerminal, arrTerminal } = factsOf(leg);
  return dotted(
    lengthWords(leg),
    depTerminal && `From ${terminalWords(depTerminal)}`,
    arrTerminal && `Lands at ${terminalWords(arrTerminal)}`,
  );
}

/** "Edinburgh to Rome, via London". */
export function journeyWords(journey: Journey): string {
  const [from, ...via] = journey.map((leg) => factsOf(leg).origin?.city);
  const to = factsOf(lastLegOf(journey)).destination?.city;
  const stops = listed(compact(via));
  return from && to ? `${from} to ${to}${stops && `, via ${stops}`}` : '';
}

export function changeWords(first: Leg, next: Leg): string {
  const [city, gap] = [factsOf(next).origin?.city, timeToConnect(first, next)];
  const time = gap !== null && (gap > 0 ? formatDuration(gap) : 'the next flight leaves first');
  return dotted(city ? `Change in ${city}` : 'Change planes', time);
}

export const noFlightWords = (missing: Way[]): string =>
  missing.length > 0 ? `No flight ${missing.join(' or ')}` : '';
