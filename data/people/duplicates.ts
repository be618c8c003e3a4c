import { groupBy, partition, sortBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import { getPersonNameKey } from './personNameKey';
import type { Member, Rsvp } from './records';

/** A row that still waits, and someone with another address who may be the same person. */
export type Duplicate = { waiting: Member; joined: Member; shared: 'name' | 'number' };

const staysFirst: Rsvp[] = ['joined', 'invited', 'declined'];

/** Of two rows for one person, the one that stays comes first. */
export const inMergeOrder = (rows: Member[]): Member[] =>
  sortBy(rows, [({ rsvp }) => staysFirst.indexOf(rsvp)]);

export const likelyDuplicates = byTables(
  ['member', 'contact', 'memo'],
  ({ member, contact, memo }) => {
    const [joiners, others] = partition(Object.values(member), ({ rsvp }) => rsvp === 'joined');
    // Prefixed, so that no name can be taken for an object's built-in property.
    const byName = ({ name }: Member): string => `name ${getPersonNameKey(name)}`;
    const byNumber = ({ id }: Member): string => contact[id]?.phoneE164 || id;
    const [names, numbers] = [groupBy(joiners, byName), groupBy(joiners, byNumber)];

    return others.flatMap((waiting): Duplicate | [] => {
      const isOpen = ({ id }: Member): boolean => !memo[waiting.id]?.distinctIds.includes(id);
      const namesake = names[byName(waiting)]?.find(isOpen);
      if (namesake) return { waiting, joined: namesake, shared: 'name' };

      // A household shares an address as well, and has already said who is who.
      const joined = numbers[byNumber(waiting)]?.find(
        (other) => isOpen(other) && contact[other.id]?.email !== contact[waiting.id]?.email,
      );
      return joined ? { waiting, joined, shared: 'number' } : [];
    });
  },
);

export const mergeableWith = (records: TripRecords, { id, uid }: Member): Member[] =>
  Object.values(records.member).filter(
    (other) => other.id !== id && (uid === null || other.uid === null),
  );
