import { compact } from 'es-toolkit';

import { normalizeText } from '../text/search';

/** Ignores word order and punctuation, so "Holt, Mira" and "mira holt" have the same key. */
export const getPersonNameKey = (name: string): string =>
  compact(
    normalizeText(name)
      .replace(/['’.]/g, '')
      .split(/[\s,-]+/),
  )
    .sort()
    .join(' ');
