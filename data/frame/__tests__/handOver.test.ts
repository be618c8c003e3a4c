import { omit } from 'es-toolkit';

import { pureTrip } from '@/test/support/pureTrip';
import { newId } from '@/test/support/samples';

import { freeing, merging, removing, replacing } from '../handOver';
import { listRecords, applyChanges } from '../records';

const [COACH, TABLE] = [newId(), newId()];

function scene() {
  const trip = pureTrip();
  const [mira, tom] = [trip.join('Mira', 'coadmin'), trip.join('Tom')];
  const itemId = trip.addItem({ audience: [mira.key] });
  const records = applyChanges(trip.records, {
    put: [
      { kind: 'placing', id: mira.id, groupIds: [COACH] },
      { kind: 'placing', id: tom.id, groupIds: [TABLE] },
      { kind: 'stay', id: mira.id, dietary: 'Vegan' },
      { kind: 'stay', id: tom.id, dietary: '' },
      { kind: 'emergency', id: mira.id, name: 'Jo', phoneE164: '+442079460001' },
      { kind: 'emergency', id: tom.id, name: 'Sam', phoneE164: '' },
    ],
  });
  const after = (step, ...people) => applyChanges(records, step(records, ...people));
  return { mira, tom, itemId, after };
}

test('nothing names someone who is removed', () => {
  const { mira, tom, itemId, after } = scene();
  const left = after(removing, [mira.id, tom.id]);
  expect(left.item[itemId].audience).toEqual([]);
  const stored = JSON.stringify(listRecords(left).map((record) => omit(record, ['readers'])));
  expect(stored).not.toMatch(new RegExp(`${mira.id}|${tom.id}`));
});

test('someone who declines keeps their details and gives up their places', () => {
  const { mira, itemId, after } = scene();
  const left = after(freeing, [mira.id]);
  expect(left.stay[mira.id].dietary).toBe('Vegan');
  expect(left.placing[mira.id]).toBeUndefined();
  expect(left.item[itemId].audience).toEqual([]);
});

test('a merge fills blanks and passes places, but no role and no half of an emergency contact', () => {
  const { mira, tom, itemId, after } = scene();
  const left = after(merging, mira.id, tom.id);
  expect(left.member[mira.id]).toBeUndefined();
  expect(left.member[tom.id]).toMatchObject({ uid: tom.uid, role: 'traveller' });
  expect(left.contact[tom.id].email).toBe(tom.email);
  expect(left.stay[tom.id].dietary).toBe('Vegan');
  expect(left.emergency[tom.id]).toMatchObject({ name: 'Sam', phoneE164: '' });
  expect(left.placing[tom.id].groupIds).toEqual([TABLE, COACH]);
  expect(left.item[itemId].audience).toEqual([tom.key]);
});

test('a substitute gets the places and none of the details', () => {
  const { mira, tom, itemId, after } = scene();
  const left = after(replacing, mira.id, tom.id);
  expect(left.member[mira.id]).toBeUndefined();
  expect(left.member[tom.id].role).toBe('traveller');
  expect(left.stay[tom.id].dietary).toBe('');
  expect(left.notice).toEqual({});
  expect(left.placing[tom.id].groupIds).toEqual([TABLE, COACH]);
  expect(left.item[itemId].audience).toEqual([tom.key]);
});

test('a kind of record that only a newer server knows is skipped', () => {
  const trip = pureTrip();
  const { id } = trip.add('Kit');
  const records = applyChanges(trip.records, { put: [{ kind: 'voucher', id }] });
  expect(freeing(records, [id])).toEqual(freeing(trip.records, [id]));
});
