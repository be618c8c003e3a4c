import type { Reminder } from '@/data/itinerary/reminders';

/** Makes these the phone's only scheduled notifications. */
export type SetReminders = (reminders: Reminder[]) => Promise<void>;
