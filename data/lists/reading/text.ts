import { detect } from 'chardet';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import iconv from 'iconv-lite';

import { opening } from '../../text/opening';

// Version 1 of iconv-lite needs a TextDecoder that reads UTF-16, which the phone's does not.

/** A file's bytes, or what was pasted. */
export type Source = Uint8Array | string;

/** One way to read a file's accents, with some of the words that it gives. */
export type Spelling = { encoding: string; sample: string; text: string };

// chardet knows no Mac Roman, and tells the others apart by prose, which a list of names is not.
const LOOKALIKES = ['windows-1252', 'macintosh', 'windows-1250'];

/** A sign beside a letter, or an accented capital inside a word. */
const MISREAD =
  /\p{L}[^\p{L}\p{M}\s -~’´”…–—°®]|[^\p{L}\p{M}\s -~’´“…–—£€]\p{L}|\p{Ll}[^\P{Lu}A-Z]|\p{Ll}[–—]\p{Ll}/gu;

/** The likeliest comes first. Unicode has only one, but an older encoding cannot be known for sure. */
export function spellingsOf(bytes: Uint8Array): Spelling[] {
  const detected = detect(bytes) ?? 'UTF-8';
  const spellings = [detected, ...(/^UTF|^ASCII/.test(detected) ? [] : LOOKALIKES)].map(
    (encoding) => {
      const text = iconv.decode(bytes, encoding);
      const accented = text.split(/[\s,;|"]+/).filter((word) => /[^ -~]/.test(word));
      return { encoding, text, sample: opening(uniq(accented).slice(0, 4).join(', ')) };
    },
  );
  return sortBy(
    uniqBy(spellings, ({ text }) => text),
    [({ text }) => text.match(MISREAD)?.length ?? 0],
  );
}

export const textOf = (source: Source): string =>
  typeof source === 'string' ? source : (spellingsOf(source)[0]?.text ?? '');
