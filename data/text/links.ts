import { sortBy } from 'es-toolkit';
import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parseIncompletePhoneNumber,
} from 'libphonenumber-js/max';
import { LinkifyIt } from 'linkify-it';

export type TextPiece = { text: string; url?: string };

type Span = { from: number; to: number; url: string };

const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

const addressesIn = (text: string): Span[] =>
  (linkify.match(text) ?? []).map(({ index, lastIndex, url }) => ({
    from: index,
    to: lastIndex,
    url,
  }));

// Dialled as typed, since a guess at its country could ring a stranger.
const numbersIn = (text: string, country: string): Span[] =>
  findPhoneNumbersInText(text, isSupportedCountry(country) ? country : undefined).map(
    ({ startsAt: from, endsAt: to }) => ({
      from,
      to,
      url: `tel:${parseIncompletePhoneNumber(text.slice(from, to).replace('(0)', ''))}`,
    }),
  );

/** Cuts a text at its web addresses, e-mail addresses, and phone numbers that suit any of the countries. */
export function withLinks(text: string, countries: string[]): TextPiece[] {
  const spans = [...addressesIn(text), ...countries.flatMap((country) => numbersIn(text, country))];
  const pieces: TextPiece[] = [];
  let done = 0;
  for (const { from, to, url } of sortBy(spans, ['from'])) {
    if (from < done) continue;
    pieces.push({ text: text.slice(done, from) }, { text: text.slice(from, to), url });
    done = to;
  }
  return [...pieces, { text: text.slice(done) }].filter((piece) => piece.text !== '');
}
