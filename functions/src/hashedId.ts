import { createHash } from 'node:crypto';

/** A document id for any text, which may hold a slash or someone's address. */
export const hashedId = (text: string): string => createHash('sha256').update(text).digest('hex');
