import { normalizeText } from './search';
import { withoutSpaces } from './spaces';

/** The same for two spellings of one name, whatever their case, accents and spacing. */
export const nameKey = (name: string): string => withoutSpaces(normalizeText(name));

export const findNamed = <Named extends { name: string }>(
  all: Named[],
  name: string,
): Named | undefined => all.find((each) => nameKey(each.name) === nameKey(name));
