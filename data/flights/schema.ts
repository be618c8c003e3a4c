import { z } from 'zod';

import { recordIdSchema } from '../frame/ids';
import { type Refusal, refuse } from '../frame/refusal';
import { placeSchema } from '../map/place';
import { MAX_MEMBERS } from '../people/members';
import { countOf } from '../text/plural';
import { optionalText } from '../text/schemas';
import { daySchema } from '../time/day';
import { HOUR, instantSchema } from '../time/instant';
import { isTimeZone } from '../time/zoned';
import { flightNumberSchema } from './number';
import { directions, type FlightFacts, flightStatuses } from './records';

export const MAX_LEGS = 1000;

const airportSchema = z.object({
  code: z.string().regex(/^[A-Z]{3}$/),
  city: optionalText(80),
  zone: z.string().max(64).refine(isTimeZone),
  place: placeSchema,
});

export const TOO_MANY_LEGS = `A trip holds at most ${countOf(MAX_LEGS, 'flight')}`;
export const MAX_TERMINAL_LENGTH = 20;

const terminalSchema = optionalText(MAX_TERMINAL_LENGTH);

export const flightFactsSchema = z.object({
  origin: airportSchema.nullable(),
  destination: airportSchema.nullable(),
  depTerminal: terminalSchema,
  arrTerminal: terminalSchema,
  schedDep: instantSchema.nullable(),
  estDep: instantSchema.nullable(),
  schedArr: instantSchema.nullable(),
  estArr: instantSchema.nullable(),
  status: z.enum(flightStatuses),
}) satisfies z.ZodType<FlightFacts>;

export const flightSchema = z.object({
  number: flightNumberSchema,
  date: daySchema('Choose the day it leaves'),
});

export type Flight = z.output<typeof flightSchema>;

const legSchema = flightSchema.extend({ direction: z.enum(directions) });

export const legFieldsSchema = legSchema.extend(flightFactsSchema.shape);

export const travellerIdsSchema = z.array(recordIdSchema).max(MAX_MEMBERS);

export const newLegSchema = legSchema.extend({
  memberIds: travellerIdsSchema,
  typed: flightFactsSchema.partial(),
});

export type NewLeg = z.output<typeof newLegSchema>;

const LONGEST_FLIGHT = 30 * HOUR;

export function checkFlightTimes({ schedDep, schedArr }: FlightFacts): Refusal | undefined {
  if (schedDep === null || schedArr === null) return undefined;
  if (schedArr <= schedDep) return refuse('It must land after it leaves', 'schedArr');
  return schedArr - schedDep > LONGEST_FLIGHT
    ? refuse(`A flight can last at most ${LONGEST_FLIGHT / HOUR} hours`, 'schedArr')
    : undefined;
}
