import { isEqual, uniq } from 'es-toolkit';

import { type Key, memberKey } from './keys';
import type { TripRecords } from './records';

/**
 * What something is to a person, which decides where it goes when they do. A detail is about them,
 * a booking is in their name, and a place could be taken by someone else.
 */
export type Tie = 'detail' | 'booking' | 'place';

/** For each member who is going, who takes over from them, if anyone does. */
export type Heirs = ReadonlyMap<string, string | null>;

/** One spot where a kind of record refers to people. */
export type Mention<R> = {
  tie: Tie;
  /** Gives the very same record if it names nobody who is going, and null if it goes with them. */
  pass(record: R, heirs: Heirs, records: TripRecords): R | null;
  /** For an audience, which can also name a group. Gives the very same record if nothing changes. */
  withAudience?(record: R, change: (audience: Key[]) => Key[]): R;
};

type FieldHolding<R, Value> = { [Name in keyof R]: R[Name] extends Value ? Name : never }[keyof R];

const findHeir = (entry: string, prefix: string, heirs: Heirs): string | null | undefined =>
  entry.startsWith(prefix) ? heirs.get(entry.slice(prefix.length)) : undefined;

/** A set of member ids, each written after `prefix`. */
export const inList = <R>(field: FieldHolding<R, string[]>, tie: Tie, prefix = ''): Mention<R> => ({
  tie,
  pass(record, heirs) {
    const before = record[field] as string[];
    if (before.every((entry) => findHeir(entry, prefix, heirs) === undefined)) return record;
    const after = before.flatMap((entry) => {
      const heir = findHeir(entry, prefix, heirs);
      if (heir === undefined) return entry;
      return heir === null ? [] : prefix + heir;
    });
    return isEqual(before, after) ? record : { ...record, [field]: uniq(after) };
  },
});

export const inAudience = <R>(field: FieldHolding<R, string[]>, tie: Tie): Mention<R> => ({
  ...inList(field, tie, memberKey('')),
  withAudience(record, change) {
    const audience = change(record[field] as Key[]);
    return audience === record[field] ? record : { ...record, [field]: audience };
  },
});

/** The id of the member whom the whole record is for. */
export const belongsTo = <R>(field: FieldHolding<R, string>, tie: Tie): Mention<R> => ({
  tie,
  pass(record, heirs) {
    const heir = heirs.get(record[field] as string);
    if (heir === undefined) return record;
    return heir === null ? null : { ...record, [field]: heir };
  },
});
