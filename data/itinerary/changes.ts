import { compact, isEqual } from 'es-toolkit';

import type { Roster } from '../people/access';
import type { Instant } from '../time/instant';
import { momentChoiceAt } from '../time/momentChoice';
import { formatDay } from '../time/words';
import { clockAt, dayAt } from '../time/zoned';
import { recipientsOf } from '../updates/recipients';
import { arrangementOf } from './fields';
import type { Arrangement, Item, SharedFields } from './records';
import { describeSpan, offWord } from './words';

/** Giving a venue its pin, or taking that away, sends nobody anywhere else. */
const hasPinMoved = (was: Arrangement, now: Arrangement): boolean =>
  was.place !== null && now.place !== null && !isEqual(was.place, now.place);

const isNews = (was: Arrangement, now: Arrangement): boolean =>
  hasPinMoved(was, now) || !isEqual({ ...was, place: now.place }, now);

/** Changes that nobody has been told of add up to one, measured from before the first. */
export function changeAfter(
  item: Item,
  edited: SharedFields,
  editorId: string,
  roster: Roster,
): Item['change'] {
  const [before, after] = [arrangementOf(item), arrangementOf(edited)];
  if (!isNews(before, after)) return item.change;

  const was = item.change && !item.change.isTold ? item.change.was : before;
  const concernsNobody =
    recipientsOf({ audience: edited.audience, createdBy: editorId }, roster).length === 0;
  const isUnpublished = before.state === 'draft' || after.state === 'draft';
  return isUnpublished || concernsNobody || !isNews(was, after) ? null : { was, isTold: false };
}

export const markChangeTold = (item: Item): Item => ({
  ...item,
  change: item.change && { ...item.change, isTold: true },
});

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
  // Without it, a move from the first 02:30 to the second would read as no change.
  const whichPass = (instant: Instant): string =>
    momentChoiceAt(instant, zone).pass === 'second' ? ' after the clocks go back' : '';

  return compact([
    line('Status', (arrangement) => offWord(arrangement) ?? 'going ahead'),
    line('Day', ({ startAt }) => formatDay(dayAt(startAt, zone))),
    line('Time', (arrangement) => describeSpan(arrangement, zone) + whichPass(arrangement.startAt)),
    line('Meeting time', ({ meetAt }) =>
      meetAt === null ? '' : clockAt(meetAt, zone) + whichPass(meetAt),
    ),
    line('Meeting point', ({ meetPoint }) => meetPoint),
    venue ??
      (hasPinMoved(was, item) && {
        label: 'Map pin',
        was: 'somewhere else',
        now: 'as the item shows',
      }),
  ]);
}

export const changeSentence = ({ label, was, now }: ChangeLine): string =>
  `${label}: now ${now}, was ${was}.`;

/** The announcement of an item's last change, or nothing if there is no news in it. */
export function changeMessage(item: Item, zone: string): string | undefined {
  const was = item.change?.was;
  if (!was) return undefined;
  const subject = `${item.title} (${formatDay(dayAt(was.startAt, zone))})`;
  if (item.state === 'cancelled')
    return offWord(was) === offWord(item) ? undefined : `${subject} is ${offWord(item)}.`;

  const lines = changeLines(item, zone).map(changeSentence);
  return lines.length === 0 ? undefined : [`${subject} has changed.`, ...lines].join('\n');
}
