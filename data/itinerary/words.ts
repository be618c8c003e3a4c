import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { describeAudience } from '../people/audience';
import type { Instant } from '../time/instant';
import { formatMoment } from '../time/words';
import { wallTimeAt } from '../time/zoned';
import { tripOf } from '../trips/trip';
import type { ItemFields, ItemType } from './records';

export const itemTypeNames: Record<ItemType, string> = {
  transfer: 'Transfer',
  event: 'Match or event',
  meal: 'Meal',
  hotel: 'Hotel',
  experience: 'Experience',
  free: 'Free time',
};

/** Whichever of an item's fields are given, in words. */
export function describeItemFields(
  fields: Partial<ItemFields>,
  records: TripRecords,
): Description['typed'] {
  const moment = (instant: Instant | null | undefined): string | undefined => {
    if (instant === undefined) return undefined;
    return instant === null ? '' : formatMoment(instant, tripOf(records).timeZone);
  };
  const lines: Record<keyof ItemFields, [string, string | undefined]> = {
    title: ['Title', fields.title],
    type: ['Type', fields.type && itemTypeNames[fields.type]],
    startAt: ['Starts', moment(fields.startAt)],
    endAt: ['Ends', moment(fields.endAt)],
    venueName: ['Venue', fields.venueName],
    dressCode: ['Dress code', fields.dressCode],
    notes: ['Notes', fields.notes],
    audience: ['For', fields.audience && describeAudience(fields.audience, records.member)],
  };
  return Object.values(lines).flatMap(([label, text]) =>
    text === undefined ? [] : { label, text },
  );
}

/** "11:30 to 12:10", with the day of an end that falls on a later one. */
export function describeSpan({ startAt, endAt }: ItemFields, zone: string): string {
  const start = wallTimeAt(startAt, zone);
  if (endAt === null) return start.time;
  const end = wallTimeAt(endAt, zone);
  return `${start.time} to ${end.day === start.day ? end.time : formatMoment(endAt, zone)}`;
}
