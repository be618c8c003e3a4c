/** A polynomial hash that is not cryptographic. Its results are stored, so they must not change. */
export const hashText = (text: string, modulus: number): number =>
  [...text].reduce(
    (hash, character) => (hash * 131 + (character.codePointAt(0) ?? 0)) % modulus,
    0,
  );
