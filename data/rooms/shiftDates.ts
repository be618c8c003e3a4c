import { mapValues } from 'es-toolkit';

import { addDays, type Day } from '../time/day';
import type { Lodgings } from './nights';
import type { Hotel, RoomNeeds } from './records';

const DAY_FIELDS: unknown[] = ['checkIn', 'checkOut', 'arrival', 'departure'];

export const shiftDateFields = <Fields extends object>(fields: Fields, days: number): Fields =>
  mapValues(fields, (value, name) =>
    value && DAY_FIELDS.includes(name) ? addDays(value as Day, days) : value,
  ) as Fields;

/** Returns the hotel and room-needs records with their dates shifted by `days`. */
export const shiftLodgingDates = (
  { hotel, roomNeeds }: Lodgings,
  days: number,
): (Hotel | RoomNeeds)[] =>
  days === 0
    ? []
    : [...Object.values(hotel), ...Object.values(roomNeeds)].map((record) =>
        shiftDateFields(record, days),
      );
