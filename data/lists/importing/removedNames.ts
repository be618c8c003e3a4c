import { without } from 'es-toolkit';

import type { Changes, TripRecords } from '../../frame/records';
import { getPersonNameKey } from '../../people/personNameKey';
import { cellMark } from '../sent/imprint';

export const hashName = (name: string): string => cellMark(getPersonNameKey(name));

export const getRemovedNameHashes = ({ listedNames }: TripRecords): string[] =>
  listedNames.listedNames?.removedNameHashes ?? [];

/** For account deletion: drops the hashes added between `before` and `after`, and that of `name`. */
export function eraseNameHashes(before: TripRecords, after: TripRecords, name: string): Changes {
  const record = after.listedNames.listedNames;
  if (!record) return {};
  const removedNameHashes = without(getRemovedNameHashes(before), hashName(name));
  return { put: [{ ...record, removedNameHashes }] };
}
