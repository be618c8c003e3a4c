import { difference, isNotNil, mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { recordIdSchema } from '../frame/ids';
import { applyChanges, mergeChanges, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { moveSince, planSeenSchema } from '../itinerary/planMoves';
import { findNamed } from '../text/sameName';
import { tripOf } from '../trips/trip';
import { roomLists } from './beds';
import { bedsOnNightsOf, checkNights, nightsBetween } from './nights';
import type { Hotel } from './records';
import { hotelFieldsSchema, MAX_HOTELS } from './schema';
import { shiftDateFields } from './shiftDates';
import { describeHotelFields, hotelName } from './words';

export const hotelGone: Refusal = refuse('That hotel has been deleted');

function checkHotel(
  records: TripRecords,
  { id, name, checkIn, checkOut }: Hotel,
): Refusal | undefined {
  const others = Object.values(records.hotel).filter((other) => other.id !== id);
  if (others.length >= MAX_HOTELS) return refuse(`A trip holds at most ${MAX_HOTELS} hotels`);
  if (findNamed(others, name)) return refuse('This hotel is already on the trip', 'name');
  return checkNights(records, nightsBetween(records, checkIn, checkOut), ['checkIn', 'checkOut']);
}

const add = offlineCommand({
  input: hotelFieldsSchema.extend({ seen: planSeenSchema }),
  who: 'admin',
  decide(records, { seen, ...typed }, { newId }) {
    const fields = shiftDateFields(typed, moveSince(tripOf(records), seen).days);
    const hotel: Hotel = { ...fields, kind: 'hotel', id: newId(), edits: {} };
    return checkHotel(records, hotel) ?? { put: [hotel] };
  },
  describe: (records, { name, ...dates }) => ({
    title: `Add ${name}`,
    typed: describeHotelFields(pickBy(dates, isNotNil), records),
  }),
});

const edit = offlineCommand({
  input: editSchema(hotelFieldsSchema).and(z.object({ seen: planSeenSchema })),
  who: 'admin',
  decide(records, { id, seen, ...typed }, context) {
    const { days } = moveSince(tripOf(records), seen);
    const asked = mapValues(typed, (side) => shiftDateFields(side, days));
    const hotel = records.hotel[id];
    if (!hotel) return hotelGone;
    const { edited, notices } = decideEdit(records, hotel, asked, context, ['checkIn', 'checkOut']);
    return (
      checkHotel(records, edited) ??
      checkBedsApart(records, edited) ??
      mergeChanges({ put: [edited] }, notices)
    );
  },
  describe: (records, { id, to }) => ({
    title: `Edit ${hotelName(records, id)}`,
    typed: describeHotelFields(to, records),
  }),
});

function checkBedsApart(records: TripRecords, hotel: Hotel): Refusal | undefined {
  const after = applyChanges(records, { put: [hotel] });
  for (const { id, name } of roomLists(records, hotel.id).flatMap(({ people }) => people)) {
    const [second] = difference(
      bedsOnNightsOf(after, id, hotel.id),
      bedsOnNightsOf(records, id, hotel.id),
    );
    if (second)
      return refuse(
        `${name} is at ${hotelName(records, second.hotelId)} on one of those nights. Change that first.`,
      );
  }
  return undefined;
}

const remove = offlineCommand({
  input: z.object({ id: recordIdSchema }),
  who: 'admin',
  decide: ({ room, bed }, { id }) => ({
    remove: [
      { kind: 'hotel', id },
      ...[...Object.values(room), ...Object.values(bed)].filter(({ hotelId }) => hotelId === id),
    ],
  }),
  describe: (records, { id }) => ({ title: `Delete ${hotelName(records, id)}`, typed: [] }),
});

export const hotelCommands = { 'hotel.add': add, 'hotel.edit': edit, 'hotel.delete': remove };
