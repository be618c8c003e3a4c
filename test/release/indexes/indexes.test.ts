import { mapValues } from 'es-toolkit';

import indexConfig from '@/firestore.indexes.json';

import { findClausesByFile } from './findClauses';
import { hasIndex } from './hasIndex';
import { QUERIES_BY_FILE } from './queries';

// The Firestore emulator serves any query, whereas production rejects one that has no index.

test('QUERIES_BY_FILE lists every query clause in the source', () => {
  expect(findClausesByFile()).toEqual(mapValues(QUERIES_BY_FILE, ({ clauses }) => clauses));
});

describe.each(Object.entries(QUERIES_BY_FILE))('%s', (_filePath, { queries }) => {
  test.each(queries)('has an index for %j', (query) => {
    expect(hasIndex(indexConfig, query)).toBe(true);
  });
});

test.each([
  ['a field that a wildcard override exempts', { collectionId: 'records', where: { kind: '==' } }],
  ['a missing composite index', { collectionId: 'pings', where: { memberId: '==', at: '>' } }],
  [
    'a collection group with only automatic indexes',
    { collectionId: 'answers', isCollectionGroup: true, where: { memberId: '==' } },
  ],
  [
    'an unindexed sort direction',
    { collectionId: 'deliveries', where: {}, orderBy: { field: 'dueAt', direction: 'desc' } },
  ],
])('hasIndex is false for %s', (_description, query) => {
  expect(hasIndex(indexConfig, query)).toBe(false);
});
