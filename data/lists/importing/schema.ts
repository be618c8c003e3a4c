import { z } from 'zod';

import { affiliationSchema } from '../../clients/schema';
import { newLegSchema } from '../../flights/schema';
import { recordIdSchema } from '../../frame/ids';
import { MAX_GROUPS_EACH } from '../../groups/records';
import { groupFieldsSchema, typedPlacesSchema } from '../../groups/schema';
import { packageFieldsSchema } from '../../packages/schema';
import { detailsSchema } from '../../people/details';
import { MAX_MEMBERS } from '../../people/members';
import { roomTypes } from '../../rooms/records';
import { hotelFieldsSchema, MAX_HOTELS, MAX_ROOMS, roomFieldsSchema } from '../../rooms/schema';
import { daySchema } from '../../time/day';
import { MAX_FLIGHTS_EACH_WAY } from '../reading/guest';

const day = daySchema('Check the date');

/** A member's id, or the row of someone whom the same import adds. */
const personSchema = z.union([recordIdSchema, z.int()]);

export type PersonRef = z.output<typeof personSchema>;

const updateSchema = detailsSchema()
  .omit({ notes: true })
  .extend({
    ...affiliationSchema.pick({ company: true, jobTitle: true }).shape,
    rsvp: z.literal('declined'),
    groups: z.array(groupFieldsSchema.shape.name).max(MAX_GROUPS_EACH),
    package: packageFieldsSchema.shape.name,
    host: personSchema,
    hotel: hotelFieldsSchema.shape.name,
    room: roomFieldsSchema.shape.number,
    roomType: z.enum([...roomTypes, '']),
    checkIn: day,
    checkOut: day,
    flights: z
      .array(newLegSchema.pick({ number: true, date: true, direction: true }))
      .max(2 * MAX_FLIGHTS_EACH_WAY),
  })
  .partial();

/** Only what differs from the trip. Places go by name, since some have yet to be made. */
export type GuestUpdate = z.output<typeof updateSchema>;

const importedRowSchema = z.object({
  row: z.int(),
  memberId: recordIdSchema.nullable(),
  listedAs: detailsSchema().shape.name,
  to: updateSchema,
});

export type ImportedRow = z.output<typeof importedRowSchema>;

const sizeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('room'), id: recordIdSchema, size: roomFieldsSchema.shape.capacity }),
  z.object({ kind: z.enum(['group', 'package']), id: recordIdSchema, size: typedPlacesSchema.out }),
]);

export const importSchema = z.object({
  people: z.array(importedRowSchema).max(MAX_MEMBERS),
  /** The nights of each hotel that is not on the trip yet. */
  hotels: z.array(hotelFieldsSchema).max(MAX_HOTELS),
  /** The places that the admin has agreed to make larger. */
  sizes: z.array(sizeSchema).max(MAX_ROOMS),
  /** Those whom the admin has agreed to make staff, so that they can host. */
  newHosts: z.array(personSchema).max(MAX_MEMBERS),
  /** The roster that the file was compared with. */
  seenIds: z.array(recordIdSchema).max(MAX_MEMBERS),
});

export type ListImport = z.output<typeof importSchema>;
