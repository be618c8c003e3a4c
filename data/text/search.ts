import { deburr } from 'es-toolkit';

/** Text as search and sorting see it: blind to case and accents. */
export const fold = (text: string): string => deburr(text).toLowerCase();

/** Keeps the entries whose text holds every word of the query, in any order. */
export function searchBy<T>(entries: T[], query: string, textOf: (entry: T) => string): T[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const text = fold(textOf(entry));
    return words.every((word) => text.includes(word));
  });
}
