import type { Key } from '../frame/keys';
import type { Table } from '../frame/records';
import { peopleIn } from '../people/audience';
import type { Member } from '../people/records';

/** Those whom an announcement tells or a headcount asks: its audience, less its author. */
export const recipientsOf = (
  { audience, createdBy }: { audience: Key[]; createdBy: string },
  members: Table<Member>,
): Member[] => peopleIn(audience, members).filter(({ id }) => id !== createdBy);
