import type { SetReminders } from './types';

/** A browser cannot wake a page that is closed. */
export const setReminders: SetReminders = async () => undefined;
