import { compact } from 'es-toolkit';

/** The people that a route preselects. In a link the list arrives as one text with commas. */
export const chosenPeople = ({ memberIds }: { memberIds?: string[] }): string[] | undefined =>
  memberIds && compact(String(memberIds).split(','));
