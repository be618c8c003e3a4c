import type { ReactElement } from 'react';

import { isFixture } from '@/data/sport/fixtures/fixtures';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { FixturePage } from '../../sport/fixture/FixturePage';
import { ItemGone } from '../ItemGone';
import { ItemPage } from './ItemPage';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement {
  const item = useTrip().records.item[route.params.itemId];
  if (!item) return <ItemGone />;
  return isFixture(item) ? <FixturePage fixture={item} /> : <ItemPage item={item} />;
}
