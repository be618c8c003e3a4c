import { pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { deliveriesFor } from '../../frame/delivery';
import { getDocumentName } from '../../frame/paths';
import { listRecords } from '../../frame/records';
import { MINUTE } from '../../time/instant';
import { describeChase } from '../chasing';
import { isAsked, peopleCounted } from '../recipients';
import { missingFrom } from '../roll';
import { describeSighting } from '../whereabouts';
import { counting } from './counting';

const idsOf = (people) => people.map(({ id }) => id);

test('a count alerts and asks its audience, and nobody else', () => {
  const { trip, guests, opened, record } = counting(2);
  expect(opened.alerts).toMatchObject([{ memberIds: idsOf(guests), urgent: false }]);
  const asked = Object.values(trip.records.member).filter((member) =>
    isAsked(record(), member, trip.records),
  );
  expect(idsOf(asked)).toEqual(idsOf(guests));
});

test('people with no account are counted, but not its opener or anyone who declined', () => {
  const trip = pureTrip();
  const [tom, jonah, zoe] = [
    trip.join('Tom'),
    trip.add('Jonah'),
    trip.add('Zoe', { email: 'zoe@example.com' }),
  ];
  trip.decline(zoe);
  const { id } = trip.run(trip.owner, 'headcount.open', { label: 'Coach' });
  expect(idsOf(peopleCounted(trip.records.headcount[id], trip.records))).toEqual([
    tom.id,
    jonah.id,
  ]);
});

test('someone removed leaves an open count, answer and all', () => {
  const { trip, guests, say, tally } = counting(10);
  say('here', ...guests.slice(0, 7));
  say('away', guests[7]);
  expect(tally()).toBe('7 here, 1 away, 2 no answer');
  trip.remove(guests[0]);
  expect(tally()).toBe('6 here, 1 away, 2 no answer');
});

test('someone who answers and is ticked at two doors counts once', () => {
  const { mira, guests, say, mark, tally } = counting(3);
  say('here', guests[0]);
  mark(guests[0]);
  mark(guests[0], 'here', { by: mira });
  expect(tally()).toBe('1 here, 0 away, 2 no answer');
});

test('the later of a mark and an answer stands, whichever arrives first', () => {
  const {
    trip,
    mira,
    guests: [guest],
    say,
    mark,
    roll,
  } = counting(1);
  say('away', guest);
  mark(guest, 'here', { madeAt: trip.now - 1 });
  expect(roll()[0].sighting).toEqual({ presence: 'away', by: guest.id, at: trip.now });
  trip.now += 1;
  mark(guest, 'here', { by: mira });
  expect(roll()[0].sighting).toEqual({ presence: 'here', by: mira.id, at: trip.now });
  expect(describeSighting(roll()[0], trip.records.member, trip.owner.id)).toMatch(
    /^Ticked by Mira/,
  );
});

test('undoing a tick brings back an answer, and spares another admin’s tick', () => {
  const { trip, mira, guests, run, say, mark, tally } = counting(3);
  say('away', guests[0]);
  mark(guests[1], 'here', { by: mira });
  trip.now += 1;
  for (const guest of guests) mark(guest);
  expect(tally()).toBe('3 here, 0 away, 0 no answer');
  for (const { id } of guests)
    run('headcount.unmark', { memberId: id, presence: 'here', by: trip.owner.id });
  expect(tally()).toBe('1 here, 1 away, 1 no answer');
});

test('an excuse needs a reason, and takes someone off the missing', () => {
  const { guests, run, roll, tally } = counting(2);
  const excuse = (reason) =>
    run('headcount.mark', { memberId: guests[0].id, presence: 'excused', reason });
  expect(excuse(' ')).toEqual({ refusal: 'Say why they are excused', field: 'reason' });
  excuse('Unwell');
  expect(tally()).toBe('0 here, 0 away, 1 no answer, 1 excused');
  expect(idsOf(missingFrom(roll()))).toEqual([guests[1].id]);
});

test('a roll call reaches no traveller until they are asked, and then spares those ticked', () => {
  const { trip, guests, opened, run, mark } = counting(2, 'headcount.callRoll');
  expect([...opened.alerts, ...trip.readableBy(guests[0], opened.documents)]).toEqual([]);
  mark(guests[0]);
  const asked = run('headcount.ask');
  expect(asked.alerts).toMatchObject([{ memberIds: [guests[1].id] }]);
  expect(trip.readableBy(guests[1], asked.documents)).toHaveLength(1);
  expect(run('headcount.ask').alerts).toEqual([]);
});

test('a traveller gets nothing of a count but its card', () => {
  const { trip, guests, run, mark, result } = counting(2);
  const before = trip.readableBy(guests[0], listRecords(trip.records)).map(getDocumentName);
  mark(guests[0]);
  const { documents } = mark(guests[1], 'away');
  run('headcount.chase', {}, { facts: [[], []] });
  run('headcount.close');
  result();
  expect(trip.readableBy(guests[0], documents)).toEqual([]);
  expect(trip.readableBy(guests[0], listRecords(trip.records)).map(getDocumentName)).toEqual(
    before,
  );
});

test.each([
  [true, 'Sent by push to 2 people', 'push'],
  [false, 'Sent by e-mail to 2 people', 'mail'],
])(
  'a chase reaches only the missing, and says how (push provider: %s)',
  (hasPush, words, channel) => {
    const { trip, guests, headcountId, run, say, mark, answers } = counting(4);
    say('here', guests[0]);
    mark(guests[1]);
    say('away', guests[2]);
    const pushable = hasPush ? guests.map(({ uid }) => uid) : [];
    const { alerts } = run('headcount.chase', {}, { facts: [answers(), pushable] });
    expect(alerts).toMatchObject([{ memberIds: idsOf(guests.slice(2)) }]);
    expect(deliveriesFor(alerts[0], trip.records).at(-1).channel).toBe(channel);
    expect(describeChase(trip.records.chase[headcountId])).toBe(words);
    expect(guests.map((guest) => trip.readableBy(guest, trip.records.notice).length)).toEqual([
      0, 0, 1, 1,
    ]);
  },
);

test('a count needs a label and someone to count, and only a real one can be closed', () => {
  const { opened, run } = counting(0);
  expect(opened.refusal).toBe('There is nobody to count yet');
  expect(run('headcount.open', { label: ' ' }).field).toBe('label');
  expect(run('headcount.close', { headcountId: newId() }).refusal).toContain('not on this trip');
});

test.each([
  ['another admin, 40 minutes later', 50, 'mira', 1],
  ['another admin, when the first was hours early', 180, 'mira', 2],
  ['the same admin, 40 minutes later', 50, 'owner', 2],
])('a second roll call for an item, by %s', (_, minutesEarly, second, counts) => {
  const trip = pureTrip();
  const admins = { owner: trip.owner, mira: trip.join('Mira', 'coadmin') };
  const itemId = trip.addItem();
  const { title: label, startAt } = trip.records.item[itemId];
  for (const [admin, minutes] of [
    [trip.owner, minutesEarly],
    [admins[second], 10],
  ]) {
    trip.now = startAt - minutes * MINUTE;
    trip.run(admin, 'headcount.callRoll', { id: newId(), label });
  }
  expect(Object.keys(trip.records.headcount)).toHaveLength(counts);
});
