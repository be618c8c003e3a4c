import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { typedLines } from '../frame/typedLines';
import { describeAudience } from '../people/audience';
import { nameOf } from '../people/members';
import { dotted, listed } from '../text/join';
import { countOf } from '../text/plural';
import { formatYesNo } from '../text/yesNo';
import { daysBetween } from '../time/day';
import { type Instant, MINUTE } from '../time/instant';
import { formatDay, formatDuration, formatMoment } from '../time/words';
import { clockAt, dayAt, wallTimeAt } from '../time/zoned';
import { tripOf } from '../trips/trip';
import type { Arrangement, ItemFields, ItemState, ItemType, SharedFields } from './records';

export const itemTypeNames: Record<ItemType, string> = {
  transfer: 'Transfer',
  event: 'Match or event',
  meal: 'Meal',
  hotel: 'Hotel',
  experience: 'Experience',
  free: 'Free time',
};

export const itemStateNames: Record<ItemState, string> = {
  published: 'Published',
  draft: 'Draft',
  cancelled: 'Cancelled',
};

/** In what way an item is off, if it is. */
export function offWord({
  state,
  isPostponed,
}: Arrangement): 'postponed' | 'cancelled' | undefined {
  if (state !== 'cancelled') return undefined;
  return isPostponed ? 'postponed' : 'cancelled';
}

/** Whichever of an item's fields are given, in words. */
export function describeItemFields(
  fields: Partial<ItemFields>,
  records: TripRecords,
): Description['typed'] {
  const { timeZone } = tripOf(records);
  const moment = (instant: Instant): string =>
    fields.timing === 'unknown'
      ? formatDay(dayAt(instant, timeZone))
      : formatMoment(instant, timeZone);
  return typedLines<ItemFields>(fields, {
    title: ['Title'],
    type: ['Type', (type) => itemTypeNames[type]],
    state: ['Status', (state) => itemStateNames[state]],
    isPostponed: ['Postponed', formatYesNo],
    startAt: ['Starts', moment],
    endAt: ['Ends', moment],
    timing: ['Time', (timing) => (timing === 'confirmed' ? 'Confirmed' : 'To be confirmed')],
    meetAt: ['Meeting time', moment],
    meetPoint: ['Meeting point'],
    venueName: ['Venue'],
    place: ['Map', () => 'A pin'],
    dressCode: ['Dress code'],
    notes: ['Notes'],
    audience: ['For', (audience) => describeAudience(audience, records)],
    fixtureId: ['Tied to', (id) => records.item[id]?.title ?? 'A fixture'],
    competition: ['Competition'],
    lineUp: ['Teams or session'],
    gatesLead: ['Gates open', (minutes) => `${formatDuration(minutes * MINUTE)} before`],
    bagRule: ['Bags'],
    needsId: ['Photo ID', formatYesNo],
    bring: ['What to bring'],
    afterPoint: ['Meet afterwards'],
    organiserIds: ['Organiser to call', (ids) => listed(ids.map((id) => nameOf(records, id)))],
    supplierName: ['Supplier'],
    bookingReference: ['Booking reference'],
    supplierPhone: ['Supplier’s number'],
  });
}

/** "11:30 to 12:10", with the day of an end that falls on a later one. */
export function describeSpan({ startAt, endAt, timing }: Arrangement, zone: string): string {
  if (timing === 'unknown') return 'To be confirmed';
  const start = wallTimeAt(startAt, zone);
  const proviso = timing === 'pencilled' ? ' (to be confirmed)' : '';
  if (endAt === null) return start.time + proviso;
  const end = wallTimeAt(endAt, zone);
  return `${start.time} to ${end.day === start.day ? end.time : formatMoment(endAt, zone)}${proviso}`;
}

/** "Meet 11:15 · hotel lobby", or nothing. */
export function describeMeeting({ meetAt, meetPoint }: Arrangement, zone: string): string {
  if (meetAt === null) return meetPoint && `Meet at ${meetPoint}`;
  return dotted(`Meet ${clockAt(meetAt, zone)}`, meetPoint);
}

/** A stay is counted in nights, however few hours they come to. */
export function describeLength({ type, startAt, endAt }: SharedFields, zone: string): string {
  if (endAt === null) return '';
  const nights = daysBetween(dayAt(startAt, zone), dayAt(endAt, zone));
  return type === 'hotel' && nights > 0
    ? countOf(nights, 'night')
    : formatDuration(endAt - startAt);
}
