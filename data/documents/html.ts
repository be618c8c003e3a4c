import { escape } from 'es-toolkit';

/** HTML that is safe as it stands. Only `html` makes it, so users' text is always escaped. */
export type Markup = { markup: string };

type Part = Markup | string | number | false | null | undefined | readonly Part[];

function markupOf(part: Part): string {
  if (typeof part === 'string' || typeof part === 'number') return escape(String(part));
  if (!part) return '';
  return 'markup' in part ? part.markup : part.map(markupOf).join('');
}

/** A template tag. Put quotes round any attribute that takes a value. */
export const html = (pieces: TemplateStringsArray, ...parts: Part[]): Markup => ({
  markup: pieces.map((piece, index) => piece + markupOf(parts[index])).join(''),
});
