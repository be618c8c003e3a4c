import type { Table } from '../frame/records';
import { nameKey } from '../text/sameName';
import type { Group, GroupFields } from './records';

// Coach A and Coach B are a series: a person is in one of them, so joining one leaves the other.

/** "Coach" for Coach A and "Table" for Table 12. Nothing for a name such as Golfers. */
export const seriesWord = (name: string): string | undefined =>
  /^(.*\S)\s+(\d+|[a-z])$/i.exec(name.trim())?.[1];

export function seriesOf({ name, standsAlone }: GroupFields): string | undefined {
  const word = standsAlone ? undefined : seriesWord(name);
  return word && nameKey(word);
}

export function withGroups(held: string[], joining: string[], groups: Table<Group>): string[] {
  const slotOf = (id: string): string => (groups[id] && seriesOf(groups[id])) ?? id;
  return [...new Map([...held, ...joining].map((id) => [slotOf(id), id])).values()];
}
