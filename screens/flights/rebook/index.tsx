import type { ReactElement } from 'react';

import { legWithId } from '@/data/flights/legs';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { LegGone } from '../LegGone';
import { RebookForm } from './RebookForm';

export function RebookScreen(screen: ScreenProps<'Rebook'>): ReactElement {
  const from = legWithId(useTrip().records, screen.route.params.legId);
  return from ? <RebookForm {...screen} from={from} /> : <LegGone />;
}
