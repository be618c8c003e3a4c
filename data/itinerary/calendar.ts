import { compact, upperFirst } from 'es-toolkit';
import ICAL from 'ical.js';

import { isFixture } from '../sport/fixtures/fixtures';
import { describeGates } from '../sport/fixtures/gates';
import { describeRules } from '../sport/fixtures/words';
import { addDays, type Day } from '../time/day';
import { type Instant, SECOND } from '../time/instant';
import { dayAt } from '../time/zoned';
import type { Trip } from '../trips/records';
import type { Item } from './records';
import { describeMeeting } from './words';

// A line may have 75 bytes, and the library does not count the space that starts a folded one.
ICAL.foldLength = 74;

/** A property in jCal (RFC 7265), which the library turns into escaped and folded text. */
type Property = [name: string, parameters: object, type: string, value: unknown];

// The library escapes a line feed, but would pass a carriage return through as it is.
const text = (name: string, value: string): Property | false =>
  value !== '' && [name, {}, 'text', value.replace(/\r\n?/g, '\n')];

const moment = (name: string, instant: Instant): Property => [
  name,
  {},
  'date-time',
  `${new Date(instant).toISOString().slice(0, 19)}Z`,
];

const wholeDays = (first: Day, last: Day): Property[] => [
  ['dtstart', {}, 'date', first],
  ['dtend', {}, 'date', addDays(last, 1)],
];

function timesOf({ startAt, endAt, timing }: Item, zone: string): Property[] {
  if (timing === 'unknown') return wholeDays(dayAt(startAt, zone), dayAt(startAt, zone));
  return compact([moment('dtstart', startAt), endAt !== null && moment('dtend', endAt)]);
}

function statusOf({ state, timing }: Item): string {
  if (state === 'cancelled') return 'CANCELLED';
  return timing === 'confirmed' ? 'CONFIRMED' : 'TENTATIVE';
}

function propertiesOf(item: Item, trip: Trip): Property[] {
  const meeting = describeMeeting(item, trip.timeZone);
  const about = compact([
    item.meetAt === null ? meeting : `${meeting} (${trip.city} time)`,
    item.dressCode && `Dress code: ${item.dressCode}`,
    ...(isFixture(item)
      ? [
          upperFirst(describeGates(item, trip.timeZone)),
          describeRules(item),
          item.afterPoint && `Afterwards: ${item.afterPoint}`,
        ]
      : []),
    item.notes,
  ]);
  return compact([
    text('summary', item.title),
    ...timesOf(item, trip.timeZone),
    text('status', statusOf(item)),
    text('location', item.venueName),
    item.place && ['geo', {}, 'float', [item.place.lat, item.place.lng]],
    text('description', about.join('\n')),
  ]);
}

/** The trip and these items as an .ics file. Importing a later one updates the same events. */
export function calendarOf(tripId: string, trip: Trip, items: Item[], now: Instant): string {
  // Calendars take only a higher number as an update, and the time is one that always rises.
  const sequence = Math.max(0, Math.floor((now - trip.createdAt) / SECOND));
  const event = (id: string, properties: (Property | false)[]): unknown[] => [
    'vevent',
    compact([
      text('uid', `${id}.${tripId}@awayside`),
      moment('dtstamp', now),
      ['sequence', {}, 'integer', sequence],
      ...properties,
    ]),
    [],
  ];

  return ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//Awayside//Itinerary//EN')],
    [
      event('trip', [
        text('summary', trip.name),
        ...wholeDays(trip.startDate, trip.endDate),
        text('location', trip.city),
      ]),
      ...items.map((item) => event(item.id, propertiesOf(item, trip))),
    ],
  ]);
}
