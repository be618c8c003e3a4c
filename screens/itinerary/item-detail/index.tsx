import type { ReactElement } from 'react';

import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ItemGone } from '../ItemGone';
import { ItemPage } from './ItemPage';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement {
  const item = useTrip().records.item[route.params.itemId];
  return item ? <ItemPage item={item} /> : <ItemGone />;
}
