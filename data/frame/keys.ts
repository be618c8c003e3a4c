import { z } from 'zod';

/** A member holds keys, and a record lists the keys that may read it. */
export type Key = 'all' | 'admins' | `member:${string}` | `group:${string}` | `package:${string}`;

export const EVERYONE: Key = 'all';
export const ADMINS: Key = 'admins';

export const memberKey = (memberId: string): Key => `member:${memberId}`;
export const groupKey = (groupId: string): Key => `group:${groupId}`;

export const packageKey = (packageId: string): Key => `package:${packageId}`;

export const isMemberKey = (key: Key): boolean => key.startsWith('member:');

export const keySchema = z.custom<Key>(
  (value) =>
    typeof value === 'string' &&
    /^(all|admins|(member|group|package):[0-9a-f-]{1,64})$/.test(value),
);

/** Compares in order. It runs for every record, where `isEqual` is several times slower. */
export const hasSameKeys = (a: readonly Key[], b: readonly Key[]): boolean =>
  a.length === b.length && a.every((key, index) => key === b[index]);

export const opens = (keys: readonly Key[], readers: readonly Key[]): boolean =>
  keys.some((key) => readers.includes(key));
