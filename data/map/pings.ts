import { keyBy } from 'es-toolkit';

import type { Table } from '../frame/records';
import type { Member } from '../people/records';
import { DAY, type Instant } from '../time/instant';
import type { Place } from './place';

export type Fix = Place & { accuracyM: number };

/** Not a record: each person who shares their location writes their own, and has only the latest. */
export type Ping = Fix & { memberId: string; at: Instant };

export const PING_LIFE = DAY;

export const WHO_SEES_PINGS = 'Only people on the trip who share theirs see it, for 24 hours.';

export const WHEN_PINGS_GO =
  'It is sent when you open the Map or say “I’m here”, never in the background.';

/** The pings that may be shown, by member id. */
export const freshPings = (
  pings: Ping[],
  members: Table<Member>,
  now: Instant,
): Partial<Record<string, Ping>> =>
  keyBy(
    pings.filter(({ memberId, at }) => members[memberId]?.shareLocation && now - at < PING_LIFE),
    ({ memberId }) => memberId,
  );
