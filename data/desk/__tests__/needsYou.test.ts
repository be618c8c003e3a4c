import { intersection } from 'es-toolkit';

import { flown, flyingTrip, when } from '@/test/support/flights';
import { hospitalityTrip } from '@/test/support/hospitalityTrip';
import { lodgedTrip } from '@/test/support/lodgedTrip';
import { pureTrip } from '@/test/support/pureTrip';
import { at, june, newId } from '@/test/support/samples';

import { imprintOf } from '../../lists/sent/imprint';
import { tripLists } from '../../lists/tables/lists';
import { DAY, HOUR, MINUTE } from '../../time/instant';
import { findIn } from '../find';
import { firstStepsFor } from '../firstSteps';
import { concernsOf, needsYou } from '../needsYou';
import { refTo, takerOf } from '../stances';
import { unreadToNote } from '../unread';

const rowsOf = ({ records, now }, at = now) => concernsOf(records, at);
const titlesOf = (...asked) => rowsOf(...asked).map(({ title }) => title);

test('a trip that uses no hotel, flights or seats hears nothing of them', () => {
  const trip = pureTrip();
  trip.join('Tom');
  trip.addItem();
  expect(titlesOf(trip)).toEqual([]);
});

test('like things are one row, which opens its fix with them chosen and goes once mended', () => {
  const trip = lodgedTrip();
  const [tom, ola] = [trip.join('Tom'), trip.join('Ola')];
  trip.addHotel('Annexe');
  expect(rowsOf(trip)).toMatchObject([
    { title: '3 people have no room', remedies: [{ label: 'Add rooms' }] },
  ]);

  trip.addRooms('101-102');
  trip.putInRoom('101', trip.owner);
  expect(rowsOf(trip).map(({ remedies }) => remedies[0].to)).toEqual([
    { screen: 'FillRooms', hotelId: trip.hotelId, people: [ola.id, tom.id].join() },
  ]);
  trip.putInRoom('102', tom, ola);
  expect(titlesOf(trip)).toEqual([]);
});

test('what is months away, or over, is left unsaid', () => {
  const trip = lodgedTrip();
  trip.addItem({ timing: 'pencilled' });
  expect(titlesOf(trip)).toEqual(['1 person has no room', '1 time is not confirmed']);
  expect(titlesOf(trip, at('2027-03-01'))).toEqual([]);
  expect(titlesOf(trip, june(9, '09:00'))).toEqual([]);
});

test('a cancelled flight comes first, and a late one only if it breaks something', () => {
  const trip = flyingTrip();
  const tom = trip.join('Tom');
  trip.addLeg('BA342', [trip.owner], flown('LHR NCE', '3 08:00', '3 10:00'));
  trip.planTransfers('arrival');
  expect(titlesOf(trip)).toEqual(['1 person has no flight in']);
  trip.addLeg('LH1058', [tom], flown('FRA NCE', '3 07:00', '3 09:00'));
  trip.type('LH1058', { estArr: when('3 10:00') });
  expect(titlesOf(trip)).toEqual(['1 arrival has no transfer']);

  trip.type('BA342', { estArr: when('3 12:00') });
  expect(titlesOf(trip)).toEqual(['1 arrival has no transfer', 'BA 342 is 2 h late']);
  trip.type('BA342', { status: 'cancelled' });
  expect(titlesOf(trip)).toEqual(['BA 342 cancelled · 1 to rebook', '1 arrival has no transfer']);
});

test('a clash is listed once, and leads to the item that is not the fixture', () => {
  const trip = pureTrip();
  trip.addItem();
  const itemId = trip.addItem({
    title: 'Lunch',
    type: 'meal',
    startAt: june(6, '14:00'),
    endAt: june(6, '16:00'),
  });
  expect(rowsOf(trip)).toMatchObject([
    { title: '1 clash in the itinerary', remedies: [{ cases: [{ to: { itemId } }] }] },
  ]);
  expect(titlesOf(trip, june(6, '17:00'))).toEqual([]);
});

test('a flight home that leaves during the fixture is raised for its own people', () => {
  const trip = flyingTrip();
  trip.addItem();
  trip.addLeg('BA343', [trip.owner], flown('NCE LHR', '6 16:00', '6 18:00'), {
    direction: 'home',
    date: '2027-06-06',
  });
  expect(rowsOf(trip)).toMatchObject([
    { remedies: [{ cases: [{ to: { screen: 'Rebook', memberIds: [trip.owner.id] } }] }] },
  ]);
});

test('a code is raised in its last two days, and not once it has gone', () => {
  const trip = pureTrip({ startDate: '2027-06-06' });
  const titlesOn = (days) => titlesOf(trip, trip.now + days * DAY);
  expect([11, 13, 15].map(titlesOn)).toEqual([[], ['The invite code is about to expire'], []]);
});

test('someone missing from a closed count is raised until they are ticked off', () => {
  const trip = flyingTrip();
  const tom = trip.join('Tom');
  const { id: headcountId } = trip.send('headcount.open', { label: 'Coach' });
  expect(titlesOf(trip)).toEqual(['A count is still open']);
  trip.send('headcount.close', { headcountId });
  trip.issue(undefined, 'headcount.storeResult', { headcountId }, { facts: [] });
  expect(titlesOf(trip)).toEqual(['A count closed with 1 person missing']);
  trip.send('headcount.mark', { headcountId, memberId: tom.id, presence: 'here' });
  expect(titlesOf(trip)).toEqual([]);
});

describe('an open roll call', () => {
  function startRollCall() {
    const trip = flyingTrip();
    const tom = trip.join('Tom');
    const headcountId = newId();
    trip.send('headcount.callRoll', { label: 'Coach', id: headcountId });
    return { trip, tom, headcountId };
  }

  test('reports the number of people missing', () => {
    const { trip } = startRollCall();
    expect(titlesOf(trip)).toEqual(['1 person is missing from a count']);
  });

  test('is due immediately when `now` is rounded down to the minute', () => {
    const { trip } = startRollCall();
    const roundedNow = trip.now - MINUTE / 2;
    expect(rowsOf(trip, roundedNow)[0].bitesAt).toBe(roundedNow);
  });

  test('has no row once everyone is marked as here', () => {
    const { trip, tom, headcountId } = startRollCall();
    trip.send('headcount.mark', { headcountId, memberId: tom.id, presence: 'here' });
    expect(titlesOf(trip)).toEqual([]);
  });
});

test('a roll call’s missing are raised before the server has filed it', () => {
  const trip = flyingTrip();
  trip.join('Tom');
  trip.send('headcount.callRoll', { label: 'Coach', id: newId() });
  trip.send('headcount.close', { headcountId: Object.keys(trip.records.headcount)[0] });
  expect(titlesOf(trip)).toEqual(['A count closed with 1 person missing']);
});

test('the server notes who has not read urgent news, less and less often, and then stops', () => {
  const trip = flyingTrip();
  trip.join('Tom');
  trip.send('announcement.post', { body: 'Gate B', urgent: true });
  expect(titlesOf(trip)).toEqual([]);

  const [postedAt, looks] = [trip.now, []];
  for (let due; (due = unreadToNote(trip.records)[0]);) {
    trip.now = due.dueAt;
    trip.issue(undefined, 'unread.note', {}, { facts: [] });
    looks.push((trip.now - postedAt) / MINUTE);
    if (looks.length === 1) expect(titlesOf(trip)).toEqual(['1 person has not read urgent news']);
  }
  expect(looks).toEqual([10, 20, 40, 80, 160, 320, 640, 1280]);
  expect(titlesOf(trip)).toEqual([]);
});

test('an answer is raised only once it is overdue', () => {
  const trip = flyingTrip();
  trip.send('question.ask', {
    text: 'Shirt size?',
    form: 'text',
    choices: '',
    audience: ['all'],
    dueOn: '2027-05-22',
  });
  expect(titlesOf(trip)).toEqual([]);
  expect(titlesOf(trip, trip.now + 3 * DAY)).toEqual(['1 person is late with answers']);
});

test('the hotel’s list is raised from a change until it is sent again', () => {
  const trip = lodgedTrip();
  function sendList() {
    const { id, table } = tripLists(trip.records)[0];
    trip.send('list.markSent', { id, ...imprintOf(table(), trip.records) });
  }
  trip.addRooms('101-102');
  trip.putInRoom('101', trip.owner);
  sendList();
  trip.putInRoom('102', trip.owner);
  expect(titlesOf(trip)).toEqual(['The rooming list that you sent is out of date']);
  expect(
    trip.send('concern.take', { ...refTo(rowsOf(trip)[0]), fromId: null }).refusal,
  ).toBeUndefined();
  sendList();
  expect(titlesOf(trip)).toEqual([]);
});

test('a guest who waits for approval is raised for that, and for a pass only once approved', () => {
  const trip = hospitalityTrip();
  const tom = trip.join('Tom');
  trip.send('hotel.delete', { id: trip.hotelId });
  trip.editItem(trip.raceId, { audience: [tom.key] });
  trip.send('booking.edit', {
    from: {},
    to: { clientType: 'corporate', organisation: 'Northgate' },
  });
  trip.send('affiliation.edit', { id: tom.id, from: {}, to: { isOfficial: true } });
  trip.hold({ seats: 'Row A, seats 1-2' });
  expect(titlesOf(trip)).toEqual(['1 guest needs approval']);
  trip.send('register.approve', {
    memberId: tom.id,
    approver: 'Legal',
    reason: 'Cleared',
    value: 0,
  });
  expect(titlesOf(trip)).toEqual(['1 person has no pass']);
});

test('a snooze is one admin’s own, and ends at its time or when the row gets worse', () => {
  const trip = lodgedTrip();
  const mira = trip.join('Mira', 'coadmin');
  const awakeFor = ({ id }, later = 0) => needsYou(trip.records, id, trip.now + later).awake.length;
  trip.send('concern.snooze', { ...refTo(rowsOf(trip)[0]), until: trip.now + HOUR });
  expect([awakeFor(trip.owner), awakeFor(mira), awakeFor(trip.owner, HOUR)]).toEqual([0, 1, 1]);
  trip.join('Tom');
  expect(awakeFor(trip.owner)).toBe(1);
});

test('of two admins who take a row unawares the first has it, and travellers see neither', () => {
  const trip = lodgedTrip();
  const [mira, tom] = [trip.join('Mira', 'coadmin'), trip.join('Tom')];
  const row = refTo(rowsOf(trip)[0]);
  trip.run(mira, 'concern.take', { ...row, fromId: null });
  expect(trip.send('concern.take', { ...row, fromId: null })).toEqual({
    refusal: 'Mira took this first',
  });
  expect(trip.readableBy(tom, trip.records.taking)).toEqual([]);

  trip.send('concern.take', { ...row, fromId: mira.id });
  expect(takerOf(trip.records, row).name).toBe('Niamh');
  expect(takerOf(trip.records, { ...row, causeIds: [newId()] })).toBeUndefined();
});

test('a tick of a headcount works out neither the rows nor Find again', () => {
  const trip = lodgedTrip();
  const tom = trip.join('Tom');
  const { id: headcountId } = trip.send('headcount.open', { label: 'Coach' });
  const views = () => [...rowsOf(trip), findIn(trip.records, '')[0].found];
  const before = views();
  trip.send('headcount.mark', { headcountId, memberId: tom.id, presence: 'here' });
  expect(intersection(views(), before)).toHaveLength(3);
});

test('first steps stand until there is both a plan and a group', () => {
  const trip = pureTrip();
  const done = () =>
    firstStepsFor(trip.records, trip.owner.id, trip.now).map(({ isDone }) => isDone);
  trip.addItem();
  expect(done()).toEqual([true, false, false]);
  trip.join('Tom');
  expect(done()).toEqual([]);
});
