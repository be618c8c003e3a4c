/** @jest-environment ./test/support/zoneEnvironment.js */
import ICAL from 'ical.js';

import { keysOf } from '@/data/people/access';
import { MINUTE } from '@/data/time/instant';
import { clockAt } from '@/data/time/zoned';
import { tripOf } from '@/data/trips/trip';
import { pureTrip } from '@/test/support/pureTrip';
import { june, SUPPLIER } from '@/test/support/samples';
import { inEachPhoneZone } from '@/test/support/zones';

import { calendarOf } from '../calendar';
import { ownItems } from '../schedule';

let trip;
beforeEach(() => (trip = pureTrip()));

/** The owner's own file. */
function file() {
  const { member } = trip.records;
  const items = ownItems(trip.records, keysOf(member[trip.owner.id], trip.records));
  return calendarOf('abc123', tripOf(trip.records), items, trip.now);
}

const lines = (start = '') =>
  file()
    .split('\r\n')
    .filter((line) => line.startsWith(start));

const events = () =>
  ICAL.Component.fromString(file())
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));

inEachPhoneZone(() => {
  test('the trip takes whole days, and an item its very moments', () => {
    trip.addItem({ endAt: june(6, '17:00') });
    expect(lines('DTSTART')).toEqual(['DTSTART;VALUE=DATE:20270603', 'DTSTART:20270606T130000Z']);
    expect(lines('DTEND')).toEqual(['DTEND;VALUE=DATE:20270608', 'DTEND:20270606T150000Z']);
    expect(clockAt(events()[1].startDate.toJSDate().getTime(), 'America/New_York')).toBe('09:00');
  });

  test('an item with no time yet takes its whole day, tentatively', () => {
    trip.addItem({ timing: 'unknown', startAt: june(6, '23:59') });
    expect([lines('DTSTART')[1], lines('DTEND')[1], ...lines('STATUS')]).toEqual([
      'DTSTART;VALUE=DATE:20270606',
      'DTEND;VALUE=DATE:20270607',
      'STATUS:TENTATIVE',
    ]);
  });

  test('text is escaped, and reads back as typed', () => {
    trip.addItem({ title: 'Lunch, terrace; jackets', notes: 'A\\B\r\nEND:VEVENT\rC' });
    expect(lines('SUMMARY')[1]).toBe('SUMMARY:Lunch\\, terrace\\; jackets');
    expect(events()[1].description).toBe('A\\B\nEND:VEVENT\nC');
  });
});

test('long lines fold within 75 bytes, and never inside a character', () => {
  const notes = `${'Zoë 東京 🏁 '.repeat(60)}${'x'.repeat(300)}`;
  trip.addItem({ notes });
  expect(Math.max(...lines().map((line) => Buffer.byteLength(line)))).toBe(75);
  expect(Buffer.from(file()).toString()).toBe(file());
  expect(events()[1].description).toBe(notes);
  expect(file()).toMatch(/END:VCALENDAR\r\n$/);
});

test('an event says where to be, and when to meet by the trip’s clocks', () => {
  trip.addItem({
    venueName: 'Stand K',
    place: { lat: 43.735, lng: -7.425 },
    meetAt: june(6, '14:15'),
    meetPoint: 'Lobby',
    dressCode: 'Jackets',
  });
  const { location, description } = events()[1];
  expect([location, ...lines('GEO')]).toEqual(['Stand K', 'GEO:43.735;-7.425']);
  expect(description).toBe('Meet 14:15 · Lobby (Monte Carlo time)\nDress code: Jackets\nGate A');
});

test('a later file updates the same events, whatever has changed', () => {
  const race = trip.addItem();
  for (const change of [
    () => trip.editItem(race, { title: 'Grand Prix', startAt: june(6, '16:00') }),
    () => trip.editTrip({ startDate: '2027-06-10', endDate: '2027-06-14' }),
    () => trip.editItem(race, { state: 'cancelled' }),
  ]) {
    const highest = Math.max(...events().map(({ sequence }) => sequence));
    trip.now += MINUTE;
    change();
    expect(events().map(({ uid }) => uid)).toEqual([
      'trip.abc123@awayside',
      `${race}.abc123@awayside`,
    ]);
    for (const { sequence } of events()) expect(sequence).toBeGreaterThan(highest);
  }
  expect([lines('DTSTART')[1], ...lines('STATUS')]).toEqual([
    'DTSTART:20270613T140000Z',
    'STATUS:CANCELLED',
  ]);
});

test('even an admin’s file holds no drafts, suppliers or other people’s items', () => {
  trip.addItem(SUPPLIER);
  trip.addItem({ title: 'Briefing', audience: [trip.owner.key] });
  trip.addItem({ title: 'Hot lap', audience: [trip.join('Tom').key] });
  trip.addItem({ title: 'Surprise', state: 'draft' });
  expect(events().map(({ summary }) => summary)).toEqual(['Monaco weekend', 'Race', 'Briefing']);
  for (const detail of Object.values(SUPPLIER)) expect(file()).not.toContain(detail);
});
