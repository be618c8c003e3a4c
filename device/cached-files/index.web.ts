/** A browser keeps no copy of what is picked or downloaded. */
export const eraseCachedFiles = async (): Promise<void> => undefined;
