import { hospitalityTrip } from '@/test/support/hospitalityTrip';
import { june, MONACO, newId, RACE } from '@/test/support/samples';

import { refusalFor } from '../../frame/refusal';
import { HOUR } from '../../time/instant';
import { surprisesToReveal } from '../commands';
import { experienceFormOf, experienceFormSchema } from '../form';
import { wholeExperience } from '../schema';

let trip, mira, tom, id;
beforeEach(() => {
  trip = hospitalityTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  id = trip.addExperience(
    { places: 2, revealsBefore: 2 * HOUR },
    { state: 'draft', fixtureId: trip.raceId },
  );
});

const dueTimes = () => surprisesToReveal(trip.records).map(({ dueAt }) => dueAt);
const trace = () => new RegExp(`Garage|${id}`);
function revealAt(time) {
  trip.now = time;
  return trip.issue(undefined, 'experience.reveal', { id });
}

test('nothing of it reaches a phone early, even with a place given, and then each person hears once', () => {
  const given = trip.send('place.give', { itemId: id, memberIds: [mira.id], mayWait: false });
  expect([given.alerts, trip.readableBy(mira, given.documents)]).toEqual([[], []]);
  expect(trip.claim(id, tom)).toEqual(trip.claim(newId(), tom));
  expect(dueTimes()).toEqual([june(5, '08:00')]);
  revealAt(june(5, '07:59'));
  expect(trip.reaching(mira)).not.toMatch(trace());

  expect(revealAt(june(5, '08:00')).alerts).toMatchObject([
    { memberIds: [mira.id], title: 'You have a place: Garage tour' },
    { memberIds: [trip.owner.id, tom.id], title: 'A surprise: Garage tour' },
  ]);
  expect(trip.readableBy(tom, trip.records.item)).toHaveLength(2);
  expect(dueTimes()).toEqual([]);
});

test('its reveal moves with its fixture, and waits while that is off', () => {
  trip.editItem(trip.raceId, { startAt: RACE.startAt + HOUR });
  expect(dueTimes()).toEqual([june(5, '09:00')]);

  trip.editItem(trip.raceId, { state: 'cancelled' });
  expect(dueTimes()).toEqual([]);
  revealAt(june(5, '09:00'));
  expect(trip.reaching(mira)).not.toMatch(trace());
});

test('one that is called off is never seen', () => {
  trip.editItem(id, { state: 'cancelled' });
  expect(trip.reaching(mira)).not.toMatch(trace());
  expect(dueTimes()).toEqual([]);
});

test('one that was published by hand and then hidden is not published again', () => {
  trip.editItem(id, { state: 'published' });
  trip.editItem(id, { state: 'draft' });
  expect(dueTimes()).toEqual([]);
});

test('an archived trip owes no reveal', () => {
  trip.send('trip.archive', {});
  expect(dueTimes()).toEqual([]);
});

test('its time must be to come, and before claims close', () => {
  const item = trip.records.item[id];
  const form = experienceFormOf(wholeExperience(trip.records, item), item, MONACO.timeZone);
  const readAt = (now) => experienceFormSchema(item, MONACO.timeZone, now).safeParse(form);

  expect(readAt(trip.now).data).toMatchObject({
    isDraft: true,
    revealsBefore: 2 * HOUR,
    closesBefore: 0,
  });
  expect(refusalFor(readAt(june(5, '08:00')).error)).toEqual({
    refusal: 'That time has passed',
    field: 'revealsBefore',
  });
  expect(trip.setPlaces(id, { closesBefore: 3 * HOUR }).refusal).toBe(
    'Reveal it before claims close',
  );
  expect(trip.setPlaces(id, { revealsBefore: -1 }).refusal).toBe('Choose a time before it starts');
});

test.each([
  ['its form', () => trip.setPlaces(id, { isDraft: false, revealsBefore: null })],
  ['Publish', () => trip.editItem(id, { state: 'published' })],
])('one revealed early by %s is told of too', (_how, act) => {
  expect(act().alerts).toMatchObject([
    { memberIds: [mira.id, tom.id], title: 'A surprise: Garage tour' },
  ]);
});
