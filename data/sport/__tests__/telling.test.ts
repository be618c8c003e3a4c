import { range } from 'es-toolkit';

import { itemEdit } from '@/test/support/edits';
import { june } from '@/test/support/samples';

import { BACK_ON, from, POSTPONED, raceDay } from './raceDay';

const RACE_LINE = 'Race: lights out is now 17:30, was 15:00.';
const COACHES_LINE = 'Coaches: now 13:50, was 11:20. Meeting time: now 13:35, was 11:05.';

const messagesTo = ({ id }, { alerts }) =>
  alerts.filter(({ memberIds }) => memberIds.includes(id)).map(({ body }) => body);

test('each person gets one message, with their own items and no draft', () => {
  const trip = raceDay();
  trip.tie('Surprise', june(6, '19:00'), { state: 'draft' });

  const moved = trip.change(from(6, '17:30'), { tell: true });

  expect(messagesTo(trip.tom, moved)).toEqual([`${RACE_LINE}\n${COACHES_LINE}`]);
  expect(messagesTo(trip.mira, moved)).toEqual([
    `${RACE_LINE}\n${COACHES_LINE}\nLunch: now 15:00, was 12:30.`,
  ]);
  expect(messagesTo(trip.owner, moved)).toEqual([]);
  expect(Object.values(trip.records.announcement)).toMatchObject([
    {
      urgent: true,
      audience: ['all'],
      body: `${RACE_LINE}\n${COACHES_LINE}\nCheck your itinerary for the rest of your day.`,
    },
  ]);
  expect(JSON.stringify(trip.readableBy(trip.tom, moved.documents))).not.toMatch(/Lunch|Surprise/);
});

test('nobody is told twice, by the item’s own button or by a second admin’s same move', () => {
  const trip = raceDay();
  const same = { ...itemEdit(trip.records, trip.race, from(6, '17:30')), tell: true };
  trip.send('item.edit', same);

  expect(trip.send('item.tell', { itemId: trip.coaches }).alerts).toEqual([]);
  expect(trip.send('item.edit', same).alerts).toEqual([]);
});

test('a quiet move tells nobody, and is counted into the next message', () => {
  const trip = raceDay();

  expect(trip.change(from(6, '16:00')).alerts).toEqual([]);
  expect(messagesTo(trip.tom, trip.change(from(6, '17:30'), { tell: true }))[0]).toContain(
    RACE_LINE,
  );
});

test('someone who is not at the fixture hears only of their own item', () => {
  const trip = raceDay();
  trip.editItem(trip.race, { audience: [trip.mira.key] });

  const moved = trip.change(from(6, '17:30'), { tell: true });

  expect(messagesTo(trip.tom, moved)).toEqual([COACHES_LINE]);
  expect(JSON.stringify(trip.readableBy(trip.tom, moved.documents))).not.toContain('Race');
});

test('postponing and the new date are each one message', () => {
  const trip = raceDay();

  expect(messagesTo(trip.tom, trip.change(POSTPONED, { tell: true }))).toEqual([
    'Race (Sun 6 Jun) is postponed.\nCoaches (Sun 6 Jun) is postponed.',
  ]);
  expect(
    messagesTo(trip.tom, trip.change({ ...BACK_ON, ...from(7, '15:00') }, { tell: true })),
  ).toEqual([
    expect.stringContaining(
      'Race: lights out is now Mon 7 Jun 15:00, was Sun 6 Jun 15:00. Status: now going ahead, was postponed.',
    ),
  ]);
});

test('a long day is cut to fit an announcement, and says where the rest is', () => {
  const trip = raceDay();
  for (const number of range(40)) trip.tie(`Sitting ${number}`, june(6, '18:00'));

  const [message] = messagesTo(trip.tom, trip.change(from(6, '17:30'), { tell: true }));

  expect(message.length).toBeLessThanOrEqual(1000);
  expect(message).toMatch(/^Race: [^]*Sitting[^]*Check your itinerary for the rest of your day\.$/);
});

test('telling of a fixture’s move afterwards is one message too', () => {
  const trip = raceDay();
  trip.change(from(6, '17:30'));

  expect(messagesTo(trip.tom, trip.send('item.tell', { itemId: trip.race }))).toEqual([
    `${RACE_LINE}\n${COACHES_LINE}`,
  ]);
});
