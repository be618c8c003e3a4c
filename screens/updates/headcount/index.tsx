import type { ReactElement } from 'react';

import { findCount } from '@/data/updates/counts';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { DeadEnd } from '../../shared/DeadEnd';
import { CountBoard } from './CountBoard';

export function HeadcountScreen({ navigation, route }: ScreenProps<'Headcount'>): ReactElement {
  const { headcountId } = route.params;
  const headcount = findCount(useTrip().records, headcountId);
  return headcount ? (
    <CountBoard
      key={headcountId}
      headcount={headcount}
      onRunAgain={(id) => navigation.setParams({ headcountId: id })}
    />
  ) : (
    <DeadEnd
      title="This count has not arrived"
      detail="It will open here as soon as your phone has it."
    />
  );
}
