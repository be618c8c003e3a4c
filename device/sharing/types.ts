/** Says what it did, since a copy shows nothing by itself. */
export type ShareText = (text: string) => Promise<'shared' | 'copied'>;
