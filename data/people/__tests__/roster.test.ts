import { listRecords } from '@/data/frame/records';
import { pureTrip } from '@/test/support/pureTrip';

import { describeNotice } from '../../notices/describe';
import { byName } from '../members';
import { describeRemoval } from '../removal';

let trip, mira, tom;
beforeEach(() => {
  trip = pureTrip();
  [mira, tom] = [trip.join('Mira', 'coadmin'), trip.join('Tom')];
});

const setRole = ({ id }, role) => trip.run(mira, 'member.setRole', { memberId: id, role });
const remove = ({ id }) => trip.run(mira, 'member.remove', { memberIds: [id] });

test('someone promoted twice is told once', () => {
  setRole(tom, 'coadmin');
  setRole(tom, 'coadmin');
  const notices = trip.readableBy(tom, trip.records.notice);
  expect(notices.map((notice) => describeNotice(notice, trip.records).title)).toEqual([
    'You are now a co-admin',
  ]);
});

test('the owner cannot be demoted, removed or joined by another', () => {
  expect(setRole(trip.owner, 'traveller').refusal).toBe('The owner’s role cannot be changed');
  expect(remove(trip.owner).refusal).toBe('The owner cannot be removed');
  expect(setRole(mira, 'owner').field).toBe('role');
});

test('a removal takes away access, and takes the member out of every record, as previewed', () => {
  const itemId = trip.addItem({ audience: [mira.key, tom.key] });
  setRole(tom, 'coadmin');
  expect(describeRemoval(trip.records, [trip.records.member[tom.id]])).toContain(
    '1 itinerary item',
  );

  expect(remove(tom).access).toEqual([{ uid: 'tom', access: undefined }]);
  expect(trip.records.item[itemId].audience).toEqual([mira.key]);
  expect(JSON.stringify(listRecords(trip.records))).not.toContain(tom.id);
});

test('someone who has gone can be removed again, but not promoted', () => {
  remove(tom);
  expect(remove(tom).documents).toEqual([]);
  expect(setRole(tom, 'coadmin').refusal).toBe('That person is no longer on this trip');
});

test('names sort without regard to case or accents', () => {
  ['Émile', 'de Vries'].forEach((name) => trip.join(name));
  const names = byName(Object.values(trip.records.member)).map(({ name }) => name);
  expect(names).toEqual(['de Vries', 'Émile', 'Mira', 'Niamh', 'Tom']);
});
