import type { ReactElement } from 'react';

import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { DeadEnd } from '../../shared/DeadEnd';
import { CountBoard } from './CountBoard';

export function HeadcountScreen({ route }: ScreenProps<'Headcount'>): ReactElement {
  const headcount = useTrip().records.headcount[route.params.headcountId];
  return headcount ? (
    <CountBoard headcount={headcount} />
  ) : (
    <DeadEnd
      title="This count has not arrived"
      detail="It will open here as soon as your phone has it."
    />
  );
}
