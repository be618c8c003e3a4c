import { keyBy, orderBy, upperFirst } from 'es-toolkit';

import type { Privacy } from '../clients/records';
import type { Table } from '../frame/records';
import type { Member } from '../people/records';
import { dotted } from '../text/join';
import { DAY, type Instant } from '../time/instant';
import { formatAge } from '../time/words';
import { metresBetween } from './globe';
import type { Place } from './place';
import { distanceWords } from './scale';

export type Fix = Place & { accuracyM: number };

/** Not a record: each person who shares their location writes their own, and has only the latest. */
export type Ping = Fix & { memberId: string; at: Instant };

export const PING_LIFE = DAY;

export const pingViewers: Record<Privacy, string> = {
  open: 'people on the trip who share theirs',
  discreet: 'organisers who share theirs',
};

export const WHO_SEES_PINGS = `Only ${pingViewers.open}. On a discreet trip, only organisers who do`;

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

export type SharedLocation = { member: Member; ping: Ping; isSelf: boolean };

/** The user first, and then whoever was seen most lately. */
export function locationsFrom(
  pings: Partial<Record<string, Ping>>,
  members: Table<Member>,
  ownId: string,
): SharedLocation[] {
  const locations = Object.values(members).flatMap((member) => {
    const ping = pings[member.id];
    return ping ? { member, ping, isSelf: member.id === ownId } : [];
  });
  return orderBy(locations, ['isSelf', ({ ping }) => ping.at], ['desc', 'desc']);
}

/** A fix that may be out by more than this is said to be rough. */
const GOOD_FIX_METRES = 200;
const NEARBY_METRES = 30;

function describeGap(from: Place, to: Place): string {
  const metres = metresBetween(from, to);
  return metres < NEARBY_METRES ? 'near you' : `${distanceWords(metres)} from you`;
}

/** "12 min ago · 350 m from you". */
export const describeLocation = (
  { ping, isSelf }: SharedLocation,
  own: Ping | undefined,
  now: Instant,
): string =>
  dotted(
    upperFirst(formatAge(ping.at, now)),
    own && !isSelf && describeGap(own, ping),
    ping.accuracyM > GOOD_FIX_METRES && `give or take ${distanceWords(ping.accuracyM)}`,
  );
