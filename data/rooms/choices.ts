import { groupBy, uniqBy } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { findNamed, nameKey } from '../text/sameName';
import type { Day } from '../time/day';
import type { Instant } from '../time/instant';
import { dayAt } from '../time/zoned';
import { tripOf } from '../trips/trip';
import { freeBeds, type RoomList, roomLists, roomsOf } from './beds';
import { hotelsOf, type Lodgings, needsOf } from './nights';
import type { HotelFields } from './records';
import { hotelsAwaiting } from './unhoused';

/** A hotel in which they lack a bed, or else where they sleep already. */
export function likeliestHotel(records: Lodgings, [memberId = '']: string[]): string | undefined {
  const hotels = hotelsOf(records);
  const lacking = hotelsAwaiting(records, memberId);
  const roomy = lacking.find(({ id }) => roomLists(records, id).some(freeBeds));
  return (roomy ?? lacking[0])?.id ?? roomsOf(records, memberId)[0]?.hotelId ?? hotels[0]?.id;
}

export type RoomChoice = RoomList & { standing: 'wished' | 'theirs' | 'fits' | 'full' };

/** A hotel's rooms for some people, likeliest first. One person is offered full rooms too, to swap. */
export function roomChoices(records: Lodgings, hotelId: string, memberIds: string[]): RoomChoice[] {
  const movers = new Set(memberIds);
  const wishedFor = new Set(memberIds.flatMap((id) => needsOf(records, id).shareWith));

  function standingOf(list: RoomList): RoomChoice['standing'] {
    const newcomers = movers.size - list.people.filter(({ id }) => movers.has(id)).length;
    if (newcomers === 0) return 'theirs';
    if (freeBeds(list) < newcomers) return 'full';
    return list.people.some(({ id }) => wishedFor.has(id)) ? 'wished' : 'fits';
  }

  const {
    theirs = [],
    wished = [],
    fits = [],
    full = [],
  } = groupBy(
    roomLists(records, hotelId).map((list) => ({ ...list, standing: standingOf(list) })),
    ({ standing }) => standing,
  );
  return movers.size === 0
    ? []
    : [...theirs, ...wished, ...fits, ...(movers.size === 1 ? full : [])];
}

/** The stays that are planned already, so that a hotel need not be typed twice. */
export function hotelsInItinerary(records: TripRecords): HotelFields[] {
  const { timeZone, startDate, endDate } = tripOf(records);
  const ownDay = (instant: Instant | null, usual: Day): Day | null =>
    instant === null || dayAt(instant, timeZone) === usual ? null : dayAt(instant, timeZone);
  const stays = Object.values(records.item)
    .filter(({ type, state }) => type === 'hotel' && state !== 'cancelled')
    .map(({ venueName, title, startAt, endAt }) => ({
      name: venueName || title,
      checkIn: ownDay(startAt, startDate),
      checkOut: ownDay(endAt, endDate),
    }));
  return uniqBy(stays, ({ name }) => nameKey(name)).filter(
    ({ name }) => !findNamed(hotelsOf(records), name),
  );
}
