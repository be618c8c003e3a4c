import { isEqual, partition, uniq } from 'es-toolkit';

import type { QueryShape } from './queries';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

/** Firestore needs the equality fields first, then the ordered and range fields. */
function getIndexFields({ where, orderBy }: QueryShape) {
  const [equalityFields, rangeFields] = partition(Object.keys(where), (field) =>
    EQUALITY_OPERATORS.includes(where[field]),
  );
  const orderedFields = orderBy ? [orderBy.field] : [];

  return uniq([...equalityFields, ...orderedFields, ...rangeFields]).map((fieldPath) => {
    if (where[fieldPath]?.startsWith('array-contains'))
      return { fieldPath, arrayConfig: 'CONTAINS' };
    const isDescending = orderBy?.field === fieldPath && orderBy.direction === 'desc';
    return { fieldPath, order: isDescending ? 'DESCENDING' : 'ASCENDING' };
  });
}

/** A field inherits the override of its parent map, and finally the collection's `*` override. */
function findFieldOverride(overrides, fieldPath: string) {
  const override = overrides.find((candidate) => candidate.fieldPath === fieldPath);
  if (override || fieldPath === '*') return override;
  const parentPath = fieldPath.split('.').slice(0, -1).join('.');
  return findFieldOverride(overrides, parentPath || '*');
}

/** Whether Firestore can serve `query` under `config`, the contents of an indexes file. */
export function hasIndex(config, query: QueryShape): boolean {
  const collectionGroup = query.collectionId;
  const queryScope = query.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const fields = getIndexFields(query);
  if (fields.length > 1) {
    return config.indexes.some((index) => isEqual(index, { collectionGroup, queryScope, fields }));
  }

  const { fieldPath, ...indexMode } = fields[0];
  const overrides = config.fieldOverrides.filter(
    (override) => override.collectionGroup === collectionGroup,
  );
  const override = findFieldOverride(overrides, fieldPath);
  // Automatic single-field indexes have collection scope only.
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => isEqual(index, { ...indexMode, queryScope }));
}
