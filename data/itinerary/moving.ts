import { type Refusal, refuse } from '../frame/refusal';
import { addDays, type Day, daysBetween } from '../time/day';
import type { Instant } from '../time/instant';
import { clockChangeAt, type MomentChoice, momentChoiceAt, readMoment } from '../time/momentChoice';
import { formatDay } from '../time/words';
import { dayAt, firstInstantAt, type WallTime } from '../time/zoned';
import type { Arrangement, ItemTimes } from './records';
import { checkEnd, checkMeeting, lastMinuteOf } from './times';

// Times move by the calendar and not by hours, so 15:00 stays 15:00 across a change of the clocks.

export type Shift = { days: number; fromZone: string; toZone: string };

export type Timed = ItemTimes & Pick<Arrangement, 'timing'>;

function choiceAfter(instant: Instant, { days, fromZone }: Shift): MomentChoice & WallTime {
  const choice = momentChoiceAt(instant, fromZone);
  return { ...choice, day: addDays(choice.day, days) };
}

/** Where a change of the clocks would put the times out of order, the gaps between them are kept. */
function moveEach(times: ItemTimes, move: (instant: Instant) => Instant): ItemTimes {
  const startAt = move(times.startAt);
  const follow = (old: Instant | null, check: typeof checkEnd): Instant | null => {
    if (old === null) return null;
    const moved = move(old);
    return check(startAt, moved) ? startAt + old - times.startAt : moved;
  };
  return {
    startAt,
    endAt: follow(times.endAt, checkEnd),
    meetAt: follow(times.meetAt, checkMeeting),
  };
}

/** For a whole plan, which must always move: a time that the clocks skip goes forward with them. */
export const shifted = (times: Timed, shift: Shift): ItemTimes =>
  moveEach(times, (instant) => {
    const choice = choiceAfter(instant, shift);
    if (times.timing === 'unknown') return lastMinuteOf(choice.day, shift.toZone);
    const read = readMoment(choice, shift.toZone);
    return typeof read === 'string' ? firstInstantAt(choice, shift.toZone) : read;
  });

/** The same clock times on another day. A refusal at `pass` asks which of two times is meant. */
export function timesOn(
  day: Day,
  times: Timed,
  zone: string,
  pass: MomentChoice['pass'],
): ItemTimes | Refusal {
  const shift = {
    days: daysBetween(dayAt(times.startAt, zone), day),
    fromZone: zone,
    toZone: zone,
  };
  if (times.timing === 'unknown') return shifted(times, shift);

  let refusal: Refusal | undefined;
  const moved = moveEach(times, (instant) => {
    const choice = { ...choiceAfter(instant, shift), pass };
    const read = readMoment(choice, zone);
    if (typeof read !== 'string') return read;
    const field = clockChangeAt(choice, zone)?.kind === 'repeated' ? 'pass' : undefined;
    refusal ??= refuse(`${formatDay(choice.day)}: ${read}`, field);
    return instant;
  });
  return refusal ?? moved;
}
