import { compact, uniq } from 'es-toolkit';

import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { typedLines } from '../frame/typedLines';
import { packageOf } from './packages';
import type { PackageFields } from './records';

export const packageName = (records: TripRecords, packageId: string): string =>
  records.package[packageId]?.name ?? 'a package';

export const inclusionsOf = ({ includes }: Pick<PackageFields, 'includes'>): string[] =>
  uniq(compact(includes.split('\n').map((line) => line.replace(/^\s*[-•*]\s/, '').trim())));

/** "Gold package", or nothing. */
export function describePackage(records: TripRecords, memberId: string): string {
  const held = packageOf(records, memberId);
  return held ? `${held.name.replace(/ package$/i, '')} package` : '';
}

export const describePackageFields = (fields: Partial<PackageFields>): Description['typed'] =>
  typedLines(fields, { name: ['Name'], bought: ['Bought'], includes: ['Includes'] });
