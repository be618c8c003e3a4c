const OPENING_LENGTH = 90;

/** The start of a long text, on one line. */
export function opening(text: string, length = OPENING_LENGTH): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const cut = characters.length > length ? '…' : '';
  return characters.slice(0, length).join('').trimEnd() + cut;
}
