import { range } from 'es-toolkit';

import { timedWork } from '@/data/frame/timedWork';
import { pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { isAsked, recipientsOf } from '../recipients';
import { countedIn, describeTally, rollOf, tallyOf } from '../roll';

function countOf(size) {
  const trip = pureTrip();
  const guests = range(size).map((number) => trip.join(`Guest${number}`));
  const run = (name, input) => trip.run(trip.owner, name, input);
  const opened = run('headcount.open', { label: 'Coach' });
  const headcount = () => trip.records.headcount[opened.id];
  const tally = (answers) =>
    describeTally(tallyOf(rollOf(recipientsOf(headcount(), trip.records), answers)));
  return { trip, guests, run, opened, headcount, tally };
}

const say = (answer, ...members) => members.map(({ id }) => ({ memberId: id, answer }));

test('a count alerts and asks everyone but its author', () => {
  const { trip, guests, opened, headcount } = countOf(2);
  expect(opened.alerts).toMatchObject([{ memberIds: guests.map(({ id }) => id), urgent: false }]);
  const asked = Object.values(trip.records.member).map((member) =>
    isAsked(headcount(), member, trip.records),
  );
  expect(asked).toEqual([false, true, true]);
});

test('someone removed leaves an open count, answer and all', () => {
  const { guests, run, tally } = countOf(10);
  const answers = [...say('here', ...guests.slice(0, 7)), ...say('away', guests[7])];
  expect(tally(answers)).toBe('7 here, 1 away, 2 no answer');
  run('member.remove', { memberId: guests[0].id });
  expect(tally(answers)).toBe('6 here, 1 away, 2 no answer');
});

test('someone marked here three times counts once', () => {
  const { guests, tally } = countOf(3);
  expect(tally(say('here', guests[0], guests[0], guests[0]))).toBe('1 here, 0 away, 2 no answer');
});

test('closing shuts a count first, and its result is then stored once and for all', () => {
  const { trip, guests, run, opened } = countOf(3);
  const input = { headcountId: opened.id };
  const answers = say('here', guests[0], guests[1]);
  const owed = () => timedWork(trip.records).filter(({ dueAt }) => dueAt <= trip.now);

  expect(run('headcount.close', input).documents).toMatchObject([{ closedAt: trip.now }]);
  expect(owed()).toMatchObject([{ name: 'headcount.storeResult', input }]);
  const store = () => trip.issue(undefined, 'headcount.storeResult', input, { facts: answers });
  const [result] = store().documents;
  expect(result).toMatchObject({ tally: { here: 2, away: 0, noAnswer: 1 }, readers: ['admins'] });

  trip.now += 1;
  trip.join('Latecomer');
  expect([...run('headcount.close', input).documents, ...store().documents, ...owed()]).toEqual([]);
  expect(countedIn(result, answers, trip.records.member)).toHaveLength(3);
});

test('a count needs a label and someone to count, and only a real one can be closed', () => {
  const { opened, run } = countOf(0);
  expect(opened.refusal).toBe('There is nobody to count yet');
  expect(run('headcount.open', { label: ' ' }).field).toBe('label');
  expect(run('headcount.close', { headcountId: newId() }).refusal).toContain('not on this trip');
});
