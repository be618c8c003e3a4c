/** What an alert can be about. Personal news is for one person, such as a place coming free. */
export const ALERT_TOPICS = [
  'announcements',
  'headcounts',
  'plan',
  'flights',
  'personal',
  'advice',
] as const;

export type AlertTopic = (typeof ALERT_TOPICS)[number];
