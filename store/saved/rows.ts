import { attempt } from 'es-toolkit';

import type { Storage } from '../ports';

/** Part of every row's name, so that a later format can find these rows and carry them over. */
export const FORMAT = 1;

const ROOT = `awayside/${FORMAT}`;

/** A character takes at most 3 bytes, so a row stays under 256 KB. */
const MAX_ROW_LENGTH = 80_000;

export type Rows = Map<string, string | null>;

export const rowNames = {
  lastUser: `${ROOT}/last-user`,
  user: (uid: string): string => `${ROOT}/users/${uid}/`,
  account: (uid: string): string => `${ROOT}/users/${uid}/account`,
  outbox: (uid: string): string => `${ROOT}/users/${uid}/outbox/`,
  trips: (uid: string): string => `${ROOT}/users/${uid}/trips/`,
  listRecords: (uid: string): string => `${ROOT}/users/${uid}/records/`,
  records: (uid: string, tripId: string): string => `${ROOT}/users/${uid}/records/${tripId}/`,
};

export const namesUnder = async (storage: Storage, prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((name) => name.startsWith(prefix));

/** On a phone, AsyncStorage throws when given an empty list. */
export async function removeRows(storage: Storage, names: string[]): Promise<void> {
  if (names.length > 0) await storage.multiRemove(names);
}

export async function readRows(storage: Storage, prefix: string): Promise<Rows> {
  const names = await namesUnder(storage, prefix);
  return new Map(names.length > 0 ? await storage.multiGet(names) : []);
}

/** Gives nothing for a row that is missing, damaged, or without a field that it must have. */
export function parseRow<T>(text: string | null | undefined, field: keyof T): T | undefined {
  const [, value] = attempt(() => JSON.parse(text ?? '') as T | null);
  return value?.[field] ? value : undefined;
}

/** Deals values into JSON lists that each fit in a row. */
export function packRows(values: unknown[]): string[] {
  const rows: string[][] = [];
  let room = 0;
  for (const value of values) {
    const text = JSON.stringify(value);
    if (text.length >= room) {
      rows.push([]);
      room = MAX_ROW_LENGTH;
    }
    rows.at(-1)?.push(text);
    room -= text.length + 1;
  }
  return rows.map((texts) => `[${texts.join()}]`);
}
