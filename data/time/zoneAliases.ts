import { rawTimeZones } from '@vvo/tzdb';
import { attempt, compact, memoize } from 'es-toolkit';

/** Zones added since Android 7 that have no older alias, each with an older zone on the same rules. */
const EQUIVALENT_ZONES: Partial<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'Atlantic/Stanley',
  'America/Punta_Arenas': 'Atlantic/Stanley',
};

function isSupportedByIntl(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en-GB', { timeZone }));
  return error === null;
}

const getAliases = (timeZone: string): string[] =>
  rawTimeZones.find(({ group }) => group.includes(timeZone))?.group ?? [];

/**
 * Returns `timeZone`, or an equivalent that this runtime supports. Hermes accepts only the names
 * that the OS lists: iOS can lack Asia/Kolkata, and older Android lacks Europe/Kyiv.
 */
export const resolveTimeZone = memoize((timeZone: string): string => {
  const candidates = compact([timeZone, ...getAliases(timeZone), EQUIVALENT_ZONES[timeZone]]);
  const supportedName = candidates.find(isSupportedByIntl);
  if (!supportedName) throw new RangeError(`Unsupported time zone: ${timeZone}`);
  return supportedName;
});
