import { pick } from 'es-toolkit';

import { decideOnPhone } from '@/store/tripView';
import { hospitalityTrip } from '@/test/support/hospitalityTrip';
import { june, MONACO, newId, RACE } from '@/test/support/samples';

import { packageKey } from '../../frame/keys';
import { refusalFor } from '../../frame/refusal';
import { clashesOf } from '../../itinerary/clashes';
import { fieldsOf } from '../../itinerary/fields';
import { remindersFor } from '../../itinerary/reminders';
import { ownItems } from '../../itinerary/schedule';
import { describeNotice } from '../../notices/describe';
import { keysOf } from '../../people/access';
import { getVisibleRecords } from '../../people/viewAs';
import { DAY } from '../../time/instant';
import { countChoices } from '../../updates/countChoices';
import { claimOf } from '../claims';
import { experienceFormOf, experienceFormSchema } from '../form';
import { HAS_PLACE } from '../records';
import { wholeExperience } from '../schema';
import { describePlacesFor, describeTakeUp } from '../words';

let trip, guests, mira, tom, gold, itemId;
beforeEach(() => {
  trip = hospitalityTrip();
  guests = [...'ABCDEFGH'].map((name) => trip.join(name));
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  gold = trip.addPackage('Gold', 20, [...guests, mira, tom]);
  itemId = trip.addExperience({ places: 8, audience: [packageKey(gold)], closesBefore: DAY });
  trip.claim(itemId, ...guests, mira, tom);
});

const waiting = () => trip.queueFor(itemId).filter((name) => /\d/.test(name));
const takeUp = () => describeTakeUp(trip.records, trip.records.experience[itemId]);
const noticesFor = (person) =>
  trip
    .readableBy(person, trip.records.notice)
    .map((each) => describeNotice(each, trip.records).title);
const pushedTo = ({ id }, ...outcomes) =>
  outcomes.flatMap(({ alerts }) => alerts).filter(({ memberIds }) => memberIds.includes(id));
const dropOut = () => trip.run(guests[0], 'place.giveUp', { itemId });
const promote = ({ id } = mira) => trip.send('place.promote', { itemId, memberId: id });
const give = ({ id } = mira, mayWait = false) =>
  trip.send('place.give', { itemId, memberIds: [id], mayWait });

test.each([
  ['giving a place up', dropOut],
  ['taking one back', () => trip.send('place.takeBack', { itemId, memberId: guests[0].id })],
  ['a removal', () => trip.remove(guests[0])],
  ['leaving', () => trip.run(guests[0], 'member.leave', {})],
  ['a change of package', () => trip.givePackage(null, guests[0])],
  [
    'a narrower audience',
    () =>
      trip.editItem(itemId, { audience: [...guests.slice(1), mira, tom].map(({ key }) => key) }),
  ],
  ['more places', () => trip.setPlaces(itemId, { places: 9 })],
])('%s moves the list up, and tells whoever got in', (_what, act) => {
  const outcome = act();
  expect(waiting()).toEqual(['Tom1']);
  expect(pushedTo(mira, outcome)).toMatchObject([{ title: 'You have a place: Garage tour' }]);
  expect([mira, tom].map(noticesFor)).toEqual([['You have a place: Garage tour'], []]);
});

test.each([
  ['declining', (ola) => trip.decline(ola)],
  [
    'a merge of two people who each had a place',
    (ola) => trip.send('member.merge', { memberId: guests[0].id, otherId: ola.id }),
  ],
])('%s moves the list up', (_what, act) => {
  const ola = trip.add('Ola');
  trip.givePackage(gold, ola);
  give(ola, true);
  promote(ola);
  trip.setPlaces(itemId, { places: 9 });
  expect(waiting()).toEqual(['Mira1', 'Tom2']);

  act(ola);
  expect([takeUp(), waiting()]).toEqual(['9 of 9 places · 1 waiting', ['Tom1']]);
});

test.each([
  ['the drop-out lands first', [dropOut, promote]],
  ['the promotion lands first', [promote, dropOut]],
  ['she is given the place that she already has', [dropOut, give]],
])('a guest drops out while an admin promotes Mira by hand, and %s', (_order, acts) => {
  const outcomes = acts.map((act) => act());
  expect([takeUp(), waiting()]).toEqual(['8 of 8 places · 1 waiting', ['Tom1']]);
  expect(trip.queueFor(itemId).filter((name) => name === 'Mira')).toHaveLength(1);
  expect(pushedTo(mira, ...outcomes)).toHaveLength(1);
  expect(noticesFor(mira)).toHaveLength(1);
});

test('a host keeps her place when only her guest cancels', () => {
  const laps = trip.addExperience({ places: 6, isClaimable: false }, { title: 'Hot laps' });
  const [host, guest] = guests;
  trip.send('place.give', {
    itemId: laps,
    memberIds: guests.slice(0, 6).map(({ id }) => id),
    mayWait: false,
  });
  trip.run(guest, 'place.giveUp', { itemId: laps });

  expect(describeTakeUp(trip.records, trip.records.experience[laps])).toBe('5 of 6 places');
  expect(claimOf(trip.records, laps, host.id).position).toBe(HAS_PLACE);
});

test('a substitute takes the place, and is told of it', () => {
  const sam = trip.join('Sam');
  trip.send('member.replace', { memberId: guests[0].id, substitute: sam.id });
  expect(waiting()).toEqual(['Mira1', 'Tom2']);
  expect(noticesFor(sam)).toEqual(['You have a place: Garage tour']);
});

test('someone who loses a place is told, unless they gave it up', () => {
  dropOut();
  trip.givePackage(null, guests[1]);
  expect(guests.slice(0, 2).map(noticesFor)).toEqual([
    [],
    ['You no longer have a place: Garage tour'],
  ]);
});

test('it is never over its limit', () => {
  expect(give().refusal).toBe('Garage tour has no places left');
  expect(trip.setPlaces(itemId, { places: 7 }).refusal).toBe(
    '8 people have a place. Take one back first.',
  );
  trip.claim(itemId, mira, guests[0]);
  expect([takeUp(), waiting()]).toEqual(['8 of 8 places · 2 waiting', ['Mira1', 'Tom2']]);
});

test('claims are refused from outside its packages, after closing, and where places are given', () => {
  const sam = trip.join('Sam');
  expect(trip.claim(itemId, sam).refusal).toBe('This is not open to you');
  expect(give(sam, true).refusal).toBe('Garage tour is not open to Sam');
  trip.givePackage(gold, sam);
  trip.now = june(4, '10:00');
  expect(trip.claim(itemId, sam).refusal).toBe('Claims have closed');
  trip.setPlaces(itemId, { isClaimable: false, closesBefore: 0 });
  expect(trip.claim(itemId, sam).refusal).toBe('The organisers give out these places');
});

test('the list still moves after closing, but not once it has begun', () => {
  trip.now = june(5, '09:59');
  dropOut();
  trip.now = june(5, '10:00');
  trip.remove(guests[1]);
  expect([takeUp(), waiting()]).toEqual(['7 of 8 places · 1 waiting', ['Tom1']]);
});

test('nobody is let in to what is cancelled, until it is back on', () => {
  trip.editItem(itemId, { state: 'cancelled' });
  expect(pushedTo(mira, dropOut())).toEqual([]);
  expect(pushedTo(mira, trip.editItem(itemId, { state: 'published' }))).toHaveLength(1);
});

test('a traveller gets the places left and their own position, and nobody’s id', () => {
  const seen = getVisibleRecords(trip.records.member[tom.id], trip.records);
  const about = JSON.stringify(pick(seen, ['item', 'experience', 'claim', 'notice']));

  expect([...guests, mira].filter(({ id }) => about.includes(id))).toEqual([]);
  expect(describePlacesFor(seen.member[tom.id], seen.item[itemId], seen, trip.now)).toBe(
    'You are 2nd on the waiting list',
  );
  const { documents } = dropOut();
  expect(JSON.stringify(trip.readableBy(mira, documents))).not.toMatch(
    new RegExp(`${guests[0].id}|${tom.id}`),
  );
});

test('a traveller’s own offline edit does not renumber the one claim that their phone holds', () => {
  const seen = getVisibleRecords(trip.records.member[tom.id], trip.records);
  const input = { id: tom.id, from: {}, to: { wishedType: 'single' } };
  const shown = decideOnPhone(
    seen,
    { id: newId(), name: 'room.setNeeds', input, madeAt: trip.now },
    tom.uid,
  );
  expect(claimOf(shown, itemId, tom.id).position).toBe(2);
});

test('only those with a place have it in their reminders, calendar and clashes', () => {
  const keysFor = ({ id }) => keysOf(trip.records.member[id], trip.records);
  const titles = (person) =>
    [ownItems(trip.records, keysFor(person)), remindersFor(trip.records, keysFor(person))].map(
      (all) => all.map(({ title }) => title).join(),
    );
  const brunch = { ...RACE, title: 'Brunch', type: 'meal', startAt: june(5, '10:00') };

  expect(titles(mira)).toEqual(['Race', 'Race']);
  expect(clashesOf(brunch, trip.records)).toMatchObject([{ people: 8 }]);
  expect(clashesOf({ ...brunch, audience: [mira.key] }, trip.records)).toEqual([]);
  dropOut();
  expect(titles(mira)).toEqual(['Race,Garage tour', 'Race,Garage tour']);
});

test('a count for it asks only those who have a place', () => {
  const { audience } = countChoices(trip.records, trip.now).find(
    ({ name }) => name === 'Garage tour',
  );
  expect(audience.sort()).toEqual(guests.map(({ key }) => key).sort());
});

test('a repeat on another day has the same limit, with every place free', () => {
  const { id } = trip.send('item.repeat', { itemId, days: ['2027-06-04'], pass: null });
  expect(describeTakeUp(trip.records, trip.records.experience[id])).toBe('0 of 8 places');
});

test('a duplicate has the same limit, with every place free', () => {
  const id = trip.addItem({ ...fieldsOf(trip.records.item[itemId]), copyOf: itemId });
  expect(describeTakeUp(trip.records, trip.records.experience[id])).toBe('0 of 8 places');
});

test('a closing day with no time is asked about, not ignored', () => {
  const item = trip.records.item[itemId];
  const form = experienceFormOf(wholeExperience(trip.records, item), item, MONACO.timeZone);
  const { error } = experienceFormSchema(item, MONACO.timeZone, trip.now).safeParse({
    ...form,
    closesBefore: { ...form.closesBefore, time: '' },
  });
  expect(refusalFor(error)).toEqual({ refusal: 'Choose a time', field: 'closesBefore' });
});
