import { rawTimeZones } from '@vvo/tzdb';
import { attempt, memoize } from 'es-toolkit';

function isSupportedByIntl(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en-GB', { timeZone }));
  return error === null;
}

const getAliases = (timeZone: string): string[] =>
  rawTimeZones.find(({ group }) => group.includes(timeZone))?.group ?? [];

/**
 * Returns `timeZone`, or an alias of it that this runtime supports. Hermes accepts only the names
 * that the OS lists: iOS can lack Asia/Kolkata, and older Android lacks Europe/Kyiv.
 */
export const resolveTimeZone = memoize((timeZone: string): string => {
  const supportedName = [timeZone, ...getAliases(timeZone)].find(isSupportedByIntl);
  if (!supportedName) throw new RangeError(`Unsupported time zone: ${timeZone}`);
  return supportedName;
});
