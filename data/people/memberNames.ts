import type { TripRecords } from '../frame/records';
import { countOfPeople } from '../text/plural';

/** Skips each id that has no member record. */
export const getMemberNames = (
  { member }: Pick<TripRecords, 'member'>,
  memberIds: string[],
): string[] => memberIds.flatMap((id) => member[id]?.name ?? []);

/** "Mira Holt" or "3 people". */
export function formatNameOrCount(records: TripRecords, memberIds: string[]): string {
  const [name, ...otherNames] = getMemberNames(records, memberIds);
  return name && otherNames.length === 0 ? name : countOfPeople(memberIds.length);
}
