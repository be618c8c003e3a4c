import type { ReactElement } from 'react';

import { legWithId } from '@/data/flights/legs';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { LegGone } from '../LegGone';
import { LegPage } from './LegPage';

export function LegScreen({ route }: ScreenProps<'Leg'>): ReactElement {
  const leg = legWithId(useTrip().records, route.params.legId);
  return leg ? <LegPage leg={leg} /> : <LegGone />;
}
