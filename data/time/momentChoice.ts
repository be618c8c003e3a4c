import type { Day } from './day';
import type { ClockTime, Instant } from './instant';
import { clockAt, firstInstantAt, instantsAt, type WallTime, wallTimeAt } from './zoned';

/** A moment as a form holds it. `pass` says which is meant when the clocks show that time twice. */
export type MomentChoice = { day: Day; time: ClockTime | ''; pass: 'first' | 'second' | null };

export type TimeChoice = Omit<MomentChoice, 'day'>;

export const noTime: TimeChoice = { time: '', pass: null };

export type ClockChange = { kind: 'skipped'; instead: ClockTime } | { kind: 'repeated' };

export function clockChangeAt({ day, time }: MomentChoice, zone: string): ClockChange | undefined {
  if (time === '') return undefined;
  const { length } = instantsAt({ day, time }, zone);
  if (length === 1) return undefined;
  if (length > 1) return { kind: 'repeated' };
  return { kind: 'skipped', instead: clockAt(firstInstantAt({ day, time }, zone), zone) };
}

export function momentChoiceAt(instant: Instant, zone: string): MomentChoice & WallTime {
  const wall = wallTimeAt(instant, zone);
  const [, second] = instantsAt(wall, zone);
  if (second === undefined) return { ...wall, pass: null };
  return { ...wall, pass: instant < second ? 'first' : 'second' };
}

/** The instant chosen, or the reason why there is none yet. */
export function readMoment({ day, time, pass }: MomentChoice, zone: string): Instant | string {
  if (time === '') return 'Choose a time';
  const [first, second] = instantsAt({ day, time }, zone);
  if (first === undefined) return `The clocks go forward, so there is no ${time} that night`;
  if (second === undefined) return first;
  if (pass === null) return `The clocks go back, so choose which ${time} you mean`;
  return pass === 'first' ? first : second;
}
