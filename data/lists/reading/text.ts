import { detect } from 'chardet';
import iconv from 'iconv-lite';

// Version 1 of iconv-lite needs a TextDecoder that reads UTF-16, which the phone's does not.

/** A file's bytes, or what was pasted. */
export type Source = Uint8Array | string;

export const detectEncoding = (bytes: Uint8Array): string => detect(bytes) ?? 'UTF-8';

export const decodeText = (source: Source): string =>
  typeof source === 'string' ? source : iconv.decode(source, detectEncoding(source));
