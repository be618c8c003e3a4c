import type { ReactNode } from 'react';

import { PassCard } from '@/components/cards/PassCard';
import type { Item } from '@/data/itinerary/records';
import { packageOf } from '@/data/packages/packages';
import { passOf } from '@/data/passes/passes';
import { useTrip } from '@/hooks/useTrip';

export function OwnPass({ fixture }: { fixture: Item }): ReactNode {
  const { records, me } = useTrip();
  const pass = passOf(records, fixture.id, me.id);
  return pass ? (
    <PassCard pass={pass} holder={me.name} packageName={packageOf(records, me.id)?.name} />
  ) : null;
}
