import { byTables } from '../byTables';
import { applyChanges, noRecords } from '../records';

test('looking back and forth between a trip before and after a change works each view out once', () => {
  const work = jest.fn(({ bed }) => Object.keys(bed));
  const view = byTables(['room', 'bed'], work);
  const after = applyChanges(noRecords, { put: [{ kind: 'bed', id: 'a' }] });
  expect([noRecords, after, noRecords, after].map(view)).toEqual([[], ['a'], [], ['a']]);
  expect(work).toHaveBeenCalledTimes(2);
});
