import { clone, isPlainObject } from 'es-toolkit';

export const HUGE = 100_000;

/** The value itself and everything inside it, each with its path. */
export const partsOf = (value, path = []) => [
  { path, value },
  ...Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([name, part]) =>
    partsOf(part, [...path, name]),
  ),
];

export function withPart(whole, [name, ...rest], part) {
  if (name === undefined) return part;
  return Object.assign(clone(whole), { [name]: withPart(whole[name], rest, part) });
}

export const wronglyTyped = (value) => (isPlainObject(value) ? true : { not: 'this' });

/** Gives nothing for a value that has no size. */
export function oversized(value) {
  if (typeof value === 'string') return value.padEnd(HUGE, value.trim() || 'a');
  if (typeof value === 'number') return 1e300;
  const [first] = Array.isArray(value) ? value : [];
  return first && Array(isPlainObject(first) ? HUGE / 20 : HUGE / 5).fill(first);
}
