import type { OfflineCommandName, Order } from '../frame/commands';
import type { TripRecords } from '../frame/records';
import { listedBriefly } from '../text/join';
import { countOf } from '../text/plural';
import { DAY, type Instant } from '../time/instant';
import { startOfDay } from '../time/zoned';
import { tripOf } from '../trips/trip';
import type { Destination } from './destination';

export type ConcernTopic =
  | 'flight'
  | 'count'
  | 'unread'
  | 'transfer'
  | 'room'
  | 'noFlight'
  | 'pass'
  | 'kin'
  | 'clash'
  | 'time'
  | 'duplicate'
  | 'request'
  | 'approval'
  | 'answer'
  | 'invite'
  | 'list';

/** One of the like things in a row, each of which is mended on a screen of its own. */
export type Case = { id: string; label: string; detail?: string; to: Destination };

type Queued = Order<OfflineCommandName>;

export type Remedy = { label: string } & (
  { to: Destination } | { cases: Case[] } | { order: Queued; message: string; undoing: Queued }
);

/** One row of "Needs you". */
export type Concern = {
  topic: ConcernTopic;
  /** The flight, hotel or count, where a topic has a row for each. */
  aboutId?: string;
  title: string;
  detail: string;
  /** When it starts to hurt, which may have passed. */
  bitesAt: Instant;
  /** Who or what is at fault. One more makes it news again to whoever snoozed it. */
  causeIds: string[];
  remedies: [Remedy, ...Remedy[]];
};

export type Check = (records: TripRecords, now: Instant) => Concern[];

/** Anything further off than this can wait. */
export const HORIZON = 30 * DAY;

export const concernId = ({ topic, aboutId = '' }: Concern): string => `${topic}-${aboutId}`;

export const idsIn = (all: { id: string }[]): string[] => all.map(({ id }) => id);

export const namesBriefly = (all: { name: string }[]): string =>
  listedBriefly(all.map(({ name }) => name));

export const peopleHave = (count: number): string => countOf(count, 'person has', 'people have');

export function tripStartsAt(records: TripRecords): Instant {
  const { startDate, timeZone } = tripOf(records);
  return startOfDay(startDate, timeZone);
}
