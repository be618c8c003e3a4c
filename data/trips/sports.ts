import { capitalize } from 'es-toolkit';

export const sports = ['football', 'rugby', 'motor', 'tennis', 'golf', 'cricket', 'other'] as const;

export type Sport = (typeof sports)[number];

export const sportNames: Record<Sport, string> = {
  football: 'Football',
  rugby: 'Rugby',
  motor: 'Motor racing',
  tennis: 'Tennis',
  golf: 'Golf',
  cricket: 'Cricket',
  other: 'Other',
};

type SportWords = { start: string; day: string };

/** What a sport calls the moment that a fixture starts, and the day of it. */
export const sportWords: Record<Sport, SportWords> = {
  football: { start: 'kick-off', day: 'Match day' },
  rugby: { start: 'kick-off', day: 'Match day' },
  motor: { start: 'lights out', day: 'Race day' },
  tennis: { start: 'first serve', day: 'Match day' },
  golf: { start: 'first tee', day: 'Match day' },
  cricket: { start: 'first ball', day: 'Match day' },
  other: { start: 'start', day: 'Event day' },
};

/** Only a race begins with lights out. The other sessions begin with the pit lane's green light. */
export function fixtureWords(
  sport: Sport,
  { title, lineUp }: { title: string; lineUp: string },
): SportWords {
  const session = sport === 'motor' && /practice|qualifying/i.exec(`${title} ${lineUp}`)?.[0];
  return session ? { start: 'green light', day: `${capitalize(session)} day` } : sportWords[sport];
}
