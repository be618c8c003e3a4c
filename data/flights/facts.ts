import { isEqual, pick } from 'es-toolkit';

import { type Instant, MINUTE } from '../time/instant';
import {
  type Airport,
  type FlightFacts,
  type FlightStatus,
  type Leg,
  type Outlook,
  type Side,
  sides,
} from './records';
import { flightFactsSchema } from './schema';

export const LATE = 30 * MINUTE;

export const noFacts: FlightFacts = {
  origin: null,
  destination: null,
  depTerminal: '',
  arrTerminal: '',
  schedDep: null,
  estDep: null,
  schedArr: null,
  estArr: null,
  status: 'unknown',
};

export const factNames = flightFactsSchema.keyof().options;

export const knownNames = (facts: Partial<FlightFacts>): (keyof FlightFacts)[] =>
  factNames.filter((name) => facts[name] !== undefined && facts[name] !== noFacts[name]);

export const knownFacts = (facts: Partial<FlightFacts>): Partial<FlightFacts> =>
  pick(facts, knownNames(facts));

const LASTING: FlightStatus[] = ['cancelled', 'diverted', 'landed'];

function reportedFacts({ report, overrides, typed }: Leg): Partial<FlightFacts> {
  if (!report) return {};
  const { sector, isCurrent } = report;
  const isDelayTyped = overrides.includes('estDep') && typed.estDep !== null;
  return knownFacts({
    ...sector,
    status: isCurrent || LASTING.includes(sector.status) ? sector.status : 'unknown',
    estArr: isDelayTyped && sector.status === 'scheduled' ? null : sector.estArr,
  });
}

const knownByLeg = new WeakMap<Leg, FlightFacts>();

/** What a leg shows. On each fact the later word stands, and either side fills the other's gaps. */
export function factsOf(leg: Leg): FlightFacts {
  const facts = knownByLeg.get(leg) ?? {
    ...leg.typed,
    ...reportedFacts(leg),
    ...knownFacts(pick(leg.typed, leg.overrides)),
  };
  knownByLeg.set(leg, facts);
  return facts;
}

export const showsTyping = (leg: Leg): boolean =>
  knownNames(leg.typed).some(
    (name) =>
      isEqual(factsOf(leg)[name], leg.typed[name]) &&
      !isEqual(leg.typed[name], reportedFacts(leg)[name]),
  );

export type LegEnd = {
  airport: Airport | null;
  terminal: string;
  scheduledAt: Instant | null;
  /** The best that is known. */
  at: Instant | null;
};

export function endOf(leg: Leg, side: Side): LegEnd {
  const { origin, destination, depTerminal, arrTerminal, schedDep, estDep, schedArr, estArr } =
    factsOf(leg);
  if (side === 'departure') {
    return {
      airport: origin,
      terminal: depTerminal,
      scheduledAt: schedDep,
      at: estDep ?? schedDep,
    };
  }
  const heldFor = schedDep && estDep ? estDep - schedDep : 0;
  const at = estArr ?? (schedArr && schedArr + heldFor);
  return { airport: destination, terminal: arrTerminal, scheduledAt: schedArr, at };
}

/** Returns the side of `leg` that is at the trip's destination. */
export const getDestinationSide = (leg: Leg): Side =>
  leg.direction === 'in' ? 'arrival' : 'departure';

export const delayAt = ({ scheduledAt, at }: LegEnd): number =>
  scheduledAt && at ? Math.max(0, at - scheduledAt) : 0;

export const lateBy = (leg: Leg): number =>
  Math.max(...sides.map((side) => delayAt(endOf(leg, side))));

export const hasLanded = (leg: Leg): boolean => factsOf(leg).status === 'landed';

export function outlookOf(leg: Leg): Outlook {
  const { status } = factsOf(leg);
  return status === 'cancelled' || status === 'diverted'
    ? { state: status, lateBy: 0 }
    : { state: 'flying', lateBy: lateBy(leg) };
}

/** It will not get its people where they are going. */
export const isBroken = (leg: Leg): boolean => outlookOf(leg).state !== 'flying';

export const isDisrupted = (leg: Leg): boolean =>
  isBroken(leg) || (lateBy(leg) >= LATE && !hasLanded(leg));
