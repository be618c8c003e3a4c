/** Pushes and reminders carry the path of the screen that they lead to. */
export type NotificationTaps = {
  /** That of the one which started the app, given only once. */
  takeOpening(): string | undefined;
  watch(onTap: (path: string) => void): () => void;
};
