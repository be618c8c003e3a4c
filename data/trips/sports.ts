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

/** What a sport calls the moment that a fixture starts, and the day of it. */
export const sportWords: Record<Sport, { start: string; day: string }> = {
  football: { start: 'kick-off', day: 'Match day' },
  rugby: { start: 'kick-off', day: 'Match day' },
  motor: { start: 'lights out', day: 'Race day' },
  tennis: { start: 'first serve', day: 'Match day' },
  golf: { start: 'first tee', day: 'Match day' },
  cricket: { start: 'first ball', day: 'Match day' },
  other: { start: 'start', day: 'Event day' },
};
