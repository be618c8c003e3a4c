import { isEqual, pick } from 'es-toolkit';

import { type Edit, type EditMark, type Merged, mergeEdit } from '../frame/edit';
import { daysBetween } from '../time/day';
import { dayAt } from '../time/zoned';
import { shifted } from './moving';
import { type Item, type ItemFields, timeNames } from './records';
import { hasClockTimes } from './times';

/** If the item has since gone to another day, the edit also speaks for the times that went along. */
function withTimesAsSeen(item: Item, edit: Edit<ItemFields>, zone: string): Edit<ItemFields> {
  for (const name of timeNames) {
    const [seen, current] = [edit.from[name], item[name]];
    if (!(name in edit.to) || !seen || !current) continue;
    const days = daysBetween(dayAt(current, zone), dayAt(seen, zone));
    if (days === 0) continue;

    const wentAlong = timeNames.filter((other) => isEqual(item.edits[other], item.edits[name]));
    const asSeen = pick(shifted(item, { days, fromZone: zone, toZone: zone }), wentAlong);
    return { from: { ...asSeen, ...edit.from }, to: { ...asSeen, ...edit.to } };
  }
  return edit;
}

/** Never leaves an item with its start on one admin's day and its end on another's. */
export function mergeItemEdit(
  item: Item & ItemFields,
  edit: Edit<ItemFields>,
  mark: EditMark,
  zone: string,
): Merged<ItemFields> {
  const together = [...timeNames, 'timing'] as const;
  const merged = mergeEdit<ItemFields>(item, withTimesAsSeen(item, edit, zone), mark, together);
  const edited = { ...item, ...merged.values };
  // A time that wins must show, though someone else had just called it unknown.
  return edited.timing === 'unknown' && hasClockTimes(edited, zone)
    ? { ...merged, values: { ...merged.values, timing: 'pencilled' } }
    : merged;
}
