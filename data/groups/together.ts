import { partition, sortBy, uniq } from 'es-toolkit';

import { isChild, partyOf } from '../parties/parties';
import { roomMates } from '../rooms/beds';
import { bedsOf, type Lodgings, needsOf } from '../rooms/nights';
import type { RoomNeeds } from '../rooms/records';

type Bond = [memberId: string, otherId: string];

const hasSharingWish = ({ shareWith, wishedType }: RoomNeeds): boolean =>
  shareWith.length > 0 || wishedType === 'single';

export const sharesWithAnyone = (records: Lodgings, id: string): boolean =>
  !hasSharingWish(needsOf(records, id)) && partyOf(records, id).length === 0;

/** Children come first, so where a party must split, each goes with their own adult or another of its. */
function partyBonds(records: Lodgings, memberIds: string[]): [children: Bond[], adults: Bond[]] {
  const bonds = memberIds.flatMap((id) =>
    partyOf(records, id)
      .filter((other) => other.id !== id && !isChild(records, other.id))
      .map((adult): Bond => [id, adult.id]),
  );
  return partition(bonds, ([id]) => isChild(records, id));
}

/** Strongest first. A wish that is not returned counts unless the other person has one of their own. */
function bondsAmong(records: Lodgings, memberIds: string[], within: 'room' | 'seats'): Bond[] {
  const isEasy = (id: string): boolean => sharesWithAnyone(records, id);
  const [children, adults] = partyBonds(records, memberIds);
  const willing = adults.filter((bond) => !bond.some((id) => hasSharingWish(needsOf(records, id))));
  const wishes = memberIds.flatMap((id) =>
    needsOf(records, id).shareWith.map((other): Bond => [id, other]),
  );
  const wished = [
    ...wishes.filter(([id, other]) => needsOf(records, other).shareWith.includes(id)),
    ...wishes.filter(([, other]) => isEasy(other)),
  ];
  const sharing = memberIds.flatMap((id) =>
    bedsOf(records, id).flatMap(({ roomId }) =>
      roomMates(records, roomId, id).map((mate): Bond => [id, mate.id]),
    ),
  );
  return within === 'seats'
    ? [...children, ...adults, ...sharing, ...wished]
    : [...children, ...wished, ...willing, ...sharing.filter((bond) => bond.every(isEasy))];
}

/**
 * These people as the sets who stay together, in one room or on one coach, table or row, largest
 * first. No set grows past `most`: its weakest bonds give way.
 */
export function setsWhoStayTogether(
  records: Lodgings,
  memberIds: string[],
  { within, most }: { within: 'room' | 'seats'; most: number },
): string[][] {
  const setOf = new Map(memberIds.map((id) => [id, [id]]));
  for (const bond of bondsAmong(records, memberIds, within)) {
    const [one, other] = bond.map((id) => setOf.get(id));
    if (!one || !other || one === other || one.length + other.length > most) continue;
    one.push(...other);
    for (const id of other) setOf.set(id, one);
  }
  return sortBy(uniq([...setOf.values()]), [(set) => -set.length]);
}
