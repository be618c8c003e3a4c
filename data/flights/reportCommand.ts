import { difference, isEqual, pick, without } from 'es-toolkit';
import { z } from 'zod';

import { mergeDecisions, serverCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import type { Instant } from '../time/instant';
import { tripOf } from '../trips/trip';
import { factsOf, knownFacts, knownNames } from './facts';
import { isSameFlight } from './legs';
import { saveAndAlert } from './news';
import { flightNumberSchema } from './number';
import type { FlightReport, Leg, Sector } from './records';
import { flightFactsSchema, flightSchema, MAX_LEGS } from './schema';

export const MAX_SECTORS = 10;

const sectorSchema = flightFactsSchema.extend({ operatedBy: flightNumberSchema.nullable() });

/** Of the sectors that one number flies in a day, the one that this leg means, if that can be told. */
function sectorFor(leg: Leg, sectors: Sector[], tripZone: string): Sector | undefined {
  const { origin, destination } = factsOf(leg);
  const possible = sectors.filter(
    (each) => !origin || !each.origin || each.origin.code === origin.code,
  );
  if (possible.length <= 1) return possible[0];
  if (destination) return possible.find((each) => each.destination?.code === destination.code);
  const [local, another] = possible.filter(
    (each) => each[leg.direction === 'in' ? 'destination' : 'origin']?.zone === tripZone,
  );
  return another ? undefined : local;
}

/** News of trouble often comes bare, and the timetable is still needed to say what it breaks. */
function readBeside(
  report: FlightReport | null,
  answer: Sector,
): Pick<FlightReport, 'sector' | 'divertedTo'> {
  if (!report) return { sector: answer, divertedTo: null };
  const timetable = pick(report.sector, ['origin', 'destination', 'schedDep', 'schedArr']);
  const sector = { ...answer, ...timetable, ...knownFacts(answer) };
  const isElsewhere =
    timetable.destination && sector.destination?.code !== timetable.destination.code;
  return isElsewhere && [answer.status, report.sector.status].includes('diverted')
    ? {
        sector: { ...sector, ...timetable, arrTerminal: '', estArr: null, status: 'diverted' },
        divertedTo: sector.destination,
      }
    : { sector, divertedTo: null };
}

/** Gives the very same leg if it has learnt nothing. */
function withAnswer(leg: Leg, answer: Sector | undefined, now: Instant): Leg {
  const { report } = leg;
  // An answer with no status must not wipe out a cancellation, any more than no answer does.
  if (!answer || (answer.status === 'unknown' && report && report.sector.status !== 'unknown')) {
    return report?.isCurrent ? { ...leg, report: { ...report, isCurrent: false } } : leg;
  }
  const { sector, divertedTo } = readBeside(report, answer);
  if (isEqual(report, { sector, divertedTo, heardAt: report?.heardAt, isCurrent: true }))
    return leg;

  const changed = knownNames(sector).filter((name) => !isEqual(sector[name], report?.sector[name]));
  // A source says "scheduled" until it learns otherwise, so that is no answer to someone at the gate.
  const overtaken = sector.status === 'scheduled' ? without(changed, 'status') : changed;
  return {
    ...leg,
    report: { sector, divertedTo, heardAt: now, isCurrent: true },
    overrides: difference(leg.overrides, overtaken),
  };
}

/** The source is asked beforehand, so that a slow one never holds up the trip's queue. */
export const reportFlights = serverCommand({
  input: z.object({
    answers: z
      .array(
        flightSchema.extend({
          legId: recordIdSchema,
          sectors: z.array(sectorSchema).max(MAX_SECTORS),
        }),
      )
      .max(MAX_LEGS),
  }),
  who: 'server',
  decide: (records, { answers }, context) =>
    mergeDecisions(
      ...answers.map(({ legId, sectors, ...asked }) => {
        const leg = records.leg[legId];
        if (!leg || !isSameFlight(leg, asked)) return {};
        const answered = withAnswer(
          leg,
          sectorFor(leg, sectors, tripOf(records).timeZone),
          context.now,
        );
        return answered === leg ? {} : saveAndAlert(answered, records, context);
      }),
    ),
});
