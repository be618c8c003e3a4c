import { compact, union } from 'es-toolkit';

import type { Merged } from '../frame/edit';
import type { Table, TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { filterParticipantIds } from '../people/participants';
import { type Day, daysBetween } from '../time/day';
import type { Instant } from '../time/instant';
import type { TripFields } from '../trips/records';
import { factsOf, knownNames, noFacts } from './facts';
import { flightNumberWords } from './number';
import type { Leg, LegFields, Way } from './records';
import { type Flight, MAX_LEGS, type NewLeg, TOO_MANY_LEGS } from './schema';

export const legGone: Refusal = refuse('This flight is no longer on the trip');

export const likelyDirection = (date: Day, { startDate, endDate }: TripFields): Way =>
  daysBetween(startDate, date) <= daysBetween(date, endDate) ? 'in' : 'home';

const inHex = (text: string): string =>
  [...text].map((letter) => letter.charCodeAt(0).toString(16)).join('');

/** Made from the flight, so two admins who add it offline go on to speak of the same leg. */
function unusedLegId(legs: Table<Leg>, { number, date, typed }: NewLeg): string {
  let id = `${date}-${inHex(number)}`;
  while (legs[id]) id += `-${inHex(typed.origin?.code ?? '')}`;
  return id;
}

export const isSameFlight = (one: Flight, other: Flight): boolean =>
  one.number === other.number && one.date === other.date;

type Sought = Pick<NewLeg, 'number' | 'date' | 'typed'>;

/** It has that number and date, and no airport tells the two apart. */
export const mayBeSameSector = (leg: Leg, sought: Sought): boolean =>
  isSameFlight(leg, sought) &&
  (['origin', 'destination'] as const).every((end) => {
    const [known, typed] = [compact([leg.typed[end], factsOf(leg)[end]]), sought.typed[end]];
    return !typed || known.length === 0 || known.some(({ code }) => code === typed.code);
  });

/** The leg that this flight already has, or else a new one with nothing on it. */
export function legFor(legs: Table<Leg>, asked: NewLeg, addedAt: Instant): Leg | Refusal {
  const { number, date, direction } = asked;
  const all = Object.values(legs);
  const [same, another] = all.filter((leg) => mayBeSameSector(leg, asked));
  if (another) {
    return refuse(
      `${flightNumberWords(number)} flies twice that day. Choose where it leaves from`,
      'origin',
    );
  }
  if (same) return same;
  if (all.length >= MAX_LEGS) return refuse(TOO_MANY_LEGS);
  return {
    kind: 'leg',
    id: unusedLegId(legs, asked),
    number,
    date,
    direction,
    travellerIds: [],
    addedAt,
    typed: noFacts,
    edits: {},
    report: null,
    overrides: [],
    told: { state: 'flying', lateBy: 0 },
    transfers: [],
  };
}

export const withTravellers = (leg: Leg, memberIds: string[], records: TripRecords): Leg => ({
  ...leg,
  travellerIds: union(leg.travellerIds, filterParticipantIds(records, memberIds)),
});

export const legFieldsOf = ({
  typed,
  number,
  date,
  direction,
}: Sought & Pick<Leg, 'direction'>): LegFields => ({
  ...noFacts,
  ...typed,
  number,
  date,
  direction,
});

export function withTyping(leg: Leg, { values, edits }: Merged<LegFields>): Leg {
  const { number = leg.number, date = leg.date, direction = leg.direction, ...facts } = values;
  const reportedOrigin = leg.report?.sector.origin;
  const isOtherSector = facts.origin && reportedOrigin && facts.origin.code !== reportedOrigin.code;
  return {
    ...leg,
    number,
    date,
    direction,
    edits,
    typed: { ...leg.typed, ...facts },
    overrides: union(leg.overrides, knownNames(facts)),
    report: isOtherSector || !isSameFlight(leg, { number, date }) ? null : leg.report,
  };
}

/** For an id from a link, which may be anything. */
export const legWithId = ({ leg }: TripRecords, id = ''): Leg | undefined =>
  Object.hasOwn(leg, id) ? leg[id] : undefined;
