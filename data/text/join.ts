/** "Rome · Traveller", leaving out the parts that are empty. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "Mira, Tom and Ola". */
export const listed = (parts: string[]): string =>
  parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;

const MOST_NAMED = 3;

/** "Mira, Tom, Ola and 9 others". */
export function listedBriefly(names: string[]): string {
  const others = names.length - MOST_NAMED;
  return listed(others > 1 ? [...names.slice(0, MOST_NAMED), `${others} others`] : names);
}
