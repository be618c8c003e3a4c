import { z } from 'zod';

import { recordIdSchema } from '../frame/ids';
import { optionalText, requiredText } from '../text/schemas';
import { daySchema } from '../time/day';
import {
  type HotelFields,
  type RoomFields,
  type RoomNeedsFields,
  type RoomType,
  roomTypes,
} from './records';

export const MAX_HOTELS = 50;
export const MAX_ROOMS = 2000;
export const MAX_ROOMS_AT_ONCE = 500;
export const MAX_BEDS = 6;
export const MAX_NUMBER_LENGTH = 20;

export const TOO_MANY_AT_ONCE = `Add at most ${MAX_ROOMS_AT_ONCE} rooms at a time`;
const OUT_OF_RANGE = `A room sleeps 1 to ${MAX_BEDS}`;

export const usualCapacity: Record<RoomType, number> = {
  single: 1,
  double: 2,
  twin: 2,
  triple: 3,
  family: 4,
  suite: 2,
};

const ownDaySchema = daySchema('Choose a day').nullable();

export const hotelFieldsSchema = z.object({
  name: requiredText(100, 'Give the hotel’s name'),
  checkIn: ownDaySchema,
  checkOut: ownDaySchema,
}) satisfies z.ZodType<HotelFields>;

export const roomFieldsSchema = z.object({
  number: optionalText(MAX_NUMBER_LENGTH),
  type: z.enum(roomTypes, 'Choose a type'),
  capacity: z.int(OUT_OF_RANGE).min(1, OUT_OF_RANGE).max(MAX_BEDS, OUT_OF_RANGE),
}) satisfies z.ZodType<RoomFields>;

export const roomNeedsSchema = z.object({
  arrival: ownDaySchema,
  departure: ownDaySchema,
  staysElsewhere: z.boolean(),
  shareWith: z.array(recordIdSchema).max(MAX_BEDS - 1, `Choose at most ${MAX_BEDS - 1} people`),
  wishedType: z.enum(roomTypes).nullable(),
}) satisfies z.ZodType<RoomNeedsFields>;
