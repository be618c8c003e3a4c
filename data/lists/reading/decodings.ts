import { uniq, uniqBy } from 'es-toolkit';
import iconv from 'iconv-lite';

import { opening } from '../../text/opening';
import { detectEncoding } from './text';

/** A file's text in one encoding. `sample` holds its first non-ASCII words. */
export type Decoding = { encoding: string; label: string; sample: string; text: string };

const ENCODING_LABELS: Record<string, string> = {
  'windows-1252': 'Western European',
  macintosh: 'Mac',
  'windows-1250': 'Central European',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  cp850: 'MS-DOS',
  'UTF-8': 'Unicode',
};

const SAMPLE_WORD_COUNT = 4;

function decodeAs(bytes: Uint8Array, encoding: string): Decoding {
  const text = iconv.decode(bytes, encoding);
  const nonAsciiWords = uniq(text.split(/[\t\n\r ,;:|"<>]+/).filter((word) => /[^ -~]/.test(word)));
  const sample = opening(nonAsciiWords.slice(0, SAMPLE_WORD_COUNT).join(', '));
  return { encoding, label: ENCODING_LABELS[encoding] ?? 'Automatic', sample, text };
}

/** The options for a non-Unicode file, which does not declare its encoding. The default is first. */
export function listDecodings(bytes: Uint8Array): Decoding[] {
  const detected = detectEncoding(bytes);
  if (detected.startsWith('UTF')) return [];
  const decodings = uniqBy(
    [detected, ...Object.keys(ENCODING_LABELS)].map((encoding) => decodeAs(bytes, encoding)),
    ({ text }) => text,
  );
  return decodings.length > 1 ? decodings : [];
}
