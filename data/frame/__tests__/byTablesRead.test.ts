import { byTables } from '../byTables';
import { byTablesRead } from '../byTablesRead';
import { applyChanges, noRecords } from '../records';

test('a table that is read through an already cached `byTables` view is a dependency', () => {
  const getBedIds = byTables(['bed'], ({ bed }) => Object.keys(bed));
  const countBeds = byTablesRead((records) => getBedIds(records).length);
  getBedIds(noRecords);
  countBeds(noRecords);
  expect(countBeds(applyChanges(noRecords, { put: [{ kind: 'bed', id: 'a' }] }))).toBe(1);
});

test('further arguments are compared by value', () => {
  const computeView = jest.fn();
  const getView = byTablesRead(computeView);
  for (const ids of [['a'], ['a'], ['b']]) getView(noRecords, ids);
  expect(computeView.mock.calls.map(([, ids]) => ids)).toEqual([['a'], ['b']]);
});
