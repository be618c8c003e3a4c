import { compact, isEqual } from 'es-toolkit';

import type { Table } from '../frame/records';
import type { Member } from '../people/records';
import { formatDay } from '../time/words';
import { clockAt, dayAt } from '../time/zoned';
import { recipientsOf } from '../updates/recipients';
import { arrangementOf } from './fields';
import type { Arrangement, Item, SharedFields } from './records';
import { describeSpan } from './words';

/** Changes that nobody has been told of add up to one, measured from before the first. */
export function changeAfter(
  item: Item,
  edited: SharedFields,
  editorId: string,
  members: Table<Member>,
): Item['change'] {
  const [before, after] = [arrangementOf(item), arrangementOf(edited)];
  if (isEqual(before, after)) return item.change;

  const was = item.change && !item.change.isTold ? item.change.was : before;
  const concernsNobody =
    recipientsOf({ audience: edited.audience, createdBy: editorId }, members).length === 0;
  const isUnpublished = before.state === 'draft' || after.state === 'draft';
  return isUnpublished || concernsNobody || isEqual(was, after) ? null : { was, isTold: false };
}

export type ChangeLine = { label: string; was: string; now: string };

const NOT_SET = 'not set';

/** Old and new, written out, for each thing about an item that has changed. */
export function changeLines(item: Item, zone: string): ChangeLine[] {
  const was = item.change?.was;
  if (!was || item.state === 'cancelled') return [];

  function line(
    label: string,
    describe: (arrangement: Arrangement) => string,
  ): ChangeLine | undefined {
    const [before, after] = [was ? describe(was) : '', describe(item)];
    return before === after ? undefined : { label, was: before || NOT_SET, now: after || NOT_SET };
  }
  const venue = line('Venue', ({ venueName }) => venueName);
  const hasPinMoved = was.place !== null && item.place !== null && !isEqual(was.place, item.place);

  return compact([
    line('Status', ({ state }) => (state === 'cancelled' ? 'cancelled' : 'going ahead')),
    line('Day', ({ startAt }) => formatDay(dayAt(startAt, zone))),
    line('Time', (arrangement) => describeSpan(arrangement, zone)),
    line('Meeting time', ({ meetAt }) => (meetAt === null ? '' : clockAt(meetAt, zone))),
    line('Meeting point', ({ meetPoint }) => meetPoint),
    venue ?? (hasPinMoved && { label: 'Map pin', was: 'somewhere else', now: 'as the item shows' }),
  ]);
}

/** The announcement of an item's last change, or nothing if there is no news in it. */
export function changeMessage(item: Item, zone: string): string | undefined {
  const was = item.change?.was;
  if (!was) return undefined;
  const subject = `${item.title} (${formatDay(dayAt(was.startAt, zone))})`;
  if (item.state === 'cancelled')
    return was.state === 'cancelled' ? undefined : `${subject} is cancelled.`;

  const lines = changeLines(item, zone).map(
    (line) => `${line.label}: now ${line.now}, was ${line.was}.`,
  );
  return lines.length === 0 ? undefined : [`${subject} has changed.`, ...lines].join('\n');
}
