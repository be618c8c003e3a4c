import type { ReactNode } from 'react';

import { PassCard } from '@/components/cards/PassCard';
import type { Item } from '@/data/itinerary/records';
import { packageOf } from '@/data/packages/packages';
import { passesCarriedBy } from '@/data/parties/travel';
import { nameOf } from '@/data/people/members';
import { useTrip } from '@/hooks/useTrip';

/** A person's own pass, and those of the people in their care. */
export function OwnPass({ fixture }: { fixture: Item }): ReactNode {
  const { records, me } = useTrip();
  return passesCarriedBy(records, fixture.id, me).map((pass) => (
    <PassCard
      key={pass.id}
      pass={pass}
      holder={nameOf(records, pass.memberId)}
      packageName={packageOf(records, pass.memberId)?.name}
    />
  ));
}
