/** Also takes out the invisible format characters that pasted text brings along. */
export const withoutSpaces = (text: string): string => text.replace(/[\s\p{Cf}]/gu, '');
