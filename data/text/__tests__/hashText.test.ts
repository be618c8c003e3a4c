import { hashText } from '../hashText';

test.each([
  { text: 'mira@example.com', modulus: 2 ** 45 - 55, expected: 17370666995406 },
  { text: 'Zoë Ångström', modulus: 2 ** 25 - 39, expected: 17067377 },
])('the hash of $text equals the value in stored records', ({ text, modulus, expected }) => {
  expect(hashText(text, modulus)).toBe(expected);
});
