import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { typedLines } from '../frame/typedLines';
import { countOf, countOfPeople } from '../text/plural';
import { formatYesNo } from '../text/yesNo';
import type { GroupFields } from './records';

export const groupName = (records: TripRecords, groupId: string): string =>
  records.group[groupId]?.name ?? 'a group';

/** "12 people" or "47 of 49 places". */
export const describeSize = (size: number, capacity: number | null): string =>
  capacity === null ? countOfPeople(size) : `${size} of ${countOf(capacity, 'place')}`;

export const describeGroupFields = (fields: Partial<GroupFields>): Description['typed'] =>
  typedLines(fields, {
    name: ['Name'],
    capacity: ['Places'],
    standsAlone: ['One of its kind each', (standsAlone) => formatYesNo(!standsAlone)],
  });
