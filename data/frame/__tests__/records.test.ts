import { applyChanges, listTable, noRecords } from '../records';

const createBeds = (...ids: string[]) => ids.map((id) => ({ kind: 'bed', id }));

const stored = applyChanges(noRecords, { put: createBeds('c', 'a', 'b') });
const changes = { put: createBeds('d', 'c'), remove: createBeds('a') };

test('`applyChanges` keeps a table in insertion order', () => {
  expect(listTable(applyChanges(stored, changes).bed)).toEqual(createBeds('c', 'b', 'd'));
});

test('`applyChanges` does not mutate the previous table', () => {
  applyChanges(stored, changes);
  expect(Object.values(stored.bed)).toEqual(createBeds('c', 'a', 'b'));
});
