import type { Sport } from '@/data/trips/sports';

import type { ArtName } from './drawings';

export const sportArt: Record<Sport, ArtName> = {
  football: 'pitch',
  rugby: 'track',
  motor: 'circuit',
  tennis: 'court',
  golf: 'green',
  cricket: 'oval',
  other: 'track',
};
