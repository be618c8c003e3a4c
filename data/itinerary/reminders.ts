import type { Key } from '../frame/keys';
import type { Table } from '../frame/records';
import { dotted } from '../text/join';
import { type Instant, MINUTE } from '../time/instant';
import { clockAt } from '../time/zoned';
import type { Trip } from '../trips/records';
import type { Item } from './records';
import { dueAt, isScheduled, ownItems } from './schedule';
import { describeMeeting } from './words';

export const REMINDER_LEAD = 30 * MINUTE;

export type Reminder = { at: Instant; title: string; body: string };

/** Nobody is late for a check-in or for free time, unless the group is meeting for it. */
const canBeMissed = ({ type, meetAt }: Item): boolean =>
  meetAt !== null || (type !== 'hotel' && type !== 'free');

export const remindersFor = (trip: Trip, items: Table<Item>, keys: Key[]): Reminder[] =>
  ownItems(items, keys)
    .filter((item) => isScheduled(item) && canBeMissed(item))
    .map((item) => ({
      at: dueAt(item) - REMINDER_LEAD,
      title: item.title,
      body: dotted(
        item.meetAt === null && `Starts ${clockAt(item.startAt, trip.timeZone)}`,
        describeMeeting(item, trip.timeZone) || item.venueName,
        item.timing === 'pencilled' && 'time to be confirmed',
      ),
    }));
