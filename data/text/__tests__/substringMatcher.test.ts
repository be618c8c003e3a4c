import fc from 'fast-check';

import { createSubstringMatcher } from '../substringMatcher';

const createTextArbitrary = (maxLength: number) =>
  fc.string({ unit: fc.constantFrom('a', 'b', ' '), maxLength });

test('gives the same result as calling `includes` with each term', () => {
  const termsArbitrary = fc.array(createTextArbitrary(5), { maxLength: 4 });
  fc.assert(
    fc.property(termsArbitrary, createTextArbitrary(10), (terms, text) => {
      const expected = terms.some((term) => text.includes(term));
      expect(createSubstringMatcher(terms)(text)).toBe(expected);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
