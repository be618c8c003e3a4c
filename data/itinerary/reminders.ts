import { itemLink, tripPath } from '../desk/links';
import type { Key } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { dotted } from '../text/join';
import { type Instant, MINUTE } from '../time/instant';
import { clockAt } from '../time/zoned';
import { tripOf } from '../trips/trip';
import type { Item } from './records';
import { dueAt, isScheduled, ownItems } from './schedule';
import { describeMeeting } from './words';

export const REMINDER_LEAD = 30 * MINUTE;

export type Reminder = { at: Instant; title: string; body: string; path: string };

/** Nobody is late for a check-in or for free time, unless the group is meeting for it. */
const canBeMissed = ({ type, meetAt }: Item): boolean =>
  meetAt !== null || (type !== 'hotel' && type !== 'free');

export const remindersFor = (records: TripRecords, keys: Key[], tripId: string): Reminder[] =>
  ownItems(records, keys)
    .filter((item) => isScheduled(item) && canBeMissed(item))
    .map((item) => ({
      at: dueAt(item) - REMINDER_LEAD,
      path: tripPath(tripId, itemLink(item.id)),
      title: item.title,
      body: dotted(
        item.meetAt === null && `Starts ${clockAt(item.startAt, tripOf(records).timeZone)}`,
        describeMeeting(item, tripOf(records).timeZone) || item.venueName,
        item.timing === 'pencilled' && 'time to be confirmed',
      ),
    }));
