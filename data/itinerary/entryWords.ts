import type { Roster } from '../people/access';
import { describeAudience, isForEveryone } from '../people/audience';
import { dotted } from '../text/join';
import { countOf } from '../text/plural';
import { addDays } from '../time/day';
import type { Instant } from '../time/instant';
import { formatDay } from '../time/words';
import { clockAt } from '../time/zoned';
import { changeMessage } from './changes';
import type { Entry } from './days';
import type { Item } from './records';
import { isOnNow } from './schedule';
import { describeMeeting, itemTypeNames } from './words';

export type Standing = 'Cancelled' | 'Postponed' | 'Draft' | 'On now' | 'Changed';

/** The one thing that an item's tag should say, if any. */
export function standingOf(item: Item, zone: string, now: Instant): Standing | undefined {
  if (item.state === 'cancelled') return item.isPostponed ? 'Postponed' : 'Cancelled';
  if (item.state === 'draft') return 'Draft';
  if (isOnNow(item, now)) return 'On now';
  return (item.endAt ?? item.startAt) > now && changeMessage(item, zone) ? 'Changed' : undefined;
}

/** The two lines of an entry's time tile. */
export function tileOf(
  { item, part, startAt }: Entry,
  zone: string,
): { top: string; bottom?: string } {
  if (part === 'night') return { top: 'Night' };
  if (item.timing === 'unknown') return { top: 'TBC' };
  const top = clockAt(startAt, zone);
  if (item.timing === 'pencilled') return { top, bottom: 'TBC' };
  return item.endAt === null || item.type === 'hotel'
    ? { top }
    : { top, bottom: clockAt(item.endAt, zone) };
}

function describePart({ item, day, part, night, nights }: Entry): string {
  if (part === 'night') return `Night ${night} of ${nights}`;
  if (part === 'checkOut') return 'Check-out';
  if (item.type === 'hotel') return dotted('Check-in', nights > 0 && countOf(nights, 'night'));
  if (nights === 0) return '';
  return nights === 1 ? 'Runs past midnight' : `Runs until ${formatDay(addDays(day, nights))}`;
}

export function describeEntry(entry: Entry, zone: string, roster: Roster): string {
  const { item, part } = entry;
  const distinctVenueName = item.venueName !== item.title && item.venueName;
  const where = part === 'start' && (describeMeeting(item, zone) || distinctVenueName);
  if (item.state === 'draft') return dotted(describePart(entry), 'Only organisers see this yet');
  return dotted(
    dotted(describePart(entry), where) || itemTypeNames[item.type],
    !isForEveryone(item.audience) &&
      !item.isAudienceRedacted &&
      describeAudience(item.audience, roster),
  );
}
