import { withLinks } from '../links';

test.each([
  ['Tickets: https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  [
    'See www.example.com (or mail help@example.com)',
    ['http://www.example.com', 'mailto:help@example.com'],
  ],
  ['Ring +44 (0)20 7946 0123 or 020 7946 0999', ['tel:+442079460123', 'tel:02079460999']],
  ['https://example.com/+442079460123', ['https://example.com/+442079460123']],
  ['Gate 14 at 13:00 on 06/03/2027, room 220', []],
  ['<a href="javascript:alert(1)">x</a> file:///etc', []],
])('%s', (text, urls) => {
  const pieces = withLinks(text, ['GB', 'IT']);
  expect(pieces.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
});
