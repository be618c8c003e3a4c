import { deburr, sortBy } from 'es-toolkit';

const NON_ASCII = /[\u0080-\uffff]+/g;

/** Normalizes case and accents for search and sorting. ASCII skips `deburr`, which is slow per character. */
export const normalizeText = (text: string): string =>
  text.replace(NON_ASCII, deburr).toLowerCase().replaceAll('’', "'");

/** The query is a whole name in the text, or starts the text, or starts a word, or none of these. */
const distance = (text: string, query: string): number =>
  [
    text.split(/ · |, /).includes(query),
    text.startsWith(query),
    text.includes(` ${query}`),
    true,
  ].indexOf(true);

/** Keeps the entries whose text holds every word of the query, in any order, closest first. */
export function searchBy<T>(entries: T[], query: string, textOf: (entry: T) => string): T[] {
  const words = normalizeText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) return entries;
  const matches = entries.flatMap((entry) => {
    const text = normalizeText(textOf(entry));
    return words.every((word) => text.includes(word))
      ? { entry, distance: distance(text, words.join(' ')) }
      : [];
  });
  return sortBy(matches, ['distance']).map(({ entry }) => entry);
}
