/** Says what it did, since a copy shows nothing by itself. */
export type ShareText = (text: string) => Promise<'shared' | 'copied'>;

export type SharedFile = { name: string; mimeType: string; text: string };

export type ShareFile = (file: SharedFile) => Promise<void>;
