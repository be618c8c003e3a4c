import { detect } from 'chardet';
// Version 1 of iconv-lite needs a TextDecoder that reads UTF-16, which the phone's does not.
import iconv from 'iconv-lite';

/** A file's bytes, or what was pasted. */
export type Source = Uint8Array | string;

export const textOf = (source: Source): string =>
  typeof source === 'string' ? source : iconv.decode(source, detect(source) ?? 'utf-8');
