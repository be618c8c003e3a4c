import { uniqBy } from 'es-toolkit';

import { applyChanges, type Changes, type RecordRef, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { checkIsParticipant } from '../people/participants';
import { packageLists } from './packages';
import type { Holding } from './records';

export type PackageMove = { memberId: string; packageId: string | null };

export const packageGone: Refusal = refuse('That package has been deleted', 'packageId');

export const toPackage = (packageId: string | null, memberIds: string[]): PackageMove[] =>
  memberIds.map((memberId) => ({ memberId, packageId }));

export const packageMovesBack = ({ holding }: TripRecords, moves: PackageMove[]): PackageMove[] =>
  moves.map(({ memberId }) => ({ memberId, packageId: holding[memberId]?.packageId ?? null }));

/** Makes all of the moves or none, so two people can change places between full packages. */
export function givePackages(records: TripRecords, moves: PackageMove[]): Changes | Refusal {
  const put: Holding[] = [];
  const remove: RecordRef[] = [];
  for (const { memberId: id, packageId } of uniqBy(moves, ({ memberId }) => memberId)) {
    if (packageId === null) {
      remove.push({ kind: 'holding', id });
      continue;
    }
    const fault = records.package[packageId] ? checkIsParticipant(records, id) : packageGone;
    if (fault) return fault;
    put.push({ kind: 'holding', id, packageId });
  }
  const over = packageLists(applyChanges(records, { put, remove })).find(
    ({ people, bought }) => people.length > bought,
  );
  return over
    ? refuse(
        `${over.name} was bought for ${over.bought}, and that would make ${over.people.length}`,
      )
    : { put, remove };
}
