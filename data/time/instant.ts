import { z } from 'zod';

/** A moment, in milliseconds since 1970 UTC. */
export type Instant = number;

/** A reading of a 24-hour clock, such as 09:05. */
export type ClockTime = `${string}:${string}`;

export type Clock = () => Instant;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const instantSchema = z.int().min(0).max(Date.UTC(2200, 0));

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The time picker can call midnight hour 24. */
export const clockTime = (hours: number, minutes: number): ClockTime =>
  `${twoDigits(hours % 24)}:${twoDigits(minutes)}`;

export const clockParts = (time: ClockTime): { hours: number; minutes: number } => ({
  hours: Number(time.slice(0, 2)),
  minutes: Number(time.slice(3)),
});
