import { attempt, invariant } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { flightNumberSchema, normaliseFlightNumber } from '@/data/flights/number';
import { type Airport, flightStatuses, type Leg, type Sector } from '@/data/flights/records';
import { MAX_SECTORS } from '@/data/flights/reportCommand';
import { checkFlightTimes, flightFactsSchema } from '@/data/flights/schema';
import { MINUTE } from '@/data/time/instant';

import type { FlightSource } from '../providers/flights';
import { inTime } from '../providers/inTime';

const timeSchema = z.iso
  .datetime({ offset: true })
  .nullish()
  .transform((text) => (text ? Math.floor(Date.parse(text) / MINUTE) * MINUTE : null));

const answerSchema = z.array(
  z.object({
    flightIata: z.string().transform(normaliseFlightNumber),
    date: z.string(),
    status: z.enum(flightStatuses),
    operatedBy: flightNumberSchema.nullish(),
    depIata: z.string().nullish(),
    arrIata: z.string().nullish(),
    depTerminal: z.string().nullish(),
    arrTerminal: z.string().nullish(),
    schedDep: timeSchema,
    estDep: timeSchema,
    schedArr: timeSchema,
    estArr: timeSchema,
  }),
);

type FlightQuery = Pick<Leg, 'number' | 'date'>;

async function readAnswer(answer: unknown, { number, date }: FlightQuery): Promise<Sector[]> {
  const { airportWithCode } = await import('@/data/flights/airports');
  const airport = (code?: string | null): Airport | null =>
    attempt(() => airportWithCode(code ?? ''))[1];
  return answerSchema
    .parse(answer)
    .filter((flight) => flight.flightIata === number && flight.date === date)
    .slice(0, MAX_SECTORS)
    .map(({ depIata, arrIata, depTerminal, arrTerminal, operatedBy = null, ...rest }) => {
      const facts = flightFactsSchema.parse({
        ...rest,
        origin: airport(depIata),
        destination: airport(arrIata),
        depTerminal: depTerminal ?? '',
        arrTerminal: arrTerminal ?? '',
      });
      invariant(!checkFlightTimes(facts), 'Its times are out of order');
      return { ...facts, operatedBy: operatedBy === number ? null : operatedBy };
    });
}

/** Rejects if `source` times out, fails or returns an invalid response. */
export async function fetchSectors(source: FlightSource, query: FlightQuery): Promise<Sector[]> {
  const response = await inTime((signal) => source.lookUp(query.number, query.date, signal));
  return readAnswer(response, query);
}

/** A slow, failing or malformed answer is the same as an empty one. */
export async function askSource(source: FlightSource, leg: Leg): Promise<Sector[]> {
  try {
    return await fetchSectors(source, leg);
  } catch (error) {
    logger.warn(`No status for ${leg.number} on ${leg.date}`, error);
    return [];
  }
}
