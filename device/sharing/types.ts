/** Says what it did, since a copy shows nothing by itself. */
export type ShareText = (text: string) => Promise<'shared' | 'copied'>;

type SharedFile = { name: string; mimeType: string } & (
  { text: string } | { bytes: Uint8Array<ArrayBuffer> }
);

export type ShareFile = (file: SharedFile) => Promise<void>;
