import { compact, minBy } from 'es-toolkit';

import { endOf, hasLanded, isBroken, isDisrupted } from '../flights/facts';
import { journeysOf } from '../flights/journeys';
import type { Leg } from '../flights/records';
import { airportWords, legName, statusWords, terminalWords } from '../flights/words';
import { byTablesRead } from '../frame/byTablesRead';
import type { Item } from '../itinerary/records';
import { dueAt, isOnNow, findNextItem, ownItems } from '../itinerary/schedule';
import { keysOf } from '../people/access';
import type { Member } from '../people/records';
import { dotted } from '../text/join';
import { countOf } from '../text/plural';
import { daysBetween } from '../time/day';
import { DAY, type Instant, MINUTE } from '../time/instant';
import { formatDay, formatDuration, formatMomentFrom } from '../time/words';
import { clockAt, dayAt } from '../time/zoned';
import type { Trip } from '../trips/records';
import { statusAt } from '../trips/status';
import { tripOf } from '../trips/trip';
import type { Destination } from './destination';

/** What leads Trip home for one person. */
export type Lead = { eyebrow: string; title: string; detail: string; to?: Destination };

type Engagement = Omit<Lead, 'eyebrow'> & { at: Instant };

function itemEngagement(item: Item, zone: string, now: Instant): Engagement {
  const { id: itemId, title, startAt, meetAt, meetPoint, venueName, dressCode, timing } = item;
  const notes = dotted(dressCode, timing === 'pencilled' && 'Time to be confirmed');
  const words =
    meetAt === null
      ? { title, detail: dotted(formatMomentFrom(now, startAt, zone), venueName, meetPoint, notes) }
      : {
          title: compact([`Meet ${clockAt(meetAt, zone)}`, meetPoint || venueName]).join(', '),
          detail: dotted(
            dayAt(meetAt, zone) !== dayAt(now, zone) && formatDay(dayAt(meetAt, zone)),
            title,
            notes,
          ),
        };
  return { ...words, at: dueAt(item), to: { screen: 'ItemDetail', itemId } };
}

function legEngagement(leg: Leg, now: Instant): Engagement | undefined {
  const { at, airport, terminal } = endOf(leg, 'departure');
  if (!at || !airport || at < now || isBroken(leg) || hasLanded(leg)) return undefined;
  return {
    at,
    title: `${legName(leg)} leaves ${clockAt(at, airport.zone)}`,
    detail: dotted(
      airportWords(airport),
      terminalWords(terminal),
      isDisrupted(leg) && statusWords(leg),
    ),
    to: { screen: 'Leg', legId: leg.id },
  };
}

function countdownTo({ startDate, city, timeZone }: Trip, now: Instant): Lead {
  const days = daysBetween(dayAt(now, timeZone), startDate);
  return {
    eyebrow: 'Countdown',
    title: `${countOf(days, 'day')} to go`,
    detail: `${city}, from ${formatDay(startDate)}`,
  };
}

/** The countdown gives way a day before the first thing, which may be a flight on the eve. */
export const leadFor = byTablesRead((records, me: Member, now: Instant): Lead | undefined => {
  const trip = tripOf(records);
  if (trip.status === 'archived') return undefined;
  const items = ownItems(records, keysOf(me, records));
  const item = findNextItem(items, now);
  const flights = journeysOf(records, me.id)
    .flat()
    .map((leg) => legEngagement(leg, now));
  const next = minBy(
    compact([item && itemEngagement(item, trip.timeZone, now), ...flights]),
    ({ at }) => at,
  );

  const wait = (next?.at ?? Infinity) - now;
  if (statusAt(trip, now) === 'planning' && wait > DAY) return countdownTo(trip, now);
  if (next)
    return { ...next, eyebrow: wait < MINUTE ? 'Now' : `Next · in ${formatDuration(wait)}` };

  const last = items.find((each) => isOnNow(each, now));
  return (
    last && { ...itemEngagement({ ...last, meetAt: null }, trip.timeZone, now), eyebrow: 'Now' }
  );
});
