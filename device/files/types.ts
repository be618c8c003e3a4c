/** The bytes are read only when asked for, so that a file can be refused by its size first. */
type PickedFile = { name: string; size: number; bytes: () => Promise<Uint8Array> };

/** Takes MIME types, and gives nothing if the user cancels. */
export type PickFile = (types: string[]) => Promise<PickedFile | undefined>;
