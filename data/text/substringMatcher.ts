/**
 * Returns a test of whether a text includes any of `terms`. They are indexed by prefix, so each
 * position in the text is compared only with the terms that could start there.
 */
export function createSubstringMatcher(terms: string[]): (text: string) => boolean {
  const prefixLength = Math.min(...terms.map((term) => term.length));
  const termsByPrefix = new Map<string, string[]>();
  for (const term of terms) {
    const prefix = term.slice(0, prefixLength);
    termsByPrefix.set(prefix, [...(termsByPrefix.get(prefix) ?? []), term]);
  }

  return (text) => {
    for (let index = 0; index + prefixLength <= text.length; index++) {
      const candidates = termsByPrefix.get(text.slice(index, index + prefixLength));
      if (candidates?.some((term) => text.startsWith(term, index))) return true;
    }
    return false;
  };
}
