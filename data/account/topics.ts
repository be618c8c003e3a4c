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

/** What a user can turn off: the server's pushes by topic, and the phone's own reminders. */
export type NotificationKind = AlertTopic | 'reminders';
