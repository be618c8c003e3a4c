import { range } from 'es-toolkit';

import { pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { admit } from '../../frame/admit';
import { listRecords, applyChanges } from '../../frame/records';
import { getVisibleRecords } from '../../people/viewAs';
import { HOUR, MINUTE } from '../../time/instant';
import { lastCountedAt } from '../lastCounted';
import { resultsToStore } from '../resultCommand';
import { counting } from './counting';

test('a result is stored once, and leaves out whoever joins afterwards', () => {
  const { trip, guests, run, say, mark, result } = counting(3);
  say('here', guests[0]);
  mark(guests[1]);
  const { documents } = run('headcount.close');
  expect(trip.readableBy(trip.owner, documents)).toMatchObject([{ closedAt: trip.now }]);
  expect(result()).toBe('2 here, 0 away, 1 no answer');
  expect(trip.records.marks).toEqual({});

  trip.now += 1;
  trip.join('Latecomer');
  expect([...run('headcount.close').documents, ...resultsToStore(trip.records)]).toEqual([]);
});

test('a closed count takes a tick or an undo made before it closed, and no later one', () => {
  const { trip, mira, guests, run, mark, result } = counting(3);
  const offline = { by: mira, madeAt: trip.now };
  mark(guests[0], 'here', offline);
  trip.now += MINUTE;
  run('headcount.close');
  expect(result()).toBe('1 here, 0 away, 2 no answer');

  trip.now += HOUR;
  mark(guests[1], 'here', offline);
  expect(mark(guests[2])).toEqual({ refusal: 'That count had already closed' });
  expect(result()).toBe('2 here, 0 away, 1 no answer');
  run('headcount.unmark', { memberId: guests[0].id, presence: 'here', by: mira.id }, offline);
  expect(result()).toBe('1 here, 0 away, 2 no answer');
  expect(resultsToStore(trip.records)).toEqual([]);
  expect([...lastCountedAt(trip.records, [])]).toEqual([[guests[1].id, offline.madeAt]]);
});

test('nothing of a closed count names someone who is removed', () => {
  const { trip, guests, run, mark, result } = counting(2);
  mark(guests[0]);
  run('headcount.close');
  result();
  trip.remove(...guests);
  expect(JSON.stringify(trip.records)).not.toMatch(new RegExp(`${guests[0].id}|${guests[1].id}`));
});

test('40 closed roll calls of 500 add under 100 KB to an admin’s copy', () => {
  const trip = pureTrip();
  const people = range(499).map((number) => ({
    kind: 'member',
    id: newId(),
    uid: null,
    name: `Guest ${number}`,
    role: 'traveller',
    rsvp: 'invited',
  }));
  let records = applyChanges(trip.records, { put: people });
  const sizeOfCopy = () =>
    JSON.stringify(listRecords(getVisibleRecords(records.member[trip.owner.id], records))).length;
  const before = sizeOfCopy();
  function run(name, input) {
    const admitted = admit(
      records,
      { id: newId(), name, input, madeAt: trip.now },
      { uid: trip.owner.uid, isServer: true },
    );
    records = applyChanges(records, admitted.decide({ now: trip.now, seq: 1, facts: [] }));
  }

  for (const headcountId of range(40).map(newId)) {
    run('headcount.callRoll', { id: headcountId, label: 'Coach' });
    const sightings = [{ presence: 'here', by: trip.owner.id, at: trip.now }];
    const marks = people
      .slice(25)
      .map(({ id }) => ({ kind: 'marks', id, headcountId, memberId: id, sightings }));
    records = applyChanges(records, { put: marks });
    run('headcount.close', { headcountId });
    run('headcount.storeResult', { headcountId });
  }

  expect(Object.values(records.headcountResult).map(({ tally }) => tally.here)).toEqual(
    Array(40).fill(474),
  );
  expect(sizeOfCopy() - before).toBeLessThan(100_000);
});
