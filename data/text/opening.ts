const OPENING_LENGTH = 90;

/** The start of a long text, on one line. */
export function opening(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const cut = characters.length > OPENING_LENGTH ? '…' : '';
  return characters.slice(0, OPENING_LENGTH).join('').trimEnd() + cut;
}
