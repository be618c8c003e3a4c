import { groupBy } from 'es-toolkit';

/** Groups `values` by key, in order of each key's first occurrence. */
export const groupInOrder = <T>(values: T[], getKey: (value: T) => string): [T, ...T[]][] =>
  // Without the prefix, an object would sort its integer keys, such as room numbers.
  Object.values(groupBy(values, (value) => `key ${getKey(value)}`)) as [T, ...T[]][];
