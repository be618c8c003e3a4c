import { pick } from 'es-toolkit';
import { z } from 'zod';

import { addDays, type Day } from '../time/day';
import { type ClockTime, DAY, HOUR, type Instant } from '../time/instant';
import { momentChoiceAt, noTime, readMoment, type TimeChoice } from '../time/momentChoice';
import { dayAt, firstInstantAt, instantsAt } from '../time/zoned';
import { factsOf, noFacts } from './facts';
import { isSameFlight } from './legs';
import { normaliseFlightNumber } from './number';
import type { Airport, Direction, FlightFacts, Leg, LegFields } from './records';
import { type NewLeg, newLegSchema } from './schema';

/** Holds only what an admin typed, and nothing that the source said. */
export type LegForm = Omit<LegFields, 'schedDep' | 'schedArr' | 'estDep' | 'estArr'> & {
  memberIds: string[];
  schedDep: TimeChoice;
  schedArr: TimeChoice;
  /** Left empty, it is worked out from the times. */
  arrDay: Day | '';
  estDep: ClockTime | '';
  estArr: ClockTime | '';
};

const clockOf = (instant: Instant | null, airport: Airport | null): TimeChoice =>
  instant && airport ? pick(momentChoiceAt(instant, airport.zone), ['time', 'pass']) : noTime;

/** The first time after `earliest` that an airport's clocks show this. */
const nextShowing = (time: ClockTime, { zone }: Airport, earliest: Instant): Instant =>
  Math.min(
    ...[0, 1, 2]
      .map((days) => ({ day: addDays(dayAt(earliest, zone), days), time }))
      .flatMap((wall) => [firstInstantAt(wall, zone), ...instantsAt(wall, zone)])
      .filter((instant) => instant > earliest),
  );

export const blankLegForm = (date: Day, direction: Direction, memberIds: string[]): LegForm => ({
  ...noFacts,
  number: '',
  date,
  direction,
  memberIds,
  schedDep: noTime,
  schedArr: noTime,
  arrDay: '',
  estDep: '',
  estArr: '',
});

export function legFormOf(leg: Leg): LegForm {
  const { typed } = leg;
  const { origin, destination, schedDep } = factsOf(leg);
  const isDayImplied = !typed.schedArr || (schedDep && typed.schedArr - schedDep < DAY - HOUR);
  return {
    ...typed,
    ...pick(leg, ['number', 'date', 'direction']),
    memberIds: [],
    schedDep: clockOf(typed.schedDep, origin),
    schedArr: clockOf(typed.schedArr, destination),
    arrDay:
      !isDayImplied && typed.schedArr && destination ? dayAt(typed.schedArr, destination.zone) : '',
    estDep: clockOf(typed.estDep, origin).time,
    estArr: clockOf(typed.estArr, destination).time,
  };
}

/** A new estimate further ahead of the timetable than this is read as the next day's. */
const MOST_EARLY = 3 * HOUR;

type Times = Pick<FlightFacts, 'schedDep' | 'schedArr' | 'estDep' | 'estArr'>;
type Fail = (field: keyof LegForm, message: string) => null;

function readDeparture(
  { origin, date, schedDep }: LegForm,
  reported: FlightFacts,
  fail: Fail,
): Instant | null {
  const airport = origin ?? reported.origin;
  if (schedDep.time === '') return null;
  if (!airport) return fail('origin', 'Choose the airport, since its time is local');
  const read = readMoment({ ...schedDep, day: date }, airport.zone);
  return typeof read === 'string' ? fail('schedDep', read) : read;
}

/** Unless it is chosen, the first day on which the arrival time comes after the departure. */
export function arrivalDay(form: LegForm, reported: FlightFacts): Day {
  const airport = form.destination ?? reported.destination;
  const leavesAt = readDeparture(form, reported, () => null) ?? reported.schedDep;
  if (form.arrDay || !airport || !leavesAt || !form.schedArr.time) return form.arrDay || form.date;
  return dayAt(nextShowing(form.schedArr.time, airport, leavesAt), airport.zone);
}

function readArrival(form: LegForm, reported: FlightFacts, fail: Fail): Instant | null {
  const airport = form.destination ?? reported.destination;
  if (form.schedArr.time === '') return null;
  if (!airport) return fail('destination', 'Choose the airport, since its time is local');
  const read = readMoment({ ...form.schedArr, day: arrivalDay(form, reported) }, airport.zone);
  return typeof read === 'string' ? fail('schedArr', read) : read;
}

function readTimes(form: LegForm, reported: FlightFacts, fail: Fail): Times {
  const [schedDep, schedArr] = [
    readDeparture(form, reported, fail),
    readArrival(form, reported, fail),
  ];

  function readEstimate(
    field: 'estDep' | 'estArr',
    end: 'origin' | 'destination',
    scheduledAt: Instant | null,
  ): Instant | null {
    const [time, airport] = [form[field], form[end] ?? reported[end]];
    if (time === '') return null;
    if (!airport || !scheduledAt) return fail(field, 'Enter the timetabled time first');
    return nextShowing(time, airport, scheduledAt - MOST_EARLY);
  }

  return {
    schedDep,
    schedArr,
    estDep: readEstimate('estDep', 'origin', schedDep ?? reported.schedDep),
    estArr: readEstimate('estArr', 'destination', schedArr ?? reported.schedArr),
  };
}

/** What the source said of a leg, for as long as its form still names that flight. */
export const reportedFor = ({ number, date }: LegForm, leg?: Leg): FlightFacts =>
  leg?.report && isSameFlight(leg, { number: normaliseFlightNumber(number) ?? '', date })
    ? leg.report.sector
    : noFacts;

/** A time is read on its airport's clocks, whether that airport was typed or reported. */
export const legFormSchema = (opened?: Leg): z.ZodType<NewLeg, LegForm> =>
  z
    .custom<LegForm>()
    .transform((form, context): z.input<typeof newLegSchema> => {
      const times = readTimes(form, reportedFor(form, opened), (field, message) => {
        context.addIssue({ code: 'custom', path: [field], message });
        return null;
      });
      return { ...form, typed: { ...form, ...times } };
    })
    .pipe(newLegSchema);
